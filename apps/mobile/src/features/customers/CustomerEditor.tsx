import { customerInput, routes, type Customer } from '@business-day/shared'
import { router, useLocalSearchParams } from 'expo-router'
import { useRead, useWrite } from '@/api/hooks'
import { TextField } from '@/components/form/fields'
import { FormScreen } from '@/components/form/FormScreen'
import { useSchemaForm } from '@/components/form/useSchemaForm'
import { goBack } from '@/components/Header'
import { Screen } from '@/components/Screen'
import { showSnack } from '@/components/Snackbar'
import { Loaded } from '@/components/States'
import { ContactFields } from './ContactFields'
import { detailsFromSearch } from './useCustomerSearch'

function CustomerForm({ customer, typed }: { customer?: Customer; typed?: string }) {
  const create = useWrite(routes.createCustomer)
  const update = useWrite(routes.updateCustomer)
  const form = useSchemaForm(customerInput, customer ?? detailsFromSearch(typed))
  return (
    <FormScreen
      title={customer ? 'Edit customer' : 'New customer'}
      form={form}
      onSubmit={async (body) => {
        const saved = await (customer
          ? update.mutateAsync({ params: { id: customer.id }, body })
          : create.mutateAsync({ body }))
        showSnack(`Saved ${saved.name}`)
        if (customer) goBack()
        else router.replace(`/customers/${saved.id}`)
      }}
    >
      <ContactFields
        except={customer?.id}
        onPickExisting={({ id }) => router.push(`/customers/${id}`)}
      />
      <TextField
        name="notes"
        label="Notes (optional)"
        hint="Staff see this on the roster."
        multiline
      />
    </FormScreen>
  )
}

export function NewCustomerScreen() {
  return <CustomerForm typed={useLocalSearchParams<{ typed?: string }>().typed} />
}

export function EditCustomerScreen() {
  const { id } = useLocalSearchParams<{ id: string }>()
  const read = useRead(routes.getCustomer, { params: { id } })
  if (read.data) return <CustomerForm key={id} customer={read.data} />
  return (
    <Screen title="Edit customer">
      <Loaded read={read}>{() => null}</Loaded>
    </Screen>
  )
}
