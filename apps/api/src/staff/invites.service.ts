import {
  DAY,
  mayManageRole,
  roleNames,
  rolesManagedBy,
  type Invite,
  type Membership,
  type Role,
} from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { and, eq, gt, inArray, isNull, ne } from 'drizzle-orm'
import { businesses } from '../businesses/businesses.tables'
import { Clock } from '../core/clock'
import { forbidden, found, invalid, refused } from '../core/errors'
import { newCode } from '../core/secrets'
import { local } from '../core/zones'
import { owned } from '../database/columns'
import { Database } from '../database/database'
import type { Actor } from '../http/handle'
import { RateLimits } from '../http/rate-limits'
import { StaffService } from './staff.service'
import { invites, memberships } from './staff.tables'

const LIFE_MS = 7 * DAY
// No 0, O, 1, I or L: these codes get read aloud.
const ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789'

// A manager who could read an owner's invite could use it.
const visibleTo = (actor: Actor) => inArray(invites.role, rolesManagedBy(actor.role))

const toInvite = (row: typeof invites.$inferSelect, { timeZone }: Actor): Invite => ({
  ...row,
  expiresAt: local(row.expiresAt, timeZone),
})

@Injectable()
export class InvitesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly limits: RateLimits,
    private readonly staff: StaffService,
  ) {}

  async create(actor: Actor, role: Role): Promise<Invite> {
    const { me } = await this.staff.lockTeam(actor)
    if (!mayManageRole(me.role, role))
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
    return toInvite(found(rows, 'invite'), actor)
  }

  async list(actor: Actor): Promise<Invite[]> {
    const rows = await this.db.orm
      .select()
      .from(invites)
      .where(and(eq(invites.businessId, actor.businessId), this.usable(), visibleTo(actor)))
      .orderBy(invites.expiresAt, invites.id)
    return rows.map((row) => toInvite(row, actor))
  }

  async revoke(actor: Actor, id: string): Promise<void> {
    const rows = await this.db.orm
      .delete(invites)
      .where(and(owned(invites, actor.businessId, id), isNull(invites.usedBy), visibleTo(actor)))
      .returning()
    found(rows, 'unused invite')
  }

  accept(userId: string, code: string, ip: string | undefined): Promise<Membership> {
    return this.limits.guess({ [`invite from ${ip}`]: 100, [`invite by ${userId}`]: 10 }, () =>
      this.db.transaction(() => this.join(userId, code)),
    )
  }

  private usable() {
    return and(isNull(invites.usedBy), gt(invites.expiresAt, this.clock.date()))
  }

  private async join(userId: string, code: string): Promise<Membership> {
    const [invite] = await this.db.orm
      .update(invites)
      .set({ usedBy: userId })
      .where(and(eq(invites.code, code), this.usable()))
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
