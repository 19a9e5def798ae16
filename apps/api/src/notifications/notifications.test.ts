import { DAY } from '@business-day/shared'
import { expect, test } from 'vitest'
import { useApi } from '../../test/api'
import { visitor } from '../../test/visitor'

const api = useApi()

const told = async (who) => (await who.get('/notifications')).items.map(({ message }) => message)
const fridays = { start: '2027-01-08T18:00', repeatUntil: '2027-01-29' }

test('someone put on a weekly session hears once, for a week, and whoever did it doesn’t', async () => {
  const { owner, hire, addSession } = await api.openStudio()
  const priya = await hire('instructor')
  const { id } = await addSession({ ...fridays, staffIds: [priya.userId, owner.userId] })
  await owner.patch(`/sessions/${id}`, { capacity: 8, following: true })
  expect(await told(priya)).toEqual(['You’re now on Vinyasa Flow on Fri 8 Jan, 18:00'])
  expect(await told(owner)).toEqual([])
  api.clock.advance(7 * DAY)
  expect(await told(priya)).toEqual([])
})

test('each colleague hears of the first session they could cover, and the asker hears who took it', async () => {
  const { owner, hire, addSession } = await api.openStudio()
  const [priya, tom] = [await hire('instructor', 'Priya'), await hire('instructor', 'Tom')]
  await addSession({ ...fridays, staffIds: [priya.userId] })
  const off = (end) => ({ kind: 'timeOff', start: '2027-01-08T00:00', end, reason: 'Hospital' })
  await tom.post('/unavailability', off('2027-01-09T00:00'))
  await priya.post('/unavailability', off('2027-02-01T00:00'))
  expect(await told(owner)).toEqual(['Priya needs cover for Vinyasa Flow on Fri 8 Jan, 18:00'])
  expect(await told(tom)).toEqual(['Priya needs cover for Vinyasa Flow on Fri 15 Jan, 18:00'])

  api.clock.advance(1000)
  const [, second] = (await tom.get('/cover-requests')).items
  await tom.post(`/cover-requests/${second.id}/accept`)
  expect((await told(priya))[0]).toBe('Tom is covering Vinyasa Flow on Fri 15 Jan, 18:00')

  await owner.delete(`/staff/${tom.userId}`)
  expect(await told(tom)).toEqual([])
})

test('whoever asked for a payment hears that it is paid, and a deleted customer isn’t named', async () => {
  const { owner, hire, addCustomer } = await api.openStudio()
  const desk = await hire('frontDesk')
  const ana = await addCustomer('Ana Díaz')
  await owner.put('/payment-settings', { enabled: true })
  const { url } = await desk.post('/payment-requests', {
    customerId: ana.id,
    amountMinor: 2000,
    description: 'Mat',
  })
  await visitor(api).open(url, { answer: 'approve' })
  expect(await told(desk)).toEqual(['Ana Díaz paid £20.00'])
  expect(await told(owner)).toEqual([])
  await owner.delete(`/customers/${ana.id}`)
  expect((await told(desk)).join()).not.toContain('Ana')
})
