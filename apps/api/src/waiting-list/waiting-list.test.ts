import { expect, test } from 'vitest'
import { useApi } from '../../test/api'
import { ledgerOf, studioWithPack, tryTo } from '../../test/ledger'

const api = useApi()
const { credits, counts } = ledgerOf(api)

async function fullSession() {
  const studio = await studioWithPack(api)
  const session = await studio.addSession({ capacity: 1 })
  const holder = await studio.book(session, 'Zoe Park')
  const path = `/sessions/${session.id}/waiting-list`
  return {
    ...studio,
    session,
    holder,
    path,
    join: ({ id }) => studio.owner.post(path, { customerId: id }),
    names: async () => (await studio.owner.get(path)).items.map(({ name }) => name),
    freePlace: () => studio.owner.post(`/bookings/${holder.id}/cancel`),
  }
}

test('people wait in the order they asked, and can be taken off', async () => {
  const { owner, addCustomer, ana, session, join, names } = await fullSession()
  await join(await addCustomer('Yusuf Demir'))
  const second = await join(await addCustomer('Ben Okafor'))
  await join(ana)
  expect(await names()).toEqual(['Yusuf Demir', 'Ben Okafor', 'Ana Díaz'])
  await owner.delete(`/waiting-list/${second.id}`)
  expect(await names()).toEqual(['Yusuf Demir', 'Ana Díaz'])
  expect((await counts(session)).waiting).toBe(2)
})

test('waiting costs nothing, and one call books them once a place opens', async () => {
  const { owner, ana, pack, session, join, freePlace } = await fullSession()
  const entry = await join(ana)
  expect(entry.wouldPay.entitlement.id).toBe(pack.id)
  expect(await tryTo(owner, 'POST', `/waiting-list/${entry.id}/book`)).toBe('409 full')
  await freePlace()
  expect(await counts(session)).toMatchObject({ booked: 0, waiting: 1 })
  expect(await credits(pack)).toBe(5)

  await owner.post(`/waiting-list/${entry.id}/book`)
  expect(await counts(session)).toMatchObject({ booked: 1, waiting: 0 })
  expect(await credits(pack)).toBe(4)
})

test('somebody who is moved into the session leaves its list', async () => {
  const { owner, addSession, book, ana, session, join, names, freePlace } = await fullSession()
  const { id } = await book(await addSession({ inMinutes: 120 }), ana)
  await join(ana)
  await freePlace()
  await owner.post(`/bookings/${id}/move`, { sessionId: session.id })
  expect(await names()).toEqual([])
})

test('nobody waits twice, while booked, or for a place that is free', async () => {
  const { owner, ana, holder, path, join, freePlace } = await fullSession()
  const tryJoining = (customerId) => tryTo(owner, 'POST', path, { customerId })
  const entry = await join(ana)
  expect(await tryJoining(ana.id)).toBe('409 alreadyWaiting')
  expect(await tryJoining(holder.customerId)).toBe('409 alreadyBooked')
  await owner.delete(`/waiting-list/${entry.id}`)
  await freePlace()
  expect(await tryJoining(ana.id)).toBe('409 notFull')
})

test('cancelling the session empties its list', async () => {
  const { owner, ana, session, join, names } = await fullSession()
  await join(ana)
  await owner.post(`/sessions/${session.id}/cancel`, {})
  expect(await names()).toEqual([])
})
