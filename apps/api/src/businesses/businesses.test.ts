import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { useApi } from '../../test/api'
import { smallPhoto, upload } from '../../test/pictures'
import { tablesHolding } from '../../test/traces'
import { MailQueue } from '../mail/mail-queue'

const api = useApi()

const businessOf = async (person) => (await person.get('/me')).memberships[0].business
const pricesAt = async (person, path) =>
  (await person.get(path)).items.map(({ priceMinor }) => priceMinor)

test('a new name and colour reach every colleague, and the booking link keeps its address', async () => {
  const { owner, business, hire } = await api.openStudio()
  const coach = await hire('instructor')
  await owner.patch('/business', { name: 'Harbour Yoga', brandColor: '#17495c' })
  expect(await businessOf(coach)).toEqual({
    ...business,
    name: 'Harbour Yoga',
    brandColor: '#17495C',
  })
  for (const bad of [
    { brandColor: 'red;}' },
    { timeZone: 'Mars/Base' },
    { currency: 'XXX' },
    { country: 'ZZ' },
  ])
    expect(Object.keys((await owner.send('PATCH', '/business', bad)).body.details.fields)).toEqual(
      Object.keys(bad),
    )
})

test('a new currency says what it does to prices, and does it only once confirmed', async () => {
  const { owner } = await api.openStudio()
  await owner.post('/products', { kind: 'pack', name: 'Five', priceMinor: 5000, credits: 5 })
  expect(await owner.send('PATCH', '/business', { currency: 'JPY' })).toMatchObject({
    status: 409,
    body: {
      code: 'needsConfirming',
      message: expect.stringContaining('Vinyasa Flow goes from £14.00 to ¥14'),
    },
  })
  expect([(await businessOf(owner)).currency, await pricesAt(owner, '/activities')]).toEqual([
    'GBP',
    [1400],
  ])

  await owner.patch('/business', { currency: 'JPY', confirm: true })
  expect([await pricesAt(owner, '/activities'), await pricesAt(owner, '/products')]).toEqual([
    [14],
    [50],
  ])
})

test.each([
  ['a booking to pay for', async (studio) => studio.book(await studio.addSession())],
  ['a pack sold', async (studio) => studio.sell(await studio.addCustomer())],
  [
    'a payment request',
    async ({ owner, addCustomer }) => {
      await owner.put('/payment-settings', { enabled: true })
      await owner.post('/payment-requests', {
        customerId: (await addCustomer()).id,
        amountMinor: 500,
        description: 'Mat',
      })
    },
  ],
])('the currency is fixed once there is %s', async (_, charge) => {
  const studio = await api.openStudio()
  await charge(studio)
  expect(
    await studio.owner.send('PATCH', '/business', { currency: 'EUR', confirm: true }),
  ).toMatchObject({ status: 409, body: { code: 'currencyInUse' } })
})

test('a new time zone asks first, and sessions keep their moment', async () => {
  const { owner, addSession } = await api.openStudio()
  const session = await addSession()
  expect((await owner.send('PATCH', '/business', { timeZone: 'Europe/Paris' })).body.code).toBe(
    'needsConfirming',
  )
  await owner.patch('/business', { timeZone: 'Europe/Paris', confirm: true })
  expect(await owner.get(`/sessions/${session.id}`)).toMatchObject({
    start: '2027-01-06T19:00:00+01:00',
    version: session.version + 1,
  })
})

/** A business with something of every kind, each marked with a word found nowhere else. */
async function busyStudio(word) {
  const studio = await api.openStudio({ name: `${word} Studio` })
  const { owner } = studio
  const coach = await studio.hire('instructor')
  const customer = await studio.addCustomer(`Ana ${word}`, { email: `${word}@example.com` })
  const session = await studio.addSession({ capacity: 1, staffIds: [coach.userId] })
  await owner.post('/form-templates', { title: word, body: word, required: true })
  await studio.sell(customer)
  const booking = await studio.book(session, customer)
  await owner.post(`/sessions/${session.id}/waiting-list`, {
    customerId: (await studio.addCustomer(word)).id,
  })
  await coach.post('/cover-requests', { sessionId: session.id })
  await owner.post('/checkins', {
    items: [
      {
        id: randomUUID(),
        kind: 'checkIn',
        bookingId: booking.id,
        sessionId: session.id,
        at: api.clock.date(),
      },
    ],
  })
  await owner.post('/unavailability', {
    kind: 'closure',
    start: '2027-03-01T00:00',
    end: '2027-03-02T00:00',
    reason: word,
  })
  await owner.put('/payment-settings', { enabled: true })
  await owner.post(
    '/payment-requests',
    { customerId: customer.id, amountMinor: 500, description: word },
    { 'idempotency-key': word },
  )
  await owner.post('/issues', upload('photos', [await smallPhoto()], { title: word }))
  await owner.put('/business/logo', upload('picture', [await smallPhoto()]))
  await owner.get(`/bookings/${booking.id}/link`)
  await api.app.get(MailQueue).idle()
  return { ...studio, coach, traces: [studio.business.id, customer.id, session.id, word] }
}

test('deleting a business needs its name typed, and leaves no trace in any table', async () => {
  const [doomed, neighbour] = [await busyStudio('Quillfeather'), await busyStudio('Marrowgate')]
  const neighbourBefore = await tablesHolding(api, neighbour.traces)
  expect((await tablesHolding(api, doomed.traces)).length).toBeGreaterThanOrEqual(22)

  expect(
    (await doomed.owner.send('POST', '/business/delete', { name: 'Marrowgate Studio' })).status,
  ).toBe(400)
  await doomed.owner.post(
    '/business/delete',
    { name: 'quillfeather studio' },
    { 'idempotency-key': 'erase' },
  )

  expect(await tablesHolding(api, doomed.traces)).toEqual([])
  expect(await tablesHolding(api, neighbour.traces)).toEqual(neighbourBefore)
  expect((await doomed.coach.get('/me')).memberships).toEqual([])
})
