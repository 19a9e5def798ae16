import {
  clockOf,
  dateOf,
  formatDayAndClock,
  refusalWords,
  type RefusalCode,
} from '@business-day/shared'
import { local } from '../core/zones'
import type { Actor } from '../http/handle'
import type { DoorBooking } from './door-state'

/** What became of the booking. The words are stored, so they never name the customer. */
export function refusalMessage(
  code: RefusalCode,
  booking: DoorBooking | undefined,
  tappedAt: number,
  { timeZone, scope }: Actor,
): string {
  const when = (ms: number) => {
    const instant = local(ms, timeZone)
    const sameDay = dateOf(instant) === dateOf(local(tappedAt, timeZone))
    return sameDay ? clockOf(instant) : formatDayAndClock(instant)
  }
  if (code === 'wrongSession' && booking?.movedTo && scope === 'all') {
    const { activityName, startsAt } = booking.movedTo
    return `This booking was moved to ${activityName}, ${when(startsAt)}.`
  }
  if (code === 'cancelled' && booking) {
    if (booking.customerDeleted) return 'This customer was deleted.'
    if (booking.superseded) return 'This booking was replaced by a newer one on the same session.'
    if (booking.cancelledAt) return `This booking was cancelled (${when(booking.cancelledAt)}).`
  }
  return refusalWords[code].message
}
