import { describe, expect, test } from 'vitest'
import {
  amountOwed,
  choosePayment,
  defaultPayment,
  paymentAfterMove,
  paymentOptions,
} from './paying'

const session = {
  start: '2027-01-08T18:00:00+01:00',
  end: '2027-01-08T19:00:00+01:00',
  priceMinor: 1400,
}
const held = (id, kind, more = {}) => ({
  id,
  kind,
  creditsLeft: kind === 'pack' ? 5 : null,
  startsAt: '2027-01-01T10:00:00+01:00',
  endsAt: null,
  ...more,
})
const endless = held('endless', 'pack')
const soon = held('soon', 'pack', { endsAt: '2027-01-09T00:00:00+01:00' })
const pass = held('pass', 'pass', { endsAt: '2027-02-01T00:00:00+01:00' })
const named = (option) => option?.entitlement?.id ?? option?.paidWith

describe('by default', () => {
  test.each([
    ['a pass comes before any pack', [soon, pass], 'pass'],
    ['so does a membership', [soon, held('member', 'membership')], 'member'],
    ['the pack that ends soonest comes next', [endless, soon], 'soon'],
    [
      'an opened pack is finished first',
      [endless, held('open', 'pack', { creditsLeft: 1 })],
      'open',
    ],
    ['a used pack is passed over', [{ ...soon, creditsLeft: 0 }, endless], 'endless'],
    [
      'a pass that ends before the session is passed over',
      [{ ...pass, endsAt: '2027-01-08T00:00:00+01:00' }],
      'payment',
    ],
    ['the price is owed with nothing to use', [], 'payment'],
  ])('%s', (_, entitlements, expected) => {
    expect(named(defaultPayment(session, entitlements))).toBe(expected)
  })

  test('a membership records that it was paid with a pass', () => {
    expect(defaultPayment(session, [held('member', 'membership')]).paidWith).toBe('pass')
  })

  test('a session with no price is free', () => {
    expect(named(defaultPayment({ ...session, priceMinor: 0 }, []))).toBe('free')
  })
})

test('a free place is offered last, and only to those who may give one', () => {
  expect(paymentOptions(session, [soon]).map(named)).toEqual(['soon', 'payment'])
  expect(paymentOptions(session, [soon], { mayBookFree: true }).map(named)).toEqual([
    'soon',
    'payment',
    'free',
  ])
})

test.each([
  [{ paidWith: 'pack' }, 'soon'],
  [{ entitlementId: 'endless' }, 'endless'],
  [{ paidWith: 'payment' }, 'payment'],
  [{ paidWith: 'pass', entitlementId: 'soon' }, undefined],
  [{ paidWith: 'payment', entitlementId: 'soon' }, undefined],
])('asking for %j gives %s', (choice, expected) => {
  expect(named(choosePayment(session, [endless, soon, pass], choice))).toBe(expected)
})

const unpaid = { paidWith: 'payment', priceMinor: 1400, paidAt: null, status: 'booked' }

test('the price is owed until it is paid or cancelled, by a no-show too', () => {
  expect(amountOwed(unpaid)).toBe(1400)
  expect(amountOwed({ ...unpaid, status: 'noShow' })).toBe(1400)
  expect(amountOwed({ ...unpaid, status: 'cancelled' })).toBe(0)
  expect(amountOwed({ ...unpaid, paidAt: session.start })).toBe(0)
})

test.each([
  ['an unpaid booking takes the new price', unpaid, 1400, 2000, 2000],
  ['a free taster takes the new price', { paidWith: 'free' }, 0, 2000, 2000],
  ['a gift stays a gift', { paidWith: 'free' }, 1400, 2000, undefined],
  ['a paid booking stays paid', { ...unpaid, paidAt: session.start }, 1400, 2000, undefined],
  ['a credit stays a credit', { paidWith: 'pack' }, 1400, 2000, undefined],
])('on a move, %s', (_, booking, from, to, expected) => {
  expect(paymentAfterMove(booking, { priceMinor: from }, { priceMinor: to })?.priceMinor).toBe(
    expected,
  )
})
