import { pgTable, text } from 'drizzle-orm/pg-core'
import { instant } from '../database/columns'

export const provenAddresses = pgTable('proven_addresses', {
  /** A digest of the business and the visitor's pass. Only their browser holds the address. */
  hash: text().primaryKey(),
  expiresAt: instant().notNull(),
})
