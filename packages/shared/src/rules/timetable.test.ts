import { expect, test } from 'vitest'
import { blocks, readClock, weeklyDates } from './timetable'

test.each([
  ['18:00', '18:00'],
  ['1800', '18:00'],
  ['18', '18:00'],
  ['930', '09:30'],
  ['6pm', '18:00'],
  [' 6.30 PM ', '18:30'],
  ['6:30 p.m.', '18:30'],
  ['630p', '18:30'],
  ['12am', '00:00'],
  ['12:15pm', '12:15'],
  ['18h30', '18:30'],
  ['7h', '07:00'],
  ['noon', '12:00'],
])('“%s” is read as %s', (typed, clock) => expect(readClock(typed)).toBe(clock))

test.each(['', '24:00', '18:60', '13pm', '0am', '6:3', '18000', 'soon', '6-7pm'])(
  '“%s” is not guessed at',
  (typed) => expect(readClock(typed)).toBeUndefined(),
)

test('a weekly repeat includes its last date, across a leap day', () => {
  expect(weeklyDates('2028-02-22', '2028-03-07')).toEqual([
    '2028-02-22',
    '2028-02-29',
    '2028-03-07',
  ])
  expect(weeklyDates('2028-02-22', '2028-02-28')).toEqual(['2028-02-22'])
})

test('an absence blocks its own room or person, and not a session that only touches it', () => {
  const hours = (from, to) => ({ startsAt: new Date(from * 3.6e6), endsAt: new Date(to * 3.6e6) })
  const slot = { ...hours(10, 11), locationId: 'studio', staffIds: ['priya'] }
  const closure = { ...hours(9, 12), kind: 'closure', userId: null, locationId: null }
  const timeOff = { ...closure, kind: 'timeOff', userId: 'priya' }
  expect(blocks(closure, slot)).toBe(true)
  expect(blocks({ ...closure, locationId: 'annexe' }, slot)).toBe(false)
  expect(blocks({ ...closure, ...hours(11, 12) }, slot)).toBe(false)
  expect(blocks(timeOff, slot)).toBe(true)
  expect(blocks({ ...timeOff, userId: 'tom' }, slot)).toBe(false)
})
