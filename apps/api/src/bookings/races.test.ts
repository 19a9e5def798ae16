import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { onPostgres, useApi } from '../../test/api'
import { ledgerOf, outcome, studioWithPack, tryTo } from '../../test/ledger'

const api = useApi()
const { credits, counts } = ledgerOf(api)
const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)))
const tally = (outcomes) =>
  outcomes.reduce((seen, one) => ({ ...seen, [one]: (seen[one] ?? 0) + 1 }), {})
const tryBooking = (person, session, customer) =>
  tryTo(person, 'POST', '/bookings', { sessionId: session.id, customerId: customer.id })

// The embedded database has one connection, so nothing races there.
describe.runIf(onPostgres)('at the same moment', () => {
  test('of 20 people after the last place, one gets it and one credit is spent', async () => {
    const { owner, addSession, addCustomer, sell } = await api.openStudio()
    const session = await addSession({ capacity: 1 })
    const people = await times(20, (index) => addCustomer(`Racer ${index}`))
    const packs = await Promise.all(people.map((person) => sell(person)))

    const outcomes = await Promise.all(people.map((person) => tryBooking(owner, session, person)))
    expect(tally(outcomes)).toEqual({ 201: 1, '409 full': 19 })
    expect(tally(await Promise.all(packs.map(credits)))).toEqual({ 4: 1, 5: 19 })
    expect((await counts(session)).booked).toBe(1)
  })

  test('ten bookings on a five-credit pack spend five credits, and the rest are to pay', async () => {
    const { addSession, book, ana, pack } = await studioWithPack(api)
    const sessions = await times(10, () => addSession())
    const made = await Promise.all(sessions.map((session) => book(session, ana)))
    expect(tally(made.map(({ paidWith }) => paidWith))).toEqual({ pack: 5, payment: 5 })
    expect(await credits(pack)).toBe(0)
  })

  test('ten cancellations of one booking return one credit', async () => {
    const { owner, addSession, book, ana, pack } = await studioWithPack(api)
    const { id } = await book(await addSession({ inMinutes: 2000 }), ana)
    const outcomes = await times(10, () => tryTo(owner, 'POST', `/bookings/${id}/cancel`))
    expect(tally(outcomes)).toEqual({ 200: 1, '409 cancelled': 9 })
    expect(await credits(pack)).toBe(5)
  })

  test('a customer who is deleted while being booked and moved is left with no place', async () => {
    const { owner, addSession, addCustomer, book, business } = await api.openStudio()
    const [first, second, ...others] = await times(6, () => addSession({ inMinutes: 2000 }))
    for (let round = 0; round < 12; round++) {
      const leaver = await addCustomer(`Leaver ${round}`)
      const { id } = await book(first, leaver)
      const calls = [
        ...[...others, ...others].map((session) => () => tryBooking(owner, session, leaver)),
        () => tryTo(owner, 'POST', `/bookings/${id}/move`, { sessionId: second.id }),
      ]
      calls.splice(round % 6, 0, () => tryTo(owner, 'DELETE', `/customers/${leaver.id}`))
      for (const result of await Promise.all(calls.map((call) => call())))
        expect(['200', '201', '404 notFound', '409 cancelled', '409 alreadyBooked']).toContain(
          result,
        )
    }
    expect(
      await api.sql(`select id from bookings where business_id = $1 and status <> 'cancelled'`, [
        business.id,
      ]),
    ).toEqual([])
    expect(
      await api.sql('select id from sessions where business_id = $1 and booked > 0', [business.id]),
    ).toEqual([])
  })

  const PEOPLE = 4
  const CREDITS = 3
  const step = fc.record({
    action: fc.constantFrom(
      'book',
      'book',
      'move',
      'move',
      'cancel',
      'noShow',
      'reverse',
      'capacity',
    ),
    pick: fc.nat(11),
    session: fc.nat(3),
  })
  const bursts = fc.array(fc.array(step, { minLength: 6, maxLength: 10 }), {
    minLength: 3,
    maxLength: 4,
  })

  test('any mix of booking, cancelling, moving, no-shows and capacity edits keeps places and credits true', async () => {
    const seen = new Set()
    const { owner, addSession, addCustomer, sell } = await api.openStudio()

    async function play(schedule) {
      // Two have started, so they take no-shows and keep credits. Two are far enough off to return them.
      const sessions = await times(4, (index) =>
        addSession({ inMinutes: index < 2 ? -5 : 2000, capacity: 2 }),
      )
      const people = await times(PEOPLE, (index) => addCustomer(`Player ${index}`))
      const packs = await Promise.all(
        people.map((person) => sell(person, { kind: 'pack', credits: CREDITS })),
      )
      // What staff were told, kept apart from the tables that it is checked against.
      const bookings = new Map()
      const refunded = []

      function callFor({ action, pick, session }) {
        const { id: sessionId } = sessions[session]
        const id = [...bookings.keys()][pick % bookings.size]
        if (action === 'capacity')
          return ['PATCH', `/sessions/${sessionId}`, { capacity: 1 + (pick % 3) }]
        if (action === 'book' || !id)
          return ['POST', '/bookings', { sessionId, customerId: people[pick % PEOPLE].id }]
        if (action === 'move') return ['POST', `/bookings/${id}/move`, { sessionId }]
        if (action === 'cancel') return ['POST', `/bookings/${id}/cancel`]
        return [action === 'noShow' ? 'POST' : 'DELETE', `/bookings/${id}/no-show`]
      }

      async function send([method, path, body]) {
        const reply = await owner.send(method, path, body)
        expect(reply.status, outcome(reply)).toBeOneOf([200, 201, 409])
        seen.add(`${method} ${path.replace(/\/[-\w]{36}/, '')} ${reply.status}`)
        const booking = reply.body
        if (reply.status === 201) bookings.set(booking.id, booking)
        if (booking.status === 'cancelled' && booking.paidWith === 'pack' && !booking.creditSpent) {
          expect(booking.sessionId).toBeOneOf([sessions[2].id, sessions[3].id])
          refunded.push(booking)
        }
      }

      for (const burst of schedule) {
        await Promise.all(burst.map(callFor).map(send))
        const rows = await api.sql(
          `select capacity, booked,
             (select count(*)::int from bookings b where b.session_id = s.id and b.status = 'booked') as held
           from sessions s where id = any($1)`,
          [sessions.map(({ id }) => id)],
        )
        for (const { capacity, booked, held } of rows) {
          expect(held).toBeLessThanOrEqual(capacity)
          expect(booked).toBe(held)
        }
        for (const pack of packs) {
          const on = (list) => list.filter(({ entitlementId }) => entitlementId === pack.id).length
          expect(await credits(pack)).toBe(CREDITS - on([...bookings.values()]) + on(refunded))
        }
      }
    }

    // The seed fixes the calls. How they interleave is up to the database, so shrinking can't help.
    await fc.assert(fc.asyncProperty(bursts, play), {
      seed: 20270106,
      numRuns: Number(process.env.RACE_RUNS ?? 20),
      endOnFailure: true,
    })
    // Each of the six kinds of call was both taken and refused.
    expect(seen.size).toBe(12)
  })
})
