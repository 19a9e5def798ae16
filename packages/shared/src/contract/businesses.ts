import { z } from 'zod'
import { isCurrency } from '../rules/money'
import { done, name, requiredText, text } from './fields'
import { pictureUpload } from './pictures'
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

export const businessChanges = businessInput
  .extend({
    brandColor: text(7)
      .toUpperCase()
      .regex(/^#[0-9A-F]{6}$/, 'Choose a colour such as #6E2440.'),
    /** Accepts what a 409 `needsConfirming` said a new currency or time zone would do. */
    confirm: z.boolean('Choose yes or no.'),
  })
  .partial()

export const businessDeletion = z.object({ name })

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
  updateBusiness: route({
    method: 'PATCH',
    path: '/business',
    summary: 'Change the business’s details or colour',
    access: 'setup',
    body: businessChanges,
    reply: business,
  }),
  setLogo: route({
    method: 'PUT',
    path: '/business/logo',
    summary: 'Set the logo',
    access: 'setup',
    ownTransactions: true,
    upload: pictureUpload,
    reply: business,
  }),
  removeLogo: route({
    method: 'DELETE',
    path: '/business/logo',
    summary: 'Remove the logo',
    access: 'setup',
    reply: business,
  }),
  deleteBusiness: route({
    method: 'POST',
    path: '/business/delete',
    summary: 'Erase the business and all it holds, confirmed by its name',
    access: 'ownBusiness',
    ownTransactions: true,
    status: 200,
    body: businessDeletion,
    reply: done,
  }),
}
