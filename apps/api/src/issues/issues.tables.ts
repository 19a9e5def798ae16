import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { tenantColumns } from '../businesses/businesses.tables'
import { instant, tenantKey } from '../database/columns'
import { pointsAtMember } from '../staff/staff.tables'

export const issues = pgTable(
  'issues',
  {
    ...tenantColumns(),
    title: text().notNull(),
    note: text().notNull().default(''),
    photoUrls: text().array().notNull().default([]),
    status: text().$type<'open' | 'inProgress' | 'done'>().notNull().default('open'),
    reportedBy: uuid().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [
    tenantKey(t),
    pointsAtMember(t.businessId, t.reportedBy),
    index().on(t.businessId, t.status),
  ],
)
