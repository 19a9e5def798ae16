import type { BookingStatus, RefusalCode, SessionSummary } from '../contract'
import { placesLeft } from './places'
import { HOUR } from './time'

export type CheckInVerdict =
  { outcome: 'checkedIn' | 'alreadyIn' } | { outcome: 'refused'; code: RefusalCode }

/** A refusal as the phone and the server word it. */
export const refusalWords: Record<RefusalCode, { title: string; message: string }> = {
  cancelled: { title: 'Cancelled', message: 'This booking was cancelled.' },
  wrongSession: { title: 'Wrong session', message: 'This booking is for a different session.' },
  sessionCancelled: { title: 'Session cancelled', message: 'This session was cancelled.' },
  tooEarly: { title: 'Too early', message: 'Check-in opens 60 minutes before the start.' },
  ended: { title: 'Ended', message: 'Check-in closed when the session ended.' },
  full: { title: 'Full', message: 'They were marked as a no-show, and no place is left.' },
  unknownBooking: { title: 'Unknown booking', message: 'This business has no such booking.' },
  notAllowed: {
    title: 'Not your session',
    message: 'Instructors can check people in only to sessions they are assigned to.',
  },
  invalid: { title: 'Unreadable', message: 'This check-in couldn’t be read.' },
}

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
