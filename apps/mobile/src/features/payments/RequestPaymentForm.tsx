import {
  describeProduct,
  formatDayAndClock,
  formatMoney,
  paymentRequestInput,
  routes,
  TEST_PAYMENT_LABEL,
  whyAmountRefused,
  type Customer,
  type Reply,
} from '@business-day/shared'
import { router } from 'expo-router'
import { useMembership } from '@/api/account'
import { useRead, useWrite } from '@/api/hooks'
import { MoneyField, SelectField, TextField } from '@/components/form/fields'
import { FormScreen } from '@/components/form/FormScreen'
import { useSchemaForm } from '@/components/form/useSchemaForm'
import { Notice } from '@/components/Notice'

const inputIn = (currency: string) =>
  paymentRequestInput.superRefine(({ amountMinor }, context) => {
    const message = whyAmountRefused(amountMinor, currency)
    if (message) context.addIssue({ code: 'custom', path: ['amountMinor'], message })
  })

interface Props {
  customer: Customer
  booking?: Reply<typeof routes.bookingSummary>
  test?: boolean
}

export function RequestPaymentForm({ customer, booking, test }: Props) {
  const { currency } = useMembership().business
  const request = useWrite(routes.requestPayment)
  const products = useRead(routes.listProducts, {}, { enabled: !booking })
  const onSale = products.data?.items.filter(({ active }) => active) ?? []
  const form = useSchemaForm(inputIn(currency), {
    customerId: customer.id,
    bookingId: booking?.id,
    productId: '',
    amountMinor: booking?.toPayMinor,
    description: booking
      ? `${booking.session.activityName}, ${formatDayAndClock(booking.session.start)}`
      : '',
  })

  function fillFrom(productId: string) {
    const product = onSale.find(({ id }) => id === productId)
    if (!product) return
    form.setValue('amountMinor', product.priceMinor, { shouldValidate: true })
    form.setValue('description', product.name, { shouldValidate: true })
  }

  return (
    <FormScreen
      title="Request payment"
      subtitle={customer.name}
      form={form}
      submitLabel={customer.email ? 'Send request' : 'Create link'}
      onSubmit={async (body) => {
        const { id } = await request.mutateAsync({ body })
        router.replace(`/payments/${id}`)
      }}
    >
      {test && <Notice tone="warning" message={TEST_PAYMENT_LABEL} />}
      {!booking && onSale.length > 0 && (
        <SelectField
          name="productId"
          label="Pack or pass"
          hint="They get it as soon as they pay."
          onChosen={fillFrom}
          options={[
            { value: '', label: 'None' },
            ...onSale.map((product) => ({
              value: product.id,
              label: product.name,
              detail: `${formatMoney(product.priceMinor, currency)} · ${describeProduct(product)}`,
            })),
          ]}
        />
      )}
      <MoneyField name="amountMinor" label="Amount" currency={currency} />
      <TextField name="description" label="Description" hint="The customer sees this." />
      {booking && <Notice message="Paying this marks the booking as paid." />}
      <Notice
        icon="mail-outline"
        message={
          customer.email
            ? `The link goes to ${customer.email}.`
            : `${customer.name} has no e-mail, so you’ll get a link to share.`
        }
      />
    </FormScreen>
  )
}
