import { DAY, decideCheckIn, HOUR, MINUTE } from '@business-day/shared'
import { beforeAll, expect, test } from 'vitest'
import { useApi } from '../../test/api'
import { rowOf, sendTaps, tap, undoOf } from '../../test/check-ins'

const api = useApi()
let studio, owner
beforeAll(async () => {
  studio = await api.openStudio()
  owner = studio.owner
})

async function visit(details) {
  const session = await studio.addSession(details)
  const booking = await studio.book(session)
  return { session, booking, entry: tap(booking, api.now()) }
}
const cancel = (booking) => owner.post(`/bookings/${booking.id}/cancel`)
const noShow = (booking) => {
  api.clock.advance(10 * MINUTE)
  return owner.post(`/bookings/${booking.id}/no-show`)
}
const refusalOf = async ({ id }) =>
  (await owner.get('/checkins/refused')).items.find((item) => item.id === id)

test.each([
  ['on time', 'checkedIn', 0],
  ['as the window opens', 'checkedIn', -HOUR],
  ['just before the window', 'tooEarly', -HOUR - 1],
  ['at the last moment', 'checkedIn', HOUR - 1],
  ['at the end', 'ended', HOUR],
  ['twice', 'alreadyIn', 0, ({ entry }) => sendTaps(owner, entry)],
  ['when cancelled', 'cancelled', 0, ({ booking }) => cancel(booking)],
  ['twice, after the end', 'ended', HOUR, ({ entry }) => sendTaps(owner, entry)],
  ['early and cancelled', 'cancelled', -DAY, ({ booking }) => cancel(booking)],
  ['as a no-show', 'checkedIn', 0, ({ booking }) => noShow(booking)],
  [
    'as a no-show whose place was taken',
    'full',
    0,
    async ({ booking, session }) => (await noShow(booking), studio.book(session, 'Ben')),
  ],
  [
    'when moved',
    'wrongSession',
    0,
    async ({ booking }) =>
      owner.post(`/bookings/${booking.id}/move`, { sessionId: (await studio.addSession()).id }),
  ],
  [
    'to a cancelled session',
    'sessionCancelled',
    0,
    ({ session }) => owner.post(`/sessions/${session.id}/cancel`, {}),
  ],
])('checking in %s gives %s on the phone and the server', async (_, expected, after, meanwhile) => {
  const made = await visit({ capacity: 1 })
  await meanwhile?.(made)
  api.clock.advance(DAY)
  const at = Date.parse(made.session.start) + after
  const saved = await owner.get(`/sessions/${made.session.id}`)
  const onPhone = decideCheckIn(saved, await rowOf(owner, made.booking), at)
  const [onServer] = await sendTaps(owner, tap(made.booking, at))
  expect([onPhone, onServer].map(({ code, outcome }) => code ?? outcome)).toEqual([
    expected,
    expected,
  ])
})

test('an entry sent many times at once counts once', async () => {
  const { booking, entry } = await visit()
  const replies = await Promise.all([1, 2, 3, 4].map(() => sendTaps(owner, entry)))
  const row = await rowOf(owner, booking)
  for (const reply of replies)
    expect(reply).toEqual([{ id: entry.id, outcome: 'checkedIn', version: row.session.version }])
  expect(row).toMatchObject({ checkInIds: [entry.id], session: { arrived: 1 } })
})

test('two phones make one arrival at the earlier time, and one’s undo leaves the other’s', async () => {
  const { booking, entry } = await visit()
  const earlier = tap(booking, api.now() - 5 * MINUTE)
  await sendTaps(owner, entry)
  expect(await sendTaps(owner, earlier)).toMatchObject([{ outcome: 'alreadyIn' }])
  expect((await rowOf(owner, booking)).checkInAt).toBe('2027-01-06T17:50:00+00:00')
  await sendTaps(owner, undoOf(earlier))
  expect(await rowOf(owner, booking)).toMatchObject({
    checkInAt: '2027-01-06T17:55:00+00:00',
    session: { arrived: 1 },
  })
})

test('a check-in that arrives after its undo never appears', async () => {
  const { booking, entry } = await visit()
  await sendTaps(owner, undoOf(entry))
  await sendTaps(owner, entry)
  expect((await rowOf(owner, booking)).status).toBe('booked')
})

test('a tap from the future is taken as now', async () => {
  const { booking } = await visit()
  await sendTaps(owner, tap(booking, api.now() + 3 * HOUR))
  expect((await rowOf(owner, booking)).checkInAt).toBe('2027-01-06T17:55:00+00:00')
})

test('an entry that the database fails on holds up no other', async () => {
  const [bad, good] = [await visit(), await visit()]
  await api.sql(`alter table check_in_events add constraint fault check (id <> '${bad.entry.id}')`)
  const results = await sendTaps(owner, bad.entry, good.entry)
  await api.sql('alter table check_in_events drop constraint fault')
  expect(results).toMatchObject([{ outcome: 'retry' }, { outcome: 'checkedIn' }])
  expect(await sendTaps(owner, bad.entry)).toMatchObject([{ outcome: 'checkedIn' }])
})

test('a tap that was undone leaves nothing to resolve', async () => {
  const { booking, entry } = await visit()
  await cancel(booking)
  await sendTaps(owner, entry, undoOf(entry))
  expect(await refusalOf(entry)).toBeUndefined()
  expect((await owner.get(`/checkins/refused?ids=${entry.id}`)).closed).toEqual([entry.id])
})

test('booking again after a late cancel spends one credit in all, even the next day', async () => {
  const customer = await studio.addCustomer('Chen Wei')
  await studio.sell(customer)
  const booking = await studio.book(await studio.addSession(), customer)
  const entry = tap(booking, api.now())
  await cancel(booking)
  api.clock.advance(DAY)
  await sendTaps(owner, entry)
  expect(await refusalOf(entry)).toMatchObject({ name: 'Chen Wei', action: 'bookAgain' })
  const resolve = () => owner.post(`/checkins/${entry.id}/resolve`)
  const [first, second] = await Promise.all([resolve(), resolve()])
  expect(second).toEqual(first)
  expect(await rowOf(owner, booking)).toMatchObject({ checkInIds: [first.id], creditsLeft: 4 })
  expect(await refusalOf(entry)).toBeUndefined()
})

test('a moved booking goes back only once there is a place', async () => {
  const { session, booking, entry } = await visit({ capacity: 1 })
  await owner.post(`/bookings/${booking.id}/move`, { sessionId: (await studio.addSession()).id })
  await studio.book(session, 'Ben')
  await sendTaps(owner, entry)
  expect((await refusalOf(entry)).action).toBe('moveBack')
  expect((await owner.send('POST', `/checkins/${entry.id}/resolve`)).body.code).toBe('full')
  await owner.patch(`/sessions/${session.id}`, { capacity: 2 })
  await owner.post(`/checkins/${entry.id}/resolve`)
  expect(await rowOf(owner, booking)).toMatchObject({ sessionId: session.id, status: 'checkedIn' })
})

test('a deleted customer’s check-in says so, and can only be dismissed', async () => {
  const { booking, entry } = await visit()
  await owner.delete(`/customers/${booking.customerId}`)
  await sendTaps(owner, entry)
  expect(await refusalOf(entry)).toMatchObject({
    message: 'This customer was deleted.',
    action: null,
  })
  await owner.post(`/checkins/${entry.id}/dismiss`)
  expect(await refusalOf(entry)).toBeUndefined()
})

test('nobody checks in to another instructor’s session or another business', async () => {
  const { booking, entry } = await visit()
  const instructor = await studio.hire('instructor')
  expect(await sendTaps(instructor, entry)).toMatchObject([{ code: 'notAllowed' }])
  expect((await instructor.send('GET', `/bookings/${booking.id}`)).body.code).toBe('wrongSession')
  const stranger = (await api.openStudio()).owner
  expect(await sendTaps(stranger, entry)).toMatchObject([{ code: 'unknownBooking' }])
  expect((await rowOf(owner, booking)).status).toBe('booked')
})
