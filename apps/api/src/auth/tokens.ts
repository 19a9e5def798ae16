import { DAY, HOUR } from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { and, eq, lt, sql } from 'drizzle-orm'
import type { Request } from 'express'
import { businesses, tenantFields } from '../businesses/businesses.tables'
import { Clock } from '../core/clock'
import { Housekeeping } from '../core/housekeeping'
import { digest, newToken } from '../core/secrets'
import { Database } from '../database/database'
import { memberships } from '../staff/staff.tables'
import { tokens } from './auth.tables'

const IDLE_MS = 30 * DAY

export const bearerToken = (request: Request) =>
  /^Bearer (\S+)$/i.exec(request.get('authorization') ?? '')?.[1] ?? ''

@Injectable()
export class Tokens {
  private readonly lookUp

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    housekeeping: Housekeeping,
  ) {
    this.lookUp = db.orm
      .select({
        userId: tokens.userId,
        lastUsedAt: tokens.lastUsedAt,
        role: memberships.role,
        business: tenantFields,
      })
      .from(tokens)
      .leftJoin(
        memberships,
        and(
          eq(memberships.userId, tokens.userId),
          eq(memberships.businessId, sql.placeholder('businessId')),
          eq(memberships.status, 'active'),
        ),
      )
      .leftJoin(businesses, eq(businesses.id, memberships.businessId))
      .where(eq(tokens.hash, sql.placeholder('hash')))
      .prepare('token_holder')
    housekeeping.add(() => db.orm.delete(tokens).where(lt(tokens.lastUsedAt, clock.date(-IDLE_MS))))
  }

  async issue(userId: string): Promise<string> {
    const token = newToken()
    await this.db.orm
      .insert(tokens)
      .values({ hash: digest(token), userId, lastUsedAt: this.clock.date() })
    return token
  }

  /** Who holds a live token and, if they work at the business, in which role. */
  async holderOf(token: string, businessId?: string) {
    const hash = digest(token)
    const [holder] = await this.lookUp.execute({ hash, businessId: businessId ?? null })
    const idle = this.clock.now() - Number(holder?.lastUsedAt)
    if (!holder || idle >= IDLE_MS) return undefined
    if (idle > HOUR)
      await this.db.orm
        .update(tokens)
        .set({ lastUsedAt: this.clock.date() })
        .where(eq(tokens.hash, hash))
    return holder
  }

  async end(token: string): Promise<void> {
    await this.db.orm.delete(tokens).where(eq(tokens.hash, digest(token)))
  }
}
