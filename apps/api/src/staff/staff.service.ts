import {
  mayManageRole,
  roleNames,
  rolesManagedBy,
  type Role,
  type StaffMember,
} from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { and, eq, isNull, notInArray } from 'drizzle-orm'
import { staffName, users } from '../auth/auth.tables'
import { forbidden, found, refused } from '../core/errors'
import { Events } from '../core/events'
import { Database } from '../database/database'
import type { Actor } from '../http/handle'
import { invites, memberships } from './staff.tables'

type Member = typeof memberships.$inferSelect

const activeAt = (businessId: string) =>
  and(eq(memberships.businessId, businessId), eq(memberships.status, 'active'))

const withId = <Person extends { userId: string }>(people: Person[], userId: string) =>
  found(
    people.filter((person) => person.userId === userId),
    'member of staff',
  )

function checkMayManage(me: Member, role: Role): void {
  if (!mayManageRole(me.role, role))
    throw forbidden(`Only an owner can change who is ${roleNames[role]}.`)
}

function checkAnOwnerRemains(team: Member[], without: Member): void {
  if (!team.some((member) => member !== without && member.role === 'owner'))
    throw refused('lastOwner', 'A business needs an owner. Make someone else an owner first.')
}

@Injectable()
export class StaffService {
  constructor(
    private readonly db: Database,
    private readonly events: Events,
  ) {}

  list(businessId: string): Promise<StaffMember[]> {
    return this.db.orm
      .select({ userId: users.id, name: staffName, role: memberships.role })
      .from(memberships)
      .innerJoin(users, eq(users.id, memberships.userId))
      .where(activeAt(businessId))
      .orderBy(staffName)
  }

  /** Changes to a team take turns, and each is judged by its author's role once its turn comes. */
  async lockTeam({ businessId, userId }: Actor): Promise<{ team: Member[]; me: Member }> {
    const team = await this.db.orm
      .select()
      .from(memberships)
      .where(activeAt(businessId))
      .orderBy(memberships.userId)
      .for('no key update')
    const me = team.find((member) => member.userId === userId)
    if (!me) throw forbidden('You have just been removed from this business.')
    return { team, me }
  }

  async changeRole(actor: Actor, userId: string, role: Role): Promise<StaffMember> {
    const { team, me } = await this.lockTeam(actor)
    const member = withId(team, userId)
    checkMayManage(me, member.role)
    checkMayManage(me, role)
    if (role !== 'owner') checkAnOwnerRemains(team, member)
    await this.change(member, { role }, rolesManagedBy(role))
    return withId(await this.list(actor.businessId), userId)
  }

  async remove(actor: Actor, userId: string): Promise<void> {
    const { team, me } = await this.lockTeam(actor)
    const member = withId(team, userId)
    if (member !== me) checkMayManage(me, member.role)
    checkAnOwnerRemains(team, member)
    await this.change(member, { status: 'removed' }, [])
    await this.events.emit('staffRemoved', { businessId: actor.businessId, userId })
  }

  /** Also ends the invites that the person could no longer make, or they could let themselves back in. */
  private async change(
    { businessId, userId }: Member,
    changes: Partial<Member>,
    mayInvite: Role[],
  ): Promise<void> {
    await this.db.orm
      .update(memberships)
      .set(changes)
      .where(and(activeAt(businessId), eq(memberships.userId, userId)))
    await this.db.orm
      .delete(invites)
      .where(
        and(
          eq(invites.businessId, businessId),
          eq(invites.createdBy, userId),
          isNull(invites.usedBy),
          notInArray(invites.role, mayInvite),
        ),
      )
  }
}
