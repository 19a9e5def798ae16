import { HOUR } from '@business-day/shared'
import { expect, test } from 'vitest'
import { useApi } from '../../test/api'

const api = useApi()

const input = (studio, more = {}) => ({
  activityId: studio.activity.id,
  locationId: studio.location.id,
  start: '2027-01-08T18:00',
  durationMin: 60,
  capacity: 10,
  ...more,
})
const tryToAdd = (studio, more) => studio.owner.send('POST', '/sessions', input(studio, more))
const timetable = async (who, from = '2027-01-01', to = '2027-01-31') =>
  (await who.get(`/sessions?from=${from}&to=${to}`)).items
const starts = (sessions) => sessions.map(({ start }) => start)
const fourFridays = { start: '2027-01-08T18:00', repeatUntil: '2027-01-29' }
const day = (date) => ({ start: `${date}T00:00`, end: `${date}T23:59` })

test('a weekly 15:00 in Chicago stays 15:00 across 14 March 2027, also once it is moved', async () => {
  const studio = await api.openStudio({ timeZone: 'America/Chicago', currency: 'USD' })
  const first = await studio.addSession({
    start: '2027-03-07T21:00:00Z',
    repeatUntil: '2027-03-21',
  })
  expect(starts(await timetable(studio.owner, '2027-03-01', '2027-03-31'))).toEqual([
    '2027-03-07T15:00:00-06:00',
    '2027-03-14T15:00:00-05:00',
    '2027-03-21T15:00:00-05:00',
  ])
  await studio.owner.patch(`/sessions/${first.id}`, { start: '2027-03-06T16:30', following: true })
  expect(starts(await timetable(studio.owner, '2027-03-01', '2027-03-31'))).toEqual([
    '2027-03-06T16:30:00-06:00',
    '2027-03-13T16:30:00-06:00',
    '2027-03-20T16:30:00-05:00',
  ])
})

test('a time that the clocks skip moves on for that day only', async () => {
  const studio = await api.openStudio({ timeZone: 'America/Chicago', currency: 'USD' })
  await studio.addSession({ start: '2027-03-14T02:30', repeatUntil: '2027-03-21' })
  expect(starts(await timetable(studio.owner, '2027-03-14', '2027-03-21'))).toEqual([
    '2027-03-14T03:30:00-05:00',
    '2027-03-21T02:30:00-05:00',
  ])
})

test('the list goes by the business’s days, and an instructor gets only their own', async () => {
  const studio = await api.openStudio({ timeZone: 'America/Chicago', currency: 'USD' })
  const coach = await studio.hire('instructor')
  const late = await studio.addSession({ start: '2027-01-08T23:00', staffIds: [coach.userId] })
  await studio.addSession({ start: '2027-01-09T00:00' })
  expect(await timetable(studio.owner, '2027-01-08', '2027-01-08')).toEqual([late])
  expect(await timetable(coach)).toEqual([late])
  const tooLong = await studio.owner.send('GET', '/sessions?from=2027-01-01&to=2028-01-01')
  expect(tooLong.body.details.fields).toHaveProperty('to')
})

test('a bad minimum or repeat is refused by name, and two years are allowed', async () => {
  const studio = await api.openStudio()
  const faults = async (more) => Object.keys((await tryToAdd(studio, more)).body.details.fields)
  expect(await faults({ minimum: 11 })).toEqual(['minimum'])
  expect(await faults({ repeatUntil: '2027-01-07' })).toEqual(['repeatUntil'])
  expect(await faults({ repeatUntil: '2029-01-09' })).toEqual(['repeatUntil'])
  await studio.addSession({ start: '2027-01-08T18:00', repeatUntil: '2029-01-08' })
  expect(starts(await timetable(studio.owner, '2029-01-01', '2029-01-31'))).toEqual([
    '2029-01-05T18:00:00+00:00',
  ])
})

test('another business’s activity, room or staff is not found, and archived ones are refused', async () => {
  const [studio, other] = [await api.openStudio(), await api.openStudio()]
  const session = await studio.addSession()
  for (const foreign of [
    { activityId: other.activity.id },
    { locationId: other.location.id },
    { staffIds: [other.owner.userId] },
  ]) {
    expect((await tryToAdd(studio, foreign)).status).toBe(404)
    expect((await studio.owner.send('PATCH', `/sessions/${session.id}`, foreign)).status).toBe(404)
  }
  expect((await other.owner.send('POST', `/sessions/${session.id}/cancel`)).status).toBe(404)

  await api.sql('update activities set active = false where id = $1', [studio.activity.id])
  expect((await tryToAdd(studio)).body.message).toMatch(/Vinyasa Flow is archived/)
  const edited = await studio.owner.patch(`/sessions/${session.id}`, input(studio, { capacity: 4 }))
  expect(edited.capacity).toBe(4)
})

test('no session is put or moved into a closure or its staff’s time off', async () => {
  const studio = await api.openStudio()
  const { owner } = studio
  await owner.post('/unavailability', { kind: 'closure', ...day('2027-01-08') })
  await owner.post('/unavailability', { kind: 'timeOff', ...day('2027-01-09') })
  expect((await tryToAdd(studio)).body.code).toBe('closure')
  const saturday = { start: '2027-01-09T10:00' }
  expect((await tryToAdd(studio, { ...saturday, staffIds: [owner.userId] })).body.code).toBe(
    'timeOff',
  )

  const { id } = await studio.addSession(saturday)
  const change = async (changes) => (await owner.send('PATCH', `/sessions/${id}`, changes)).body
  expect((await change({ staffIds: [owner.userId] })).code).toBe('timeOff')
  expect((await change({ start: '2027-01-07T23:30' })).code).toBe('closure')
  expect((await change({ start: '2027-01-07T23:00' })).blockedBy).toBeNull()
})

test('a repeat skips closures and leaves off whoever is away, and says so first if asked', async () => {
  const studio = await api.openStudio()
  await studio.owner.post('/unavailability', { kind: 'closure', ...day('2027-01-15') })
  await studio.owner.post('/unavailability', { kind: 'timeOff', ...day('2027-01-22') })
  const repeat = { ...fourFridays, staffIds: [studio.owner.userId] }
  expect((await tryToAdd(studio, { ...repeat, warn: true })).body.details.warnings).toEqual([
    'Fri 15 Jan is skipped: it falls in a closure.',
    'Olive Owner is left off Fri 22 Jan: they are on time off.',
  ])
  expect(await timetable(studio.owner)).toEqual([])

  await studio.addSession(repeat)
  const made = await timetable(studio.owner)
  expect(made.map(({ start, staffNames }) => [start.slice(8, 10), ...staffNames])).toEqual([
    ['08', 'Olive Owner'],
    ['22'],
    ['29', 'Olive Owner'],
  ])
})

test('a clash of room or staff is a warning, given only when asked for and only when new', async () => {
  const studio = await api.openStudio()
  const staffIds = [studio.owner.userId]
  await studio.addSession({ start: '2027-01-08T17:30', staffIds })
  expect((await tryToAdd(studio, { staffIds, warn: true })).body.message).toBe(
    `${studio.location.name} and Olive Owner already have Vinyasa Flow on Fri 8 Jan, 17:30.`,
  )
  expect((await tryToAdd(studio, { start: '2027-01-08T16:30', warn: true })).status).toBe(201)
  const { id } = (await tryToAdd(studio, { staffIds })).body
  const edited = await studio.owner.patch(`/sessions/${id}`, { capacity: 12, warn: true })
  expect(edited.capacity).toBe(12)
})

test('an edit changes only what was sent, on one session or on it and those after', async () => {
  const studio = await api.openStudio()
  await studio.addSession(fourFridays)
  const [, second, third] = await timetable(studio.owner)
  await studio.owner.patch(`/sessions/${third.id}`, { durationMin: 45 })
  await studio.owner.patch(`/sessions/${second.id}`, { capacity: 6, following: true })
  expect(await timetable(studio.owner)).toMatchObject([
    { capacity: 10, durationMin: 60, version: 1 },
    { capacity: 6, durationMin: 60, version: 2 },
    { capacity: 6, durationMin: 45, version: 3 },
    { capacity: 6, durationMin: 60, version: 2 },
  ])
})

test('capacity never goes below those booked, in any week of the edit', async () => {
  const studio = await api.openStudio()
  const first = await studio.addSession(fourFridays)
  const [, second] = await timetable(studio.owner)
  await studio.book(second, 'Ana')
  await studio.book(second, 'Ben')
  const shrink = (capacity) =>
    studio.owner.send('PATCH', `/sessions/${first.id}`, { capacity, following: true })
  expect((await shrink(1)).body.message).toBe(
    '2 people are booked on Fri 15 Jan, so the capacity can’t be 1.',
  )
  expect((await timetable(studio.owner))[0].capacity).toBe(10)
  expect((await shrink(2)).status).toBe(200)
})

test('cancelling a session and those after leaves earlier weeks, and returns credits', async () => {
  const studio = await api.openStudio()
  await studio.addSession(fourFridays)
  const [, second, third] = await timetable(studio.owner)
  const ana = await studio.addCustomer()
  await studio.sell(ana)
  await studio.book(third, ana)
  await studio.owner.post(`/sessions/${second.id}/cancel`, { following: true })

  const after = await timetable(studio.owner)
  expect(after.map(({ status }) => status)).toEqual(['scheduled', ...Array(3).fill('cancelled')])
  expect(after[2].booked).toBe(0)
  expect((await studio.owner.get(`/customers/${ana.id}`)).entitlements[0].creditsLeft).toBe(5)
  const edit = await studio.owner.send('PATCH', `/sessions/${second.id}`, { capacity: 3 })
  expect(edit.body.code).toBe('sessionCancelled')
})

test('a session that people came to can’t be cancelled afterwards', async () => {
  const studio = await api.openStudio()
  const session = await studio.addSession()
  await studio.book(session)
  api.clock.advance(2 * HOUR)
  expect((await studio.owner.send('POST', `/sessions/${session.id}/cancel`)).body.code).toBe(
    'ended',
  )
})

test('someone who leaves comes off their future sessions and keeps their past ones', async () => {
  const studio = await api.openStudio()
  const coach = await studio.hire('instructor', 'Priya')
  await studio.addSession({ inMinutes: -120, staffIds: [coach.userId] })
  const next = await studio.addSession({ staffIds: [coach.userId] })
  await coach.post('/cover-requests', { sessionId: next.id })
  await studio.owner.delete(`/staff/${coach.userId}`)
  expect((await timetable(studio.owner)).map(({ staffNames }) => staffNames)).toEqual([
    ['Priya'],
    [],
  ])
  expect((await studio.owner.get('/cover-requests')).items).toEqual([])
  expect((await tryToAdd(studio, { staffIds: [coach.userId] })).status).toBe(404)
})
