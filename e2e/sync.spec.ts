import { button, byRole, expect, openAs, test, text, tile } from './support/fixtures'

test('a booking cancelled and one moved while the door was offline are put right from Couldn’t sync', async ({
  page,
  server,
  studio,
}) => {
  const [session, later] = [await studio.addSession(), await studio.addSession({ inMinutes: 90 })]
  const [chen, femi] = [
    await studio.book(session, 'Chen Wei'),
    await studio.book(session, 'Femi Cole'),
  ]
  await openAs(page, server, await studio.hire('frontDesk'), `/sessions/${session.id}`)
  await expect(tile(page, 'Arrived', 0)).toBeVisible()

  await page.context().setOffline(true)
  await button(page, 'Check in Chen Wei').click()
  await button(page, 'Check in Femi Cole').click()
  await studio.owner.post(`/bookings/${chen.id}/cancel`)
  await studio.owner.post(`/bookings/${femi.id}/move`, { sessionId: later.id })
  await page.context().setOffline(false)

  await button(page, '2 couldn’t sync').click()
  await expect(byRole(page, 'group', 'Chen Wei').last()).toContainText('was cancelled')
  await button(page, 'Book again, check in').click()
  await button(page, 'Move back, check in').click()
  await expect(text(page, 'Nothing to decide')).toBeVisible()
  await button(page, 'Back').click()
  await expect(tile(page, 'Arrived', 2)).toBeVisible()
  expect((await studio.owner.get(`/sessions/${later.id}`)).booked).toBe(0)
})

test('two tabs share one queue: a closed tab’s check-in is sent by the other, once', async ({
  page,
  server,
  studio,
}) => {
  const session = await studio.addSession()
  for (const name of ['Ana Díaz', 'Ben Okafor']) await studio.book(session, name)
  const path = `/sessions/${session.id}`
  await openAs(page, server, studio.owner, path)
  const other = await page.context().newPage()
  await other.goto(server.url + path)
  for (const tab of [page, other]) await expect(tile(tab, 'Arrived', 0)).toBeVisible()

  await page.context().setOffline(true)
  await button(page, 'Check in Ana Díaz').click()
  await button(other, 'Check in Ben Okafor').click()
  for (const tab of [page, other]) {
    await expect(text(tab, 'Offline · 2 waiting')).toBeVisible()
    await expect(tile(tab, 'Arrived', 2)).toBeVisible()
  }

  await other.close()
  await page.context().setOffline(false)
  await expect(text(page, /Offline|\d waiting/)).toBeHidden()
  const { roster } = await studio.owner.get(path)
  expect(roster.map(({ checkInIds }) => checkInIds.length)).toEqual([1, 1])
})
