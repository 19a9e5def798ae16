import { expect, test } from 'vitest'
import { useApi } from '../../test/api'

const api = useApi()
const ids = ({ sessions }) => sessions.map(({ id }) => id)

test('Today, Week and Session all leave cancelled people out of their counts', async () => {
  const { owner, addSession, book } = await api.openStudio()
  const session = await addSession()
  await book(session)
  await owner.post(`/bookings/${(await book(session, 'Ben')).id}/cancel`)
  const counts = { booked: 1, placesLeft: 9 }
  expect((await owner.get('/today')).sessions).toMatchObject([counts])
  expect((await owner.get('/week')).sessions).toMatchObject([counts])
  expect(await owner.get(`/sessions/${session.id}`)).toMatchObject(counts)
})

test('the business’s zone decides the day, and a session past midnight is in both', async () => {
  const { owner, addSession } = await api.openStudio({ timeZone: 'America/Los_Angeles' })
  const late = await addSession({ start: '2027-01-06T23:00' })
  const overnight = await addSession({ start: '2027-01-06T23:30' })
  const today = await owner.get('/today')
  expect([today.date, ids(today), ids(today.tomorrow)]).toEqual([
    '2027-01-06',
    [late.id, overnight.id],
    [overnight.id],
  ])
})

test.each([
  ['America/Chicago', '2027-03-14', '00:00:00-06:00', '23:59:59.999-05:00'],
  ['America/Chicago', '2027-11-07', '00:00:00-05:00', '23:59:59.999-06:00'],
  ['America/Havana', '2027-03-14', '01:00:00-04:00', '23:59:59.999-04:00'],
])('in %s the clock-change day %s has its true length', async (timeZone, date, first, last) => {
  api.clock.set(`${date}T18:00:00Z`)
  const { owner } = await api.openStudio({ timeZone })
  expect(await owner.get('/today')).toMatchObject({
    first: `${date}T${first}`,
    last: `${date}T${last}`,
  })
})

test('an instructor sees only their own sessions, and what those need', async () => {
  const { owner, hire, addSession } = await api.openStudio()
  const instructor = await hire('instructor')
  const own = await addSession({ staffIds: [instructor.userId], minimum: 2 })
  await addSession({ minimum: 3 })
  const today = await instructor.get('/today')
  expect([ids(today), ids(await instructor.get('/week'))]).toEqual([[own.id], [own.id]])
  expect(today.needsYou).toMatchObject([{ id: own.id, text: 'Vinyasa Flow, 18:00, is 2 short' }])
  expect((await owner.get('/today')).needsYou).toMatchObject([{ kind: 'short', count: 2 }])
})

test.for(['America/Chicago', 'Asia/Kolkata'])(
  'in %s, the business’s midnight decides which day a session is in',
  async (timeZone) => {
    const { owner, addSession } = await api.openStudio({ timeZone })
    const toMidnight = await addSession({ start: '2027-01-08T23:00' })
    const pastMidnight = await addSession({ start: '2027-01-08T23:30' })
    const atMidnight = await addSession({ start: '2027-01-09T00:00' })

    api.clock.set(Date.parse(atMidnight.start) - 1)
    const eve = await owner.get('/today')
    expect(eve.date).toBe('2027-01-08')
    expect(ids(eve)).toEqual([toMidnight.id, pastMidnight.id])
    expect(ids(eve.tomorrow)).toEqual([pastMidnight.id, atMidnight.id])

    api.clock.advance(1)
    expect(await owner.get('/today')).toMatchObject(eve.tomorrow)
    expect(ids({ sessions: (await owner.get('/rosters')).items })).toEqual([
      pastMidnight.id,
      atMidnight.id,
    ])
  },
)

test.for([
  { timeZone: 'America/Chicago', date: '2027-03-14', next: '2027-03-15', hours: 23 },
  { timeZone: 'America/Chicago', date: '2027-11-07', next: '2027-11-08', hours: 25 },
  // Its clocks skip midnight itself.
  { timeZone: 'America/Santiago', date: '2027-09-05', next: '2027-09-06', hours: 23 },
])(
  '$date in $timeZone has $hours hours, and keeps its 23:00 session',
  async ({ timeZone, date, next, hours }) => {
    api.clock.set(`${date}T12:00Z`)
    const { owner, addSession } = await api.openStudio({ timeZone })
    const late = await addSession({ start: `${date}T23:00` })
    const early = await addSession({ start: `${next}T00:00` })

    const { first, last, sessions, tomorrow } = await owner.get('/today')
    expect(Math.round((Date.parse(last) - Date.parse(first)) / 60_000)).toBe(hours * 60)
    expect(sessions).toMatchObject([
      { id: late.id, start: expect.stringContaining(`${date}T23:00`) },
    ])
    expect(ids(tomorrow)).toEqual([early.id])
  },
)
