import type { ImportRun } from '@business-day/shared'
import { integer, pgTable, text, unique } from 'drizzle-orm/pg-core'
import { tenantColumns } from '../businesses/businesses.tables'
import { instant } from '../database/columns'

/** Each business's latest import. It holds counts, and nothing from the file. */
export const customerImports = pgTable(
  'customer_imports',
  {
    ...tenantColumns(),
    status: text().$type<ImportRun['status']>().notNull(),
    total: integer().notNull(),
    added: integer().notNull(),
    known: integer().notNull(),
    granted: integer().notNull(),
    errorCount: integer().notNull(),
    startedAt: instant().notNull(),
    /** Rises with each batch, which is how a run whose process died is told from a live one. */
    advancedAt: instant().notNull(),
  },
  (t) => [unique().on(t.businessId)],
)
