import { expect, test } from 'vitest'
import { paymentStatusAt, whyAmountRefused } from './payment-request'

test('a refused amount names the limits in the business’s currency', () => {
  expect(whyAmountRefused(49, 'GBP')).toBe('Ask for £0.50 to £10,000.00.')
  expect(whyAmountRefused(10_001, 'JPY')).toBe('Ask for ¥1 to ¥10,000.')
  expect(whyAmountRefused(50, 'GBP')).toBeUndefined()
})

test.each([
  ['pending', 'expired'],
  ['failed', 'expired'],
  ['paid', 'paid'],
] as const)('a %s request is %s once its time is up or its booking is settled', (status, then) => {
  const request = { status, expiresAt: new Date(1000) }
  const owed = { status: 'booked', paidWith: 'payment', priceMinor: 1400, paidAt: null } as const
  expect(paymentStatusAt(request, owed, 999)).toBe(status)
  expect(paymentStatusAt(request, null, 1000)).toBe(then)
  expect(paymentStatusAt(request, { ...owed, paidAt: 1 }, 999)).toBe(then)
})
