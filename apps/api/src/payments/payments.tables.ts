import type { PaymentStatus } from '@business-day/shared'
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { userId } from '../auth/auth.tables'
import { bookings } from '../bookings/bookings.tables'
import { tenantColumns } from '../businesses/businesses.tables'
import { customers } from '../customers/customers.tables'
import { instant, pointsAt, tenantKey } from '../database/columns'
import { products } from '../products/products.tables'

export const paymentRequests = pgTable(
  'payment_requests',
  {
    ...tenantColumns(),
    customerId: uuid().notNull(),
    productId: uuid(),
    bookingId: uuid(),
    amountMinor: integer().notNull(),
    description: text().notNull(),
    status: text().$type<PaymentStatus>().notNull().default('pending'),
    providerRef: text(),
    test: boolean().notNull().default(false),
    /** Tries that were declined. With the id, it names the next try to the provider. */
    declines: integer().notNull().default(0),
    createdBy: userId(),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
    paidAt: instant(),
  },
  (t) => [
    tenantKey(t),
    pointsAt(t.businessId, t.customerId, customers),
    pointsAt(t.businessId, t.productId, products),
    pointsAt(t.businessId, t.bookingId, bookings),
    index().on(t.customerId),
    index().on(t.bookingId),
  ],
)

export type PaymentRow = typeof paymentRequests.$inferSelect
