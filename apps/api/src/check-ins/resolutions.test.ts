import { DAY } from '@business-day/shared'
import { expect, test } from 'vitest'
import { useApi } from '../../test/api'
import { sendTaps, tap, undoOf } from '../../test/check-ins'
import { ledgerOf, tryTo } from '../../test/ledger'

const api = useApi()
const ledger = ledgerOf(api)

const cancel = ({ owner }, booking) => owner.post(`/bookings/${booking.id}/cancel`)

/** Ana was tapped in to a session of one place, and `meanwhile` got to the server first. */
async function refusedAfter(meanwhile) {
  const studio = await api.openStudio()
  const ana = await studio.addCustomer()
  const { owner } = studio
  const session = await studio.addSession({ capacity: 1 })
  const booking = await studio.book(session, ana)
  await meanwhile(studio, booking)
  const entry = tap(booking, api.now())
  expect(await sendTaps(owner, entry)).toMatchObject([{ outcome: 'refused' }])
  return {
    ...studio,
    ana,
    session,
    booking,
    entry,
    resolve: () => owner.post(`/checkins/${entry.id}/resolve`),
    attempt: (action, who = owner) => tryTo(who, 'POST', `/checkins/${entry.id}/${action}`),
    listed: (who = owner) => who.get(`/checkins/refused?ids=${entry.id}`),
  }
}

test('Move back keeps the booking and frees the other session’s place', async () => {
  let other
  const { booking, session, resolve, listed } = await refusedAfter(
    async ({ owner, addSession }, { id }) => {
      other = await addSession({ inMinutes: 65 })
      await owner.post(`/bookings/${id}/move`, { sessionId: other.id })
    },
  )
  expect((await listed()).items).toMatchObject([
    { action: 'moveBack', message: expect.stringContaining('moved to Vinyasa Flow, 19:00') },
  ])
  expect(await resolve()).toMatchObject({
    outcome: 'checkedIn',
    bookingId: booking.id,
    sessionId: session.id,
  })
  expect(await ledger.counts(other)).toMatchObject({ booked: 0 })
})

test('someone who was booked again meanwhile is checked in on that booking', async () => {
  const { ana, book, session, resolve, listed } = await refusedAfter(cancel)
  const newer = await book(session, ana)
  expect((await listed()).items).toMatchObject([{ action: 'checkIn' }])
  expect(await resolve()).toMatchObject({ outcome: 'checkedIn', bookingId: newer.id })
})

test('with no place left it stays open until a manager raises the capacity', async () => {
  const { owner, book, session, attempt, listed } = await refusedAfter(cancel)
  await book(session, 'Ben')
  expect(await attempt('resolve')).toBe('409 full')
  api.clock.advance(DAY)
  expect((await listed()).items[0].message).toContain('raise the capacity')
  await owner.patch(`/sessions/${session.id}`, { capacity: 2 })
  expect(await attempt('resolve')).toBe('200')
})

test.for([
  [
    'the session was cancelled',
    ({ owner }, { sessionId }) => owner.post(`/sessions/${sessionId}/cancel`, {}),
  ],
  [
    'the customer was deleted',
    ({ owner }, { customerId }) => owner.delete(`/customers/${customerId}`),
  ],
])('where %s it can only be dismissed', async ([, meanwhile]) => {
  const { entry, session, attempt, listed } = await refusedAfter(meanwhile)
  expect((await listed()).items).toMatchObject([{ action: null }])
  expect(await attempt('resolve')).toMatch(/^4/)
  expect([await attempt('dismiss'), await attempt('dismiss')]).toEqual(['200', '200'])
  expect(await listed()).toEqual({ items: [], closed: [entry.id] })
  expect(await ledger.counts(session)).toMatchObject({ booked: 0 })
})

test('a refusal that was dismissed or undone can’t be resolved', async () => {
  const [dismissed, undone] = [await refusedAfter(cancel), await refusedAfter(cancel)]
  await dismissed.attempt('dismiss')
  await sendTaps(undone.owner, undoOf(undone.entry))
  for (const { attempt } of [dismissed, undone])
    expect(await attempt('resolve')).toBe('409 alreadyClosed')
})

test('resolving again after the first resolution was undone doesn’t claim that the person is in', async () => {
  const { owner, entry, attempt } = await refusedAfter(cancel)
  const { id, bookingId } = await owner.post(`/checkins/${entry.id}/resolve`)
  await sendTaps(owner, undoOf({ ...entry, id, bookingId }))
  expect(await attempt('resolve')).toBe('409 alreadyClosed')
})

test('only this business’s staff who can book see and settle it', async () => {
  const { hire, attempt, listed } = await refusedAfter(cancel)
  const [instructor, stranger] = [await hire('instructor'), (await api.openStudio()).owner]
  for (const action of ['resolve', 'dismiss']) {
    expect(await attempt(action, instructor)).toMatch(/^403/)
    expect(await attempt(action, stranger)).toMatch(/^404/)
  }
  expect((await listed(instructor)).items).toEqual([])
  expect(await attempt('resolve', await hire('frontDesk'))).toBe('200')
  expect(await listed(stranger)).toEqual({ items: [], closed: [] })
})
