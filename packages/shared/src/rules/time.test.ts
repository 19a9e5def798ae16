import { expect, test } from 'vitest'
import { addDays, atOffset, formatDate, formatDayAndClock, offsetOf } from './time'

test.each([0, 60, -210, 345])('an instant written at offset %i reads back the same', (offset) => {
  const ms = Date.parse('2027-01-06T23:30:00.250Z')
  const local = atOffset(ms, offset)
  expect([Date.parse(local), offsetOf(local)]).toEqual([ms, offset])
})

test('a late session shows on the business’s day, whatever the device’s zone', () => {
  expect(formatDayAndClock('2027-01-06T23:00:00-08:00')).toBe('Wed 6 Jan, 23:00')
  expect(formatDate(addDays('2028-02-28', 2))).toBe('1 Mar 2028')
})
