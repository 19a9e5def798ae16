import type { Role } from '@business-day/shared'
import { index, pgTable, primaryKey, text, type PgColumn } from 'drizzle-orm/pg-core'
import { userId } from '../auth/auth.tables'
import { businessId, tenantColumns } from '../businesses/businesses.tables'
import { instant, pointsAt } from '../database/columns'

export const memberships = pgTable(
  'memberships',
  {
    businessId: businessId(),
    userId: userId().notNull(),
    role: text().$type<Role>().notNull(),
    status: text().$type<'invited' | 'active' | 'removed'>().notNull().default('active'),
  },
  (t) => [primaryKey({ columns: [t.businessId, t.userId] }), index().on(t.userId)],
)

export const pointsAtMember = (business: PgColumn, column: PgColumn) =>
  pointsAt(business, column, { businessId: memberships.businessId, id: memberships.userId })

export const invites = pgTable('invites', {
  ...tenantColumns(),
  code: text().notNull().unique(),
  role: text().$type<Role>().notNull(),
  createdBy: userId().notNull(),
  expiresAt: instant().notNull(),
  usedBy: userId(),
})
