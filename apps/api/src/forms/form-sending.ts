import { Injectable } from '@nestjs/common'
import { and, eq, ne, notExists } from 'drizzle-orm'
import { bookings } from '../bookings/bookings.tables'
import { Clock } from '../core/clock'
import { found, refused } from '../core/errors'
import { Events } from '../core/events'
import { CustomerRosters } from '../customers/customer-rosters'
import { Database } from '../database/database'
import type { Tenant } from '../http/handle'
import { FormTemplates } from './form-templates'
import { formRequests, formTemplates } from './forms.tables'

@Injectable()
export class FormSending {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly events: Events,
    private readonly templates: FormTemplates,
    private readonly rosters: CustomerRosters,
  ) {
    events.on('bookingMade', ({ businessId, customerId, bookingId }) =>
      this.sendRequired(businessId, customerId, bookingId),
    )
  }

  /** Gives the request's id. */
  async send(tenant: Tenant, customerId: string, templateId: string): Promise<string> {
    const { businessId } = tenant
    const { active } = await this.templates.get(tenant, templateId)
    if (!active) throw refused('archived', 'This form is archived. Restore it in Setup to send it.')
    return this.rosters.changing(businessId, customerId, () =>
      this.request(businessId, customerId, templateId),
    )
  }

  /** The booking already holds the customer, and its session is the only roster they are on. */
  private async sendRequired(businessId: string, customerId: string, bookingId: string) {
    const { orm } = this.db
    const otherBookings = orm
      .select()
      .from(bookings)
      .where(and(eq(bookings.customerId, customerId), ne(bookings.id, bookingId)))
    const sentBefore = orm
      .select()
      .from(formRequests)
      .where(
        and(eq(formRequests.customerId, customerId), eq(formRequests.templateId, formTemplates.id)),
      )
    const due = await orm
      .select({ id: formTemplates.id })
      .from(formTemplates)
      .where(
        and(
          eq(formTemplates.businessId, businessId),
          eq(formTemplates.required, true),
          eq(formTemplates.active, true),
          notExists(otherBookings),
          notExists(sentBefore),
        ),
      )
    for (const { id } of due) await this.request(businessId, customerId, id)
  }

  /** A form that is waiting already keeps its request and its link. */
  private async request(businessId: string, customerId: string, templateId: string) {
    const waiting = await this.db.orm
      .select({ id: formRequests.id })
      .from(formRequests)
      .where(
        and(
          eq(formRequests.customerId, customerId),
          eq(formRequests.templateId, templateId),
          eq(formRequests.status, 'sent'),
        ),
      )
    const rows = waiting.length
      ? waiting
      : await this.db.orm
          .insert(formRequests)
          .values({ businessId, customerId, templateId, sentAt: this.clock.date() })
          .returning({ id: formRequests.id })
    const { id } = found(rows, 'form')
    await this.events.emit('formSent', { businessId, customerId, formRequestId: id })
    return id
  }
}
