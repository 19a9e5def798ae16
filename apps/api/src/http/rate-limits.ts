import { MINUTE, plural } from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { eq, lte, sql } from 'drizzle-orm'
import { Clock } from '../core/clock'
import { ApiError, found } from '../core/errors'
import { Housekeeping } from '../core/housekeeping'
import { digest } from '../core/secrets'
import { Database } from '../database/database'
import { rateLimits } from './http.tables'

const WINDOW_MS = 15 * MINUTE

/** How many times each key may be used in 15 minutes. */
export type Allowances = Record<string, number>

/** Counts in the database, so limits hold across processes. Call it outside a transaction. */
@Injectable()
export class RateLimits {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    housekeeping: Housekeeping,
  ) {
    housekeeping.add(() => db.orm.delete(rateLimits).where(lte(rateLimits.resetsAt, clock.date())))
  }

  async spend(allowances: Allowances): Promise<void> {
    const lapsed = lte(rateLimits.resetsAt, this.clock.date())
    for (const [key, most] of Object.entries(allowances)) {
      const rows = await this.db.orm
        .insert(rateLimits)
        .values({ key: digest(key), count: 1, resetsAt: this.clock.date(WINDOW_MS) })
        .onConflictDoUpdate({
          target: rateLimits.key,
          set: {
            count: sql`case when ${lapsed} then 1 else ${rateLimits.count} + 1 end`,
            resetsAt: sql`case when ${lapsed} then excluded.resets_at else ${rateLimits.resetsAt} end`,
          },
        })
        .returning()
      const { count, resetsAt } = found(rows, 'limit')
      if (count > most) {
        const minutes = Math.ceil((+resetsAt - this.clock.now()) / MINUTE)
        throw new ApiError(
          429,
          'tooManyTries',
          `Too many tries. Try again in ${plural(minutes, 'minute')}.`,
        )
      }
    }
  }

  /** Counts only failures. The try is paid for first, so that parallel guesses can't slip under. */
  async guess<T>(allowances: Allowances, attempt: () => Promise<T>): Promise<T> {
    await this.spend(allowances)
    const result = await attempt()
    for (const key of Object.keys(allowances)) {
      await this.db.orm
        .update(rateLimits)
        .set({ count: sql`${rateLimits.count} - 1` })
        .where(eq(rateLimits.key, digest(key)))
    }
    return result
  }
}
