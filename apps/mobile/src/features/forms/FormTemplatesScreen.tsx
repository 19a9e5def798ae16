import { routes, type FormTemplate } from '@business-day/shared'
import { router } from 'expo-router'
import { useRead } from '@/api/hooks'
import { Button } from '@/components/Button'
import { ListRow } from '@/components/ListRow'
import { SetupList } from '@/features/setup/SetupList'

const row = ({ id, title, required }: FormTemplate) => (
  <ListRow
    key={id}
    title={title}
    detail={required ? 'Required: sent with a first booking' : 'Sent when staff choose'}
    onPress={() => router.push(`/setup/forms/${id}`)}
  />
)

export function FormTemplatesScreen() {
  const read = useRead(routes.listFormTemplates, {})
  return (
    <SetupList
      title="Forms"
      read={read}
      row={row}
      empty={{
        icon: 'document-text-outline',
        title: 'No forms yet',
        hint: 'Add a waiver or your terms. Customers sign on their own phone.',
      }}
      addLabel="Add a form"
      onAdd={() => router.push('/setup/forms/new')}
    >
      <Button kind="plain" label="See unsigned forms" onPress={() => router.push('/forms')} />
    </SetupList>
  )
}
