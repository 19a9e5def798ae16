import { z } from 'zod'
import { id, list, localInstant, name, priceMinor, whole } from './fields'
import { route } from './route'

export const productKind = z.enum(['pack', 'pass', 'membership'], 'Choose a kind.')
export type ProductKind = z.infer<typeof productKind>

export const product = z.object({
  id: z.string(),
  kind: productKind,
  name: z.string(),
  priceMinor: z.number(),
  credits: z.number().nullable(),
  /** Counting the day of sale. Null never ends. */
  validDays: z.number().nullable(),
  active: z.boolean(),
})
export type Product = z.infer<typeof product>

const productTerms = z.object({
  name,
  priceMinor,
  credits: whole(1, 1000).nullish(),
  validDays: whole(1, 3660).nullish(),
  /** False archives it: it is no longer sold. */
  active: z.boolean('Use true or false.').optional(),
})

/** What is wrong with a product's credits, if anything. Only a pack counts them. */
export function creditsProblem({ kind, credits }: { kind: ProductKind; credits?: number | null }) {
  if (kind === 'pack') return credits ? undefined : 'Enter how many credits the pack holds.'
  return credits ? `A ${kind} is unlimited, so it has no credits.` : undefined
}

export const productInput = productTerms
  .extend({ kind: productKind })
  .superRefine((input, context) => {
    const message = creditsProblem(input)
    if (message) context.addIssue({ code: 'custom', path: ['credits'], message })
  })

export const productChanges = productTerms.partial()

/** A pack, pass or membership that a customer holds. */
export const entitlement = z.object({
  id: z.string(),
  customerId: z.string(),
  productId: z.string(),
  kind: productKind,
  name: z.string(),
  creditsGranted: z.number().nullable(),
  creditsLeft: z.number().nullable(),
  startsAt: localInstant,
  /** The first instant at which it is no longer valid. */
  endsAt: localInstant.nullable(),
  /** The last local date on which it is valid, which is what people call its expiry. */
  lastDay: z.string().nullable(),
  status: z.enum(['active', 'used', 'expired']),
})
export type Entitlement = z.infer<typeof entitlement>

export const productRoutes = {
  listProducts: route({
    method: 'GET',
    path: '/products',
    summary: 'Packs, passes and memberships, archived ones last',
    access: 'book',
    reply: list(product),
  }),
  createProduct: route({
    method: 'POST',
    path: '/products',
    summary: 'Add a pack, pass or membership',
    access: 'setup',
    body: productInput,
    reply: product,
  }),
  updateProduct: route({
    method: 'PATCH',
    path: '/products/:id',
    summary: 'Edit or archive a product. Those already sold keep their credits and dates',
    access: 'setup',
    body: productChanges,
    reply: product,
  }),
  sellProduct: route({
    method: 'POST',
    path: '/entitlements',
    summary: 'Sell a pack, pass or membership at the desk',
    access: 'book',
    body: z.object({ customerId: id, productId: id }),
    reply: entitlement,
  }),
}
