import { entitlementStatus, type Entitlement } from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { and, desc, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm'
import { Clock } from '../core/clock'
import { found } from '../core/errors'
import { daySpan, local, localDate } from '../core/zones'
import { owned } from '../database/columns'
import { Database } from '../database/database'
import type { Tenant } from '../http/handle'
import { holdCustomer } from './hold-customer'
import { ProductsService } from './products.service'
import { entitlements, products } from './products.tables'

/** The packs, passes and memberships that customers hold. */
@Injectable()
export class Entitlements {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly products: ProductsService,
  ) {}

  /** Starts today. An archived product is granted too, since it may have been paid for already. */
  grant(
    tenant: Tenant,
    { customerId, productId }: { customerId: string; productId: string },
  ): Promise<Entitlement> {
    const { businessId, timeZone } = tenant
    return this.db.transaction(async () => {
      const { credits, validDays } = await this.products.get(tenant, productId)
      await holdCustomer(this.db, businessId, customerId)
      const startsAt = this.clock.date()
      const rows = await this.db.orm
        .insert(entitlements)
        .values({
          businessId,
          customerId,
          productId,
          creditsGranted: credits,
          creditsLeft: credits,
          startsAt,
          endsAt: validDays ? daySpan(localDate(startsAt, timeZone), timeZone, validDays).to : null,
        })
        .returning({ id: entitlements.id })
      const granted = eq(entitlements.id, found(rows, 'pack or pass').id)
      return found(await this.where(tenant, granted), 'pack or pass')
    })
  }

  /** What one customer or several hold, newest first, used and expired ones included. */
  of(tenant: Tenant, customerId: string | string[]): Promise<Entitlement[]> {
    return this.where(tenant, inArray(entitlements.customerId, [customerId].flat()))
  }

  /** Hold the customer before choosing the pack. The database refuses to go below 0. */
  spendCredit(businessId: string, id: string): Promise<void> {
    return this.addCredits(businessId, id, -1)
  }

  /** One credit for each mention, in id order so that two of these can't deadlock. */
  async returnCredits(businessId: string, ids: string[]): Promise<void> {
    for (const id of [...ids].sort()) await this.addCredits(businessId, id, 1)
  }

  private async addCredits(businessId: string, id: string, count: number): Promise<void> {
    await this.db.orm
      .update(entitlements)
      .set({ creditsLeft: sql`${entitlements.creditsLeft} + ${count}` })
      .where(owned(entitlements, businessId, id))
  }

  private async where({ businessId, timeZone }: Tenant, condition: SQL): Promise<Entitlement[]> {
    const rows = await this.db.orm
      .select({ ...getTableColumns(entitlements), kind: products.kind, name: products.name })
      .from(entitlements)
      .innerJoin(products, eq(products.id, entitlements.productId))
      .where(and(eq(entitlements.businessId, businessId), condition))
      .orderBy(desc(entitlements.startsAt), entitlements.id)
    return rows.map((row) => {
      const held = {
        ...row,
        startsAt: local(row.startsAt, timeZone),
        endsAt: local(row.endsAt, timeZone),
        lastDay: row.endsAt && localDate(+row.endsAt - 1, timeZone),
      }
      return { ...held, status: entitlementStatus(held, this.clock.now()) }
    })
  }
}
