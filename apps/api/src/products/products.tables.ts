import { sql } from 'drizzle-orm'
import { boolean, check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { tenantColumns } from '../businesses/businesses.tables'
import { customers } from '../customers/customers.tables'
import { instant, pointsAt, tenantKey } from '../database/columns'

export const products = pgTable(
  'products',
  {
    ...tenantColumns(),
    kind: text().$type<'pack' | 'pass' | 'membership'>().notNull(),
    name: text().notNull(),
    priceMinor: integer().notNull(),
    credits: integer(),
    validDays: integer(),
    active: boolean().notNull().default(true),
  },
  (t) => [tenantKey(t)],
)

/** Whether one is active, used or expired follows from its credits and dates. */
export const entitlements = pgTable(
  'entitlements',
  {
    ...tenantColumns(),
    customerId: uuid().notNull(),
    productId: uuid().notNull(),
    /** Null for a pass or membership. */
    creditsGranted: integer(),
    creditsLeft: integer(),
    startsAt: instant().notNull(),
    /** The first instant at which it is no longer valid: a local midnight. */
    endsAt: instant(),
  },
  (t) => [
    tenantKey(t),
    pointsAt(t.businessId, t.customerId, customers),
    pointsAt(t.businessId, t.productId, products),
    index().on(t.customerId),
    check('entitlements_credits', sql`${t.creditsLeft} between 0 and ${t.creditsGranted}`),
  ],
)
