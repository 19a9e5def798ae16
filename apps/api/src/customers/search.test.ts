import { beforeAll, describe, expect, test } from 'vitest'
import { useApi } from '../../test/api'

const api = useApi()

const search = (caller, q, cursor) =>
  caller.get(`/customers?${new URLSearchParams({ q, ...(cursor && { cursor }) })}`)
const namesOf = ({ items }) => items.map(({ name }) => name)

async function everyPage(caller, q, cursor) {
  const { items, next } = await search(caller, q, cursor)
  expect(items.length).toBeLessThanOrEqual(25)
  return next ? [...items, ...(await everyPage(caller, q, next))] : items
}

describe('among a few customers', () => {
  let studio
  beforeAll(async () => {
    studio = await api.openStudio()
    await studio.addCustomer('Ana Díaz', { email: 'ana_d@example.com', phone: '07400 123456' })
    await studio.addCustomer('Siobhán O’Neill', { email: 'sio@mail.example' })
    await studio.addCustomer('Łukasz Weiß', { phone: '+48 512 345 678' })
    await studio.addCustomer('100% Yoga \\ Ltd')
    await studio.addCustomer('王芳')
    await (await api.openStudio()).addCustomer('Ana Elsewhere')
  })

  test.each([
    ...[
      'diaz',
      'DÍAZ',
      'Di\u0301az',
      'díaz ana',
      'Diaz, Ana',
      '  ana  ',
      'iaz',
      'ANA_D@example',
    ].map((q) => [q, 'Ana Díaz']),
    ...[
      '07400 123456',
      '07400123456',
      '+44 7400 123456',
      '+44 (0)7400 123-456',
      '0044 7400 123456',
      '(07400) 123456',
      '447400123456',
      '07400 12',
      '+44 (0)74',
      '3456 ana',
      'diaz 07400 123456',
    ].map((q) => [q, 'Ana Díaz']),
    ["o'neill", 'Siobhán O’Neill'],
    ['oneill siobhan', 'Siobhán O’Neill'],
    ['lukasz weiss', 'Łukasz Weiß'],
    ['512 345 678', 'Łukasz Weiß'],
    ['芳', '王芳'],
    ['%', '100% Yoga \\ Ltd'],
    ['\\', '100% Yoga \\ Ltd'],
    ['_', 'Ana Díaz'],
  ])('“%s” finds only %s', async (q, name) => {
    expect(namesOf(await search(studio.owner, q))).toEqual([name])
  })

  test.each(['a%z', 'a_a', 'ana weiss', 'elsewhere', '+33 7400 123456'])(
    '“%s” finds nobody',
    async (q) => {
      expect(await search(studio.owner, q)).toEqual({ items: [] })
    },
  )

  test('the same name, e-mail or phone is a likely duplicate, but not of itself', async () => {
    const matches = (query) => studio.owner.get(`/customer-matches?${new URLSearchParams(query)}`)
    for (const query of [
      { name: 'ana  DIAZ' },
      { name: 'Someone', email: 'Ana_D@example.com' },
      { phone: '+447400123456' },
    ])
      expect(namesOf(await matches(query))).toEqual(['Ana Díaz'])
    const [ana] = (await matches({ name: 'Ana Díaz' })).items
    for (const query of [{ name: 'Ana' }, { name: '' }, { name: 'Ana Díaz', except: ana.id }])
      expect(namesOf(await matches(query))).toEqual([])
  })
})

test('pages give every match once, with names that start with the search first', async () => {
  const { owner, addCustomer } = await api.openStudio()
  const [starting, others] = [Array(30).fill('Lee Twin'), Array(30).fill('Amy Lee')]
  for (const name of [...others, ...starting, 'Bo Chen']) await addCustomer(name)

  const items = await everyPage(owner, 'lee')
  expect(namesOf({ items })).toEqual([...starting, ...others])
  expect(new Set(items.map(({ id }) => id)).size).toBe(60)
  expect(namesOf({ items: await everyPage(owner, '') })).toEqual([
    ...others,
    'Bo Chen',
    ...starting,
  ])
})

test('among thousands, common and rare words alike give every match once and in order', async () => {
  const { owner, business } = await api.openStudio()
  const names = Array.from({ length: 3000 }, (_, n) =>
    [`p${1000 + n}`, n % 20 === 0 && 'common', n % 70 === 0 && 'rare'].filter(Boolean).join(' '),
  )
  await api.sql(
    `insert into customers (business_id, name, search_text, created_at)
     select $1, name, name, now() from unnest($2::text[]) name`,
    [business.id, names],
  )
  for (const q of ['common', 'rare', 'ra', 'rare common', 'p39'])
    expect(namesOf({ items: await everyPage(owner, q) })).toEqual(
      names.filter((name) => q.split(' ').every((word) => name.includes(word))),
    )
})
