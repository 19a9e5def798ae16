import { appendFileSync, cpSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { gzipSync } from 'node:zlib'
import { builtCli, startServer } from '../apps/api/test/server-process'
import { browserFilming, qrPicture } from './support/camera'
import { button, expect, heading, middayZone, openAs, test, text } from './support/fixtures'
import { openStudio } from '../apps/api/test/callers'

const savedForOffline = (page) => page.waitForFunction(() => navigator.serviceWorker.controller)

test('after one load of Today, the app starts with no signal, opens any roster and scans', async ({
  server,
  studio,
  newPhone,
}) => {
  const [now, tomorrow] = [
    await studio.addSession(),
    await studio.addSession({ inMinutes: 24 * 60 }),
  ]
  const booking = await studio.book(now, 'Ana Díaz')
  await studio.book(tomorrow, 'Ben Okafor')

  await using browser = await browserFilming(await qrPicture(`booking:${booking.id}`))
  const first = await newPhone({ permissions: ['camera'] }, browser)
  const phone = first.context()
  await openAs(first, server, studio.owner)
  await savedForOffline(first)
  await first.waitForFunction(() => JSON.stringify(localStorage).includes('Ben Okafor'))
  await phone.setOffline(true)
  await first.close()

  const page = await phone.newPage()
  await page.goto(`${server.url}/sessions/${tomorrow.id}`)
  await expect(text(page, 'Ben Okafor')).toBeVisible()
  await page.goto(server.url)
  await button(page, /^Scan/).click()
  await expect(page.getByRole('alert')).toContainText('Ana Díaz')
  await page.goto(server.url)
  await expect(text(page, /1 waiting/)).toBeVisible()
  expect((await studio.owner.get(`/sessions/${now.id}`)).arrived).toBe(0)

  await phone.setOffline(false)
  await expect.poll(async () => (await studio.owner.get(`/sessions/${now.id}`)).arrived).toBe(1)
})

test('the web app offers a new version once the server has one', async ({ page }, {
  outputDir,
}) => {
  // A release of its own to change, inside the checkout so that it finds its packages.
  mkdirSync(outputDir, { recursive: true })
  for (const part of ['server', 'web'])
    cpSync(join(builtCli, '../..', part), join(outputDir, part), { recursive: true })
  const own = await startServer({ cli: join(outputDir, 'server/cli.js') })
  try {
    await openAs(page, own, (await openStudio(own, { timeZone: middayZone() })).owner)
    await savedForOffline(page)

    const [index, worker] = ['index.html', 'sw.js'].map((name) => join(outputDir, 'web', name))
    appendFileSync(index, '<i id="next-release"></i>')
    writeFileSync(
      worker,
      readFileSync(worker, 'utf8').replace(/(url:"index.html",revision:")/, '$1next'),
    )
    writeFileSync(`${worker}.gz`, gzipSync(readFileSync(worker)))
    await page.evaluate(() => window.dispatchEvent(new Event('focus')))
    await button(page, 'Reload').click()
    await expect(page.locator('#next-release')).toBeAttached()
    await expect(heading(page, 'Today')).toBeVisible()
  } finally {
    await own.stop()
  }
})
