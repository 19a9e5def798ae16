import {
  blocks,
  formatDay,
  formatDayAndClock,
  overlaps,
  type SessionSummary,
  type Slot,
} from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { and, eq, gt, lt, notInArray } from 'drizzle-orm'
import { staffName, users } from '../auth/auth.tables'
import { Clock } from '../core/clock'
import { refused } from '../core/errors'
import { local } from '../core/zones'
import { Database } from '../database/database'
import type { Tenant } from '../http/handle'
import { endingAfter } from '../sessions/session-filters'
import { SessionSummaries } from '../sessions/session-summaries'
import { sessions } from '../sessions/sessions.tables'
import { unavailability } from '../unavailability/unavailability.tables'

/** A session as it is about to be saved. `was` is the one that it changes. */
export interface Plan extends Slot {
  id: string
  activityId: string
  capacity: number
  minimum: number
  was?: SessionSummary
}

export const slotOf = ({ start, end, locationId, staffIds }: SessionSummary): Slot => ({
  startsAt: new Date(start),
  endsAt: new Date(end),
  locationId,
  staffIds,
})

const spanOf = (plans: Plan[]) => ({
  from: new Date(Math.min(...plans.map(({ startsAt }) => +startsAt))),
  to: new Date(Math.max(...plans.map(({ endsAt }) => +endsAt))),
})

/** What the two sessions both need at once: the room and people, by name. */
const sharedWith = (slot: Slot, other: SessionSummary) =>
  overlaps(slot, slotOf(other))
    ? [
        ...(other.locationId === slot.locationId ? [other.locationName] : []),
        ...other.staffNames.filter((_, at) =>
          slot.staffIds.some((id) => id === other.staffIds[at]),
        ),
      ]
    : []

/** Holds planned sessions against closures, time off and the rest of the timetable. */
@Injectable()
export class PlanReview {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly summaries: SessionSummaries,
  ) {}

  /**
   * Gives the plans to save. The first must be clear of closures and time off. Later weeks give way
   * to them. What already overlapped a session doesn't count, so a flagged one can be put right.
   */
  async settle(tenant: Tenant, plans: Plan[], warn = false): Promise<Plan[]> {
    const { from, to } = spanOf(plans)
    const absences = await this.db.orm
      .select({ entry: unavailability, name: staffName })
      .from(unavailability)
      .leftJoin(users, eq(users.id, unavailability.userId))
      .where(
        and(
          eq(unavailability.businessId, tenant.businessId),
          gt(unavailability.endsAt, from),
          lt(unavailability.startsAt, to),
        ),
      )

    const kept: Plan[] = []
    const warnings: string[] = []
    for (const [index, plan] of plans.entries()) {
      const day = formatDay(local(plan.startsAt, tenant.timeZone))
      const inTheWay = absences.filter(
        ({ entry }) => blocks(entry, plan) && !(plan.was && blocks(entry, slotOf(plan.was))),
      )
      if (inTheWay.some(({ entry }) => entry.kind === 'closure')) {
        if (index === 0) throw refused('closure', `That time on ${day} falls in a closure.`)
        if (plan.was)
          throw refused(
            'closure',
            `${day} would fall in a closure. Cancel that week’s session first.`,
          )
        warnings.push(`${day} is skipped: it falls in a closure.`)
        continue
      }
      for (const name of new Set(inTheWay.map((absence) => absence.name))) {
        if (index === 0) throw refused('timeOff', `${name} is on time off then, on ${day}.`)
        warnings.push(`${name} is left off ${day}: they are on time off.`)
      }
      const isAway = (userId: string) => inTheWay.some(({ entry }) => entry.userId === userId)
      kept.push({ ...plan, staffIds: plan.staffIds.filter((userId) => !isAway(userId)) })
    }

    if (!warn) return kept
    warnings.unshift(...this.alreadyOver(kept), ...(await this.clashes(tenant, kept)))
    if (warnings.length > 0) throw refused('warnings', warnings.slice(0, 3).join(' '), { warnings })
    return kept
  }

  private alreadyOver([first]: Plan[]): string[] {
    const isOver = (end: Date | string) => +new Date(end) <= this.clock.now()
    return first && isOver(first.endsAt) && !(first.was && isOver(first.was.end))
      ? ['That time has already passed.']
      : []
  }

  private async clashes(tenant: Tenant, plans: Plan[]): Promise<string[]> {
    const ids = plans.map(({ id }) => id)
    const { from, to } = spanOf(plans)
    const others = await this.summaries.where(
      tenant,
      and(
        eq(sessions.status, 'scheduled'),
        endingAfter(from),
        lt(sessions.startsAt, to),
        notInArray(sessions.id, ids),
      ),
    )
    const timed = others.map((other) => ({ other, slot: slotOf(other) }))
    return plans.flatMap((plan) =>
      timed
        .filter(({ slot }) => overlaps(slot, plan))
        .flatMap(({ other }) => {
          const known = plan.was ? sharedWith(slotOf(plan.was), other) : []
          const names = sharedWith(plan, other).filter((name) => !known.includes(name))
          return names.length > 0
            ? `${names.join(' and ')} already ${names.length > 1 ? 'have' : 'has'} ${other.activityName} on ${formatDayAndClock(other.start)}.`
            : []
        }),
    )
  }
}
