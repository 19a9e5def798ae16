import { expect, test } from 'vitest'
import { useApi } from '../../test/api'
import { ledgerOf, studioWithPack, tryTo } from '../../test/ledger'

const api = useApi()
const { credits } = ledgerOf(api)

test.each([
  ['a pack with no credits', { kind: 'pack' }, 'credits'],
  ['a pass with credits', { kind: 'pass', credits: 5 }, 'credits'],
  ['a pass that lasts 0 days', { kind: 'pass', validDays: 0 }, 'validDays'],
  ['an unknown kind', { kind: 'voucher' }, 'kind'],
])('%s is refused, naming the field', async (_, product, field) => {
  const { owner } = await api.openStudio()
  const { status, body } = await owner.send('POST', '/products', {
    name: 'Ten',
    priceMinor: 100,
    ...product,
  })
  expect([status, Object.keys(body.details.fields)]).toEqual([400, [field]])
})

test('a pass ends at the business’s midnight after its last day, across a clock change', async () => {
  api.clock.set('2027-03-08T23:30:00-06:00')
  const { addCustomer, sell } = await api.openStudio({
    timeZone: 'America/Chicago',
    currency: 'USD',
  })
  expect(await sell(await addCustomer(), { kind: 'pass', validDays: 7 })).toMatchObject({
    status: 'active',
    creditsLeft: null,
    lastDay: '2027-03-14',
    endsAt: '2027-03-15T00:00:00-05:00',
  })
})

test('an edit changes later sales only', async () => {
  const { owner, ana, pack } = await studioWithPack(api)
  const path = `/products/${pack.productId}`
  expect(await tryTo(owner, 'PATCH', path, { credits: null })).toBe('400 invalid')
  await owner.patch(path, { credits: 8 })
  const next = await owner.post('/entitlements', { customerId: ana.id, productId: pack.productId })
  expect([await credits(pack), next.creditsLeft]).toEqual([5, 8])
})

test('an archived pack is no longer sold, and those who hold one still book with it', async () => {
  const { owner, addSession, book, ana, pack } = await studioWithPack(api)
  await owner.patch(`/products/${pack.productId}`, { active: false })
  const sale = { customerId: ana.id, productId: pack.productId }
  expect(await tryTo(owner, 'POST', '/entitlements', sale)).toBe('409 archived')
  expect((await book(await addSession(), ana)).entitlementId).toBe(pack.id)
  expect((await owner.get('/products')).items).toMatchObject([{ active: false }])
})
