import { DAY, limits } from '@business-day/shared'
import { expect, test } from 'vitest'
import { onPostgres, useApi } from '../../test/api'

const api = useApi()

const friday = { kind: 'timeOff', start: '2027-01-08T00:00', end: '2027-01-09T00:00' }

async function priyaTeachesFriday() {
  const studio = await api.openStudio()
  const priya = await studio.hire('instructor', 'Priya')
  const session = await studio.addSession({ start: '2027-01-08T18:00', staffIds: [priya.userId] })
  return {
    ...studio,
    priya,
    session,
    ask: () => priya.post('/cover-requests', { sessionId: session.id }),
    open: async (who = studio.owner) => (await who.get('/cover-requests')).items,
    now: () => studio.owner.get(`/sessions/${session.id}`),
  }
}
const accept = (who, { id }) => who.send('POST', `/cover-requests/${id}/accept`)

test('time off asks for cover, and the session takes bookings again once it is covered', async () => {
  const { priya, session, hire, open, now, book } = await priyaTeachesFriday()
  const tom = await hire('instructor', 'Tom')
  await priya.post('/unavailability', friday)
  expect((await now()).blockedBy).toBe('timeOff')

  const [request] = await open(tom)
  expect(request).toMatchObject({ sessionId: session.id, fromName: 'Priya', whyNot: null })
  expect((await accept(tom, request)).body).toMatchObject({
    status: 'accepted',
    toUserId: tom.userId,
  })
  expect(await now()).toMatchObject({ blockedBy: null, staffNames: ['Tom'], version: 3 })
  expect((await book(session)).status).toBe('booked')
  expect(await open()).toEqual([])
})

test('a session of the greatest length still counts in its last minute', async () => {
  const { owner, hire, addSession, ask, open } = await priyaTeachesFriday()
  const tom = await hire('instructor')
  const marathon = await addSession({
    start: '2027-01-07T18:01',
    durationMin: limits.durationMin,
    staffIds: [tom.userId],
  })
  await ask()
  expect((await open(tom))[0].whyNot).toBe('You’re teaching then.')
  await tom.post('/unavailability', { ...friday, start: '2027-01-08T18:00' })
  expect((await owner.get(`/sessions/${marathon.id}`)).version).toBe(marathon.version + 1)
})

test('nobody covers while off, teaching here or elsewhere, or already on the session', async () => {
  const { priya, hire, addSession, ask, open } = await priyaTeachesFriday()
  const [away, busy, moonlighter, next] = [
    await hire('instructor'),
    await hire('instructor'),
    await hire('frontDesk'),
    await hire('instructor'),
  ]
  await away.post('/unavailability', friday)
  await addSession({ start: '2027-01-08T18:59', staffIds: [busy.userId] })
  await addSession({ start: '2027-01-08T19:00', staffIds: [next.userId] })
  const elsewhere = await api.openStudio()
  await moonlighter.post(
    '/invites/accept',
    await elsewhere.owner.post('/invites', { role: 'instructor' }),
  )
  await elsewhere.addSession({ start: '2027-01-08T17:30', staffIds: [moonlighter.userId] })

  const request = await ask()
  for (const [who, why] of [
    [priya, 'You’re already on this session.'],
    [away, 'You’re on time off then.'],
    [busy, 'You’re teaching then.'],
    [moonlighter, 'You’re teaching then.'],
  ]) {
    expect((await open(who))[0].whyNot).toBe(why)
    expect(await accept(who, request)).toMatchObject({ status: 409, body: { message: why } })
  }
  expect((await accept(elsewhere.owner, request)).status).toBe(404)
  expect((await accept(next, request)).status).toBe(200)
})

test('a coach asks and withdraws only for themselves, and a manager for anyone', async () => {
  const { owner, priya, session, hire, ask } = await priyaTeachesFriday()
  const tom = await hire('instructor')
  const forPriya = { sessionId: session.id, userId: priya.userId }
  expect((await tom.send('POST', '/cover-requests', forPriya)).status).toBe(403)
  expect((await tom.send('POST', '/cover-requests', { sessionId: session.id })).status).toBe(403)

  const request = await owner.post('/cover-requests', forPriya)
  expect((await ask()).id).toBe(request.id)
  expect((await tom.send('POST', `/cover-requests/${request.id}/withdraw`)).status).toBe(403)
  await priya.post(`/cover-requests/${request.id}/withdraw`)
  expect((await accept(tom, request)).body.code).toBe('withdrawn')
})

test('reassigning or cancelling closes a request, and other edits leave it open', async () => {
  const { owner, priya, session, ask, open } = await priyaTeachesFriday()
  const path = `/sessions/${session.id}`
  await ask()
  await owner.patch(path, { capacity: 5, staffIds: [priya.userId, owner.userId] })
  expect(await open()).toHaveLength(1)
  await owner.patch(path, { staffIds: [] })
  expect(await open()).toEqual([])

  await owner.patch(path, { staffIds: [priya.userId] })
  await ask()
  await owner.post(`${path}/cancel`)
  expect(await open()).toEqual([])
})

test('removing time off closes the requests it opened, and not one asked for by hand', async () => {
  const { priya, session, addSession, ask, open } = await priyaTeachesFriday()
  await addSession({ start: '2027-01-08T09:00', staffIds: [priya.userId] })
  await ask()
  const [first, second] = [
    await priya.post('/unavailability', friday),
    await priya.post('/unavailability', friday),
  ]
  await priya.delete(`/unavailability/${first.id}`)
  expect(await open()).toHaveLength(2)
  await priya.delete(`/unavailability/${second.id}`)
  expect(await open()).toMatchObject([{ sessionId: session.id }])
})

test('a request lapses when its session ends', async () => {
  const { owner, ask, open } = await priyaTeachesFriday()
  const request = await ask()
  api.clock.advance(3 * DAY)
  expect(await open()).toEqual([])
  expect((await accept(owner, request)).body.code).toBe('ended')
})

test.runIf(onPostgres)('of several accepting at once, one gets the session', async () => {
  const { hire, ask, now } = await priyaTeachesFriday()
  const rivals = await Promise.all(Array.from({ length: 6 }, () => hire('instructor')))
  const request = await ask()
  const replies = await Promise.all(rivals.map((rival) => accept(rival, request)))
  const winners = rivals.filter((_, index) => replies[index].status === 200)
  expect(winners).toHaveLength(1)
  expect(replies.filter(({ body }) => body.code === 'alreadyCovered')).toHaveLength(5)
  expect((await now()).staffIds).toEqual([winners[0].userId])
})
