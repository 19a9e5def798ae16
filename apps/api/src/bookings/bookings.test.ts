import { randomUUID } from 'node:crypto'
import { HOUR, MINUTE } from '@business-day/shared'
import { describe, expect, test } from 'vitest'
import { useApi } from '../../test/api'
import { ledgerOf, studioWithPack, tryTo } from '../../test/ledger'

const api = useApi()
const { credits, counts, status } = ledgerOf(api)
const tomorrow = { inMinutes: 24 * 60 }
const place = (session, customer, more) => ({
  sessionId: session.id,
  customerId: customer.id,
  ...more,
})

describe('booking', () => {
  test('the last place can be booked, and then nobody else’s credit is touched', async () => {
    const { owner, addSession, book, ana, pack } = await studioWithPack(api)
    const session = await addSession({ capacity: 1 })
    await book(session, 'Ben Okafor')
    expect(await tryTo(owner, 'POST', '/bookings', place(session, ana))).toBe('409 full')
    expect(await credits(pack)).toBe(5)
  })

  test('a customer has one booking a session, and can book again after cancelling', async () => {
    const { owner, addSession, book, ana } = await studioWithPack(api)
    const session = await addSession()
    const first = await book(session, ana)
    expect(await tryTo(owner, 'POST', '/bookings', place(session, ana))).toBe('409 alreadyBooked')
    await owner.post(`/bookings/${first.id}/cancel`)
    expect((await book(session, ana)).status).toBe('booked')
  })

  test('booking is open until the session ends', async () => {
    const { owner, addSession, book, ana } = await studioWithPack(api)
    const session = await addSession()
    api.clock.set(Date.parse(session.end) - 1)
    await book(session, 'Ben Okafor')
    api.clock.set(session.end)
    expect(await tryTo(owner, 'POST', '/bookings', place(session, ana))).toBe('409 ended')
  })

  test('a write sent again with its Idempotency-Key books once and spends one credit', async () => {
    const { owner, addSession, ana, pack } = await studioWithPack(api)
    const session = await addSession()
    const key = { 'idempotency-key': randomUUID() }
    const send = () => owner.post('/bookings', place(session, ana), key)
    const [first, twin] = await Promise.all([send(), send()])
    expect([twin, await send()]).toEqual([first, first])
    expect((await counts(session)).booked).toBe(1)
    expect(await credits(pack)).toBe(4)
  })

  test('another business’s sessions, customers and packs are not found', async () => {
    const [ours, theirs] = [await studioWithPack(api), await studioWithPack(api)]
    const [session, foreign] = [await ours.addSession(), await theirs.addSession()]
    for (const body of [
      place(foreign, ours.ana),
      place(session, theirs.ana),
      place(session, ours.ana, { entitlementId: theirs.pack.id }),
    ])
      expect(await tryTo(ours.owner, 'POST', '/bookings', body)).toBe('404 notFound')
    const { id } = await ours.book(session, ours.ana)
    expect(await tryTo(ours.owner, 'POST', `/bookings/${id}/move`, { sessionId: foreign.id })).toBe(
      '404 notFound',
    )
  })
})

describe('paying', () => {
  test('the preview’s first option is what a booking uses', async () => {
    const { owner, addSession, book, sell, ana, pack } = await studioWithPack(api)
    const pass = await sell(ana, { kind: 'pass', validDays: 1 })
    const expected = [
      [await addSession(), ['pass', 'pack', 'payment', 'free'], pass],
      [await addSession(tomorrow), ['pack', 'payment', 'free'], pack],
    ]
    for (const [session, ways, used] of expected) {
      const { options } = await owner.get(
        `/booking-preview?${new URLSearchParams(place(session, ana))}`,
      )
      expect(options.map(({ paidWith }) => paidWith)).toEqual(ways)
      expect(await book(session, ana)).toMatchObject({ paidWith: ways[0], entitlementId: used.id })
    }
    expect(await credits(pack)).toBe(4)
  })

  test('after the last credit, the price is owed until the desk marks it paid', async () => {
    const { owner, addCustomer, addSession, book, sell } = await api.openStudio()
    const ben = await addCustomer('Ben Okafor')
    await sell(ben, { kind: 'pack', credits: 1 })
    const onCredit = await book(await addSession(), ben)
    const session = await addSession(tomorrow)
    expect(await tryTo(owner, 'POST', '/bookings', place(session, ben, { paidWith: 'pack' }))).toBe(
      '409 cannotPay',
    )

    const owing = await book(session, ben)
    expect(owing).toMatchObject({ paidWith: 'payment', toPayMinor: 1400 })
    expect((await owner.post(`/bookings/${owing.id}/paid`)).toPayMinor).toBe(0)
    expect(await tryTo(owner, 'POST', `/bookings/${onCredit.id}/paid`)).toBe('409 nothingToPay')
  })

  test('nobody can book on somebody else’s pack', async () => {
    const { owner, addSession, addCustomer, pack } = await studioWithPack(api)
    const body = place(await addSession(), await addCustomer('Ben'), { entitlementId: pack.id })
    expect(await tryTo(owner, 'POST', '/bookings', body)).toBe('404 notFound')
  })

  test('a manager can give a priced place away, and the front desk can’t', async () => {
    const { hire, addSession, ana, pack } = await studioWithPack(api)
    const body = place(await addSession(), ana, { paidWith: 'free' })
    expect(await tryTo(await hire('frontDesk'), 'POST', '/bookings', body)).toBe('403 notAllowed')
    expect(await tryTo(await hire('manager'), 'POST', '/bookings', body)).toBe('201')
    expect(await credits(pack)).toBe(5)
  })
})

describe('cancelling', () => {
  test.each([
    ['just over 12 hours', 12 * HOUR + 1, 5],
    ['exactly 12 hours', 12 * HOUR, 4],
  ])('%s ahead does what the preview said, once', async (_, notice, left) => {
    const { owner, addSession, book, ana, pack } = await studioWithPack(api)
    const session = await addSession(tomorrow)
    const { id } = await book(session, ana)
    api.clock.set(Date.parse(session.start) - notice)

    const { cancelling } = await owner.get(`/bookings/${id}/summary`)
    expect(cancelling.returnsCredit).toBe(left === 5)
    await owner.post(`/bookings/${id}/cancel`)
    expect(await tryTo(owner, 'POST', `/bookings/${id}/cancel`)).toBe('409 cancelled')
    expect(await credits(pack)).toBe(left)
    expect((await counts(session)).booked).toBe(0)
  })

  test('a cancelled session returns every credit once, a late cancellation’s too', async () => {
    const { owner, addSession, book, ana, pack } = await studioWithPack(api)
    const session = await addSession({ capacity: 1, inMinutes: 13 * 60 })
    await owner.post(`/bookings/${(await book(session, ana)).id}/cancel`)
    api.clock.advance(2 * HOUR)
    await owner.post(`/bookings/${(await book(session, ana)).id}/cancel`)
    const standing = await book(session, ana)
    expect(await credits(pack)).toBe(3)

    await owner.post(`/sessions/${session.id}/cancel`, {})
    expect(await credits(pack)).toBe(5)
    expect(await status(standing)).toBe('cancelled')
  })

  test('deleting a customer frees their upcoming places and keeps their past visits', async () => {
    const { owner, addSession, book, ana } = await studioWithPack(api)
    const past = await book(await addSession(), ana)
    const [next, full] = [
      await addSession(tomorrow),
      await addSession({ ...tomorrow, capacity: 1 }),
    ]
    const upcoming = await book(next, ana)
    await book(full, 'Ben Okafor')
    await owner.post(`/sessions/${full.id}/waiting-list`, { customerId: ana.id })
    api.clock.advance(2 * HOUR)

    await owner.delete(`/customers/${ana.id}`)
    expect([await status(past), await status(upcoming)]).toEqual(['booked', 'cancelled'])
    expect([(await counts(next)).booked, (await counts(full)).waiting]).toEqual([0, 0])
    expect(await tryTo(owner, 'POST', '/bookings', place(next, ana))).toBe('404 notFound')
  })
})

test('a checked-in booking can’t be cancelled, moved or marked a no-show until it is undone', async () => {
  const { owner, addSession, book } = await api.openStudio()
  const [session, other] = [await addSession({ inMinutes: -5 }), await addSession(tomorrow)]
  const { id } = await book(session)
  const tap = {
    id: randomUUID(),
    kind: 'checkIn',
    bookingId: id,
    sessionId: session.id,
    at: api.clock.date(),
  }
  await owner.post('/checkins', { items: [tap] })
  for (const [action, body] of [['cancel'], ['no-show'], ['move', { sessionId: other.id }]])
    expect(await tryTo(owner, 'POST', `/bookings/${id}/${action}`, body)).toBe('409 checkedIn')

  await owner.post('/checkins', {
    items: [{ ...tap, id: randomUUID(), kind: 'undo', undoes: [tap.id] }],
  })
  expect(await tryTo(owner, 'POST', `/bookings/${id}/cancel`)).toBe('200')
})

test('the history says who did what, with a late-sent check-in at the time of its tap', async () => {
  const { owner, hire, addSession, book } = await api.openStudio()
  const desk = await hire('frontDesk', 'Dana Desk')
  const session = await addSession()
  const { id } = await book(await addSession(tomorrow))
  api.clock.advance(MINUTE)
  await desk.post(`/bookings/${id}/move`, { sessionId: session.id })
  api.clock.advance(MINUTE)
  const tap = {
    id: randomUUID(),
    kind: 'checkIn',
    bookingId: id,
    sessionId: session.id,
    at: api.clock.date(),
  }
  api.clock.advance(10 * MINUTE)
  await owner.post(`/bookings/${id}/no-show`)
  await desk.post('/checkins', { items: [tap] })
  await desk.post(`/bookings/${id}/paid`)

  const { items } = await owner.get(`/bookings/${id}/history`)
  expect(items.map(({ at, kind, by }) => `${at.slice(11, 16)} ${kind} ${by}`)).toEqual([
    '17:55 booked Olive Owner',
    '17:56 moved Dana Desk',
    '17:57 checkedIn Dana Desk',
    '18:07 noShow Olive Owner',
    '18:07 paid Dana Desk',
  ])
  expect(items[1].detail).toBe(
    'From Vinyasa Flow, Thu 7 Jan, 17:55 to Vinyasa Flow, Wed 6 Jan, 18:00',
  )
})
