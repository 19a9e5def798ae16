import { sql } from 'drizzle-orm'
import { customType, index, pgTable, text } from 'drizzle-orm/pg-core'
import { tenantColumns } from '../businesses/businesses.tables'
import { instant, tenantKey } from '../database/columns'

/** Sorts the same on every server, and lets an index find a prefix. */
const byteOrderedText = customType<{ data: string }>({ dataType: () => 'text collate "C"' })

export const customers = pgTable(
  'customers',
  {
    ...tenantColumns(),
    name: text().notNull(),
    email: text(),
    phone: text(),
    notes: text().notNull().default(''),
    /** Name, e-mail and phone as `searchTextOf` writes them. */
    searchText: byteOrderedText().notNull(),
    createdAt: instant().notNull(),
    /** The row stays, anonymised, so that past visits still count. */
    deletedAt: instant(),
  },
  (t) => [
    tenantKey(t),
    index().on(t.businessId, t.email),
    index().on(t.businessId, t.phone),
    index('customers_by_name')
      .on(t.businessId, t.searchText, t.id)
      .where(sql`${t.deletedAt} is null`),
    // A list of pending entries would be read in full by every search.
    index().using('gin', t.searchText.op('gin_trgm_ops')).with({ fastupdate: 'off' }),
  ],
)
