import { HOUR } from '@business-day/shared'
import { expect, test } from 'vitest'
import { useApi } from '../../test/api'
import { newEmail } from '../../test/callers'
import { openOnlineStudio, visitor } from '../../test/visitor'

const api = useApi()

async function setUp(sessionDetails = {}, details = {}) {
  const studio = await openOnlineStudio(api, details)
  const session = await studio.addSession(sessionDetails)
  const roster = async () => (await studio.owner.get(`/sessions/${session.id}`)).roster
  return {
    ...studio,
    session,
    roster,
    page: studio.pageOf(session),
    phone: visitor(api),
    email: newEmail(),
  }
}

test('the link is off until Setup turns it on, and turning it off stops a visit half-way', async () => {
  const fresh = await (await api.openStudio()).owner.get('/booking-link')
  expect(fresh.enabled).toBe(false)
  expect((await visitor(api).open(fresh.url)).status).toBe(404)

  const { owner, phone, page, email, roster } = await setUp()
  await phone.prove(page, email)
  await owner.put('/booking-link', { enabled: false })
  expect((await phone.post(`${page}/book`, { name: 'Ana' })).status).toBe(404)
  expect(await roster()).toEqual([])
})

test('the timetable goes by the business’s day, and offers only what can be booked', async () => {
  const studio = await setUp({ start: '2027-01-07T23:00' }, { timeZone: 'America/Chicago' })
  const { owner, phone, addSession, book, timetable } = studio
  const full = await addSession({ start: '2027-01-08T09:00', capacity: 1 })
  await book(full)
  const closed = await addSession({ start: '2027-01-09T09:00' })
  await owner.post('/unavailability', {
    kind: 'closure',
    locationId: studio.location.id,
    start: '2027-01-09T00:00',
    end: '2027-01-10T00:00',
    reason: 'Rats',
    confirm: true,
  })
  await owner.post(`/sessions/${(await addSession({ start: '2027-01-10T09:00' })).id}/cancel`, {})
  const later = await addSession({ start: '2027-01-13T09:00' })

  const { html } = await phone.open(timetable)
  expect(html).toMatch(/Thu 7 Jan.*23:00.*£14.00 · 10 left.*Fri 8 Jan.*Full.*Not available/s)
  expect(html.match(/[0-9a-f-]{36}/g)).toEqual([studio.session.id])
  expect(html).not.toMatch(/Sun 10 Jan|Rats|Díaz/)
  expect((await phone.open(`${timetable}?from=2027-01-13`)).html).toContain(later.id)
  expect((await phone.open(`${timetable}?from=soon`)).status).toBe(400)

  await phone.prove(studio.page, studio.email)
  for (const [session, words] of [
    [full, 'is full'],
    [closed, 'isn’t taking bookings'],
  ])
    expect(await phone.post(`${studio.pageOf(session)}/book`, { name: 'Ben' })).toMatchObject({
      status: 409,
      html: expect.stringContaining(words),
    })
  expect((await owner.get('/customers?q=Ben')).items).toEqual([])
})

test('nothing about a customer shows, and nothing is booked, before the address is proved', async () => {
  const { phone, page, email, addCustomer, roster } = await setUp()
  const ana = await addCustomer('Ana Díaz', { email })
  const stranger = newEmail()
  const asked = async (email) =>
    (await phone.post(`${page}/code`, { email })).html.replaceAll(email, '')
  expect(await asked(email)).toBe(await asked(stranger))
  const wrong = await phone.post(`${page}/verify`, {
    email,
    code: api.codeFor(email) === '000000' ? '111111' : '000000',
  })
  expect(wrong).toMatchObject({
    status: 400,
    html: expect.stringContaining('wrong or has expired'),
  })
  expect((await phone.post(`${page}/book`, { customerId: ana.id })).html).toContain('Send code')

  expect((await phone.prove(page, stranger)).html).not.toContain('Díaz')
  expect((await phone.post(`${page}/book`, { customerId: ana.id })).status).toBe(404)
  expect(await roster()).toEqual([])
})

test('a proof lasts an hour, at one business, until the visitor leaves', async () => {
  const { phone, page, email } = await setUp({ inMinutes: 600 })
  const proved = async (address = page) =>
    (await phone.open(address)).html.includes('Who is coming?')
  await phone.prove(page, email)
  expect([await proved(), await proved((await setUp()).page)]).toEqual([true, false])
  api.clock.advance(HOUR)
  expect(await proved()).toBe(false)
  await phone.prove(page, email)
  await phone.post(`${page}/leave`)
  expect(await proved()).toBe(false)
})

test('a family chooses who is coming, and each uses their own credit or pays later', async () => {
  const { phone, page, email, addCustomer, sell, roster } = await setUp()
  const [ana, ben] = [await addCustomer('Ana', { email }), await addCustomer('Ben', { email })]
  const pack = await sell(ana)
  expect((await phone.prove(page, email)).html).toMatch(
    /Ana.*Use a credit: Test pack, 5 left.*Ben.*pay £14.00 later/s,
  )

  expect(
    (await phone.post(`${page}/book`, { customerId: ben.id, entitlementId: pack.id })).status,
  ).toBe(404)
  await phone.post(`${page}/book`, { customerId: ana.id, entitlementId: pack.id })
  await phone.post(`${page}/book`, { customerId: ben.id, entitlementId: '' })
  await phone.post(`${page}/book`, { name: 'Cleo', paidWith: 'free' })
  expect(await roster()).toMatchObject([
    { name: 'Ana', creditsLeft: 4, toPayMinor: 0 },
    { name: 'Ben', toPayMinor: 1400 },
    { name: 'Cleo', toPayMinor: 1400 },
  ])
})

test('a double tap makes one customer, one booking and one mail', async () => {
  const { owner, phone, page, email } = await setUp()
  await phone.prove(page, email)
  const pages = await Promise.all(
    [1, 2, 3].map(() => phone.post(`${page}/book`, { name: 'Ana Díaz' })),
  )
  expect(new Set(pages.map(({ path }) => path)).size).toBe(1)
  expect(pages[0].html).toContain('You’re booked')
  expect((await owner.get('/customers')).items).toMatchObject([{ name: 'Ana Díaz', email }])
  await api.mailSettled()
  expect(api.mail.to(email).filter(({ code }) => !code)).toHaveLength(1)
})

test('an address holds 5 unpaid bookings at most, even at once, and a refused one is not mailed', async () => {
  const { owner, phone, page, email, pageOf, addSession, sell } = await setUp()
  await phone.prove(page, email)
  const sessions = await Promise.all(Array.from({ length: 7 }, () => addSession()))
  const pages = await Promise.all(
    sessions.map((session, index) =>
      phone.post(`${pageOf(session)}/book`, { name: `Child ${index}` }),
    ),
  )
  expect(pages.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 200, 409, 409])
  await api.mailSettled()
  expect(api.mail.to(email).filter(({ code }) => !code)).toHaveLength(5)

  const [child] = (await owner.get('/customers')).items
  const withCredit = { customerId: child.id, entitlementId: (await sell(child)).id }
  expect((await phone.post(`${page}/book`, withCredit)).status).toBe(200)
})

test('one address can’t fill a free session with more than 10 people', async () => {
  const { owner, activity, phone, page, email, roster } = await setUp({ capacity: 20 })
  await owner.patch(`/activities/${activity.id}`, { priceMinor: 0 })
  await phone.prove(page, email)
  for (let index = 0; index < 11; index++)
    await phone.post(`${page}/book`, { name: `Guest ${index}` })
  expect(await roster()).toHaveLength(10)
})
