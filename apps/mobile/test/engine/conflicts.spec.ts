import { HOUR, MINUTE } from '@business-day/shared'
import { expect, test } from 'vitest'
import { useApi } from '../../../api/test/api'
import { useEvening } from './evening'
import { openPhone } from './phone'

const api = useApi()
const evening = useEvening(api)
const { onServer, anotherPhone } = evening

/** Taps a person in with no signal, lets `meanwhile` happen, and sends. */
async function tapDespite(booking, meanwhile, phone = evening.phone) {
  phone.loseSignal()
  await meanwhile()
  expect(await phone.tap(booking)).toMatchObject({ ok: true })
  await phone.reconnect()
  return phone.problems()
}
const cancel = ({ id }) => evening.owner.post(`/bookings/${id}/cancel`)

async function resolve({ id }) {
  await evening.owner.post(`/checkins/${id}/resolve`)
  await evening.phone.refresh()
}

test('a booking cancelled meanwhile lands in Couldn’t sync, outlasts a restart, and can be booked again', async () => {
  const { phone, ana, session } = evening
  const [problem] = await tapDespite(ana, () => cancel(ana))
  expect(problem).toMatchObject({ name: 'Ana Díaz', action: 'bookAgain' })
  expect(problem.message).toMatch(/cancelled/)
  expect(phone.roster(session).arrived).toBe(0)

  phone.loseSignal()
  await phone.restart()
  expect(phone.problems()).toEqual([problem])

  phone.wire.heal()
  await resolve(problem)
  expect(phone.roster(session).arrived).toBe(1)
  expect(phone.entries()).toEqual([])
  expect(phone.problems()).toEqual([])
})

test('a booking moved meanwhile is never checked in to the other session, and can be moved back', async () => {
  const { studio, owner, ana } = evening
  const later = await studio.addSession({ inMinutes: 30 })
  const move = () => owner.post(`/bookings/${ana.id}/move`, { sessionId: later.id })
  const [problem] = await tapDespite(ana, move)
  expect(problem.action).toBe('moveBack')
  expect((await onServer({ ...ana, sessionId: later.id })).status).toBe('booked')

  await resolve(problem)
  expect(evening.phone.row(ana).status).toBe('checkedIn')
})

test('a session cancelled meanwhile is given as the reason', async () => {
  const { owner, ana, session } = evening
  const [problem] = await tapDespite(ana, () => owner.post(`/sessions/${session.id}/cancel`, {}))
  expect(problem.message).toMatch(/session was cancelled/)
  expect(problem.action).toBeNull()
})

test('a customer deleted meanwhile is given as the reason', async () => {
  const { owner, ana } = evening
  const [problem] = await tapDespite(ana, () => owner.delete(`/customers/${ana.customerId}`))
  expect(problem.message).toMatch(/deleted/)
  expect(problem.action).toBeNull()
})

test('a check-in wins over a no-show while a place is left, and is refused as full otherwise', async () => {
  const { owner, studio, session, ana, ben } = evening
  api.clock.advance(10 * MINUTE)
  expect(await tapDespite(ana, () => owner.post(`/bookings/${ana.id}/no-show`))).toEqual([])
  expect((await onServer(ana)).status).toBe('checkedIn')

  const problems = await tapDespite(ben, async () => {
    await owner.post(`/bookings/${ben.id}/no-show`)
    await studio.book(session, 'Dara Quinn')
    await owner.patch(`/sessions/${session.id}`, { capacity: 3 })
  })
  expect(problems).toMatchObject([{ name: 'Ben Okafor', code: 'full' }])
})

test('a tap that was undone leaves nothing to resolve, though the booking was cancelled', async () => {
  const { phone, ana } = evening
  phone.loseSignal()
  await phone.tap(ana)
  await phone.undo(ana)
  await cancel(ana)
  await phone.reconnect()
  expect(phone.problems()).toEqual([])
  expect(phone.entries()).toEqual([])
  expect(phone.today().needsYou).toEqual([])
})

test('a late cancel, a refused check-in and Book again spend one credit in all', async () => {
  const { phone, studio, owner, session } = evening
  const customer = await studio.addCustomer('Dara Quinn')
  await studio.sell(customer)
  const dara = await studio.book(session, customer)
  await phone.refresh()
  const [problem] = await tapDespite(dara, () => cancel(dara))
  api.clock.advance(3 * HOUR)
  await resolve(problem)
  const { entitlements } = await owner.get(`/customers/${customer.id}`)
  expect(entitlements).toMatchObject([{ creditsLeft: 4 }])
})

test('of three that wait, the second is refused, and the first and third arrive', async () => {
  const { phone, ana, ben, chen } = evening
  phone.loseSignal()
  for (const booking of [ana, ben, chen]) await phone.tap(booking)
  await cancel(ben)
  await phone.reconnect()
  const statuses = [ana, ben, chen].map((booking) => phone.row(booking).status)
  expect(statuses).toEqual(['checkedIn', 'cancelled', 'checkedIn'])
  expect(phone.problems()).toMatchObject([{ name: 'Ben Okafor' }])
})

test('someone removed from the business sees the server’s reason, and loses its rosters', async () => {
  const { owner, ana, session } = evening
  const phone = await anotherPhone()
  const problems = await tapDespite(ana, () => owner.delete(`/staff/${phone.userId}`), phone)
  expect(problems).toMatchObject([{ message: 'You no longer have access to this business.' }])

  phone.businessIds = []
  await phone.run(phone.engine.tidy())
  expect(phone.roster(session)).toBeUndefined()
  expect([...phone.disk.values()].join()).not.toContain('Ben Okafor')
  expect(phone.problems()).toEqual(problems)
})

test('an instructor’s refusal shows at the desk too, and leaves both phones once dismissed there', async () => {
  const { studio, owner, session, ana, phone: desk } = evening
  const instructor = await studio.hire('instructor')
  await owner.patch(`/sessions/${session.id}`, { staffIds: [instructor.userId] })
  const phone = await openPhone(api, instructor)
  const [problem] = await tapDespite(ana, () => cancel(ana), phone)
  await desk.refresh()
  expect(desk.problems()).toMatchObject([{ id: problem.id, byName: 'Sam instructor' }])

  await owner.post(`/checkins/${problem.id}/dismiss`)
  for (const one of [phone, desk]) {
    await one.refresh()
    expect(one.problems()).toEqual([])
  }
})
