import {
  formatDay,
  mayManageRole,
  roleNames,
  routes,
  type Invite,
  type StaffMember,
} from '@business-day/shared'
import { useState } from 'react'
import { useMembership } from '@/api/account'
import { useRead } from '@/api/hooks'
import { Avatar } from '@/components/Avatar'
import { Button } from '@/components/Button'
import { ListCard, SectionTitle } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { Screen } from '@/components/Screen'
import { Loaded } from '@/components/States'
import { Text } from '@/components/Text'
import { InviteSheet } from './InviteSheet'
import { MemberSheet } from './MemberSheet'

export function StaffScreen() {
  const { role, user } = useMembership()
  const staff = useRead(routes.listStaff, {})
  const invites = useRead(routes.listInvites, {})
  const [member, setMember] = useState<StaffMember>()
  const [inviting, setInviting] = useState<{ invite?: Invite }>()
  return (
    <Screen
      title="Staff & invites"
      onRefresh={() => Promise.all([staff.refetch(), invites.refetch()])}
      footer={
        <Button
          grow
          icon="person-add-outline"
          label="Invite someone"
          onPress={() => setInviting({})}
        />
      }
    >
      <SectionTitle title="Staff" />
      <Loaded read={staff}>
        {({ items }) => (
          <ListCard>
            {items.map((person) => (
              <ListRow
                key={person.userId}
                leading={<Avatar name={person.name} />}
                title={person.name}
                detail={roleNames[person.role] + (person.userId === user.id ? ' · you' : '')}
                onPress={mayManageRole(role, person.role) ? () => setMember(person) : undefined}
              />
            ))}
          </ListCard>
        )}
      </Loaded>
      <SectionTitle title="Invites" />
      <Loaded read={invites}>
        {({ items }) =>
          items.length === 0 ? (
            <Text color="quiet">None are waiting. Invite someone to get a code for them.</Text>
          ) : (
            <ListCard>
              {items.map((invite) => (
                <ListRow
                  key={invite.id}
                  icon="key-outline"
                  title={invite.code}
                  detail={`${roleNames[invite.role]} · until ${formatDay(invite.expiresAt)}`}
                  onPress={() => setInviting({ invite })}
                />
              ))}
            </ListCard>
          )
        }
      </Loaded>
      {member && <MemberSheet member={member} onClose={() => setMember(undefined)} />}
      {inviting && <InviteSheet {...inviting} onClose={() => setInviting(undefined)} />}
    </Screen>
  )
}
