import { boolean, pgTable, text } from 'drizzle-orm/pg-core'
import { tenantColumns } from '../businesses/businesses.tables'
import { tenantKey } from '../database/columns'

export const locations = pgTable(
  'locations',
  { ...tenantColumns(), name: text().notNull(), active: boolean().notNull().default(true) },
  (t) => [tenantKey(t)],
)
