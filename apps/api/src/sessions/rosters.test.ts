import { DAY } from '@business-day/shared'
import { expect, test } from 'vitest'
import { useApi } from '../../test/api'
import { rowOf, sendTaps, tap } from '../../test/check-ins'
import { studioWithPack, tryTo } from '../../test/ledger'

const api = useApi()

test('a roster is in order of name and flags credits, money owed, forms and notes', async () => {
  const { owner, ana, addSession, addCustomer, book, sell } = await studioWithPack(api)
  const session = await addSession()
  const zoe = await addCustomer('Zoe')
  await sell(zoe, { kind: 'membership', validDays: 30 })
  await book(session, zoe)
  const emile = await book(session, 'émile')
  await book(session, ana)

  const form = await owner.post('/form-templates', { title: 'Health check', body: 'I am fit.' })
  await owner.post('/form-requests', { templateId: form.id, customerId: ana.id })
  await owner.patch(`/customers/${ana.id}`, { notes: 'Sore knee' })
  expect(await owner.get(`/sessions/${session.id}`)).toMatchObject({
    roster: [
      {
        name: 'Ana Díaz',
        paidWith: 'pack',
        creditsLeft: 4,
        toPayMinor: 0,
        unsignedForms: ['Health check'],
        note: 'Sore knee',
      },
      {
        name: 'émile',
        paidWith: 'payment',
        productKind: null,
        toPayMinor: 1400,
        unsignedForms: [],
      },
      { name: 'Zoe', paidWith: 'pass', productKind: 'membership', creditsLeft: null },
    ],
  })
  await owner.post(`/bookings/${emile.id}/paid`)
  expect(await rowOf(owner, emile)).toMatchObject({ toPayMinor: 0 })
})

test('a first visit is the first one attended, and stays so afterwards', async () => {
  const { owner, addSession, addCustomer, book } = await api.openStudio()
  const ana = await addCustomer()
  const first = await book(await addSession(), ana)
  const second = await book(await addSession({ inMinutes: 24 * 60 }), ana)
  const flags = () =>
    Promise.all([first, second].map(async (booking) => (await rowOf(owner, booking)).firstVisit))
  expect(await flags()).toEqual([true, true])
  await sendTaps(owner, tap(first, api.now()))
  expect(await flags()).toEqual([true, false])
  api.clock.advance(DAY)
  await sendTaps(owner, tap(second, api.now()))
  expect(await flags()).toEqual([true, false])
})

test('saved rosters are today’s and tomorrow’s, and an instructor gets only their own', async () => {
  const { owner, hire, addSession, book } = await api.openStudio()
  const ivy = await hire('instructor')
  const staffIds = [ivy.userId]
  const others = await addSession()
  const tomorrow = await addSession({ staffIds, start: '2027-01-07T23:00' })
  const later = await addSession({ staffIds, start: '2027-01-08T00:00' })
  const listed = async (person, query = '') =>
    (await person.get(`/rosters${query}`)).items.map(({ id }) => id)

  expect(await listed(owner)).toEqual([others.id, tomorrow.id])
  expect(await listed(ivy)).toEqual([tomorrow.id])
  expect(await listed(ivy, `?ids=${others.id},${later.id}`)).toEqual([later.id])
  expect(await listed((await api.openStudio()).owner, `?ids=${others.id}`)).toEqual([])
  expect(await tryTo(ivy, 'GET', `/sessions/${others.id}`)).toMatch(/^403/)
  expect(await tryTo(ivy, 'GET', `/bookings/${(await book(others)).id}`)).toBe('403 wrongSession')
})
