import type { BookingStatus, RefusalCode, SessionSummary } from '../contract'
import { placesLeft } from './places'
import { HOUR } from './time'

export type CheckInVerdict =
  { outcome: 'checkedIn' | 'alreadyIn' } | { outcome: 'refused'; code: RefusalCode }

export const checkInOpensAt = (session: Pick<SessionSummary, 'start'>) =>
  Date.parse(session.start) - HOUR

/** Decides a check-in at the moment of the tap. The phone and the server both ask this. */
export function decideCheckIn(
  session: Pick<SessionSummary, 'id' | 'status' | 'start' | 'end' | 'capacity' | 'booked'>,
  booking: { sessionId: string; status: BookingStatus } | undefined,
  at: number,
): CheckInVerdict {
  const refuse = (code: RefusalCode) => ({ outcome: 'refused', code }) as const
  if (!booking) return refuse('unknownBooking')
  if (booking.sessionId !== session.id) return refuse('wrongSession')
  if (session.status === 'cancelled') return refuse('sessionCancelled')
  if (booking.status === 'cancelled') return refuse('cancelled')
  if (at < checkInOpensAt(session)) return refuse('tooEarly')
  if (at >= Date.parse(session.end)) return refuse('ended')
  if (booking.status === 'checkedIn') return { outcome: 'alreadyIn' }
  // A no-show gave up their place, so they need one back.
  if (booking.status === 'noShow' && placesLeft(session) === 0) return refuse('full')
  return { outcome: 'checkedIn' }
}
