import { plural, routes, type CustomerDetail } from '@business-day/shared'
import { useWrite } from '@/api/hooks'
import { Button } from '@/components/Button'
import { goBack } from '@/components/Header'
import { showFailure, showSnack } from '@/components/Snackbar'
import { confirm } from '@/platform/dialogs'
import { creditsLeft } from './words'

export function DeleteCustomer({ customer }: { customer: CustomerDetail }) {
  const remove = useWrite(routes.deleteCustomer)

  async function askAndDelete() {
    const bookings = customer.upcoming.filter(({ status }) => status === 'booked').length
    const credits = creditsLeft(customer.entitlements)
    const message = [
      'Their name, contacts, notes and signed forms are erased.',
      bookings > 0 && `This cancels ${plural(bookings, 'upcoming booking')}.`,
      credits > 0 && `They lose ${plural(credits, 'credit')}.`,
      'Past visits still count, unnamed. This can’t be undone.',
    ]
      .filter(Boolean)
      .join(' ')
    if (
      !(await confirm({
        title: `Delete ${customer.name}?`,
        message,
        yes: 'Delete',
        destructive: true,
      }))
    )
      return
    await remove.mutateAsync({ params: { id: customer.id } })
    showSnack('Customer deleted')
    goBack()
  }

  return (
    <Button
      kind="danger"
      icon="trash-outline"
      label="Delete customer"
      busy={remove.isPending}
      onPress={() => askAndDelete().catch(showFailure)}
    />
  )
}
