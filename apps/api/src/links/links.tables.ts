import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { businessId } from '../businesses/businesses.tables'
import { customers } from '../customers/customers.tables'
import { pointsAt } from '../database/columns'

export type LinkKind = 'booking' | 'form' | 'pay'

export const customerLinks = pgTable(
  'customer_links',
  {
    /** Not hashed, because staff and later mail show the same link again. */
    token: text().primaryKey(),
    businessId: businessId(),
    customerId: uuid().notNull(),
    kind: text().$type<LinkKind>().notNull(),
    /** The booking, form request or payment request. */
    targetId: uuid().notNull().unique(),
  },
  (t) => [pointsAt(t.businessId, t.customerId, customers), index().on(t.businessId, t.customerId)],
)
