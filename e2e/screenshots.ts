// Draws docs/screenshots from the demo, with the server's clock set to 17:55 in London.
import { join } from 'node:path'
import { chromium } from '@playwright/test'
import { startServer } from '../apps/api/test/server-process'
import { button, demoUser, heading, openAs, text } from './support/app'
import { chromiumLaunch, phone } from './support/chromium'

const folder = process.argv[2] ?? join(import.meta.dirname, '../docs/screenshots')
const evening = `const real = Date.now, shift = Date.parse('2027-01-06T17:55:00Z') - real()
  Date.now = () => real() + shift`

const server = await startServer({
  demo: true,
  nodeArgs: ['--import', `data:text/javascript,${encodeURIComponent(evening)}`],
})
const browser = await chromium.launch(chromiumLaunch())

async function open(person, path, colorScheme = 'light') {
  const page = await (
    await browser.newContext({ ...phone, colorScheme, deviceScaleFactor: 2 })
  ).newPage()
  await openAs(page, server, person, path)
  return page
}

async function shoot(page, name, shown) {
  await shown.first().waitFor()
  await page.evaluate(() => globalThis.document.fonts.ready)
  // Icons fade in once their font has loaded.
  await page.waitForTimeout(500)
  await page.screenshot({ path: join(folder, `${name}.png`) })
}

try {
  const olivia = await demoUser(server, 'olivia')
  const { sessions } = await olivia.get('/today')
  const flow = sessions.find(
    ({ start, activityName }) => start.includes('T18:00') && activityName === 'Vinyasa Flow',
  )
  const path = `/sessions/${flow.id}`
  const [first, second] = (await olivia.get(path)).roster.filter(
    ({ status }) => status === 'booked',
  )

  const week = await open(await demoUser(server, 'priya'), '/week')
  await shoot(week, 'week', text(week, 'Chicago time'))
  const dark = await open(olivia, path, 'dark')
  await shoot(dark, 'dark', button(dark, `Check in ${first.name}`))

  const page = await open(olivia, '/')
  await shoot(page, 'today', heading(page, 'Needs you'))
  await button(page, /^Vinyasa Flow, 18:00/).click()
  await button(page, `Check in ${first.name}`).waitFor()
  await page.context().setOffline(true)
  for (const { name } of [first, second]) await button(page, `Check in ${name}`).click()
  await shoot(page, 'session', text(page, '2 waiting'))

  await olivia.post(`/bookings/${first.bookingId}/cancel`)
  await olivia.post(`/bookings/${second.bookingId}/move`, { sessionId: sessions.at(-2).id })
  await page.context().setOffline(false)
  await button(page, '2 couldn’t sync').click()
  await heading(page, 'Couldn’t sync').waitFor()
  await page.getByText(`${second.name} is in`).waitFor({ state: 'detached' })
  await shoot(page, 'couldnt-sync', button(page, 'Move back, check in'))
} finally {
  await browser.close()
  await server.stop()
}
