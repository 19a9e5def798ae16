import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { businesses } from '../businesses/businesses.tables'
import { instant } from '../database/columns'

export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  count: integer().notNull(),
  resetsAt: instant().notNull(),
})

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    hash: text().primaryKey(),
    businessId: uuid().references(() => businesses.id, { onDelete: 'cascade' }),
    request: text().notNull(),
    sealedReply: text(),
    createdAt: instant().notNull(),
  },
  (t) => [index().on(t.businessId), index().on(t.createdAt)],
)
