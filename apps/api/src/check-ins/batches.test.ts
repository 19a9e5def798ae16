import { randomUUID } from 'node:crypto'
import { HOUR, MINUTE } from '@business-day/shared'
import { expect, test } from 'vitest'
import { useApi } from '../../test/api'
import { rowOf, sendTaps, tap, undoOf } from '../../test/check-ins'

const api = useApi()

async function setUp(details = {}) {
  const studio = await api.openStudio()
  const session = await studio.addSession(details)
  return { ...studio, session, ana: await studio.book(session) }
}

const verdicts = (results) => results.map(({ outcome, code }) => code ?? outcome)
const ordersOf = (items) =>
  items.length < 2
    ? [items]
    : items.flatMap((first) =>
        ordersOf(items.filter((item) => item !== first)).map((rest) => [first, ...rest]),
      )

test('an entry sent again gets its first outcome and a version, and changes nothing', async () => {
  const { owner, ana } = await setUp()
  const entry = tap(ana, api.now())
  const [first, twin] = await sendTaps(owner, entry, entry)
  expect(first).toMatchObject({
    outcome: 'checkedIn',
    version: (await rowOf(owner, ana)).session.version,
  })
  expect([twin, ...(await sendTaps(owner, entry))]).toEqual([first, first])

  const [{ version }] = await sendTaps(owner, undoOf(entry))
  expect(await sendTaps(owner, entry)).toEqual([{ ...first, version }])
  expect(await rowOf(owner, ana)).toMatchObject({
    status: 'booked',
    session: { version, arrived: 0 },
  })
})

test('in whatever order two taps and an undo arrive, together or apart, the other tap stands', async () => {
  const { owner, book, session } = await setUp({ capacity: 20 })
  for (const together of [true, false])
    for (const order of ordersOf(['mine', 'theirs', 'undo'])) {
      const booking = await book(session)
      const mine = tap(booking, api.now() - 2 * MINUTE)
      const entries = { mine, theirs: tap(booking, api.now() - MINUTE), undo: undoOf(mine) }
      const items = order.map((name) => entries[name])
      for (const batch of together ? [items] : items.map((item) => [item]))
        await sendTaps(owner, ...batch)
      expect(await rowOf(owner, booking), order.join()).toMatchObject({
        status: 'checkedIn',
        checkInAt: expect.stringContaining('T17:54'),
        checkInIds: [entries.theirs.id],
      })
    }
})

test('an undo reaches no other booking’s check-in', async () => {
  const { owner, ana, book, session } = await setUp()
  const ben = await book(session, 'Ben')
  const [before, after] = [tap(ana, api.now()), tap(ana, api.now())]
  const stray = { ...undoOf(before, after), bookingId: ben.id }
  await sendTaps(owner, before, stray, after)
  expect((await rowOf(owner, ana)).checkInIds.sort()).toEqual([before.id, after.id].sort())
})

test('malformed entries are refused alone, naming the field, and results keep their order', async () => {
  const { owner, ana } = await setUp()
  const items = [
    null,
    tap(ana, api.now(), { kind: 'wave' }),
    tap(ana, api.now()),
    { ...tap(ana, 0), at: 'soon' },
  ]
  const results = await sendTaps(owner, ...items)
  expect(verdicts(results)).toEqual(['invalid', 'invalid', 'checkedIn', 'invalid'])
  expect(results.map(({ id }) => id)).toEqual(items.map((item) => item?.id ?? ''))
  expect(results[1].message).toContain('“kind”')
  expect(results[3].message).toContain('“at”')
  expect(verdicts(await sendTaps(owner, { id: 'a\0' }))).toEqual(['invalid'])
})

test('ids in capitals are the same ids', async () => {
  const { owner, ana } = await setUp()
  const entry = tap(ana, api.now())
  const shouted = { ...entry, id: entry.id.toUpperCase(), bookingId: ana.id.toUpperCase() }
  expect(verdicts(await sendTaps(owner, shouted))).toEqual(['checkedIn'])
  expect(verdicts(await sendTaps(owner, shouted, entry))).toEqual(['checkedIn', 'checkedIn'])
  expect((await rowOf(owner, ana)).checkInIds).toEqual([entry.id])
})

test('the window is judged at the tap, and a tap in the future is taken as now', async () => {
  const { owner, ana, book, addSession } = await setUp()
  const later = await book(await addSession({ inMinutes: 180 }))
  const tappedAt = api.now()
  expect(verdicts(await sendTaps(owner, tap(later, tappedAt + 3 * HOUR)))).toEqual(['tooEarly'])

  api.clock.advance(14 * HOUR)
  expect(verdicts(await sendTaps(owner, tap(ana, api.now()), tap(ana, tappedAt)))).toEqual([
    'ended',
    'checkedIn',
  ])
  expect((await rowOf(owner, ana)).checkInAt).toContain('2027-01-06T17:55')
})

test('of two no-shows tapped in for one place, the first gets it', async () => {
  const { owner, ana, book, session } = await setUp({ capacity: 2, inMinutes: -5 })
  const ben = await book(session, 'Ben')
  await owner.post(`/sessions/${session.id}/wrap-up`, {})
  await book(session, 'Cleo')
  expect(verdicts(await sendTaps(owner, tap(ana, api.now()), tap(ben, api.now())))).toEqual([
    'checkedIn',
    'full',
  ])
  expect(await owner.get(`/sessions/${session.id}`)).toMatchObject({ booked: 2, arrived: 1 })
})

test('an instructor checks in and undoes only in their own sessions, but can take back their own tap', async () => {
  const { owner, ana, hire, session } = await setUp()
  const ivy = await hire('instructor')
  const assign = (...staffIds) => owner.patch(`/sessions/${session.id}`, { staffIds })
  const [ivys, owners] = [tap(ana, api.now()), tap(ana, api.now())]
  expect(verdicts(await sendTaps(ivy, tap(ana, api.now())))).toEqual(['notAllowed'])

  await assign(ivy.userId)
  expect(verdicts(await sendTaps(ivy, ivys))).toEqual(['checkedIn'])
  await sendTaps(owner, owners)
  await assign()
  expect(verdicts(await sendTaps(ivy, undoOf(owners), undoOf(ivys)))).toEqual([
    'notAllowed',
    'undone',
  ])
  expect((await rowOf(owner, ana)).checkInIds).toEqual([owners.id])
})

test('another business’s booking is as unknown as a made-up one, and is left alone', async () => {
  const [ours, theirs] = [await setUp(), await setUp()]
  const entry = tap(theirs.ana, api.now())
  const results = await sendTaps(
    ours.owner,
    entry,
    tap({ ...ours.ana, id: randomUUID() }, api.now()),
  )
  expect(verdicts(results)).toEqual(['unknownBooking', 'unknownBooking'])
  expect((await ours.owner.get('/checkins/refused')).items.map(({ name }) => name)).toEqual([
    null,
    null,
  ])
  expect(verdicts(await sendTaps(theirs.owner, entry))).toEqual(['checkedIn'])
})
