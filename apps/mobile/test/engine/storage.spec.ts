import { readFileSync } from 'node:fs'
import { DAY, HOUR, MINUTE } from '@business-day/shared'
import { expect, test } from 'vitest'
import { correctOffset } from '@/api/clockOffset'
import { READS_BUDGET } from '@/offline/engine/readsOnDisk'
import { useApi } from '../../../api/test/api'
import { useEvening } from './evening'
import { createPhone, openPhone } from './phone'

const api = useApi()
const evening = useEvening(api)
const sizeOf = (disk) => [...disk.values()].join('').length
const callsOf = (phone) => phone.wire.log.splice(0).map(({ call }) => call)

test('after Today alone, a cold start with no signal checks people in, past midnight too', async () => {
  const { studio, owner, ana } = evening
  const morning = await studio.addSession({ start: '2027-01-07T07:00' })
  const ivo = await studio.book(morning, 'Ivo Novak')
  const phone = await openPhone(api, owner)
  expect(callsOf(phone)).toEqual(['GET /today', 'GET /rosters'])

  phone.loseSignal()
  await phone.restart()
  expect(await phone.tap(ana)).toMatchObject({ ok: true })

  api.clock.set('2027-01-07T06:50Z')
  await phone.restart()
  expect(await phone.tap(ivo)).toMatchObject({ ok: true })
  expect(phone.today()).toMatchObject({ date: '2027-01-07', sessions: [{ arrived: 1 }] })

  api.clock.advance(DAY)
  expect(phone.today()).toBeUndefined()
  expect(phone.waiting()).toHaveLength(2)
})

test('later reads fetch only the rosters that moved, and flags each minute while the door is open', async () => {
  const { phone, studio, owner, ana } = evening
  const later = await studio.addSession({ inMinutes: 180 })
  await phone.refresh()
  expect(phone.wire.log.at(-1).got.items).toMatchObject([{ id: later.id }])
  callsOf(phone)
  await phone.refresh()
  expect(callsOf(phone)).toEqual(['GET /today'])

  await owner.patch(`/customers/${ana.customerId}`, { notes: 'Sore knee' })
  api.clock.advance(MINUTE)
  await phone.refresh()
  expect(phone.wire.log.at(-1).got.items).toHaveLength(1)
  expect(phone.row(ana).note).toBe('Sore knee')
})

test('an instructor who is taken off a session loses its roster', async () => {
  const { studio, owner, session } = evening
  const instructor = await studio.hire('instructor')
  await owner.patch(`/sessions/${session.id}`, { staffIds: [instructor.userId] })
  const phone = await openPhone(api, instructor)
  expect(phone.roster(session).booked).toBe(3)

  await owner.patch(`/sessions/${session.id}`, { staffIds: [] })
  await phone.refresh()
  expect([...phone.disk.values()].join()).not.toContain('Ana')
})

test('on a full disk the furthest roster gives way to a check-in', async () => {
  const { phone, studio, ana, session } = evening
  const later = await studio.addSession({ inMinutes: 180 })
  await phone.refresh()
  phone.quota = sizeOf(phone.disk)
  phone.loseSignal()
  expect(await phone.tap(ana)).toMatchObject({ ok: true })

  await phone.restart()
  expect(phone.roster(session).arrived).toBe(1)
  expect(phone.roster(later)).toBeUndefined()
})

test('saved reads stay within their budget, nearest sessions first, and old ones go', async () => {
  const { phone, session, ana } = evening
  const { roster, ...summary } = phone.roster(session)
  const crowd = Array(2000).fill(roster[0])
  const items = [1, 2, 3, 4, 5].map((hours) => {
    const start = new Date(api.now() + hours * HOUR).toISOString()
    return { ...summary, id: `in-${hours}`, start, end: start, roster: crowd }
  })
  for (const item of items.reverse()) {
    phone.wire.fault({ answer: { status: 200, data: JSON.stringify(item) }, times: 1 })
    await phone.open(item)
  }
  await phone.restart()
  expect(sizeOf(phone.disk)).toBeLessThanOrEqual(READS_BUDGET)
  expect(phone.row(ana)).toBeDefined()
  expect(phone.roster({ id: 'in-1' })).toBeDefined()
  expect(phone.roster({ id: 'in-5' })).toBeUndefined()

  api.clock.advance(2 * DAY)
  await phone.restart()
  expect([...phone.disk.values()].join()).not.toContain('Ana')
})

test('an entry that can’t be read is reported and kept, and the others go', async () => {
  const { phone, ana } = evening
  phone.loseSignal()
  await phone.tap(ana)
  const key = `checkin:${phone.userId}:damaged`
  phone.disk.set(key, '{"format":1,"id":')
  await phone.restart()
  await phone.reconnect()
  expect(phone.engine.store.getState().unreadable).toEqual([key])
  expect(phone.disk.has(key)).toBe(true)
  expect((await evening.onServer(ana)).status).toBe('checkedIn')
})

// Never edit this fixture: phones hold such queues. A new format gets a new file beside it.
test('a queue stored by release 1.0 opens, and what waited in it is sent as it was', async () => {
  const stored = JSON.parse(readFileSync(new URL('queue-1.0.json', import.meta.url), 'utf8'))
  const [{ byUserId: userId, businessId }] = Object.values(stored).map((text) => JSON.parse(text))
  const disk = new Map(Object.entries(stored))
  const phone = createPhone(api, { ...evening.owner, userId, businessId }, { disk })
  phone.wire.fault({ loseReply: true })
  await phone.restart()

  expect(phone.engine.store.getState().unreadable).toEqual([])
  expect(phone.problems()).toMatchObject([
    { name: 'Chen Wei', action: 'bookAgain' },
    { name: 'Dara Quinn', origin: 'failed' },
  ])
  const [ana, ben, undo] = phone.wire.sends()[0].sent.items
  expect(ana).toMatchObject({ kind: 'checkIn', at: '2027-01-06T17:55:00+00:00' })
  expect(undo).toMatchObject({ kind: 'undo', bookingId: ben.bookingId, undoes: [ben.id] })
})

test('a slow reply doesn’t spoil the clock’s correction, and a changed clock is followed', () => {
  const reply = (offset, tookMs) => ({
    serverTime: HOUR * 9,
    receivedAt: HOUR * 9 - offset + tookMs,
    tookMs,
  })
  const known = correctOffset(0, reply(3 * HOUR, 40))
  expect(Math.abs(known - 3 * HOUR)).toBeLessThanOrEqual(40)
  expect(correctOffset(known, reply(3 * HOUR, 14_000))).toBe(known)
  expect(correctOffset(known, reply(-HOUR, 40))).toBe(-HOUR)
  expect(correctOffset(known, { ...reply(0, 40), serverTime: NaN })).toBe(known)
})
