import { browserFilming, qrPicture } from '../support/camera'
import { button, expect, heading, openAs, test, text, tile } from '../support/fixtures'

test('5. A code for a different session is red, says “Wrong session” and changes nothing', async ({
  server,
  studio,
  newPhone,
}) => {
  const bouldering = await studio.owner.post('/activities', {
    name: 'Bouldering',
    durationMin: 45,
    priceMinor: 0,
  })
  const open = await studio.addSession()
  const other = await studio.addSession({ activityId: bouldering.id })
  const booking = await studio.book(other, 'Ivo Novak')
  const before = await studio.owner.get(`/sessions/${other.id}`)

  await using browser = await browserFilming(await qrPicture(`booking:${booking.id}`))
  const page = await newPhone({ permissions: ['camera'] }, browser)
  await openAs(page, server, studio.owner, `/sessions/${open.id}`)
  await button(page, 'Scan').click()
  await expect(page.getByRole('alert')).toContainText(
    /Wrong session.*Ivo Novak is booked on Bouldering/,
  )

  await button(page, 'Open that session').click()
  await expect(heading(page, 'Bouldering')).toBeVisible()
  await expect(tile(page, 'Arrived', 0)).toBeVisible()
  expect(await studio.owner.get(`/sessions/${other.id}`)).toEqual(before)

  await button(page, 'Scan').click()
  await expect(text(page, /Checked in to Bouldering/)).toBeVisible()
  await expect.poll(async () => (await studio.owner.get(`/sessions/${other.id}`)).arrived).toBe(1)
})
