import { routes, type CustomerDetail } from '@business-day/shared'
import { router } from 'expo-router'
import { useMembership } from '@/api/account'
import { useRead, useWrite } from '@/api/hooks'
import { Button } from '@/components/Button'
import { ListCard } from '@/components/Card'
import { Failure } from '@/components/Failure'
import { Icon } from '@/components/Icon'
import { ListRow } from '@/components/ListRow'
import { Sheet } from '@/components/Sheet'
import { Empty, Loaded } from '@/components/States'
import { FormRequestPanel } from './FormRequestSheet'

const sentBefore = { sent: 'Waiting already. This reminds them.', signed: 'Signed before' }

export function SendFormSheet({
  customer,
  onClose,
}: {
  customer: CustomerDetail
  onClose: () => void
}) {
  const { may } = useMembership()
  const templates = useRead(routes.listFormTemplates, {})
  const send = useWrite(routes.sendForm)
  const sent = send.data

  function addForm() {
    onClose()
    router.push('/setup/forms/new')
  }

  const choices = (
    <Loaded read={templates}>
      {({ items }) => {
        const active = items.filter((template) => template.active)
        if (active.length === 0)
          return (
            <Empty
              icon="document-text-outline"
              title="No forms yet"
              hint="An owner or manager adds them in Setup."
            >
              {may('setup') && <Button label="Add a form" icon="add" onPress={addForm} />}
            </Empty>
          )
        return (
          <ListCard>
            {active.map(({ id, title }) => {
              const earlier = customer.forms.find(({ templateId }) => templateId === id)
              return (
                <ListRow
                  key={id}
                  aria-label={`Send ${title}`}
                  title={title}
                  detail={earlier && sentBefore[earlier.status]}
                  trailing={<Icon name="send-outline" size={18} />}
                  disabled={send.isPending}
                  onPress={() => send.mutate({ body: { customerId: customer.id, templateId: id } })}
                />
              )
            })}
          </ListCard>
        )
      }}
    </Loaded>
  )
  return (
    <Sheet title={sent?.title ?? 'Send a form'} subtitle={`To ${customer.name}`} onClose={onClose}>
      <Failure error={send.error} />
      {sent ? <FormRequestPanel request={sent} onClose={onClose} /> : choices}
    </Sheet>
  )
}
