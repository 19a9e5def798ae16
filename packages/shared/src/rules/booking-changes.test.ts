import { expect, test } from 'vitest'
import { whyNoShowStands, whyNoShowsWait, whyNoWaiting, whyUnchangeable } from './booking-changes'

const full = {
  status: 'scheduled',
  start: '2027-01-06T18:00:00+00:00',
  end: '2027-01-06T19:00:00+00:00',
  blockedBy: null,
  capacity: 2,
  booked: 2,
  waiting: 0,
}
const start = Date.parse(full.start)

test('only a booking that is still to come can be changed', () => {
  expect(whyUnchangeable({ status: 'booked' })).toBeUndefined()
  for (const status of ['checkedIn', 'cancelled', 'noShow'])
    expect(whyUnchangeable({ status }).code).toBe(status)
})

test('no-shows can be marked from the moment a session starts', () => {
  expect(whyNoShowsWait(full, start - 1).code).toBe('notStarted')
  expect(whyNoShowsWait(full, start)).toBeUndefined()
  expect(whyNoShowsWait({ ...full, status: 'cancelled' }, start).code).toBe('sessionCancelled')
})

test('a no-show can be reversed while a place is left', () => {
  expect(whyNoShowStands({ status: 'noShow' }, { ...full, booked: 1 })).toBeUndefined()
  expect(whyNoShowStands({ status: 'noShow' }, full).code).toBe('full')
  expect(whyNoShowStands({ status: 'booked' }, { ...full, booked: 1 }).code).toBe('notNoShow')
})

test.each([
  ['it is full', {}, undefined],
  ['a place is open and others are ahead', { booked: 1, waiting: 1 }, undefined],
  ['a place is open and nobody is waiting', { booked: 1 }, 'notFull'],
  ['it is closed', { blockedBy: 'closure' }, 'closure'],
])('joining the waiting list when %s', (_, changes, code) => {
  expect(whyNoWaiting({ ...full, ...changes }, start)?.code).toBe(code)
})
