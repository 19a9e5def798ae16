import { z } from 'zod'
import { done, email, id, list, localInstant, name, optional, text } from './fields'
import { formRequest } from './forms'
import { paymentRequest } from './payments'
import { entitlement } from './products'
import { route } from './route'
import { bookingStatus, paidWith } from './sessions'

export const customerSummary = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
})
export type CustomerSummary = z.infer<typeof customerSummary>

export const customer = customerSummary.extend({ notes: z.string() })
export type Customer = z.infer<typeof customer>

export const visit = z.object({
  bookingId: z.string(),
  sessionId: z.string(),
  activityName: z.string(),
  locationName: z.string(),
  start: localInstant,
  status: bookingStatus,
  paidWith,
  toPayMinor: z.number(),
})
export type Visit = z.infer<typeof visit>

export const customerDetail = customer.extend({
  createdAt: localInstant,
  entitlements: z.array(entitlement),
  forms: z.array(formRequest),
  payments: z.array(paymentRequest),
  /** Live bookings on sessions that have not ended, soonest first. */
  upcoming: z.array(visit),
  /** How many times they have been checked in. */
  visitCount: z.number(),
})
export type CustomerDetail = z.infer<typeof customerDetail>

export const customerInput = z.object({
  name,
  email: optional(email),
  phone: optional(text(40)),
  notes: text(2000).optional(),
})
export type CustomerInput = z.output<typeof customerInput>

export const customerRoutes = {
  searchCustomers: route({
    method: 'GET',
    path: '/customers',
    summary: 'Customers by name, e-mail or phone; without `q`, all of them by name',
    access: 'customers',
    query: z.object({ q: text(254).optional(), cursor: id.optional() }),
    reply: list(customerSummary),
  }),
  likelyDuplicates: route({
    method: 'GET',
    path: '/customer-matches',
    summary: 'Customers with the same name, e-mail or phone',
    access: 'customers',
    query: z.object({
      name: text(120).optional(),
      email: text(254).optional(),
      phone: text(40).optional(),
      except: id.optional(),
    }),
    reply: list(customerSummary),
  }),
  createCustomer: route({
    method: 'POST',
    path: '/customers',
    summary: 'Add a customer',
    access: 'customers',
    body: customerInput,
    reply: customer,
  }),
  getCustomer: route({
    method: 'GET',
    path: '/customers/:id',
    summary: 'A customer with their packs, passes, forms, payments and upcoming visits',
    access: 'customers',
    reply: customerDetail,
  }),
  pastVisits: route({
    method: 'GET',
    path: '/customers/:id/visits',
    summary: 'A customer’s bookings on sessions that have ended, latest first',
    access: 'customers',
    query: z.object({ cursor: id.optional() }),
    reply: list(visit),
  }),
  updateCustomer: route({
    method: 'PATCH',
    path: '/customers/:id',
    summary: 'Edit a customer',
    access: 'customers',
    body: customerInput.partial(),
    reply: customer,
  }),
  deleteCustomer: route({
    method: 'DELETE',
    path: '/customers/:id',
    summary: 'Erase a customer. Upcoming bookings are cancelled, and past visits stay unnamed',
    access: 'manageCustomers',
    reply: done,
  }),
}
