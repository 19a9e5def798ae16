import { randomUUID } from 'node:crypto'
import { bookingCode, MINUTE } from '@business-day/shared'
import { expect, test } from 'vitest'
import { useApi } from '../../../api/test/api'
import { SENDING, useEvening } from './evening'
import { openPhone } from './phone'

const api = useApi()
const evening = useEvening(api)
const { eventsOf } = evening
const codeOf = ({ id }) => bookingCode(id)

test('five quick taps make one entry and no error', async () => {
  const { phone, ana } = evening
  phone.wire.fault({ match: SENDING, hang: true })
  const results = await Promise.all(Array.from({ length: 5 }, () => phone.tap(ana)))
  expect(results.map(({ ok }) => ok)).toEqual(Array(5).fill(true))
  expect(phone.entries()).toHaveLength(1)
})

test('thirty camera callbacks make one check-in, all of them green', async () => {
  const { phone, ana } = evening
  const results = await Promise.all(Array.from({ length: 30 }, () => phone.scan(codeOf(ana))))
  expect(results.every(({ ok, title }) => ok && title === 'Ana Díaz')).toBe(true)
  expect(await eventsOf(ana)).toHaveLength(1)
})

test('a second scan says since when they are in, and changes nothing', async () => {
  const { phone, ana, session } = evening
  phone.loseSignal()
  await phone.scan(codeOf(ana), session)
  api.clock.advance(3 * MINUTE)
  expect(await phone.scan(codeOf(ana), session)).toMatchObject({
    ok: false,
    title: 'Already in',
    message: 'Ana Díaz is already in since 17:55',
  })
  expect(phone.entries()).toHaveLength(1)
})

test('a code for another session names it with no signal, and changes nothing', async () => {
  const { phone, studio, session } = evening
  const later = await studio.addSession({ inMinutes: 35 })
  const ivo = await studio.book(later, 'Ivo Novak')
  await phone.refresh()
  phone.loseSignal()
  expect(await phone.scan(codeOf(ivo), session)).toMatchObject({
    ok: false,
    title: 'Wrong session',
    message: 'Ivo Novak is booked on Vinyasa Flow, 18:30',
    session: { id: later.id },
  })
  expect(phone.entries()).toEqual([])
  expect(await phone.scan(codeOf(ivo))).toMatchObject({ ok: true, session: { id: later.id } })
})

test('an unknown code can’t be checked offline, and the answer gives the roster’s age', async () => {
  const { phone, studio, session } = evening
  const dara = await studio.book(session, 'Dara Quinn')
  phone.loseSignal()
  api.clock.advance(9 * MINUTE)
  const result = await phone.scan(codeOf(dara), session)
  expect(result).toMatchObject({ ok: false, title: 'Can’t check this code offline' })
  expect(result.message).toContain('17:55')
  expect(phone.entries()).toEqual([])
})

test('with signal, a booking newer than the roster is looked up and checked in', async () => {
  const { phone, studio, session } = evening
  const dara = await studio.book(session, 'Dara Quinn')
  expect(await phone.scan(codeOf(dara), session)).toMatchObject({ ok: true, title: 'Dara Quinn' })
  expect(await eventsOf(dara)).toHaveLength(1)
})

test('other people’s codes and made-up ones are red', async () => {
  const { phone } = evening
  expect(await phone.scan('https://example.com')).toMatchObject({ title: 'Not one of our codes' })
  expect(await phone.scan(bookingCode(randomUUID()))).toMatchObject({ code: 'unknownBooking' })
})

test('an instructor learns only “Wrong session” of somebody else’s class', async () => {
  const phone = await openPhone(api, await evening.studio.hire('instructor'))
  const result = await phone.scan(codeOf(evening.ana))
  expect(result.title).toBe('Wrong session')
  expect(JSON.stringify(result)).not.toMatch(/Ana|Vinyasa/)
})

const post = (path) => evening.owner.post(path, {})

test.for([
  ['checkedIn', '17:00:00'],
  ['tooEarly', '16:59:59'],
  ['checkedIn', '18:59:59'],
  ['ended', '19:00:00'],
  ['cancelled', '17:55:00', ({ ana }) => post(`/bookings/${ana.id}/cancel`)],
  ['sessionCancelled', '17:55:00', ({ session }) => post(`/sessions/${session.id}/cancel`)],
  ['alreadyIn', '17:55:00', ({ phone, ana }) => phone.tap(ana)],
  ['checkedIn', '18:10:00', ({ ana }) => post(`/bookings/${ana.id}/no-show`)],
])('an offline phone and the server both say %s at %s', async ([verdict, time, prepare]) => {
  const { phone, owner, ana, session } = evening
  const at = `2027-01-06T${time}Z`
  api.clock.set(at)
  await prepare?.(evening)
  await phone.refresh()
  phone.loseSignal()
  expect((await phone.scan(codeOf(ana), session)).code).toBe(verdict)

  const item = { id: randomUUID(), kind: 'checkIn', bookingId: ana.id, sessionId: session.id, at }
  const { results } = await owner.post('/checkins', { items: [item] })
  expect(results[0].code ?? results[0].outcome).toBe(verdict)
})

test('a tap that can’t be saved is red, and nothing shows or is sent', async () => {
  const { phone, ana } = evening
  phone.failingSaves = Infinity
  expect(await phone.tap(ana)).toMatchObject({ ok: false, title: 'Not saved' })
  expect(phone.row(ana).status).toBe('booked')
  expect(phone.wire.sends()).toEqual([])
})

test('a tap changes its own row only, and so does the read that confirms it', async () => {
  const { phone, ana, ben, session } = evening
  const changedSince = (before) =>
    phone.roster(session).roster.filter((row) => !before.roster.includes(row))
  phone.loseSignal()
  await phone.tap(ana)
  const before = phone.roster(session)
  await phone.tap(ben)
  expect(changedSince(before)).toMatchObject([{ name: 'Ben Okafor' }])
  await phone.reconnect()
  expect(changedSince(before)).toHaveLength(2)
})

test('shown counts stop at capacity, and Today’s agree with the roster’s', async () => {
  const { phone, owner, studio, session, ana, ben } = evening
  api.clock.advance(10 * MINUTE)
  await owner.patch(`/sessions/${session.id}`, { capacity: 3 })
  await post(`/bookings/${ana.id}/no-show`)
  await phone.refresh()
  phone.wire.fault({ match: SENDING, loseRequest: true })
  await phone.tap(ana)
  await phone.tap(ben)
  await studio.book(session, 'Dara Quinn')
  await phone.refresh()
  const counts = { booked: 3, arrived: 2, placesLeft: 0 }
  expect(phone.roster(session)).toMatchObject(counts)
  expect(phone.today().sessions).toMatchObject([counts])
})
