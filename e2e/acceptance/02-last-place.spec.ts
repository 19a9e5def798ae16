import { button, expect, field, openAs, test, tile } from '../support/fixtures'

test('2. Booking the tenth of ten places leaves 0 and disables Add', async ({
  page,
  server,
  studio,
}) => {
  const session = await studio.addSession({ capacity: 10 })
  for (let person = 1; person <= 9; person++) await studio.book(session, `Regular ${person}`)
  await studio.addCustomer('Tess Tenth')
  await openAs(page, server, studio.owner, `/sessions/${session.id}`)
  await expect(tile(page, 'Places left', 1)).toBeVisible()

  await button(page, 'Add booking').click()
  await field(page, 'Search by name, e-mail or phone').fill('tess')
  await button(page, /^Tess Tenth/).click()
  await button(page, 'Book').click()

  await expect(tile(page, 'Places left', 0)).toBeVisible()
  await expect(button(page, 'Add booking')).toBeDisabled()
  await expect(button(page, 'Waiting list')).toBeEnabled()
  expect(await studio.owner.get(`/sessions/${session.id}`)).toMatchObject({
    booked: 10,
    placesLeft: 0,
  })
})
