import { expect, test } from 'vitest'
import { useApi } from '../../test/api'

const api = useApi()

test('booking with a pack takes a credit', async () => {
  const studio = await api.openStudio()
  const ana = await studio.addCustomer()
  const pack = await studio.sell(ana)
  const booking = await studio.book(await studio.addSession({ inMinutes: 1440 }), ana)
  expect(booking).toMatchObject({ paidWith: 'pack', entitlementId: pack.id })
  expect(await studio.owner.post(`/bookings/${booking.id}/cancel`)).toMatchObject({
    creditSpent: false,
  })
})
