import { customerInput, routes, type CustomerSummary } from '@business-day/shared'
import { useState } from 'react'
import { FormProvider } from 'react-hook-form'
import { useWrite } from '@/api/hooks'
import { Button } from '@/components/Button'
import { ListCard } from '@/components/Card'
import { SubmitButton } from '@/components/form/SubmitButton'
import { useSchemaForm } from '@/components/form/useSchemaForm'
import { useSubmit } from '@/components/form/useSubmit'
import { SearchInput } from '@/components/Input'
import { ShowMore } from '@/components/ShowMore'
import { Empty, Loaded } from '@/components/States'
import { ContactFields } from './ContactFields'
import { CustomerRow } from './CustomerRow'
import { detailsFromSearch, useCustomerSearch } from './useCustomerSearch'

interface Props {
  onPick: (customer: CustomerSummary) => void
}

/** Finds a customer or adds one. It doesn't scroll, so that it can sit inside a `Sheet`. */
export function CustomerSearch({ onPick }: Props) {
  const { input, results, emptyTitle } = useCustomerSearch()
  const [adding, setAdding] = useState(false)
  if (adding)
    return <QuickAdd typed={input.value} onPick={onPick} onBack={() => setAdding(false)} />
  return (
    <>
      <SearchInput {...input} autoFocus />
      <Button
        label="New customer"
        kind="outline"
        icon="person-add-outline"
        onPress={() => setAdding(true)}
      />
      <Loaded read={results}>
        {(customers) =>
          customers.length === 0 ? (
            <Empty icon="people-outline" title={emptyTitle} />
          ) : (
            <ListCard>
              {customers.map((customer) => (
                <CustomerRow key={customer.id} customer={customer} onPress={onPick} />
              ))}
            </ListCard>
          )
        }
      </Loaded>
      <ShowMore read={results} />
    </>
  )
}

function QuickAdd({ typed, onPick, onBack }: Props & { typed: string; onBack: () => void }) {
  const form = useSchemaForm(customerInput, detailsFromSearch(typed))
  const create = useWrite(routes.createCustomer)
  const submission = useSubmit(form, async (body) => {
    onPick(await create.mutateAsync({ body }))
    onBack()
  })
  return (
    <FormProvider {...form}>
      <ContactFields onPickExisting={onPick} />
      <SubmitButton of={submission} label="Add customer" />
      <Button label="Back to search" kind="plain" onPress={onBack} />
    </FormProvider>
  )
}
