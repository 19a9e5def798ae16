import { expect, test } from 'vitest'
import { coversSession, entitlementStatus } from './entitlements'

const pack = {
  creditsLeft: 3,
  startsAt: '2027-01-06T18:05:00-06:00',
  endsAt: '2027-01-10T00:00:00-06:00',
}
const end = Date.parse(pack.endsAt)

test('a pack is active until its last day is over or its last credit is spent', () => {
  expect(entitlementStatus(pack, end - 1)).toBe('active')
  expect(entitlementStatus(pack, end)).toBe('expired')
  expect(entitlementStatus({ ...pack, creditsLeft: 0 }, end)).toBe('used')
  expect(entitlementStatus({ creditsLeft: null, endsAt: null }, end * 2)).toBe('active')
})

test.each([
  ['that began just before it was bought', '06T18:00', '06T19:00', true],
  ['from the day before it was bought', '05T18:00', '05T19:00', false],
  ['that starts on its last evening and runs past midnight', '09T23:30', '10T00:30', true],
  ['that starts as it ends', '10T00:00', '10T01:00', false],
])('whether it covers a session %s', (_, start, finish, expected) => {
  const session = { start: `2027-01-${start}:00-06:00`, end: `2027-01-${finish}:00-06:00` }
  expect(coversSession(pack, session)).toBe(expected)
})
