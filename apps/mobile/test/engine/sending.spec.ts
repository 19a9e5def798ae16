import { HOUR, MINUTE } from '@business-day/shared'
import { expect, test } from 'vitest'
import { useApi } from '../../../api/test/api'
import { SENDING, useEvening } from './evening'
import { createPhone, openPhone } from './phone'

const api = useApi()
const evening = useEvening(api)
const { onServer, eventsOf, anotherPhone } = evening

test('a reply that is lost after the server committed settles quietly, as one event', async () => {
  const { phone, ana } = evening
  phone.wire.fault({ match: SENDING, loseReply: true, times: 1 })
  await phone.tap(ana)
  expect(phone.waiting()).toHaveLength(1)

  await phone.wait(1000)
  await phone.refresh()
  expect(phone.wire.sends()).toHaveLength(2)
  expect(await eventsOf(ana)).toHaveLength(1)
  expect(phone.entries()).toEqual([])
  expect(phone.row(ana).status).toBe('checkedIn')
})

test('two offline phones that check in one person make one arrival, at the earlier time', async () => {
  const { phone, ana, session } = evening
  const other = await anotherPhone()
  phone.loseSignal()
  other.loseSignal()
  await phone.tap(ana)
  api.clock.advance(2 * MINUTE)
  await other.tap(ana)
  await other.reconnect()
  await phone.reconnect()
  await other.refresh()

  for (const one of [phone, other]) {
    expect(one.roster(session).arrived).toBe(1)
    expect(one.row(ana).checkInAt).toMatch(/T17:55/)
    expect(one.problems()).toEqual([])
  }
})

test('undoing a tap leaves standing a colleague’s check-in that the phone hadn’t seen', async () => {
  const { phone, ana } = evening
  const other = await anotherPhone()
  phone.loseSignal()
  await phone.tap(ana)
  await other.tap(ana)
  await phone.undo(ana)
  expect(phone.row(ana).status).toBe('booked')

  await phone.reconnect()
  expect(phone.row(ana)).toMatchObject({ status: 'checkedIn', checkInIds: other.ids })
})

test('a colleague’s check-in that the phone has seen can be undone with no signal', async () => {
  const { phone, ana } = evening
  await (await anotherPhone()).tap(ana)
  await phone.refresh()
  phone.loseSignal()
  expect(await phone.undo(ana)).toMatchObject({ ok: true, row: { status: 'booked' } })
  await phone.reconnect()
  expect((await onServer(ana)).status).toBe('booked')
})

test('a check-in never appears if the undo that names it arrives first', async () => {
  const { phone, ana, owner } = evening
  phone.loseSignal()
  await phone.tap(ana)
  await phone.undo(ana)
  const [tap, undo] = phone.entries()
  await owner.post('/checkins', { items: [undo] })
  await owner.post('/checkins', { items: [tap] })
  expect((await onServer(ana)).status).toBe('booked')

  await phone.reconnect()
  expect(phone.row(ana).status).toBe('booked')
  expect(phone.entries()).toEqual([])
})

test('a 17:55 tap that is sent the next morning is accepted as 17:55', async () => {
  const { phone, ana } = evening
  phone.loseSignal()
  await phone.tap(ana)
  api.clock.advance(14 * HOUR)
  await phone.restart()
  await phone.reconnect()
  expect((await onServer(ana)).checkInAt).toMatch(/^2027-01-06T17:55/)
})

test.for([3, -3])(
  'a phone whose clock is %i hours out gets the verdict and time right',
  async (hours) => {
    const { phone, ana } = evening
    phone.clockErrorMs = hours * HOUR
    await phone.refresh()
    phone.loseSignal()
    expect(await phone.tap(ana)).toMatchObject({ ok: true })
    await phone.reconnect()
    expect((await onServer(ana)).checkInAt).toMatch(/T17:55/)
  },
)

test('a tap dated in the server’s future is taken as now', async () => {
  const { phone, ana } = evening
  phone.loseSignal()
  phone.clockErrorMs = 30 * MINUTE
  await phone.tap(ana)
  await phone.reconnect()
  expect((await onServer(ana)).checkInAt).toMatch(/T17:55/)
})

test('a slow read from before the tap that lands after it leaves the row ticked', async () => {
  const { phone, ana, session } = evening
  phone.wire.fault({ match: /GET \/sessions/, hold: true, times: 1 })
  await phone.open(session)
  await phone.tap(ana)
  await phone.open(session)
  expect(phone.entries()).toEqual([])

  phone.wire.release()
  await phone.wait(0)
  expect(phone.row(ana).status).toBe('checkedIn')
})

test('whatever step the app is killed at, everything that showed green is still there', async () => {
  const { owner, studio } = evening
  let killed = true
  for (let fuse = 0; killed; fuse++) {
    const booking = await studio.book(await studio.addSession(), 'Dara Quinn')
    const phone = await openPhone(api, owner)
    phone.fuse = fuse
    const green = (await phone.tap(booking))?.ok ?? false
    await phone.refresh()
    killed = phone.killed()

    phone.fuse = Infinity
    phone.loseSignal()
    await phone.restart()
    expect(phone.row(booking).status === 'checkedIn').toBe(green)
    await phone.reconnect()
    expect(await eventsOf(booking)).toHaveLength(Number(green))
    expect(phone.entries()).toEqual([])
    expect(green).toBe(fuse > 0)
  }
})

const serverSays = (status) => ({ answer: { status, data: '{"code":"no","message":"Not now."}' } })

test.for([
  ['a Wi-Fi portal’s page', { answer: { status: 200, data: '<html>Sign in to Wi-Fi</html>' } }],
  ['a portal’s 403', { answer: { status: 403, data: '<html>Blocked</html>' } }],
  ['a 429', serverSays(429)],
  ['a 500', serverSays(500)],
  ['a 400 for the whole request', serverSays(400)],
  ['a reply with no results', { answer: { status: 200, data: '{"results":[]}' } }],
  ['a hang', { hang: true }],
])('after %s, a check-in is kept and retried without end', async ([, fault]) => {
  const { phone, ana } = evening
  phone.wire.fault({ match: SENDING, ...fault, times: 40 })
  await phone.tap(ana)
  await phone.wait(5 * MINUTE)
  expect(phone.waiting()).toHaveLength(1)
  expect(phone.problems()).toEqual([])

  await phone.wait(30 * MINUTE)
  expect((await onServer(ana)).status).toBe('checkedIn')
})

test('a malformed entry is refused alone, and the rest go', async () => {
  const { phone, ana, ben, chen } = evening
  phone.loseSignal()
  for (const booking of [ana, ben, chen]) await phone.tap(booking)
  const key = [...phone.disk.keys()].find((one) => one.endsWith(phone.ids[1]))
  phone.disk.set(key, phone.disk.get(key).replace(ben.id, 'not-an-id'))
  await phone.restart()
  await phone.reconnect()

  expect(phone.problems()).toMatchObject([{ name: 'Ben Okafor', origin: 'own' }])
  expect(phone.roster(evening.session).arrived).toBe(2)
})

test('an entry that keeps failing is set aside after five tries, visibly, and Try again sends it', async () => {
  const { phone, ana, ben } = evening
  const faulty = `check (booking_id <> '${ana.id}') not valid`
  await api.sql(`alter table check_in_events add constraint faulty ${faulty}`)
  try {
    phone.loseSignal()
    await phone.tap(ana)
    await phone.tap(ben)
    await phone.reconnect()
    expect((await onServer(ben)).status).toBe('checkedIn')
    await phone.wait(10 * MINUTE)
  } finally {
    await api.sql('alter table check_in_events drop constraint faulty')
  }
  expect(phone.wire.sends()).toHaveLength(5)
  expect(phone.problems()).toMatchObject([{ name: 'Ana Díaz', origin: 'failed' }])

  await phone.run(phone.engine.tryAgain(phone.ids[0]))
  expect((await onServer(ana)).status).toBe('checkedIn')
  expect(phone.problems()).toEqual([])
})

test('when the token ends, check-ins and rosters are kept, and go once the same user is back', async () => {
  const { phone, ana, owner } = evening
  await owner.post('/auth/sign-out')
  await phone.tap(ana)
  await phone.restart()
  expect(phone.token).toBeUndefined()
  expect(phone.row(ana).status).toBe('checkedIn')

  phone.token = (await api.signIn(owner.email)).token
  await phone.reconnect()
  expect(await eventsOf(ana)).toMatchObject([{ outcome: 'checkedIn' }])
})

test('what one user left waiting is never shown to or sent as the next', async () => {
  const { phone, ana, studio, owner } = evening
  phone.loseSignal()
  await phone.tap(ana)
  await phone.run(phone.engine.clearReads())
  expect([...phone.disk.values()].join()).not.toContain('Ben Okafor')

  const next = await openPhone(api, await studio.hire('frontDesk'), { disk: phone.disk })
  expect(next.entries()).toEqual([])
  expect(next.row(ana).status).toBe('booked')
  expect(await eventsOf(ana)).toEqual([])

  await openPhone(api, owner, { disk: phone.disk })
  expect(await eventsOf(ana)).toMatchObject([{ by_user_id: owner.userId }])
})

test('after a switch of business, each entry goes to its own', async () => {
  const { phone, ana, owner } = evening
  const second = await api.openStudio({ name: 'Second Studio' })
  await owner.post('/invites/accept', await second.owner.post('/invites', { role: 'frontDesk' }))
  const dara = await second.book(await second.addSession(), 'Dara Quinn')
  phone.businessIds.push(second.business.id)
  await phone.run(phone.engine.loadToday(second.business.id))

  phone.loseSignal()
  await phone.tap(ana)
  phone.businessId = second.business.id
  await phone.tap(dara)
  await phone.reconnect()
  expect(await eventsOf(ana)).toMatchObject([{ outcome: 'checkedIn' }])
  expect(await eventsOf(dara)).toMatchObject([{ outcome: 'checkedIn' }])
})

test('two browser tabs lose no entry and count nothing twice', async () => {
  const { phone: tab, owner, ana, ben, chen, session } = evening
  const otherTab = createPhone(api, owner, { disk: tab.disk })
  await otherTab.restart()
  for (const one of [tab, otherTab]) one.loseSignal()
  // Neither has heard of the other's writes yet.
  await tab.tap(ana)
  await otherTab.tap(ana)
  await otherTab.tap(ben)
  tab.onWrite = (key) => otherTab.engine.noticeChange(key)
  otherTab.onWrite = (key) => tab.engine.noticeChange(key)
  await tab.tap(chen)
  expect(await otherTab.tap(chen)).toMatchObject({ code: 'alreadyIn' })

  await Promise.all([tab.reconnect(), otherTab.reconnect()])
  await tab.refresh()
  for (const one of [tab, otherTab]) {
    expect(one.roster(session).arrived).toBe(3)
    expect(one.entries()).toEqual([])
  }
  expect(await eventsOf(chen)).toHaveLength(1)
})

test('entries go oldest first, a hundred to a request', async () => {
  const { phone, ana } = evening
  phone.loseSignal()
  for (let pair = 0; pair < 51; pair++) {
    await phone.tap(ana)
    await phone.undo(ana)
  }
  await phone.restart()
  await phone.reconnect()
  const batches = phone.wire.sends().map(({ sent }) => sent.items.map(({ id }) => id))
  expect(batches).toEqual([phone.ids.slice(0, 100), phone.ids.slice(100)])
})
