import { HOUR } from '@business-day/shared'
import { describe, expect, test } from 'vitest'
import { useApi } from '../../test/api'
import { ledgerOf, studioWithPack, tryTo } from '../../test/ledger'
import { BookingsService } from './bookings.service'

const api = useApi()
const { credits, counts } = ledgerOf(api)
const inDays = (days, more) => ({ inMinutes: days * 24 * 60, ...more })
const move = (person, booking, session) =>
  person.post(`/bookings/${booking.id}/move`, { sessionId: session.id })

test('a move keeps the booking’s id and credit, and both sessions show it', async () => {
  const { owner, addSession, book, ana, pack } = await studioWithPack(api)
  const [from, to] = [await addSession(inDays(1)), await addSession(inDays(2))]
  const booking = await book(from, ana)
  expect(await move(owner, booking, to)).toEqual({ ...booking, sessionId: to.id })
  expect(await counts(from)).toMatchObject({ booked: 0, version: from.version + 2 })
  expect(await counts(to)).toMatchObject({ booked: 1, version: to.version + 1 })
  expect(await credits(pack)).toBe(4)
})

test('moving from inside 12 hours doesn’t make the credit returnable, however often it moves', async () => {
  const { owner, addSession, book, ana, pack } = await studioWithPack(api)
  const booking = await book(await addSession(), ana)
  await move(owner, booking, await addSession(inDays(2)))
  await move(owner, booking, await addSession(inDays(3)))
  await owner.post(`/bookings/${booking.id}/cancel`)
  expect(await credits(pack)).toBe(4)
})

test('a free taster moved to a priced class has that price to pay', async () => {
  const { owner, addSession, book } = await api.openStudio()
  const taster = await owner.post('/activities', { name: 'Taster', durationMin: 30, priceMinor: 0 })
  const booking = await book(await addSession({ activityId: taster.id }))
  expect(await move(owner, booking, await addSession(inDays(1)))).toMatchObject({
    paidWith: 'payment',
    toPayMinor: 1400,
  })
})

test('a session is offered for a move exactly when the move would be taken', async () => {
  const { owner, hire, addSession, book, ana } = await studioWithPack(api)
  const coach = await hire('instructor')
  const others = {
    '409 ended': await addSession(),
    '409 full': await addSession(inDays(2, { capacity: 1 })),
    '409 closure': await addSession(inDays(3)),
    '409 timeOff': await addSession(inDays(4, { staffIds: [coach.userId] })),
    '409 sessionCancelled': await addSession(inDays(5)),
    '409 alreadyBooked': await addSession(inDays(6)),
    200: await addSession(inDays(7)),
  }
  const booking = await book(await addSession(inDays(1)), ana)
  const during = ({ start, end }) => ({ start, end, reason: 'Away', confirm: true })
  await book(others['409 full'], 'Ben Okafor')
  await owner.post('/unavailability', { kind: 'closure', ...during(others['409 closure']) })
  await owner.post('/unavailability', {
    kind: 'timeOff',
    userId: coach.userId,
    ...during(others['409 timeOff']),
  })
  await owner.post(`/sessions/${others['409 sessionCancelled'].id}/cancel`, {})
  await book(others['409 alreadyBooked'], ana)
  api.clock.advance(2 * HOUR)

  const { items } = await owner.get(`/bookings/${booking.id}/move-targets`)
  expect(items.map(({ id }) => id)).toEqual([others[200].id])
  // An integer key sorts first, and the move that succeeds has to come last.
  for (const [expected, { id }] of Object.entries(others).reverse())
    expect(await tryTo(owner, 'POST', `/bookings/${booking.id}/move`, { sessionId: id })).toBe(
      expected,
    )
})

test('open sessions are paged without gaps, past a closure longer than a page', async () => {
  const { owner, business, activity, location, ana } = await studioWithPack(api)
  await api.sql(
    `insert into sessions (business_id, activity_id, location_id, capacity, starts_at, ends_at)
     select $1, $2, $3, 10, at, at + interval '1 hour'
     from generate_series(timestamptz '2027-02-01 10:00Z', '2027-03-12 10:00Z', '1 day') at, generate_series(1, 3)`,
    [business.id, activity.id, location.id],
  )
  await owner.post('/unavailability', {
    kind: 'closure',
    start: '2027-02-01T00:00',
    end: '2027-02-21T00:00',
    reason: 'Works',
    confirm: true,
  })
  const path = `/customers/${ana.id}/bookable-sessions`
  const first = await owner.get(path)
  const second = await owner.get(`${path}?cursor=${first.next}`)
  expect(first.items[0].start).toMatch('2027-02-21')
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(60)
  expect(second.next).toBeUndefined()
  expect((await owner.get(`${path}?from=2027-03-12`)).items).toHaveLength(3)
})

describe('giving a place to somebody whose check-in was refused', () => {
  async function refusedAtTheDoor(options) {
    const studio = await studioWithPack(api)
    const session = await studio.addSession(options)
    const booking = await studio.book(session, studio.ana)
    const { id: businessId, timeZone, currency } = studio.business
    const rebook = () => {
      api.clock.set(Date.parse(session.end) + HOUR)
      const tap = { bookingId: booking.id, sessionId: session.id, at: Date.parse(session.start) }
      return api.app.get(BookingsService).rebook({ businessId, timeZone, currency }, tap, {
        userId: studio.owner.userId,
        role: 'owner',
      })
    }
    return { ...studio, session, booking, rebook }
  }

  test.each([
    ['a late', {}],
    ['an early', inDays(1)],
  ])(
    'after %s cancellation it costs one credit in all, even once the session has ended',
    async (_, when) => {
      const { owner, booking, pack, rebook } = await refusedAtTheDoor(when)
      await owner.post(`/bookings/${booking.id}/cancel`)
      expect(await rebook()).toMatchObject({ id: booking.id, status: 'booked', creditSpent: true })
      await rebook()
      expect(await credits(pack)).toBe(4)
    },
  )

  test('a moved booking comes back, and frees its other place', async () => {
    const { owner, addSession, session, booking, rebook } = await refusedAtTheDoor()
    const other = await addSession(inDays(1))
    await move(owner, booking, other)
    expect(await rebook()).toMatchObject({ id: booking.id, sessionId: session.id })
    expect((await counts(other)).booked).toBe(0)
  })

  test('it never overbooks', async () => {
    const { owner, book, session, booking, rebook } = await refusedAtTheDoor({ capacity: 1 })
    await owner.post(`/bookings/${booking.id}/cancel`)
    await book(session, 'Ben Okafor')
    await expect(rebook()).rejects.toMatchObject({ code: 'full' })
  })
})
