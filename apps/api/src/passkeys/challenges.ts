import { MINUTE } from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { and, eq, gt, lte } from 'drizzle-orm'
import { Clock } from '../core/clock'
import { Housekeeping } from '../core/housekeeping'
import { digest, newToken } from '../core/secrets'
import { Database } from '../database/database'
import { passkeyChallenges } from './passkeys.tables'

const LIFE_MS = 5 * MINUTE

/** Kept in the database, so that any process can take the answer, and only one does. */
@Injectable()
export class Challenges {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    housekeeping: Housekeeping,
  ) {
    housekeeping.add(() =>
      db.orm.delete(passkeyChallenges).where(lte(passkeyChallenges.expiresAt, clock.date())),
    )
  }

  async issue(purpose: string): Promise<{ challenge: string; timeout: number }> {
    const challenge = newToken()
    await this.db.orm
      .insert(passkeyChallenges)
      .values({ hash: digest(`${purpose} ${challenge}`), expiresAt: this.clock.date(LIFE_MS) })
    return { challenge, timeout: LIFE_MS }
  }

  /** Uses a challenge up, and says whether it was live. */
  async redeem(purpose: string, challenge: string): Promise<boolean> {
    const used = await this.db.orm
      .delete(passkeyChallenges)
      .where(
        and(
          eq(passkeyChallenges.hash, digest(`${purpose} ${challenge}`)),
          gt(passkeyChallenges.expiresAt, this.clock.date()),
        ),
      )
      .returning()
    return used.length > 0
  }
}
