import { Injectable } from '@nestjs/common'
import { and, eq } from 'drizzle-orm'
import { BookingStore } from '../bookings/booking-store'
import { bookings } from '../bookings/bookings.tables'
import { Database } from '../database/database'
import { holdCustomer } from '../products/hold-customer'
import { SessionLocks } from '../sessions/session-locks'
import { waitingList } from '../waiting-list/waiting-list.tables'

/** Rosters show a customer's name, note and unsigned forms, and phones keep a roster until its version rises. */
@Injectable()
export class CustomerRosters {
  constructor(
    private readonly db: Database,
    private readonly locks: SessionLocks,
    private readonly store: BookingStore,
  ) {}

  /** Holds the customer while `change` runs, and gives every roster they are on a new version. */
  changing<T>(businessId: string, customerId: string, change: () => Promise<T>): Promise<T> {
    return this.db.transaction(async () => {
      const sessionIds = await this.store.lockSessionsOf(
        businessId,
        () => this.sessionsOf(businessId, customerId),
        (ids) => ids,
        () => holdCustomer(this.db, businessId, customerId),
      )
      const result = await change()
      await this.locks.changed(businessId, sessionIds)
      return result
    })
  }

  private async sessionsOf(businessId: string, customerId: string): Promise<string[]> {
    const sessionsIn = (table: typeof bookings | typeof waitingList) =>
      this.db.orm
        .select({ id: table.sessionId })
        .from(table)
        .where(and(eq(table.businessId, businessId), eq(table.customerId, customerId)))
    const rows = await sessionsIn(bookings).union(sessionsIn(waitingList))
    return rows.map(({ id }) => id)
  }
}
