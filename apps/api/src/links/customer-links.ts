import { Injectable } from '@nestjs/common'
import { and, eq, isNull } from 'drizzle-orm'
import { bookings } from '../bookings/bookings.tables'
import { found } from '../core/errors'
import { Events } from '../core/events'
import { newToken } from '../core/secrets'
import { Settings } from '../core/settings'
import { customers } from '../customers/customers.tables'
import { owned } from '../database/columns'
import { Database } from '../database/database'
import { formRequests } from '../forms/forms.tables'
import { paymentRequests } from '../payments/payments.tables'
import { customerLinks, type LinkKind } from './links.tables'

const targets = {
  booking: { table: bookings, thing: 'booking' },
  form: { table: formRequests, thing: 'form' },
  pay: { table: paymentRequests, thing: 'payment request' },
}

const TOKEN = /^[\w-]{43}$/

/** A customer's private addresses. Each opens one booking, form or payment, and nothing else. */
@Injectable()
export class CustomerLinks {
  constructor(
    private readonly db: Database,
    private readonly settings: Settings,
    events: Events,
  ) {
    events.on('customerDeleted', ({ businessId, customerId }) =>
      db.orm
        .delete(customerLinks)
        .where(
          and(eq(customerLinks.businessId, businessId), eq(customerLinks.customerId, customerId)),
        ),
    )
  }

  async urlOf(kind: LinkKind, businessId: string, targetId: string): Promise<string> {
    return this.settings.publicUrl + (await this.pathOf(kind, businessId, targetId))
  }

  /** The same every time. Its token is drawn when it is first needed. */
  async pathOf(kind: LinkKind, businessId: string, targetId: string): Promise<string> {
    const { table, thing } = targets[kind]
    const rows = await this.db.orm
      .select({ customerId: customers.id, token: customerLinks.token })
      .from(table)
      .innerJoin(customers, eq(customers.id, table.customerId))
      .leftJoin(customerLinks, eq(customerLinks.targetId, table.id))
      .where(and(owned(table, businessId, targetId), isNull(customers.deletedAt)))
    const { customerId, token } = found(rows, thing)
    const link = { kind, businessId, customerId, targetId }
    return `/c/${kind}/${token ?? (await this.draw(link))}`
  }

  /** What a token opens, or nothing. */
  async follow(kind: LinkKind, token: string) {
    if (!TOKEN.test(token)) return undefined
    const [row] = await this.db.orm
      .select({ link: customerLinks, customerName: customers.name })
      .from(customerLinks)
      .innerJoin(customers, eq(customers.id, customerLinks.customerId))
      .where(
        and(
          eq(customerLinks.token, token),
          eq(customerLinks.kind, kind),
          isNull(customers.deletedAt),
        ),
      )
    return row && { ...row.link, customerName: row.customerName }
  }

  private async draw(link: Omit<typeof customerLinks.$inferInsert, 'token'>): Promise<string> {
    const rows = await this.db.orm
      .insert(customerLinks)
      .values({ ...link, token: newToken() })
      // If another caller drew one first, this returns theirs.
      .onConflictDoUpdate({ target: customerLinks.targetId, set: { kind: link.kind } })
      .returning()
    return found(rows, 'link').token
  }
}
