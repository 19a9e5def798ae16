import type { PaymentStatus } from '../contract'
import { currencyDigits, formatMoney } from './money'
import { amountOwed } from './paying'
import { DAY } from './time'

export const PAYMENT_REQUEST_LIFE = 7 * DAY

/** Goes wherever a payment through the test provider shows. */
export const TEST_PAYMENT_LABEL = 'Test payment: no money moves'

/** 0.50 to 10,000.00 in minor units. A currency without decimals starts at 1. */
export function paymentLimits(currency: string) {
  const unit = 10 ** currencyDigits(currency)
  return { least: Math.ceil(unit / 2), most: 10_000 * unit }
}

/** Why an amount can't be requested, or nothing if it can. */
export function whyAmountRefused(amountMinor: number, currency: string): string | undefined {
  const { least, most } = paymentLimits(currency)
  if (amountMinor >= least && amountMinor <= most) return undefined
  return `Ask for ${formatMoney(least, currency)} to ${formatMoney(most, currency)}.`
}

/** A declined request can be tried again, so it is as open as a pending one. */
export const awaitsPayment = (status: PaymentStatus) => status === 'pending' || status === 'failed'

/** An open request lapses after 7 days, or once its booking is cancelled or paid another way. */
export function paymentStatusAt(
  request: { status: PaymentStatus; expiresAt: Date },
  booking: Parameters<typeof amountOwed>[0] | null,
  now: number,
): PaymentStatus {
  const lapsed = now >= +request.expiresAt || (booking && amountOwed(booking) === 0)
  return lapsed && awaitsPayment(request.status) ? 'expired' : request.status
}
