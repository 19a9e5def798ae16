import { randomUUID } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { limits, MINUTE } from '@business-day/shared'
import { expect, test, vi } from 'vitest'
import { useApi } from '../../test/api'

const api = useApi()

const shapes = ['address-book', 'booking-report', 'spreadsheet', 'till']
const fixture = (name) => readFileSync(new URL(`fixtures/${name}.csv`, import.meta.url))

function upload(file, options = {}) {
  const form = new FormData()
  for (const [name, value] of Object.entries(options)) form.append(name, value)
  form.append('file', new Blob([file]), 'list.csv')
  return form
}

const latest = async (owner) => (await owner.get('/customer-imports/latest')).run
const ended = (owner) =>
  vi.waitUntil(
    async () => {
      const run = await latest(owner)
      return run.status !== 'running' && run
    },
    { timeout: 60_000, interval: 10 },
  )

async function importFile(owner, file, options) {
  await owner.post('/customer-imports', upload(file, options))
  return ended(owner)
}

async function everyone(owner) {
  const { items } = await owner.get('/customers')
  return Promise.all(items.map(({ id }) => owner.get(`/customers/${id}`)))
}

test.each(shapes)(
  '%s gives its three people, and no other shape then adds anyone',
  async (shape) => {
    const { owner } = await api.openStudio()
    expect(await owner.post('/customer-imports/preview', upload(fixture(shape)))).toMatchObject({
      toAdd: 3,
      known: 0,
      errors: [],
      question: null,
    })
    expect(await everyone(owner)).toEqual([])

    expect(await importFile(owner, fixture(shape))).toMatchObject({ status: 'done', added: 3 })
    for (const again of shapes)
      expect(await importFile(owner, fixture(again))).toMatchObject({
        status: 'done',
        added: 0,
        known: 3,
      })

    expect(await everyone(owner)).toMatchObject([
      { name: 'Ama Mensah', email: 'mensahs@example.com', phone: null, entitlements: [] },
      {
        name: 'Kofi Mensah',
        email: 'mensahs@example.com',
        phone: '+447400555002',
        entitlements: [{ name: '8 classes', creditsLeft: 8, lastDay: '2027-05-03' }],
      },
      {
        name: 'Zoë Marín',
        email: 'zoe@example.com',
        phone: '+447400555001',
        entitlements: [{ creditsLeft: 3, lastDay: '2027-04-30', status: 'active' }],
      },
    ])
    expect(api.mail.to('zoe@example.com')).toEqual([])
  },
)

test('imported credits can be spent, and a second run doesn’t refill them', async () => {
  const { owner, addSession, book } = await api.openStudio()
  const pack = await owner.post('/products', {
    kind: 'pack',
    name: 'Ten Classes',
    priceMinor: 9000,
    credits: 10,
  })
  const file = 'Name,Pack,Credits\nAna,ten classes,1'
  await importFile(owner, file)
  expect(await book(await addSession(), (await everyone(owner))[0])).toMatchObject({
    paidWith: 'pack',
  })

  expect(await importFile(owner, file)).toMatchObject({ granted: 0 })
  expect(await everyone(owner)).toMatchObject([
    { entitlements: [{ productId: pack.id, creditsLeft: 0 }] },
  ])
})

test.each([0, 600])('among %i strangers, a file finds the same customers', async (count) => {
  const { owner, addCustomer } = await api.openStudio()
  await addCustomer('Ana Díaz', { email: 'ana@example.com' })
  await addCustomer('Ben Okafor', { email: 'ben@example.com', phone: '07400 123456' })
  await addCustomer('Zoë Clarke')
  const known = ['ana diaz,ANA@example.com,', 'Ben Okafor,,+44 7400 123456', 'ZOE  CLARKE,,']
  const others = ['Tia Díaz,ana@example.com,', 'Ben Okafor,,']
  const strangers = Array.from({ length: count }, (_, n) => `Guest ${n},,`)
  const file = ['Name,Email,Phone', ...known, ...others, ...strangers].join('\n')
  expect(await owner.post('/customer-imports/preview', upload(file))).toMatchObject({
    known: 3,
    toAdd: 2 + count,
  })
})

test('a file with an open question imports nothing until it is answered', async () => {
  const { owner } = await api.openStudio()
  const file = 'Who,Left,Until\nAna,2,02/04/2027'
  const options = { headerRow: '1', columns: 'name,credits,expires' }
  const reply = await owner.send('POST', '/customer-imports', upload(file, options))
  expect(reply).toMatchObject({
    status: 400,
    body: { message: expect.stringMatching(/^dateOrder: Row 2/) },
  })

  await importFile(owner, file, { ...options, dateOrder: 'monthFirst' })
  expect(await everyone(owner)).toMatchObject([{ entitlements: [{ lastDay: '2027-02-04' }] }])
})

test('a file over 20 MB is refused', async () => {
  const { owner } = await api.openStudio()
  const reply = await owner.send(
    'POST',
    '/customer-imports',
    upload(Buffer.alloc(limits.importBytes + 1, 'a')),
  )
  expect(reply).toMatchObject({ status: 413, body: { message: expect.stringContaining('20 MB') } })
})

test('a long import shows progress, lets a check-in through, and keeps a second import out', async () => {
  const { owner, addSession, book } = await api.openStudio()
  const session = await addSession()
  const booking = await book(session)
  const file = ['Name', ...Array.from({ length: 3000 }, (_, n) => `Person ${n}`)].join('\n')

  await owner.post('/customer-imports', upload(file))
  const at = api.clock.date().toISOString()
  const [second] = await Promise.all([
    owner.send('POST', '/customer-imports', upload('Name\nPerson 2999')),
    owner.post('/checkins', {
      items: [
        { id: randomUUID(), kind: 'checkIn', bookingId: booking.id, sessionId: session.id, at },
      ],
    }),
  ])
  const midway = await vi.waitUntil(
    async () => {
      const run = await latest(owner)
      return run.added > 0 && run
    },
    { timeout: 60_000, interval: 1 },
  )

  expect(second.body.code).toBe('importRunning')
  expect(midway).toMatchObject({ status: 'running', total: 3000 })
  expect(await owner.get(`/sessions/${session.id}`)).toMatchObject({ arrived: 1 })
  expect(await ended(owner)).toMatchObject({ status: 'done', added: 3000 })
  expect((await owner.get('/customer-export')).toString().trim().split('\r\n')).toHaveLength(3002)
})

test('an import whose server died shows as stopped, and can be run again', async () => {
  const { owner, business } = await api.openStudio()
  await importFile(owner, 'Name\nAna')
  await api.sql(`update customer_imports set status = 'running' where business_id = $1`, [
    business.id,
  ])
  api.clock.advance(2 * MINUTE)
  expect(await latest(owner)).toMatchObject({ status: 'stopped' })
  expect(await importFile(owner, 'Name\nAna\nBen')).toMatchObject({
    status: 'done',
    added: 1,
    known: 1,
  })
})

test('an export keeps formulas as text, leaves out the deleted, and imports elsewhere unchanged', async () => {
  const { owner, addCustomer, sell } = await api.openStudio()
  const sly = await addCustomer('=HYPERLINK("x")', {
    phone: '07400 555001',
    notes: '@SUM(1)\nline, two',
  })
  await sell(sly, { kind: 'pack', credits: 5, validDays: 30 })
  await sell(await addCustomer('Zoë Marín', { email: 'zoe@example.com' }), { kind: 'membership' })
  await owner.delete(`/customers/${(await addCustomer('Gone')).id}`)

  const file = await owner.get('/customer-export')

  expect(file.toString().split('\r\n')).toEqual([
    '\ufeffName,E-mail,Phone,Notes,Pack,Credits left,Expires',
    `"'=HYPERLINK(""x"")",,"'+447400555001","'@SUM(1)\nline, two",Test pack,5,2027-02-04`,
    'Zoë Marín,zoe@example.com,,,Test membership,unlimited,',
    '',
  ])
  const elsewhere = await api.openStudio()
  await importFile(elsewhere.owner, file)
  expect(await elsewhere.owner.get('/customer-export')).toEqual(file)
})
