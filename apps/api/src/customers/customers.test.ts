import { randomUUID } from 'node:crypto'
import { DAY, HOUR } from '@business-day/shared'
import { expect, test } from 'vitest'
import { useApi } from '../../test/api'
import { tablesHolding } from '../../test/traces'
import { FormsService } from '../forms/forms.service'

const api = useApi()

test('two siblings on one e-mail and phone stay two records', async () => {
  const { owner, addCustomer } = await api.openStudio()
  const family = { email: 'family@example.com', phone: '07400 123457' }
  await addCustomer('Ben Okafor', family)
  await addCustomer('Tia Okafor', family)
  expect((await owner.get('/customers?q=family')).items).toMatchObject([
    { name: 'Ben Okafor', phone: '+447400123457' },
    { name: 'Tia Okafor', phone: '+447400123457' },
  ])
})

test('a phone that can’t be one is refused beside its field', async () => {
  const { owner } = await api.openStudio()
  const reply = await owner.send('POST', '/customers', { name: 'Ana', phone: '0740' })
  expect(reply).toMatchObject({ status: 400, body: { details: { fields: { phone: /whole/ } } } })
})

test('an edit keeps what it leaves out, clears what it empties, and reaches search and rosters', async () => {
  const { owner, addCustomer, addSession, book } = await api.openStudio()
  const ana = await addCustomer('Ana Díaz', {
    email: 'a@example.com',
    phone: '07400 123456',
    notes: 'Knee',
  })
  const session = await addSession()
  await book(session, ana)
  const before = await owner.get(`/sessions/${session.id}`)

  const edited = await owner.patch(`/customers/${ana.id}`, { name: 'Ana Ruiz', phone: '' })

  expect(edited).toEqual({ ...ana, name: 'Ana Ruiz', phone: null })
  expect((await owner.get('/customers?q=ruiz')).items).toHaveLength(1)
  expect((await owner.get('/customers?q=diaz')).items).toEqual([])
  const after = await owner.get(`/sessions/${session.id}`)
  expect(after.roster).toMatchObject([{ name: 'Ana Ruiz' }])
  expect(after.version).toBeGreaterThan(before.version)
})

test('the detail has credits and upcoming visits, and past ones come in pages, latest first', async () => {
  const { owner, addCustomer, addSession, book, sell } = await api.openStudio()
  const ana = await addCustomer()
  await sell(ana, { kind: 'pack', credits: 20 })
  const bookingIds = []
  for (let hour = 1; hour <= 13; hour++)
    bookingIds.push((await book(await addSession({ inMinutes: hour * 60 }), ana)).id)
  api.clock.advance(13 * HOUR)

  expect(await owner.get(`/customers/${ana.id}`)).toMatchObject({
    entitlements: [{ creditsLeft: 7, status: 'active' }],
    upcoming: [{ bookingId: bookingIds[12], activityName: 'Vinyasa Flow', paidWith: 'pack' }],
  })
  const first = await owner.get(`/customers/${ana.id}/visits`)
  const second = await owner.get(`/customers/${ana.id}/visits?cursor=${first.next}`)
  expect([...first.items, ...second.items].map(({ bookingId }) => bookingId)).toEqual(
    bookingIds.slice(0, 12).reverse(),
  )
  expect(second.next).toBeUndefined()
})

test('deleting leaves no trace in any table, frees upcoming places and keeps past counts', async () => {
  const { owner, business, addSession, book, sell } = await api.openStudio()
  const details = {
    name: 'Zénobie Quarrelsome',
    email: 'zq.private@example.com',
    phone: '07400 987123',
    notes: 'Hayfever sufferer',
  }
  const zenobie = await owner.post('/customers', details, { 'idempotency-key': randomUUID() })
  const customerId = zenobie.id
  await sell(zenobie)
  const [past, upcoming, full] = [
    await addSession(),
    await addSession({ inMinutes: 3 * 24 * 60 }),
    await addSession({ inMinutes: 4 * 24 * 60, capacity: 1 }),
  ]
  const visit = await book(past, zenobie)
  const tap = (bookingId, sessionId) => ({
    id: randomUUID(),
    kind: 'checkIn',
    bookingId,
    sessionId,
    at: api.clock.date().toISOString(),
  })
  const later = await book(upcoming, zenobie)
  await owner.post('/checkins', { items: [tap(visit.id, past.id), tap(later.id, upcoming.id)] })
  await book(full, 'Someone Else')
  await owner.post(`/sessions/${full.id}/waiting-list`, { customerId })
  const template = await owner.post('/form-templates', { title: 'Waiver', body: 'I agree.' })
  const form = await owner.post('/form-requests', { customerId, templateId: template.id })
  await api.app.get(FormsService).sign({ ...business, businessId: business.id }, form.id, details)
  await owner.put('/payment-settings', { enabled: true })
  const payment = await owner.post('/payment-requests', {
    customerId,
    amountMinor: 500,
    description: 'Mat for Zénobie',
  })
  api.clock.advance(DAY)
  const before = await owner.get(`/sessions/${past.id}`)
  const traces = ['nobie', 'quarrelsome', 'zq.private', '7400987123', '7400 987123', 'hayfever']
  expect(await tablesHolding(api, traces)).toEqual(
    expect.arrayContaining(['public.customers', 'public.form_requests']),
  )

  await owner.delete(`/customers/${customerId}`)

  expect(await tablesHolding(api, traces)).toEqual([])
  expect(api.logLines.join()).not.toMatch(new RegExp(traces.join('|'), 'i'))
  const after = await owner.get(`/sessions/${past.id}`)
  expect(after).toMatchObject({
    arrived: 1,
    roster: [{ name: 'Deleted customer', status: 'checkedIn' }],
  })
  expect(after.version).toBeGreaterThan(before.version)
  expect(await owner.get(`/sessions/${upcoming.id}`)).toMatchObject({ booked: 0 })
  expect(await owner.get(`/sessions/${full.id}`)).toMatchObject({ waiting: 0 })
  expect(await owner.get(`/payment-requests/${payment.id}`)).toMatchObject({ status: 'expired' })
  expect((await owner.get('/customers')).items).toMatchObject([{ name: 'Someone Else' }])
  for (const [method, body] of [['GET'], ['PATCH', { name: 'Back' }], ['DELETE']])
    expect((await owner.send(method, `/customers/${customerId}`, body)).status).toBe(404)
})

test('a booking that races a delete is either refused or cancelled', async () => {
  const { owner, addCustomer, addSession } = await api.openStudio()
  const session = await addSession({ inMinutes: 600 })
  for (let round = 0; round < 5; round++) {
    const { id } = await addCustomer()
    const [booked, deleted] = await Promise.all([
      owner.send('POST', '/bookings', { sessionId: session.id, customerId: id }),
      owner.send('DELETE', `/customers/${id}`),
    ])
    expect([201, 404]).toContain(booked.status)
    expect(deleted.status).toBe(200)
  }
  expect(await owner.get(`/sessions/${session.id}`)).toMatchObject({ booked: 0 })
})
