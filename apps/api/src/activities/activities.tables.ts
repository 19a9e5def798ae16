import { boolean, integer, pgTable, text } from 'drizzle-orm/pg-core'
import { tenantColumns } from '../businesses/businesses.tables'
import { tenantKey } from '../database/columns'

export const activities = pgTable(
  'activities',
  {
    ...tenantColumns(),
    name: text().notNull(),
    description: text().notNull().default(''),
    durationMin: integer().notNull(),
    priceMinor: integer().notNull(),
    pictureUrl: text(),
    active: boolean().notNull().default(true),
  },
  (t) => [tenantKey(t)],
)
