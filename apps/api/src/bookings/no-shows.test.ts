import { HOUR } from '@business-day/shared'
import { expect, test } from 'vitest'
import { useApi } from '../../test/api'
import { ledgerOf, studioWithPack, tryTo } from '../../test/ledger'

const api = useApi()
const { credits, counts, status } = ledgerOf(api)
const started = { inMinutes: -5 }
const noShow = ({ id }) => `/bookings/${id}/no-show`

test('a no-show is marked once the session starts, frees the place and keeps the credit', async () => {
  const { owner, addSession, book, ana, pack } = await studioWithPack(api)
  const session = await addSession()
  const booking = await book(session, ana)
  expect(await tryTo(owner, 'POST', noShow(booking))).toBe('409 notStarted')
  api.clock.set(session.start)
  expect((await owner.post(noShow(booking))).status).toBe('noShow')
  expect((await counts(session)).booked).toBe(0)
  expect(await credits(pack)).toBe(4)
})

test('a no-show is reversed while a place is left, after the session too', async () => {
  const { owner, addSession, book, ana, pack } = await studioWithPack(api)
  const session = await addSession({ ...started, capacity: 1 })
  const booking = await book(session, ana)
  await owner.post(noShow(booking))
  const walkIn = await book(session, 'Ben Okafor')
  expect(await tryTo(owner, 'DELETE', noShow(booking))).toBe('409 full')

  await owner.post(`/bookings/${walkIn.id}/cancel`)
  api.clock.advance(3 * HOUR)
  expect((await owner.delete(noShow(booking))).status).toBe('booked')
  expect(await credits(pack)).toBe(4)
})

test('a no-show who turns up and is booked as a walk-in doesn’t pay twice', async () => {
  const { owner, addSession, book, ana, pack } = await studioWithPack(api)
  const session = await addSession(started)
  const booking = await book(session, ana)
  await owner.post(noShow(booking))
  expect(await book(session, ana)).toEqual(booking)
  expect(await credits(pack)).toBe(4)
})

test('wrapping up marks only those named, or everyone still to come', async () => {
  const { owner, addSession, book } = await api.openStudio()
  const session = await addSession(started)
  const [ana, ben, cy] = [
    await book(session, 'Ana'),
    await book(session, 'Ben'),
    await book(session, 'Cy'),
  ]
  const elsewhere = await book(await addSession(started), 'Dee')
  const wrapUp = (body) => owner.post(`/sessions/${session.id}/wrap-up`, body)
  await owner.post(`/bookings/${cy.id}/cancel`)

  expect(await wrapUp({ bookingIds: [] })).toEqual({ marked: 0 })
  expect(await wrapUp({ bookingIds: [ana.id, cy.id, elsewhere.id] })).toEqual({ marked: 1 })
  expect(await wrapUp()).toEqual({ marked: 1 })
  expect(await Promise.all([ana, ben, cy, elsewhere].map(status))).toEqual([
    'noShow',
    'noShow',
    'cancelled',
    'booked',
  ])
})

test.each([
  ['their own session', true, '200'],
  ['somebody else’s', false, '403 notAllowed'],
])('an instructor’s no-shows, wrap-up and history on %s', async (_, assigned, expected) => {
  const { hire, addSession, book } = await api.openStudio()
  const coach = await hire('instructor')
  const session = await addSession({ ...started, staffIds: assigned ? [coach.userId] : [] })
  const booking = await book(session)
  for (const [method, path] of [
    ['POST', noShow(booking)],
    ['DELETE', noShow(booking)],
    ['POST', `/sessions/${session.id}/wrap-up`],
    ['GET', `/bookings/${booking.id}/history`],
  ])
    expect(await tryTo(coach, method, path)).toBe(expected)
})
