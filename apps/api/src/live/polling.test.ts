import { expect, test, vi } from 'vitest'
import { useApi } from '../../test/api'
import { sendTaps, tap } from '../../test/check-ins'
import { Announcer } from './announcer'
import { LiveService } from './live.service'

const api = useApi()

const allAnnounced = () => api.app.get(Announcer).onApplicationShutdown()

async function setUp() {
  const studio = await api.openStudio()
  const booking = await studio.book(await studio.addSession({ capacity: 1 }))
  await allAnnounced()
  const { cursor } = await studio.owner.get('/live')
  const poll = (wait = 10) => studio.owner.get(`/live?cursor=${cursor}&wait=${wait}`)
  return { ...studio, booking, cursor, poll }
}

test('a held poll is woken by a check-in', async () => {
  const { owner, booking, poll } = await setUp()
  const holding = vi.spyOn(api.app.get(LiveService), 'cursorAfter')
  const polls = Promise.all([poll(), poll()])
  await expect.poll(() => holding.mock.calls.length, { timeout: 10_000 }).toBe(2)
  holding.mockRestore()

  await sendTaps(owner, tap(booking, api.now()))
  const [first, second] = await polls
  expect(first.changed).toBe(true)
  expect(second).toEqual(first)
})

test('a phone that missed a change, or has seen nothing, is told without waiting', async () => {
  const { owner, addSession, poll } = await setUp()
  await addSession()
  await allAnnounced()
  const missed = await poll(0)
  expect(missed.changed).toBe(true)
  expect(await owner.get('/live')).toEqual(missed)
  expect(await owner.get('/live?cursor=nonsense')).toEqual(missed)
})

test('reads, refused writes and other businesses’ changes wake nobody', async () => {
  const { owner, booking, cursor, poll } = await setUp()
  const { customerId, sessionId } = booking
  const other = await api.openStudio()
  const held = poll(0.5)
  await other.addSession()
  await owner.get('/today')
  expect(await owner.send('POST', '/bookings', { customerId, sessionId })).toMatchObject({
    status: 409,
  })
  await allAnnounced()
  expect([await held, await poll(0)]).toEqual(Array(2).fill({ cursor, changed: false }))
})
