import { sql } from 'drizzle-orm'
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { tenantColumns } from '../businesses/businesses.tables'
import { customers } from '../customers/customers.tables'
import { instant, pointsAt, tenantKey } from '../database/columns'

export const formTemplates = pgTable(
  'form_templates',
  {
    ...tenantColumns(),
    title: text().notNull(),
    body: text().notNull(),
    required: boolean().notNull().default(false),
    active: boolean().notNull().default(true),
  },
  (t) => [tenantKey(t)],
)

export const formRequests = pgTable(
  'form_requests',
  {
    ...tenantColumns(),
    templateId: uuid().notNull(),
    customerId: uuid().notNull(),
    status: text().$type<'sent' | 'signed'>().notNull().default('sent'),
    sentAt: instant().notNull(),
    signedAt: instant(),
    signedName: text(),
    signedTitle: text(),
    signedBody: text(),
  },
  (t) => [
    tenantKey(t),
    pointsAt(t.businessId, t.templateId, formTemplates),
    pointsAt(t.businessId, t.customerId, customers),
    index().on(t.customerId),
    index('form_requests_unsigned')
      .on(t.businessId, t.sentAt, t.id)
      .where(sql`${t.status} = 'sent'`),
  ],
)
