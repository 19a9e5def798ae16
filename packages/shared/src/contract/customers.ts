import { z } from 'zod'
import { email, name, optional, text } from './fields'
import { route } from './route'

export const customer = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  notes: z.string(),
})
export type Customer = z.infer<typeof customer>

export const customerInput = z.object({
  name,
  email: optional(email),
  phone: optional(text(40)),
  notes: text(2000).optional(),
})

export const customerRoutes = {
  createCustomer: route({
    method: 'POST',
    path: '/customers',
    summary: 'Add a customer',
    access: 'customers',
    body: customerInput,
    reply: customer,
  }),
}
