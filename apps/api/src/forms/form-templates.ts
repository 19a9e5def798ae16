import type { FormTemplate, formTemplateChanges, formTemplateInput } from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { and, desc, eq, inArray } from 'drizzle-orm'
import type { z } from 'zod'
import { bookings } from '../bookings/bookings.tables'
import { found } from '../core/errors'
import { owned } from '../database/columns'
import { Database } from '../database/database'
import type { Tenant } from '../http/handle'
import { SessionLocks } from '../sessions/session-locks'
import { formRequests, formTemplates } from './forms.tables'

@Injectable()
export class FormTemplates {
  constructor(
    private readonly db: Database,
    private readonly locks: SessionLocks,
  ) {}

  list({ businessId }: Tenant): Promise<FormTemplate[]> {
    return this.db.orm
      .select()
      .from(formTemplates)
      .where(eq(formTemplates.businessId, businessId))
      .orderBy(desc(formTemplates.active), formTemplates.title)
  }

  async get({ businessId }: Tenant, id: string): Promise<FormTemplate> {
    const named = owned(formTemplates, businessId, id)
    return found(await this.db.orm.select().from(formTemplates).where(named), 'form')
  }

  async create({ businessId }: Tenant, input: z.output<typeof formTemplateInput>) {
    const rows = await this.db.orm
      .insert(formTemplates)
      .values({ ...input, businessId })
      .returning()
    return found(rows, 'form')
  }

  async update(tenant: Tenant, id: string, changes: z.output<typeof formTemplateChanges>) {
    const { title } = await this.get(tenant, id)
    if (changes.title && changes.title !== title) await this.refreshRosters(tenant.businessId, id)
    const rows = await this.db.orm
      .update(formTemplates)
      .set({ title, ...changes })
      .where(owned(formTemplates, tenant.businessId, id))
      .returning()
    return found(rows, 'form')
  }

  /** A roster names the forms that its people have yet to sign. */
  private async refreshRosters(businessId: string, templateId: string): Promise<void> {
    const waitingFor = this.db.orm
      .select({ id: formRequests.customerId })
      .from(formRequests)
      .where(and(eq(formRequests.templateId, templateId), eq(formRequests.status, 'sent')))
    const rows = await this.db.orm
      .selectDistinct({ id: bookings.sessionId })
      .from(bookings)
      .where(and(eq(bookings.businessId, businessId), inArray(bookings.customerId, waitingFor)))
    const ids = rows.map(({ id }) => id)
    await this.locks.lock(businessId, ids)
    await this.locks.changed(businessId, ids)
  }
}
