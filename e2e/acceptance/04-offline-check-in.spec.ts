import { button, expect, openAs, test, text, tile } from '../support/fixtures'

test('4. Two check-ins in airplane mode show “2 waiting”, then reach the server', async ({
  page,
  server,
  studio,
}) => {
  const session = await studio.addSession()
  for (const name of ['Ana Díaz', 'Ben Okafor', 'Chen Wei']) await studio.book(session, name)
  const arrivals = async () => {
    const { roster } = await studio.owner.get(`/sessions/${session.id}`)
    return roster.filter(({ status }) => status === 'checkedIn').map(({ name }) => name)
  }
  await openAs(page, server, studio.owner, `/sessions/${session.id}`)
  await expect(tile(page, 'Arrived', 0)).toBeVisible()

  await page.context().setOffline(true)
  await button(page, 'Check in Ana Díaz').click()
  await button(page, 'Check in Ben Okafor').click()
  await expect(text(page, 'Offline · 2 waiting')).toBeVisible()
  await expect(tile(page, 'Arrived', 2)).toBeVisible()
  expect(await arrivals()).toEqual([])

  await page.context().setOffline(false)
  await expect(text(page, /Offline|\d waiting/)).toBeHidden()
  expect(await arrivals()).toEqual(['Ana Díaz', 'Ben Okafor'])
  await expect(tile(page, 'Arrived', 2)).toBeVisible()
})
