import { expect, test } from 'vitest'
import { onPostgres, useApi } from '../../test/api'

const api = useApi()

const friday = { start: '2027-01-08T00:00', end: '2027-01-09T00:00' }
const closure = { kind: 'closure', reason: 'Floor repairs', ...friday }
const timeOff = { kind: 'timeOff', reason: 'Hospital', ...friday }
const fridayEvening = { start: '2027-01-08T18:00' }

test('a closure over bookings lists them, and once confirmed keeps them and stops new ones', async () => {
  const { owner, addSession, addCustomer, book } = await api.openStudio()
  const session = await addSession(fridayEvening)
  const booking = await book(session, 'Ana Díaz')
  await book(await addSession({ start: '2027-01-09T00:00' }), 'Ben Next-Day')
  const before = await owner.get(`/sessions/${session.id}`)

  const asked = await owner.send('POST', '/unavailability', closure)
  expect(asked.status).toBe(409)
  expect(asked.body.details).toMatchObject({
    total: 1,
    bookings: [{ bookingId: booking.id, customerName: 'Ana Díaz' }],
  })
  expect((await owner.get('/unavailability')).items).toEqual([])

  const entry = await owner.post('/unavailability', { ...closure, confirm: true })
  const closed = await owner.get(`/sessions/${session.id}`)
  expect(closed).toMatchObject({ blockedBy: 'closure', booked: 1, version: before.version + 1 })
  const newcomer = { sessionId: session.id, customerId: (await addCustomer('Cy')).id }
  expect((await owner.send('POST', '/bookings', newcomer)).body.code).toBe('closure')

  await owner.delete(`/unavailability/${entry.id}`)
  expect((await owner.get(`/sessions/${session.id}`)).version).toBe(closed.version + 1)
  expect((await owner.send('POST', '/bookings', newcomer)).status).toBe(201)
})

test('closing one location leaves the others open', async () => {
  const { owner, addSession, book } = await api.openStudio()
  const annexe = await owner.post('/locations', { name: 'Annexe' })
  const session = await addSession(fridayEvening)
  await book(session)
  await owner.post('/unavailability', { ...closure, locationId: annexe.id })
  expect((await owner.get(`/sessions/${session.id}`)).blockedBy).toBeNull()
})

test('a session under a closure can still be edited, and moved out of it', async () => {
  const { owner, addSession } = await api.openStudio()
  const { id } = await addSession(fridayEvening)
  await owner.post('/unavailability', closure)
  expect((await owner.patch(`/sessions/${id}`, { capacity: 12 })).blockedBy).toBe('closure')
  expect((await owner.patch(`/sessions/${id}`, { start: '2027-01-09T18:00' })).blockedBy).toBeNull()
})

test('only managers read why a colleague is off', async () => {
  const { hire } = await api.openStudio()
  const [coach, desk, manager] = [
    await hire('instructor'),
    await hire('frontDesk'),
    await hire('manager'),
  ]
  await coach.post('/unavailability', timeOff)
  await manager.post('/unavailability', { ...closure, start: '2027-01-08T12:00' })
  const reasons = async (who) =>
    (await who.get('/unavailability')).items.map(({ reason }) => reason)
  expect(await reasons(coach)).toEqual(['Hospital', 'Floor repairs'])
  expect(await reasons(manager)).toEqual(['Hospital', 'Floor repairs'])
  expect(await reasons(desk)).toEqual([null, 'Floor repairs'])
})

test('a coach adds and removes only their own time off, and no closure', async () => {
  const { owner, hire } = await api.openStudio()
  const coach = await hire('instructor')
  for (const entry of [closure, { ...timeOff, userId: owner.userId }]) {
    expect((await coach.send('POST', '/unavailability', entry)).status).toBe(403)
    const { id } = await owner.post('/unavailability', entry)
    expect((await coach.send('DELETE', `/unavailability/${id}`)).status).toBe(403)
  }
  const own = await owner.post('/unavailability', { ...timeOff, userId: coach.userId })
  expect((await coach.send('DELETE', `/unavailability/${own.id}`)).status).toBe(200)
})

test('a backwards entry, or one for another business, is refused', async () => {
  const [{ owner }, other] = [await api.openStudio(), await api.openStudio()]
  const add = (entry) => owner.send('POST', '/unavailability', entry)
  expect((await add({ ...closure, end: closure.start })).body.details.fields).toHaveProperty('end')
  expect((await add({ ...closure, locationId: other.location.id })).status).toBe(404)
  expect((await add({ ...timeOff, userId: other.owner.userId })).status).toBe(404)
  const theirs = await other.owner.post('/unavailability', closure)
  expect((await owner.send('DELETE', `/unavailability/${theirs.id}`)).status).toBe(404)
})

test.runIf(onPostgres)(
  'of a booking and an unconfirmed closure at once, one is refused',
  async () => {
    const { owner, addSession, addCustomer } = await api.openStudio()
    const customerId = (await addCustomer()).id
    for (let date = 10; date < 25; date++) {
      const [start, end] = [`2027-01-${date}T10:00`, `2027-01-${date}T11:00`]
      const sessionId = (await addSession({ start })).id
      const replies = await Promise.all([
        owner.send('POST', '/unavailability', { ...closure, start, end }),
        owner.send('POST', '/bookings', { sessionId, customerId }),
      ])
      expect(replies.map(({ status }) => status).sort()).toEqual([201, 409])
    }
  },
)

test.runIf(onPostgres)(
  'a session added as time off is marked is refused or gets a cover request',
  async () => {
    const { owner, addSession } = await api.openStudio()
    const added = []
    for (let date = 10; date < 25; date++) {
      const [start, end] = [`2027-01-${date}T10:00`, `2027-01-${date}T11:00`]
      await Promise.all([
        addSession({ start, staffIds: [owner.userId] }).then(
          ({ id }) => added.push(id),
          (error) => expect(error.message).toMatch(/409.*timeOff/),
        ),
        owner.post('/unavailability', { ...timeOff, start, end }),
      ])
    }
    expect((await owner.get('/cover-requests')).items.map(({ sessionId }) => sessionId)).toEqual(
      added,
    )
  },
)
