import { routes, type FormTemplate } from '@business-day/shared'
import { router } from 'expo-router'
import { useRead } from '@/api/hooks'
import { Button } from '@/components/Button'
import { ListCard } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { Screen } from '@/components/Screen'
import { Empty, Loaded } from '@/components/States'

const whenSent = ({ active, required }: FormTemplate) =>
  !active ? 'Archived' : required ? 'Required: sent with a first booking' : 'Sent when staff choose'

export function FormTemplatesScreen() {
  const read = useRead(routes.listFormTemplates, {})
  return (
    <Screen
      title="Forms"
      onRefresh={read.refetch}
      footer={
        <Button
          grow
          icon="add"
          label="Add a form"
          onPress={() => router.push('/setup/forms/new')}
        />
      }
    >
      <Loaded read={read}>
        {({ items }) =>
          items.length === 0 ? (
            <Empty
              icon="document-text-outline"
              title="No forms yet"
              hint="Add a waiver or your terms. Customers sign on their own phone."
            />
          ) : (
            <>
              <ListCard>
                {items.map((template) => (
                  <ListRow
                    key={template.id}
                    title={template.title}
                    detail={whenSent(template)}
                    onPress={() => router.push(`/setup/forms/${template.id}`)}
                  />
                ))}
              </ListCard>
              <Button
                kind="plain"
                label="See unsigned forms"
                onPress={() => router.push('/forms')}
              />
            </>
          )
        }
      </Loaded>
    </Screen>
  )
}
