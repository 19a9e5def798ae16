import { bigserial, index, pgTable, unique, uuid } from 'drizzle-orm/pg-core'
import { tenantColumns } from '../businesses/businesses.tables'
import { customers } from '../customers/customers.tables'
import { instant, pointsAt } from '../database/columns'
import { sessions } from '../sessions/sessions.tables'

export const waitingList = pgTable(
  'waiting_list',
  {
    ...tenantColumns(),
    sessionId: uuid().notNull(),
    customerId: uuid().notNull(),
    position: bigserial({ mode: 'number' }),
    createdAt: instant().notNull(),
  },
  (t) => [
    pointsAt(t.businessId, t.sessionId, sessions),
    pointsAt(t.businessId, t.customerId, customers),
    unique().on(t.sessionId, t.customerId),
    index().on(t.customerId),
  ],
)
