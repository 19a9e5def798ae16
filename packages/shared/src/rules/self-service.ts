import type { BookingStatus, SessionSummary } from '../contract'
import { whyUnchangeable, type BookingRefusal } from './booking-changes'

/** What one e-mail address may hold through the booking link. */
export const selfServiceLimits = { unpaidBookings: 5, people: 10 } as const

/** Once a session has started, whether its price is still owed is for staff to say. */
export function whyCustomerCannotCancel(
  booking: { status: BookingStatus },
  session: Pick<SessionSummary, 'start'>,
  now: number,
): BookingRefusal | undefined {
  if (booking.status !== 'booked' || now < Date.parse(session.start))
    return whyUnchangeable(booking)
  return { code: 'started', message: 'This session has started. Ask us if you need to cancel.' }
}
