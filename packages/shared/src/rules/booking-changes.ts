import type { BookingStatus, SessionSummary } from '../contract'
import { whyUnbookable } from './bookable'
import { placesLeft } from './places'

const reasons = {
  checkedIn: 'This person is checked in. Undo the check-in first.',
  cancelled: 'This booking was cancelled.',
  noShow: 'This booking is marked as a no-show. Reverse that first.',
  notNoShow: 'This booking isn’t marked as a no-show.',
  notStarted: 'No-shows can be marked once the session has started.',
  sessionCancelled: 'This session was cancelled.',
  full: 'This session is full, so there is no place to give back.',
  notFull: 'This session has a place left. Book it instead.',
}

export interface BookingRefusal {
  code: string
  message: string
}

const because = (code: keyof typeof reasons): BookingRefusal => ({ code, message: reasons[code] })

/** Only a booking that is still to come can be moved, cancelled or marked as a no-show. */
export const whyUnchangeable = ({ status }: { status: BookingStatus }) =>
  status === 'booked' ? undefined : because(status)

export function whyNoShowsWait(session: Pick<SessionSummary, 'status' | 'start'>, now: number) {
  if (session.status === 'cancelled') return because('sessionCancelled')
  return now < Date.parse(session.start) ? because('notStarted') : undefined
}

/** A reversal corrects the record, so it works after the session has ended and in a closure. */
export function whyNoShowStands(
  booking: { status: BookingStatus },
  session: Pick<SessionSummary, 'capacity' | 'booked'>,
) {
  if (booking.status !== 'noShow') return because('notNoShow')
  return placesLeft(session) === 0 ? because('full') : undefined
}

/** People can wait where only the lack of a place stops them, or behind others who are waiting. */
export function whyNoWaiting(
  session: Parameters<typeof whyUnbookable>[0] & Pick<SessionSummary, 'waiting'>,
  now: number,
): BookingRefusal | undefined {
  const reason = whyUnbookable(session, now)
  if (reason) return reason.code === 'full' ? undefined : reason
  return session.waiting > 0 ? undefined : because('notFull')
}
