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
