import type { BookingStatus, SessionSummary } from '../contract'
import { HOUR } from './time'

export const holdsPlace = (status: BookingStatus) => status === 'booked' || status === 'checkedIn'

export const placesLeft = ({ capacity, booked }: { capacity: number; booked: number }) =>
  Math.max(0, capacity - booked)

export const SHORT_NOTICE = 48 * HOUR

/** How many people a session lacks, once it is near enough for that to matter. */
export function shortBy(
  session: Pick<SessionSummary, 'status' | 'start' | 'minimum' | 'booked'>,
  now: number,
): number {
  const wait = Date.parse(session.start) - now
  const near = session.status === 'scheduled' && wait > 0 && wait <= SHORT_NOTICE
  return near ? Math.max(0, session.minimum - session.booked) : 0
}
