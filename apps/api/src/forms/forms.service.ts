import type { FormRequest, FormRequestDetail } from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { and, desc, eq, sql, type SQL } from 'drizzle-orm'
import { Clock } from '../core/clock'
import { found, refused } from '../core/errors'
import { Events } from '../core/events'
import { digest } from '../core/secrets'
import { local } from '../core/zones'
import { CustomerRosters } from '../customers/customer-rosters'
import { customers } from '../customers/customers.tables'
import { owned } from '../database/columns'
import { Database } from '../database/database'
import { pageOf } from '../database/paging'
import type { Tenant } from '../http/handle'
import { formRequests, formTemplates } from './forms.tables'
import { renderMarkdown } from './markdown'

const PAGE = 50

const revisionOf = ({ title, body }: { title: string; body: string }) => digest(`${title}\n${body}`)

/** The forms that customers were asked to sign. */
@Injectable()
export class FormsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly events: Events,
    private readonly rosters: CustomerRosters,
  ) {
    events.on('customerDeleted', ({ customerId }) =>
      db.orm.delete(formRequests).where(eq(formRequests.customerId, customerId)),
    )
  }

  async get(tenant: Tenant, id: string): Promise<FormRequestDetail> {
    const request = await this.read(tenant, id)
    return { ...request, html: await renderMarkdown(request.body), revision: revisionOf(request) }
  }

  /** Newest first. */
  ofCustomer(tenant: Tenant, customerId: string): Promise<FormRequest[]> {
    return this.where(tenant, eq(formRequests.customerId, customerId), desc(formRequests.sentAt))
  }

  async unsigned(tenant: Tenant, cursor?: string) {
    const later = sql`(form_requests.sent_at, form_requests.id) > (
      select r.sent_at, r.id from form_requests r where r.business_id = ${tenant.businessId} and r.id = ${cursor}
    )`
    const waiting = and(eq(formRequests.status, 'sent'), cursor ? later : undefined)
    return pageOf(await this.where(tenant, waiting), PAGE, (row) => row.id)
  }

  /** Signing again changes nothing. `revision` is that of the text which the customer was shown. */
  async sign(
    tenant: Tenant,
    id: string,
    { name, revision }: { name: string; revision?: string },
  ): Promise<FormRequestDetail> {
    const { businessId } = tenant
    await this.changing(tenant, id, async (request) => {
      if (request.status === 'signed') return
      if (revision !== undefined && revision !== revisionOf(request))
        throw refused('formChanged', 'This form has just changed. Read it again, then sign.')
      await this.db.orm
        .update(formRequests)
        .set({
          status: 'signed',
          signedAt: this.clock.date(),
          signedName: name,
          signedTitle: request.title,
          signedBody: request.body,
        })
        .where(owned(formRequests, businessId, id))
    })
    await this.events.emit('businessChanged', { businessId })
    return this.get(tenant, id)
  }

  withdraw(tenant: Tenant, id: string): Promise<void> {
    return this.changing(tenant, id, async ({ status }) => {
      if (status === 'signed') throw refused('alreadySigned', 'This form was signed already.')
      await this.db.orm.delete(formRequests).where(owned(formRequests, tenant.businessId, id))
    })
  }

  /** `change` gets the request as it stands once its customer is held. */
  private async changing(
    tenant: Tenant,
    id: string,
    change: (request: FormRequest & { body: string }) => Promise<void>,
  ): Promise<void> {
    const { customerId } = await this.read(tenant, id)
    await this.rosters.changing(tenant.businessId, customerId, async () =>
      change(await this.read(tenant, id)),
    )
  }

  private async read(tenant: Tenant, id: string) {
    return found(await this.where(tenant, eq(formRequests.id, id)), 'form')
  }

  private async where(
    { businessId, timeZone }: Tenant,
    condition: SQL | undefined,
    order = sql`${formRequests.sentAt}`,
  ) {
    const rows = await this.db.orm
      .select({
        id: formRequests.id,
        templateId: formRequests.templateId,
        title: sql<string>`coalesce(${formRequests.signedTitle}, ${formTemplates.title})`,
        body: sql<string>`coalesce(${formRequests.signedBody}, ${formTemplates.body})`,
        customerId: customers.id,
        customerName: customers.name,
        customerEmail: customers.email,
        status: formRequests.status,
        sentAt: formRequests.sentAt,
        signedAt: formRequests.signedAt,
        signedName: formRequests.signedName,
      })
      .from(formRequests)
      .innerJoin(formTemplates, eq(formTemplates.id, formRequests.templateId))
      .innerJoin(customers, eq(customers.id, formRequests.customerId))
      .where(and(eq(formRequests.businessId, businessId), condition))
      .orderBy(order, formRequests.id)
      .limit(PAGE + 1)
    return rows.map((row) => ({
      ...row,
      sentAt: local(row.sentAt, timeZone),
      signedAt: local(row.signedAt, timeZone),
    }))
  }
}
