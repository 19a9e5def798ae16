import { DAY } from '@business-day/shared'
import { describe, expect, onTestFinished, test, vi } from 'vitest'
import { useApi } from '../../test/api'
import { newEmail } from '../../test/callers'
import { openOnlineStudio, visitor } from '../../test/visitor'
import { Brands } from '../links/brands'
import { Checkout } from './checkout'
import { testProvider } from './test-provider'

function spyOnCharges() {
  const charge = vi.spyOn(testProvider, 'charge')
  onTestFinished(() => charge.mockRestore())
  return charge
}

describe('with the test provider', () => {
  const api = useApi()
  const answer = (request, answer = 'approve') => visitor(api).post(request.url, { answer })

  async function setUp(details = {}) {
    const studio = await openOnlineStudio(api, details)
    const ana = await studio.addCustomer('Ana Díaz', { email: newEmail() })
    const ask = (more) =>
      studio.owner.send('POST', '/payment-requests', {
        customerId: ana.id,
        amountMinor: 2000,
        description: 'Mat hire',
        ...more,
      })
    const statusOf = async ({ id }) => (await studio.owner.get(`/payment-requests/${id}`)).status
    const held = async () => (await studio.owner.get(`/customers/${ana.id}`)).entitlements
    const addPack = () =>
      studio.owner.post('/products', { kind: 'pack', name: 'Five', priceMinor: 5000, credits: 5 })
    return { ...studio, ana, ask, statusOf, held, addPack }
  }

  test('nothing can be requested or paid while payments are off, and only an owner switches them', async () => {
    const { owner, hire, ana, ask, requestPayment, statusOf } = await setUp()
    const earlier = await requestPayment(ana)
    const manager = await hire('manager')
    expect((await manager.send('PUT', '/payment-settings', { enabled: false })).status).toBe(403)
    await owner.put('/payment-settings', { enabled: false })

    expect(await ask({})).toMatchObject({ status: 409, body: { code: 'paymentsOff' } })
    expect((await visitor(api).open(earlier.url)).html).not.toContain('<button')
    expect((await answer(earlier)).status).toBe(409)
    expect(await statusOf(earlier)).toBe('pending')
  })

  test.each([
    ['GBP', 50, 1_000_000],
    ['JPY', 1, 10_000],
    ['HUF', 50, 1_000_000],
    ['KWD', 500, 10_000_000],
  ])('a request in %s is from %i to %i minor units', async (currency, least, most) => {
    const { ask } = await setUp({ currency })
    for (const amountMinor of [least, most]) expect((await ask({ amountMinor })).status).toBe(201)
    for (const amountMinor of [least - 1, most + 1, least + 0.5])
      expect((await ask({ amountMinor })).body.details.fields).toHaveProperty('amountMinor')
  })

  test('¥10,000 is 10000 to the provider, and ¥10,000 on the page and in the mail', async () => {
    const { ana, requestPayment } = await setUp({ currency: 'JPY', timeZone: 'Asia/Tokyo' })
    const charge = spyOnCharges()
    const request = await requestPayment(ana, { amountMinor: 10_000 })
    await api.mailSettled()
    const [mail] = api.mail.to(ana.email)
    for (const words of [mail.subject, mail.text, mail.html, (await answer(request)).html]) {
      expect(words).toContain('¥10,000')
      expect(words).toContain('Test payment: no money moves')
    }
    expect(charge.mock.lastCall[0]).toMatchObject({ amountMinor: 10_000, currency: 'JPY' })
  })

  test('paying many times at once charges once, grants the pack once and pays the booking', async () => {
    const { owner, ana, book, addSession, addPack, held, requestPayment, statusOf } = await setUp()
    const session = await addSession()
    const booking = await book(session, ana)
    const request = await requestPayment(ana, {
      productId: (await addPack()).id,
      bookingId: booking.id,
    })
    const charge = spyOnCharges()

    const pages = await Promise.all(Array.from({ length: 8 }, () => answer(request)))
    for (const { html } of pages) expect(html).toContain('Paid. Thank you!')
    await answer(request, 'decline')
    expect(charge).toHaveBeenCalledOnce()
    expect(await statusOf(request)).toBe('paid')
    expect(await held()).toMatchObject([{ creditsLeft: 5 }])
    expect((await owner.get(`/sessions/${session.id}`)).roster).toMatchObject([{ toPayMinor: 0 }])
  })

  test('a declined request grants nothing, and is tried again under a new key', async () => {
    const { ana, addPack, held, requestPayment, statusOf } = await setUp()
    const request = await requestPayment(ana, { productId: (await addPack()).id })
    const charge = spyOnCharges()
    expect((await answer(request, 'decline')).html).toContain('You can try again')
    expect([await statusOf(request), await held()]).toEqual(['failed', []])
    await answer(request)
    expect(await statusOf(request)).toBe('paid')
    expect(new Set(charge.mock.calls.map(([{ key }]) => key)).size).toBe(2)
  })

  test('a request expires after exactly 7 days, and a paid one stays paid', async () => {
    const { ana, requestPayment, statusOf } = await setUp()
    const [paid, late] = [await requestPayment(ana), await requestPayment(ana)]
    api.clock.advance(7 * DAY - 1)
    await answer(paid)
    api.clock.advance(1)
    expect(await answer(late)).toMatchObject({
      status: 410,
      html: expect.stringContaining('has expired'),
    })
    expect([await statusOf(paid), await statusOf(late)]).toEqual(['paid', 'expired'])
  })

  test.each([
    ['paid at the desk', ({ owner, booking }) => owner.post(`/bookings/${booking.id}/paid`)],
    ['cancelled', ({ owner, booking }) => owner.post(`/bookings/${booking.id}/cancel`)],
    ['asked for again', ({ ask, booking }) => ask({ bookingId: booking.id })],
    ['withdrawn', ({ owner, request }) => owner.post(`/payment-requests/${request.id}/withdraw`)],
  ])('a booking’s link takes no money once it is %s', async (_, act) => {
    const studio = await setUp()
    const booking = await studio.book(await studio.addSession(), studio.ana)
    const request = await studio.requestPayment(studio.ana, { bookingId: booking.id })
    await act({ ...studio, booking, request })
    await answer(request)
    expect(await studio.statusOf(request)).toBe('expired')
  })

  test('a request can’t name somebody else’s booking, or one with nothing to pay', async () => {
    const { ana, ask, book, sell, addSession } = await setUp()
    const session = await addSession()
    await sell(ana)
    expect((await ask({ bookingId: (await book(session, 'Ben')).id })).status).toBe(404)
    expect((await ask({ bookingId: (await book(session, ana)).id })).body.code).toBe('nothingToPay')
  })

  test('a processor with its own page gets the customer, and its repeated report settles once', async () => {
    const { business, ana, addPack, held, requestPayment, statusOf } = await setUp()
    const request = await requestPayment(ana, { productId: (await addPack()).id })
    spyOnCharges().mockResolvedValue({ continueAt: 'https://processor.example/pay/1' })
    expect((await answer(request)).html).toContain('href="https://processor.example/pay/1"')
    expect(await statusOf(request)).toBe('pending')

    const tenant = await api.app.get(Brands).of(business.id)
    for (const status of ['paid', 'paid', 'failed'] as const)
      await api.app.get(Checkout).settle(tenant, request.id, { status, reference: 'ch_1' })
    expect(await statusOf(request)).toBe('paid')
    expect(await held()).toHaveLength(1)
  })

  test('deleting the customer expires their requests and links, and erases the descriptions', async () => {
    const { owner, ana, requestPayment } = await setUp()
    const request = await requestPayment(ana, { description: 'Ana’s private class' })
    await owner.delete(`/customers/${ana.id}`)
    expect(await owner.get(`/payment-requests/${request.id}`)).toMatchObject({
      status: 'expired',
      description: '',
      url: null,
      amountMinor: 2000,
    })
    expect((await answer(request)).status).toBe(404)
  })
})

describe('with no provider', () => {
  const api = useApi({ PAYMENTS: '' })

  test('the switch says that no processor is connected, and stays off', async () => {
    const { owner } = await api.openStudio()
    const reply = await owner.send('PUT', '/payment-settings', { enabled: true })
    expect(reply).toMatchObject({ status: 409, body: { code: 'noProcessor' } })
    expect(await owner.get('/payment-settings')).toEqual({ enabled: false, provider: null })
  })
})
