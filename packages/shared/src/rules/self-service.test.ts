import { expect, test } from 'vitest'
import { whyCustomerCannotCancel } from './self-service'

const session = { start: '2027-01-06T18:00:00+00:00' }
const start = Date.parse(session.start)

test('a customer can cancel until the session starts, unless they are checked in', () => {
  expect(whyCustomerCannotCancel({ status: 'booked' }, session, start - 1)).toBeUndefined()
  expect(whyCustomerCannotCancel({ status: 'booked' }, session, start)?.code).toBe('started')
  expect(whyCustomerCannotCancel({ status: 'checkedIn' }, session, start - 1)?.code).toBe(
    'checkedIn',
  )
})
