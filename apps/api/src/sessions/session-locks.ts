import { Injectable } from '@nestjs/common'
import { and, eq, sql } from 'drizzle-orm'
import { Database } from '../database/database'
import { unseen } from '../database/prepare-row'
import { sessions } from './sessions.tables'

const named = and(
  eq(sessions.businessId, sql.placeholder('businessId')),
  sql`${sessions.id} = any(${unseen('ids', 'uuid[]')})`,
)

/**
 * Every change to a session or its bookings goes: `lock`, read what it decides on, write, `changed`.
 * Sessions are locked before entitlements, so two such changes can't deadlock.
 */
@Injectable()
export class SessionLocks {
  private readonly take
  private readonly recount

  constructor(db: Database) {
    this.take = db.orm
      .select({ id: sessions.id })
      .from(sessions)
      .where(named)
      .orderBy(sessions.id)
      .for('no key update')
      .prepare('lock_sessions')
    this.recount = db.orm
      .update(sessions)
      .set({
        version: sql`version + 1`,
        booked: sql`(select count(*) from bookings b where b.session_id = sessions.id and b.status in ('booked', 'checkedIn'))`,
        arrived: sql`(select count(*) from bookings b where b.session_id = sessions.id and b.status = 'checkedIn')`,
        waiting: sql`(select count(*) from waiting_list w where w.session_id = sessions.id)`,
      })
      .where(named)
      .returning({ id: sessions.id, version: sessions.version })
      .prepare('recount_sessions')
  }

  /** Holds the sessions until the transaction ends. Name them all in one call. */
  async lock(businessId: string, ids: string[]): Promise<void> {
    await this.take.execute({ businessId, ids })
  }

  /** Recounts the sessions and raises their versions. The database refuses an overbooked one. */
  changed(businessId: string, ids: string[]): Promise<{ id: string; version: number }[]> {
    return this.recount.execute({ businessId, ids })
  }
}
