import { randomUUID } from 'node:crypto'
import {
  addDays,
  dateOf,
  daysBetween,
  formatDay,
  limits,
  MINUTE,
  plural,
  weeklyDates,
  type sessionChanges,
  type sessionInput,
  type SessionSummary,
} from '@business-day/shared'
import type { z } from 'zod'
import { invalid, refused } from '../core/errors'
import { instantIn, local } from '../core/zones'
import type { Plan } from './plan-review'

export type NewSession = z.output<typeof sessionInput>
export type Changes = z.output<typeof sessionChanges>

const span = (startsAt: Date, durationMin: number) => ({
  startsAt,
  endsAt: new Date(+startsAt + durationMin * MINUTE),
})

/** A start as local text. One sent that way is kept, even if the clocks skip it on its own day. */
const wallTime = (start: string, zone: string) =>
  /(Z|[+-]\d\d:\d\d)$/.test(start) ? local(instantIn(start, zone), zone).slice(0, -6) : start

/** The same wall time on another date, whatever the clocks do in between. */
const onDate = (date: string, wall: string, zone: string) => instantIn(date + wall.slice(10), zone)

/** A new session, and one for each later week of its repeat. */
export function planNew(input: NewSession, zone: string): Plan[] {
  const { activityId, locationId, capacity, minimum = 0, durationMin, start } = input
  if (minimum > capacity) throw invalid('minimum', 'The minimum can’t be above the capacity.')

  const wall = wallTime(start, zone)
  const first = dateOf(wall)
  const until = input.repeatUntil ?? first
  if (until < first) throw invalid('repeatUntil', 'Choose a date after the first session.')
  if (until > `${Number(first.slice(0, 4)) + limits.repeatYears}${first.slice(4)}`)
    throw invalid('repeatUntil', `A repeat can run for ${limits.repeatYears} years at most.`)

  return weeklyDates(first, until).map((date, week) => ({
    id: randomUUID(),
    activityId,
    locationId,
    capacity,
    minimum,
    staffIds: [...new Set(input.staffIds)],
    ...span(week === 0 ? instantIn(start, zone) : onDate(date, wall, zone), durationMin),
  }))
}

/** `changes` to `edited`, applied to `was`: that session itself, or a later week of its repeat. */
export function planChange(
  was: SessionSummary,
  edited: SessionSummary,
  changes: Changes,
  zone: string,
): Plan {
  const { activityId, locationId, capacity, minimum, durationMin, staffIds } = {
    ...was,
    ...changes,
  }
  const onDay = was.id === edited.id ? '' : ` on ${formatDay(was.start)}`
  const booked = `${plural(was.booked, 'person is', 'people are')} booked${onDay}`
  if (capacity < was.booked)
    throw refused('belowBooked', `${booked}, so the capacity can’t be ${capacity}.`)
  if (activityId !== was.activityId && was.booked > 0)
    throw refused(
      'hasBookings',
      `${booked}, so the activity can’t change. Add a new session instead.`,
    )
  if (minimum > capacity) {
    throw changes.minimum === undefined
      ? invalid('capacity', `The capacity can’t be below the minimum of ${minimum}${onDay}.`)
      : invalid('minimum', `The minimum can’t be above the capacity of ${capacity}${onDay}.`)
  }

  return {
    id: was.id,
    was,
    activityId,
    locationId,
    capacity,
    minimum,
    staffIds: [...new Set(staffIds)],
    ...span(
      changes.start ? movedStart(was, edited, changes.start, zone) : new Date(was.start),
      durationMin,
    ),
  }
}

function movedStart(was: SessionSummary, edited: SessionSummary, start: string, zone: string) {
  if (was.id === edited.id) return instantIn(start, zone)
  const wall = wallTime(start, zone)
  const days = daysBetween(dateOf(edited.start), dateOf(wall))
  return onDate(addDays(dateOf(was.start), days), wall, zone)
}
