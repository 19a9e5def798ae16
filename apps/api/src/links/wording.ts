// Sentences that the customer's pages and mail share.
import {
  amountOwed,
  clockOf,
  formatDayAndClock,
  formatMoney,
  type SessionSummary,
} from '@business-day/shared'
import type { BookingRow } from '../bookings/bookings.tables'

/** `Wed 6 Jan, 18:00–19:00` */
export const timeOf = ({ start, end }: SessionSummary) =>
  `${formatDayAndClock(start)}–${clockOf(end)}`

export const placeOf = ({ locationName, staffNames }: SessionSummary) =>
  staffNames.length > 0 ? `${locationName}, with ${staffNames.join(' and ')}` : locationName

/** Where a booking stands on money or credits. */
export function paymentOf(booking: BookingRow, currency: string): string {
  const { paidWith, paidAt, creditSpent, status } = booking
  const price = formatMoney(booking.priceMinor, currency)
  const cancelled = status === 'cancelled'
  if (amountOwed(booking) > 0) return `${price} to pay.`
  if (paidAt) return cancelled ? `You paid ${price}. Ask us about a refund.` : `${price} paid.`
  if (paidWith === 'pack' && cancelled)
    return creditSpent ? 'The credit was not returned.' : 'The credit is back in your pack.'
  if (paidWith === 'pack') return 'Paid with 1 credit from your pack.'
  return paidWith === 'pass' && !cancelled
    ? 'Covered by your pass or membership.'
    : 'Nothing to pay.'
}
