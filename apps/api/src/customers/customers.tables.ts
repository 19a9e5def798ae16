import { index, pgTable, text } from 'drizzle-orm/pg-core'
import { tenantColumns } from '../businesses/businesses.tables'
import { instant, tenantKey } from '../database/columns'

export const customers = pgTable(
  'customers',
  {
    ...tenantColumns(),
    name: text().notNull(),
    email: text(),
    phone: text(),
    notes: text().notNull().default(''),
    /** Name, e-mail and phone as `searchTextOf` writes them. */
    searchText: text().notNull(),
    createdAt: instant().notNull(),
    /** The row stays, anonymised, so that past visits still count. */
    deletedAt: instant(),
  },
  (t) => [
    tenantKey(t),
    index().on(t.businessId, t.email),
    index().using('gin', t.searchText.op('gin_trgm_ops')),
  ],
)
