import { z } from 'zod'
import { isCurrency } from '../rules/money'
import { name, requiredText, text } from './fields'
import { route } from './route'

export const business = z.object({
  id: z.string(),
  name: z.string(),
  timeZone: z.string(),
  currency: z.string(),
  country: z.string().nullable(),
  logoUrl: z.string().nullable(),
  brandColor: z.string(),
  bookingSlug: z.string(),
  bookingLinkEnabled: z.boolean(),
  paymentsEnabled: z.boolean(),
})
export type Business = z.infer<typeof business>

export const businessInput = z.object({
  name,
  timeZone: requiredText(64),
  currency: text(3).toUpperCase().refine(isCurrency, 'Choose a currency such as GBP.'),
  country: text(2).toUpperCase().optional(),
})

export const businessRoutes = {
  createBusiness: route({
    method: 'POST',
    path: '/businesses',
    summary: 'Create a business with one location, and become its owner',
    access: 'user',
    body: businessInput,
    reply: business,
  }),
  regions: route({
    method: 'GET',
    path: '/regions',
    summary: 'The time zones and countries that a business can choose from',
    access: 'user',
    reply: z.object({
      timeZones: z.array(z.object({ name: z.string(), country: z.string().nullable() })),
      countries: z.array(z.object({ code: z.string(), name: z.string() })),
    }),
  }),
}
