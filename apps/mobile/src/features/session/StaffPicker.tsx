import { roleNames, routes, type SessionSummary } from '@business-day/shared'
import { useState } from 'react'
import { useRead, useWrite } from '@/api/hooks'
import { Avatar } from '@/components/Avatar'
import { Button } from '@/components/Button'
import { ListCard } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { ListRow } from '@/components/ListRow'
import { Failure } from '@/components/Failure'
import { Loaded } from '@/components/States'

export function StaffPicker({ session, onDone }: { session: SessionSummary; onDone: () => void }) {
  const staff = useRead(routes.listStaff, {})
  const save = useWrite(routes.updateSession)
  const [staffIds, setStaffIds] = useState(session.staffIds)
  return (
    <Loaded read={staff}>
      {({ items }) => (
        <>
          <ListCard>
            {items.map(({ userId, name, role }) => {
              const assigned = staffIds.includes(userId)
              return (
                <ListRow
                  key={userId}
                  role="checkbox"
                  aria-checked={assigned}
                  aria-label={name}
                  title={name}
                  detail={roleNames[role]}
                  leading={<Avatar name={name} />}
                  trailing={<Icon name={assigned ? 'checkbox' : 'square-outline'} size={24} />}
                  onPress={() =>
                    setStaffIds(
                      assigned ? staffIds.filter((id) => id !== userId) : [...staffIds, userId],
                    )
                  }
                />
              )
            })}
          </ListCard>
          <Failure error={save.error} />
          <Button
            label="Save"
            busy={save.isPending}
            onPress={() =>
              save.mutate({ params: { id: session.id }, body: { staffIds } }, { onSuccess: onDone })
            }
          />
        </>
      )}
    </Loaded>
  )
}
