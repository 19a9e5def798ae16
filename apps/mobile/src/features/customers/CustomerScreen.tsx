import {
  formatDate,
  formatMoney,
  routes,
  type CustomerDetail,
  TEST_PAYMENT_LABEL,
} from '@business-day/shared'
import { useQueryClient } from '@tanstack/react-query'
import { openURL } from 'expo-linking'
import { router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { useMembership } from '@/api/account'
import { useRead } from '@/api/hooks'
import { Button, IconButton } from '@/components/Button'
import { ListCard } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { Notice } from '@/components/Notice'
import { Screen } from '@/components/Screen'
import { Section } from '@/components/Section'
import { showSnack } from '@/components/Snackbar'
import { Loaded, type Read } from '@/components/States'
import { FormRequestSheet } from '@/features/forms/FormRequestSheet'
import { FormPill } from '@/features/forms/FormPill'
import { SendFormSheet } from '@/features/forms/SendFormSheet'
import { PaymentPill } from '@/features/payments/PaymentPill'
import { SellSheet } from '@/features/products/SellSheet'
import { DeleteCustomer } from './DeleteCustomer'
import { Holdings } from './Holdings'
import { PastVisits, UpcomingVisits } from './Visits'
import { creditsLeft, membershipStatus } from './words'

interface Props {
  customer: CustomerDetail
}

const openInApp = (url: string) => () =>
  openURL(url).catch(() => showSnack('No app on this device can open that.'))

function Contacts({ customer: { email, phone, notes } }: Props) {
  return (
    <>
      <ListCard>
        {email && (
          <ListRow icon="mail-outline" title={email} onPress={openInApp(`mailto:${email}`)} />
        )}
        {phone && <ListRow icon="call-outline" title={phone} onPress={openInApp(`tel:${phone}`)} />}
        {!email && (
          <ListRow icon="mail-outline" title="No e-mail, so links have to be shared by hand" />
        )}
      </ListCard>
      {notes ? <Notice icon="document-text-outline" message={notes} /> : null}
    </>
  )
}

function Actions({ customer }: Props) {
  const { business } = useMembership()
  const [sheet, setSheet] = useState<'sell' | 'form'>()
  const close = () => setSheet(undefined)
  return (
    <>
      <ListCard>
        <ListRow
          icon="ticket-outline"
          title="Sell a pack or pass"
          onPress={() => setSheet('sell')}
        />
        <ListRow icon="create-outline" title="Send a form" onPress={() => setSheet('form')} />
        <ListRow
          icon="card-outline"
          title="Request payment"
          detail={
            business.paymentsEnabled
              ? undefined
              : 'Payments are off. The owner can switch them on in Setup.'
          }
          disabled={!business.paymentsEnabled}
          onPress={() => router.push(`/payments/new?customerId=${customer.id}`)}
        />
      </ListCard>
      {sheet === 'sell' && <SellSheet customer={customer} onClose={close} />}
      {sheet === 'form' && <SendFormSheet customer={customer} onClose={close} />}
    </>
  )
}

function FormsAndPayments({ customer: { forms, payments } }: Props) {
  const [openId, setOpenId] = useState<string>()
  const open = forms.find(({ id }) => id === openId)
  return (
    <>
      <Section title="Forms">
        {forms.map((form) => (
          <ListRow
            key={form.id}
            title={form.title}
            detail={formatDate(form.signedAt ?? form.sentAt)}
            trailing={<FormPill status={form.status} />}
            onPress={() => setOpenId(form.id)}
          />
        ))}
      </Section>
      <Section title="Payments">
        {payments.map((payment) => (
          <ListRow
            key={payment.id}
            title={formatMoney(payment.amountMinor, payment.currency)}
            detail={[
              payment.description,
              formatDate(payment.createdAt),
              payment.test && TEST_PAYMENT_LABEL,
            ]
              .filter(Boolean)
              .join(' · ')}
            trailing={<PaymentPill status={payment.status} />}
            onPress={() => router.push(`/payments/${payment.id}`)}
          />
        ))}
      </Section>
      {open && <FormRequestSheet request={open} onClose={() => setOpenId(undefined)} />}
    </>
  )
}

export function CustomerScreen() {
  const { id } = useLocalSearchParams<{ id: string }>()
  const { may } = useMembership()
  const queries = useQueryClient()
  const read: Read<CustomerDetail> = useRead(routes.getCustomer, { params: { id } })
  const shown = read.error?.refused ? undefined : read.data
  return (
    <Screen
      title={shown?.name ?? 'Customer'}
      subtitle={shown && membershipStatus(shown.entitlements)}
      tiles={
        shown && [
          { label: 'Credits', value: creditsLeft(shown.entitlements) },
          { label: 'Upcoming', value: shown.upcoming.length },
          { label: 'Visits', value: shown.visitCount },
        ]
      }
      actions={
        shown && (
          <IconButton
            onBrand
            label="Edit customer"
            icon="pencil"
            onPress={() => router.push(`/customers/${id}/edit`)}
          />
        )
      }
      footer={
        shown && (
          <Button
            grow
            icon="calendar-outline"
            label="Book a session"
            onPress={() => router.push(`/book?customerId=${id}`)}
          />
        )
      }
      onRefresh={() => queries.invalidateQueries()}
    >
      <Loaded read={read}>
        {(customer) => (
          <>
            <Contacts customer={customer} />
            <Actions customer={customer} />
            <Holdings held={customer.entitlements} />
            <UpcomingVisits customer={customer} />
            <FormsAndPayments customer={customer} />
            <PastVisits customerId={id} />
            {may('manageCustomers') && <DeleteCustomer customer={customer} />}
          </>
        )}
      </Loaded>
    </Screen>
  )
}
