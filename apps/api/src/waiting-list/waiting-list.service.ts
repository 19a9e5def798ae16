import {
  defaultPayment,
  holdsPlace,
  whyNoWaiting,
  type Booking,
  type WaitingEntry,
} from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm'
import { BookingStore, obey } from '../bookings/booking-store'
import { alreadyBooked, BookingsService } from '../bookings/bookings.service'
import { Clock } from '../core/clock'
import { found, refused } from '../core/errors'
import { local } from '../core/zones'
import { customers } from '../customers/customers.tables'
import { owned } from '../database/columns'
import { Database } from '../database/database'
import type { Actor, Tenant } from '../http/handle'
import { Entitlements } from '../products/entitlements'
import { holdCustomer } from '../products/hold-customer'
import { SessionLocks } from '../sessions/session-locks'
import { SessionSummaries } from '../sessions/session-summaries'
import { waitingList } from './waiting-list.tables'

const ENTRY = 'place on the waiting list'

@Injectable()
export class WaitingListService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly locks: SessionLocks,
    private readonly sessions: SessionSummaries,
    private readonly entitlements: Entitlements,
    private readonly bookings: BookingsService,
    private readonly store: BookingStore,
  ) {}

  async list(tenant: Tenant, sessionId: string, only?: SQL): Promise<WaitingEntry[]> {
    const session = await this.sessions.get(tenant, sessionId)
    const rows = await this.db.orm
      .select({ ...getTableColumns(waitingList), name: customers.name })
      .from(waitingList)
      .innerJoin(customers, eq(customers.id, waitingList.customerId))
      .where(
        and(
          eq(waitingList.businessId, tenant.businessId),
          eq(waitingList.sessionId, sessionId),
          only,
        ),
      )
      .orderBy(waitingList.position)
    const held = await this.entitlements.of(
      tenant,
      rows.map((row) => row.customerId),
    )
    return rows.map((row) => ({
      ...row,
      createdAt: local(row.createdAt, tenant.timeZone),
      wouldPay: defaultPayment(
        session,
        held.filter(({ customerId }) => customerId === row.customerId),
      ),
    }))
  }

  async join(tenant: Tenant, sessionId: string, customerId: string): Promise<WaitingEntry> {
    const { businessId } = tenant
    await this.locks.lock(businessId, [sessionId])
    const session = await this.sessions.get(tenant, sessionId)
    const { name } = await holdCustomer(this.db, businessId, customerId)
    const standing = await this.store.standing(businessId, { sessionId, customerId })
    if (standing && holdsPlace(standing.status)) throw alreadyBooked(name)
    obey(whyNoWaiting(session, this.clock.now()))

    const [added] = await this.db.orm
      .insert(waitingList)
      .values({ businessId, sessionId, customerId, createdAt: this.clock.date() })
      .onConflictDoNothing()
      .returning({ id: waitingList.id })
    if (!added) throw refused('alreadyWaiting', `${name} is already on the waiting list.`)
    await this.locks.changed(businessId, [sessionId])
    return found(await this.list(tenant, sessionId, eq(waitingList.id, added.id)), ENTRY)
  }

  async leave({ businessId }: Tenant, id: string): Promise<void> {
    const { sessionId } = await this.get(businessId, id)
    await this.locks.lock(businessId, [sessionId])
    await this.db.orm.delete(waitingList).where(owned(waitingList, businessId, id))
    await this.locks.changed(businessId, [sessionId])
  }

  async book(actor: Actor, id: string): Promise<Booking> {
    const { sessionId, customerId } = await this.get(actor.businessId, id)
    return this.bookings.book(actor, { sessionId, customerId }, actor)
  }

  private async get(businessId: string, id: string) {
    const rows = await this.db.orm
      .select()
      .from(waitingList)
      .where(owned(waitingList, businessId, id))
    return found(rows, ENTRY)
  }
}
