import { boolean, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { id, instant } from '../database/columns'

export const businesses = pgTable('businesses', {
  id: id(),
  name: text().notNull(),
  timeZone: text().notNull(),
  currency: text().notNull(),
  country: text(),
  logoUrl: text(),
  brandColor: text().notNull(),
  bookingSlug: text().notNull().unique(),
  bookingLinkEnabled: boolean().notNull().default(false),
  paymentsEnabled: boolean().notNull().default(false),
  paymentAccountId: text(),
  createdAt: instant().notNull(),
})

export const businessId = () =>
  uuid()
    .notNull()
    .references(() => businesses.id, { onDelete: 'cascade' })

/** The first columns of every table that belongs to a business. */
export const tenantColumns = () => ({ id: id(), businessId: businessId() })

/** Selects a `Tenant`. */
export const tenantFields = {
  businessId: businesses.id,
  timeZone: businesses.timeZone,
  currency: businesses.currency,
  country: businesses.country,
}
