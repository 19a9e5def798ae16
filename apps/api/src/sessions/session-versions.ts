import { DAY } from '@business-day/shared'
import { Injectable, Module } from '@nestjs/common'
import { and, eq, gt, type SQL } from 'drizzle-orm'
import { Clock } from '../core/clock'
import { Database } from '../database/database'
import { SessionLocks } from './session-locks'
import { SessionsModule } from './sessions.module'
import { sessions } from './sessions.tables'

/** For changes outside a session that alter how it reads, such as its activity's name. */
@Injectable()
export class SessionVersions {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly locks: SessionLocks,
  ) {}

  /** Reaches back far enough to take in all that Today still lists. */
  async raise(businessId: string, condition?: SQL): Promise<void> {
    const rows = await this.db.orm
      .select({ id: sessions.id })
      .from(sessions)
      .where(
        and(
          eq(sessions.businessId, businessId),
          gt(sessions.startsAt, this.clock.date(-2 * DAY)),
          condition,
        ),
      )
    const ids = rows.map(({ id }) => id)
    await this.locks.lock(businessId, ids)
    await this.locks.changed(businessId, ids)
  }
}

@Module({ imports: [SessionsModule], providers: [SessionVersions], exports: [SessionVersions] })
export class SessionVersionsModule {}
