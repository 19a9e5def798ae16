import { sql } from 'drizzle-orm'
import type { Database } from '../database/database'

/**
 * Makes a business's changes to sessions, time off, closures and cover take turns until the
 * transaction ends. Row locks can't: a new session and a new closure share no row. Take it before
 * `SessionLocks.lock`. Bookings and check-ins never wait for it.
 */
export async function lockTimetable(db: Database, businessId: string): Promise<void> {
  await db.orm.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${`timetable ${businessId}`}, 0))`,
  )
}
