import { formatDate, routes, type FormRequest } from '@business-day/shared'
import { useState } from 'react'
import { usePagedRead } from '@/api/hooks'
import { Avatar } from '@/components/Avatar'
import { ListCard } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { Screen } from '@/components/Screen'
import { ShowMore } from '@/components/ShowMore'
import { Empty, Loaded } from '@/components/States'
import { FormRequestSheet } from './FormRequestSheet'

export function UnsignedFormsScreen() {
  const read = usePagedRead(routes.unsignedForms, {})
  const [open, setOpen] = useState<FormRequest>()

  function close() {
    setOpen(undefined)
    void read.refetch()
  }

  return (
    <Screen title="Unsigned forms" onRefresh={read.refetch}>
      <Loaded read={read}>
        {(requests) =>
          requests.length === 0 ? (
            <Empty
              icon="checkmark-done-outline"
              title="No forms are waiting"
              hint="To send one, open a customer."
            />
          ) : (
            <ListCard>
              {requests.map((request) => (
                <ListRow
                  key={request.id}
                  leading={<Avatar name={request.customerName} />}
                  title={request.customerName}
                  detail={`${request.title} · sent ${formatDate(request.sentAt)}`}
                  onPress={() => setOpen(request)}
                />
              ))}
            </ListCard>
          )
        }
      </Loaded>
      <ShowMore read={read} />
      {open && <FormRequestSheet request={open} onClose={close} />}
    </Screen>
  )
}
