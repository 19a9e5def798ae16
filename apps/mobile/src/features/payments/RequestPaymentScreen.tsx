import { routes } from '@business-day/shared'
import { router, useLocalSearchParams } from 'expo-router'
import { useMembership } from '@/api/account'
import { useRead } from '@/api/hooks'
import { Button } from '@/components/Button'
import { Screen } from '@/components/Screen'
import { Empty, Loaded } from '@/components/States'
import { RequestPaymentForm } from './RequestPaymentForm'

function PaymentsOff() {
  const isOwner = useMembership().may('ownBusiness')
  return (
    <Empty
      icon="card-outline"
      title="Payments are off"
      hint={
        isOwner ? 'Switch them on to send a request.' : 'The owner can switch them on in Setup.'
      }
    >
      {isOwner && <Button label="Set up payments" onPress={() => router.push('/setup/payments')} />}
    </Empty>
  )
}

export function RequestPaymentScreen() {
  const { customerId, bookingId } = useLocalSearchParams<{
    customerId: string
    bookingId?: string
  }>()
  const settings = useRead(routes.paymentSettings, {})
  const customer = useRead(routes.getCustomer, { params: { id: customerId } })
  const booking = useRead(
    routes.bookingSummary,
    { params: { id: bookingId ?? '' } },
    { enabled: Boolean(bookingId) },
  )

  if (settings.data?.enabled && customer.data && (booking.data || !bookingId))
    return (
      <RequestPaymentForm
        customer={customer.data}
        booking={booking.data}
        test={settings.data.provider?.test}
      />
    )
  return (
    <Screen title="Request payment">
      <Loaded read={settings}>
        {({ enabled }) =>
          enabled ? (
            <Loaded read={customer}>{() => <Loaded read={booking}>{() => null}</Loaded>}</Loaded>
          ) : (
            <PaymentsOff />
          )
        }
      </Loaded>
    </Screen>
  )
}
