import { z } from 'zod'
import { id, localInstant, optional, priceMinor, requiredText } from './fields'
import { route } from './route'

export const paymentStatus = z.enum(['pending', 'paid', 'failed', 'expired'])
export type PaymentStatus = z.infer<typeof paymentStatus>

export const paymentRequest = z.object({
  id: z.string(),
  businessId: z.string(),
  customerId: z.string(),
  productId: z.string().nullable(),
  bookingId: z.string().nullable(),
  amountMinor: z.number(),
  currency: z.string(),
  description: z.string(),
  status: paymentStatus,
  providerRef: z.string().nullable(),
  /** Made while the test provider was connected, so no money moves. */
  test: z.boolean(),
  createdAt: localInstant,
  expiresAt: localInstant,
  paidAt: localInstant.nullable(),
})
export type PaymentRequest = z.infer<typeof paymentRequest>

export const paymentRequestDetail = paymentRequest.extend({
  customerName: z.string(),
  customerEmail: z.string().nullable(),
  productName: z.string().nullable(),
  /** The customer's page, until they are deleted. */
  url: z.string().nullable(),
})
export type PaymentRequestDetail = z.infer<typeof paymentRequestDetail>

/** The amount's limits depend on the currency: see `whyAmountRefused`. */
export const paymentRequestInput = z.object({
  customerId: id,
  amountMinor: priceMinor,
  description: requiredText(200),
  productId: optional(id),
  bookingId: id.nullish(),
})

export const paymentSettings = z.object({
  enabled: z.boolean(),
  /** Null while the server has no processor connected. */
  provider: z.object({ name: z.string(), test: z.boolean() }).nullable(),
})
export type PaymentSettings = z.infer<typeof paymentSettings>

export const paymentRoutes = {
  paymentSettings: route({
    method: 'GET',
    path: '/payment-settings',
    summary: 'Whether payments are on, and which processor is connected',
    access: 'book',
    reply: paymentSettings,
  }),
  switchPayments: route({
    method: 'PUT',
    path: '/payment-settings',
    summary: 'Switch payments on or off',
    access: 'ownBusiness',
    body: z.object({ enabled: z.boolean('Send true or false.') }),
    reply: paymentSettings,
  }),
  requestPayment: route({
    method: 'POST',
    path: '/payment-requests',
    summary: 'Ask a customer to pay, and mail them the link',
    access: 'book',
    body: paymentRequestInput,
    reply: paymentRequestDetail,
  }),
  getPaymentRequest: route({
    method: 'GET',
    path: '/payment-requests/:id',
    summary: 'A payment request with its status and link',
    access: 'book',
    reply: paymentRequestDetail,
  }),
  withdrawPaymentRequest: route({
    method: 'POST',
    path: '/payment-requests/:id/withdraw',
    summary: 'Expire an unpaid request now',
    access: 'book',
    status: 200,
    reply: paymentRequestDetail,
  }),
}
