import { button, byRole, expect, openAs, test, tile } from '../support/fixtures'

test('3. Tapping Check in checks the customer in, and Today’s arrivals go up by one', async ({
  page,
  server,
  studio,
}) => {
  const session = await studio.addSession()
  await studio.book(session, 'Ana Díaz')
  await studio.book(session, 'Ben Okafor')
  await openAs(page, server, studio.owner)
  await expect(tile(page, 'Arrived', 0)).toBeVisible()

  await button(page, /^Vinyasa Flow, /).click()
  await button(page, 'Check in Ana Díaz').click()
  await expect(byRole(page, 'group', 'Ana Díaz')).toContainText(/In \d\d:\d\d/)
  await button(page, 'Back').click()

  await expect(tile(page, 'Arrived', 1)).toBeVisible()
  await expect
    .poll(async () => (await studio.owner.get(`/sessions/${session.id}`)).roster)
    .toMatchObject([
      { name: 'Ana Díaz', status: 'checkedIn' },
      { name: 'Ben Okafor', status: 'booked' },
    ])
})
