import { routes, type CustomerSummary } from '@business-day/shared'
import { useWatch } from 'react-hook-form'
import { useRead } from '@/api/hooks'
import { ListCard } from '@/components/Card'
import { TextField } from '@/components/form/fields'
import { Notice } from '@/components/Notice'
import { CustomerRow } from './CustomerRow'
import { useSettled } from './useSettled'

interface Props {
  /** The customer being edited, who is no duplicate of themselves. */
  except?: string
  onPickExisting: (customer: CustomerSummary) => void
}

const useTyped = (name: string) => useSettled(String(useWatch({ name }) ?? '').trim())

/** Name, e-mail and phone, with a warning when somebody already has one of them. */
export function ContactFields({ except, onPickExisting }: Props) {
  const typed = { name: useTyped('name'), email: useTyped('email'), phone: useTyped('phone') }
  const alike = useRead(
    routes.likelyDuplicates,
    { query: { ...typed, except } },
    { keepLast: true },
  )
  const matches = alike.data?.items ?? []
  return (
    <>
      <TextField name="name" label="Name" autoCapitalize="words" autoComplete="off" />
      <TextField
        name="email"
        label="E-mail (optional)"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <TextField name="phone" label="Phone (optional)" inputMode="tel" autoComplete="off" />
      {matches.length > 0 && (
        <Notice
          tone="warning"
          message="Already a customer? These have the same name, e-mail or phone. If this is someone else, carry on."
        />
      )}
      <ListCard>
        {matches.map((customer) => (
          <CustomerRow key={customer.id} customer={customer} onPress={onPickExisting} />
        ))}
      </ListCard>
    </>
  )
}
