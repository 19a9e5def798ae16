import type { Booking, SessionSummary } from '../contract'
import { formatMoney } from './money'
import { HOUR } from './time'

const NOTICE_HOURS = 12

type Start = Pick<SessionSummary, 'start'>
type Credit = Pick<Booking, 'creditSpent' | 'creditForfeited'>

/** Exactly 12 hours ahead is too late. */
export const givesNotice = (session: Start, now: number) =>
  Date.parse(session.start) - now > NOTICE_HOURS * HOUR

export const cancellingReturnsCredit = (booking: Credit, session: Start, now: number) =>
  booking.creditSpent && !booking.creditForfeited && givesNotice(session, now)

/** What cancelling now would do to the credit or the money, in words for staff and customers. */
export function describeCancelling(
  booking: Credit & Pick<Booking, 'paidWith' | 'priceMinor'> & { paidAt: unknown },
  session: Start,
  now: number,
  currency: string,
): string {
  if (cancellingReturnsCredit(booking, session, now)) return 'The credit goes back to the pack.'
  if (booking.creditSpent)
    return booking.creditForfeited
      ? `The credit is not returned: this booking was moved with ${NOTICE_HOURS} hours’ notice or less.`
      : `The credit is not returned: that takes more than ${NOTICE_HOURS} hours’ notice.`
  if (booking.paidWith !== 'payment') return 'No credit or money is involved.'
  const price = formatMoney(booking.priceMinor, currency)
  return booking.paidAt
    ? `The ${price} already paid is not refunded automatically.`
    : `The ${price} is no longer owed.`
}
