import { expect, test } from 'vitest'
import { cancellingReturnsCredit, describeCancelling } from './cancelling'
import { HOUR } from './time'

const session = { start: '2027-01-08T18:00:00+01:00' }
const ahead = (hours) => Date.parse(session.start) - hours * HOUR
const credit = { paidWith: 'pack', creditSpent: true, creditForfeited: false }
const owing = { paidWith: 'payment', priceMinor: 1400, paidAt: null, creditSpent: false }

test('a credit returns with more than 12 hours’ notice, and not with exactly 12', () => {
  expect(cancellingReturnsCredit(credit, session, ahead(12) - 1)).toBe(true)
  expect(cancellingReturnsCredit(credit, session, ahead(12))).toBe(false)
})

test.each([
  [credit, 24, 'The credit goes back to the pack.'],
  [credit, 2, 'The credit is not returned: that takes more than 12 hours’ notice.'],
  [
    { ...credit, creditForfeited: true },
    24,
    'The credit is not returned: this booking was moved with 12 hours’ notice or less.',
  ],
  [{ paidWith: 'pass', creditSpent: false }, 24, 'No credit or money is involved.'],
  [owing, 2, 'The £14.00 is no longer owed.'],
  [
    { ...owing, paidAt: session.start },
    24,
    'The £14.00 already paid is not refunded automatically.',
  ],
])('cancelling %j %i hours ahead says: %s', (booking, hours, words) => {
  expect(describeCancelling(booking, session, ahead(hours), 'GBP')).toBe(words)
})
