import { contrast, HOUR } from '@business-day/shared'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { useApi } from '../../test/api'
import { newEmail } from '../../test/callers'
import { markup, openOnlineStudio, visitor } from '../../test/visitor'
import { stylesFor } from './views/styles'

const api = useApi()

async function setUp(details = {}, name = 'Ana Díaz') {
  const studio = await openOnlineStudio(api, details)
  const ana = await studio.addCustomer(name, { email: newEmail() })
  return {
    ...studio,
    ana,
    phone: visitor(api),
    read: () => studio.owner.get(`/customers/${ana.id}`),
  }
}

test.each([
  [12 * 60 + 1, 'goes back to the pack', 5],
  [12 * 60, 'is not returned', 4],
])(
  'cancelling %i minutes ahead says that the credit %s, and does so once',
  async (inMinutes, words, credits) => {
    const { ana, phone, sell, book, addSession, linkOf, read } = await setUp()
    await sell(ana)
    const link = await linkOf(await book(await addSession({ inMinutes }), ana))
    expect((await phone.open(link)).html).toMatch(new RegExp(`Your booking code.*${words}`, 's'))
    for (const { html } of await Promise.all([phone.post(link), phone.post(link)])) {
      expect(html).toContain('This booking is cancelled')
      expect(html).not.toContain('Your booking code')
    }
    expect((await read()).entitlements).toMatchObject([{ creditsLeft: credits }])
  },
)

test('once a session has started, a customer keeps the code but can’t cancel what they owe', async () => {
  const { ana, phone, book, addSession, linkOf, read } = await setUp()
  const link = await linkOf(await book(await addSession(), ana))
  api.clock.advance(HOUR / 2)
  const { html } = await phone.open(link)
  expect(html).toContain('Your booking code')
  expect(html).not.toContain('<form')
  expect(await phone.post(link)).toMatchObject({
    status: 409,
    html: expect.stringContaining('has started'),
  })
  expect((await read()).upcoming).toMatchObject([{ toPayMinor: 1400 }])
})

test('signing needs a name and the text as it now is, and the first signature stands', async () => {
  const { owner, ana, phone, sendForm, read } = await setUp()
  const { url, templateId } = await sendForm(ana)
  const revision = async () => /name="revision" value="(.+?)"/.exec((await phone.open(url)).html)[1]
  const old = await revision()
  expect(await phone.post(url, { name: ' ', revision: old })).toMatchObject({
    status: 400,
    html: expect.stringMatching(/<strong>fit.*This is needed/s),
  })
  await owner.patch(`/form-templates/${templateId}`, { body: 'New terms' })
  expect((await phone.post(url, { name: 'Ana Díaz', revision: old })).status).toBe(409)

  await phone.post(url, { name: 'Ana Díaz', revision: await revision() })
  expect((await phone.post(url, { name: 'Other' })).html).toContain(
    'Signed by Ana Díaz on 6 Jan 2027',
  )
  expect((await read()).forms).toMatchObject([{ status: 'signed' }])
})

test('opening a link changes nothing, as a mail scanner does', async () => {
  const { ana, phone, book, addSession, linkOf, sendForm, requestPayment, read } = await setUp()
  const links = [
    await linkOf(await book(await addSession(), ana)),
    (await sendForm(ana)).url,
    (await requestPayment(ana)).url,
  ]
  const before = await read()
  for (const link of links) {
    const { status, headers } = await phone.open(`${link}?answer=approve&name=Ana`)
    expect([status, headers.get('cache-control'), headers.get('referrer-policy')]).toEqual([
      200,
      'no-store',
      'no-referrer',
    ])
  }
  expect(await read()).toEqual(before)
})

test('a wrong, cut-off, withdrawn or deleted link gets a kind page that names nobody', async () => {
  const { owner, ana, phone, book, addSession, linkOf, sendForm } = await setUp()
  const booking = await book(await addSession(), ana)
  const link = await linkOf(booking)
  const form = await sendForm(ana)
  await owner.delete(`/form-requests/${form.id}`)
  async function expectDead(address) {
    for (const { status, html } of [await phone.open(address), await phone.post(address)]) {
      expect([address, status]).toEqual([address, 404])
      expect(html).toContain('This link doesn’t work')
      expect(html).not.toContain('Díaz')
    }
  }
  for (const address of [
    link.slice(0, -1),
    link.replace('/booking/', '/pay/'),
    `/c/booking/${booking.id}`,
    form.url,
    '/c/pay/%00',
    '/c/pay/',
    '/c',
    '/book',
    '/book/%00',
  ])
    await expectDead(address)
  await owner.delete(`/customers/${ana.id}`)
  await expectDead(link)
})

test('another business gets no link to a booking or a form', async () => {
  const { ana, book, addSession, sendForm } = await setUp()
  const { owner: stranger } = await api.openStudio()
  for (const path of [
    `/bookings/${(await book(await addSession(), ana)).id}`,
    `/form-requests/${(await sendForm(ana)).id}`,
  ])
    expect((await stranger.send('GET', `${path}/link`)).status).toBe(404)
})

test('markup in a name, a description or a form stays text on every page', async () => {
  const studio = await setUp({ name: markup }, markup)
  const { owner, ana, phone } = studio
  await owner.patch('/me', { displayName: markup })
  await owner.patch(`/activities/${studio.activity.id}`, { name: markup, description: markup })
  await owner.patch(`/locations/${studio.location.id}`, { name: markup })
  const { productId } = await studio.sell(ana, { kind: 'pack', credits: 5, name: markup })
  const session = await studio.addSession({ staffIds: [owner.userId] })
  const page = studio.pageOf(session)
  const form = await studio.sendForm(ana, { title: markup, body: `${markup} [a](javascript:x)` })
  const request = await studio.requestPayment(ana, { description: `${markup}!`, productId })

  for (const { html } of [
    await phone.open(studio.timetable),
    await phone.open(page),
    await phone.post(`${page}/code`, { email: markup }),
    await phone.post(`${page}/verify`, { email: ana.email, code: markup }),
    await phone.prove(page, ana.email),
    await phone.post(`${page}/book`, { name: markup.repeat(5) }),
    await phone.post(`${page}/book`, { customerId: ana.id }),
    await phone.open(form.url),
    await phone.post(form.url, { name: markup.repeat(5) }),
    await phone.post(form.url, { name: markup }),
    await phone.open(request.url),
    await phone.post(request.url, { answer: markup }),
  ]) {
    expect(html).toContain('&lt;script&gt;x')
    expect(html).not.toMatch(/<script|<img src=x|"'>|href="javascript/)
  }
})

test('text on or in any brand colour keeps 4.5:1, in light and dark', () => {
  const colour = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`)
  const legible = (brandColor) => {
    const styles = stylesFor(brandColor).replaceAll('#FFF;', '#FFFFFF;')
    const all = (name) =>
      [...styles.matchAll(new RegExp(`--${name}: (#\\w{6})`, 'g'))].map(([, hex]) => hex)
    expect(contrast('#FFFFFF', all('ground')[0])).toBeGreaterThanOrEqual(4.5)
    for (const scheme of [0, 1])
      for (const ground of ['page', 'card'])
        expect(contrast(all('accent')[scheme], all(ground)[scheme])).toBeGreaterThanOrEqual(4.5)
  }
  fc.assert(fc.property(colour, legible), {
    seed: 1,
    examples: [['#FFFFFF'], ['#000000'], ['#FFFF00']],
  })
})
