import { randomUUID } from 'node:crypto'
import { seriousFaults } from './support/axe'
import { button, byRole, expect, field, heading, openAs, tab, test, text } from './support/fixtures'

/** A day with one thing of every kind that needs somebody. */
async function troubledDay(studio) {
  const { owner } = studio
  const coach = await studio.hire('instructor', 'Priya Nair')
  const open = await studio.addSession({ capacity: 3 })
  const [ana, ben, chen] = [
    await studio.book(open, 'Ana Díaz'),
    await studio.book(open, 'Ben Okafor'),
    await studio.book(open, 'Chen Wei'),
  ]
  await owner.post(`/sessions/${open.id}/waiting-list`, {
    customerId: (await studio.addCustomer('Wren Ellis')).id,
  })
  await owner.post(`/bookings/${chen.id}/cancel`)
  const at = new Date().toISOString()
  await owner.post('/checkins', {
    items: [ana, chen].map(({ id }) => ({
      id: randomUUID(),
      kind: 'checkIn',
      bookingId: id,
      sessionId: open.id,
      at,
    })),
  })
  const later = await studio.addSession({ inMinutes: 180, minimum: 2, staffIds: [coach.userId] })
  await coach.post('/cover-requests', { sessionId: later.id })
  const waiver = await owner.post('/form-templates', { title: 'Waiver', body: 'At my own risk.' })
  await owner.post('/form-requests', { customerId: ben.customerId, templateId: waiver.id })
  const issue = new FormData()
  issue.set('title', 'Shower 2 is leaking')
  await owner.post('/issues', issue)
}

test('every kind of “Needs you” item opens the place where it is fixed', async ({
  page,
  server,
  studio,
}) => {
  await troubledDay(studio)
  await openAs(page, server, studio.owner)
  const fixes = [
    [/^Chen Wei’s check-in/, () => button(page, 'Book again, check in')],
    [/needs cover$/, () => heading(page, 'Assign staff'), 'in a sheet'],
    [/is 2 short$/, () => text(page, '2 people short of its minimum')],
    [/and 1 waiting$/, () => text(page, 'Wren Ellis'), 'in a sheet'],
    [/hasn’t signed Waiver$/, () => heading(page, /forms/i)],
    [/^Shower 2/, () => button(page, 'Mark done')],
  ]
  for (const [item, fix, inSheet] of fixes) {
    await button(page, item).click()
    await expect(fix()).toBeVisible()
    if (inSheet) await button(page, 'Close').click()
    await button(page, 'Back').click()
  }
})

for (const people of ['ABC', 'ABCDEFGHIJKL'])
  test(`${people.length} rows stay under the finger when the offline banner appears in mid-queue`, async ({
    page,
    server,
    studio,
  }) => {
    const session = await studio.addSession({ capacity: 12 })
    for (const letter of people) await studio.book(session, `Guest ${letter}`)
    await openAs(page, server, studio.owner, `/sessions/${session.id}`)
    const next = button(page, 'Check in Guest C')
    const { y } = await next.boundingBox()
    await button(page, 'Check in Guest B').tap()
    await page.context().setOffline(true)
    await expect(text(page, 'Offline')).toBeVisible()
    expect((await next.boundingBox()).y).toBe(y)
  })

for (const [colorScheme, width] of [
  ['light', 390],
  ['dark', 320],
]) {
  test(`Today, Find, Session and Week have no serious access faults: ${colorScheme}, ${width} wide`, async ({
    newPhone,
    server,
    studio,
  }) => {
    await troubledDay(studio)
    const page = await newPhone({ colorScheme, viewport: { width, height: 844 } })
    async function check(shown) {
      await expect(shown).toBeVisible()
      expect.soft(await seriousFaults(page)).toEqual([])
      expect(await page.evaluate(() => globalThis.document.documentElement.scrollWidth)).toBe(width)
    }
    await openAs(page, server, studio.owner)
    await check(heading(page, 'Needs you'))

    await button(page, 'Find a booking').click()
    await field(page, 'Name').fill('a')
    await check(button(page, 'Check in Ben Okafor'))
    await button(page, 'Back').click()

    await button(page, /^Vinyasa Flow, .* 1 left$/).click()
    await check(button(page, 'Check in Ben Okafor'))
    await button(page, 'Session menu').click()
    await check(button(page, /^Assign staff/))
    await button(page, /^Assign staff/).click()
    await check(byRole(page, 'checkbox', 'Priya Nair'))
    await button(page, 'Close').click()
    await button(page, 'Back').click()

    await tab(page, 'Week').click()
    await check(byRole(page, 'radiogroup', 'Day'))
  })
}
