import { button, expect, signInByCode, tab, test, text, tile } from '../support/fixtures'

test('10. An instructor sees no Setup, and only their assigned sessions', async ({
  page,
  server,
  studio,
}) => {
  const coach = await studio.hire('instructor')
  const aerial = await studio.owner.post('/activities', {
    name: 'Aerial',
    durationMin: 60,
    priceMinor: 0,
  })
  await studio.addSession({ staffIds: [coach.userId] })
  const others = await studio.addSession({ activityId: aerial.id, inMinutes: 90 })
  await signInByCode(page, server, coach.email)

  await expect(tile(page, 'Sessions', 1)).toBeVisible()
  await expect(button(page, /^Vinyasa Flow, /)).toBeVisible()
  await expect(text(page, 'Aerial')).toHaveCount(0)
  await expect(text(page, 'Set up your business')).toHaveCount(0)

  await tab(page, 'Week').click()
  await expect(text(page, '1 session')).toBeVisible()
  await expect(text(page, 'Aerial')).toHaveCount(0)

  await tab(page, 'More').click()
  await expect(button(page, /Schedule/)).toBeVisible()
  await expect(button(page, /Setup/)).toHaveCount(0)

  await page.goto(`${server.url}/sessions/${others.id}`)
  await expect(text(page, 'Couldn’t load this')).toBeVisible()
})
