import { sql } from 'drizzle-orm'
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { id, instant } from '../database/columns'

export const users = pgTable('users', {
  id: id(),
  email: text().notNull().unique(),
  displayName: text().notNull().default(''),
  createdAt: instant().notNull(),
})

export const userId = () => uuid().references(() => users.id)

export const tokens = pgTable(
  'tokens',
  { hash: text().primaryKey(), userId: userId().notNull(), lastUsedAt: instant().notNull() },
  (t) => [index().on(t.lastUsedAt)],
)

export const oneTimeCodes = pgTable('one_time_codes', {
  /** A digest of what the code is for and the address it went to. */
  subject: text().primaryKey(),
  hash: text().notNull(),
  expiresAt: instant().notNull(),
})

/** What colleagues see: the display name, or until there is one the start of the address. */
export const staffName = sql<string>`coalesce(nullif("users"."display_name", ''), split_part("users"."email", '@', 1))`
