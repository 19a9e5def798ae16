import { customType, index, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { tenantColumns } from '../businesses/businesses.tables'

const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' })

export const pictures = pgTable(
  'pictures',
  {
    ...tenantColumns(),
    kind: text().$type<'logo' | 'activity' | 'issue'>().notNull(),
    /** The business, activity or issue that it shows. */
    ownerId: uuid().notNull(),
    type: text().notNull(),
    data: bytes().notNull(),
  },
  (t) => [index().on(t.businessId, t.ownerId)],
)
