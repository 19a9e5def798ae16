import {
  DAY,
  mayManageRole,
  roleNames,
  type Invite,
  type Membership,
  type Role,
} from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { and, eq, gt, isNull, ne } from 'drizzle-orm'
import { businesses } from '../businesses/businesses.tables'
import { Clock } from '../core/clock'
import { forbidden, found, invalid, refused } from '../core/errors'
import { newCode } from '../core/secrets'
import { local } from '../core/zones'
import { Database } from '../database/database'
import type { Actor } from '../http/handle'
import { RateLimits } from '../http/rate-limits'
import { invites, memberships } from './staff.tables'

const LIFE_MS = 7 * DAY
// No 0, O, 1, I or L: these codes get read aloud.
const ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789'

@Injectable()
export class InvitesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly limits: RateLimits,
  ) {}

  async create(actor: Actor, role: Role): Promise<Invite> {
    if (!mayManageRole(actor.role, role))
      throw forbidden(`Only an owner can invite someone as ${roleNames[role]}.`)
    const rows = await this.db.orm
      .insert(invites)
      .values({
        businessId: actor.businessId,
        role,
        code: newCode(ALPHABET, 8),
        createdBy: actor.userId,
        expiresAt: this.clock.date(LIFE_MS),
      })
      .returning()
    const invite = found(rows, 'invite')
    return { ...invite, expiresAt: local(invite.expiresAt, actor.timeZone) }
  }

  accept(userId: string, code: string, ip: string | undefined): Promise<Membership> {
    return this.limits.guess({ [`invite from ${ip}`]: 100, [`invite by ${userId}`]: 10 }, () =>
      this.db.transaction(() => this.join(userId, code)),
    )
  }

  private async join(userId: string, code: string): Promise<Membership> {
    const [invite] = await this.db.orm
      .update(invites)
      .set({ usedBy: userId })
      .where(
        and(
          eq(invites.code, code),
          isNull(invites.usedBy),
          gt(invites.expiresAt, this.clock.date()),
        ),
      )
      .returning()
    if (!invite) throw invalid('code', 'That invite is wrong, used or expired. Ask for a new one.')

    const { businessId, role } = invite
    const business = found(
      await this.db.orm.select().from(businesses).where(eq(businesses.id, businessId)),
      'business',
    )
    const joined = await this.db.orm
      .insert(memberships)
      .values({ businessId, userId, role })
      .onConflictDoUpdate({
        target: [memberships.businessId, memberships.userId],
        set: { role, status: 'active' },
        setWhere: ne(memberships.status, 'active'),
      })
      .returning()
    if (joined.length === 0) throw refused('alreadyMember', `You already work at ${business.name}.`)
    return { role, business }
  }
}
