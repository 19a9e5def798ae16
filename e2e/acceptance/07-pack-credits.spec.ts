import { button, byRole, expect, field, openAs, test, text, tile } from '../support/fixtures'

test('7. A five-credit pack has 4 after a booking, and 5 after cancelling 24 hours ahead', async ({
  page,
  server,
  studio,
}) => {
  await studio.addSession({ inMinutes: 24 * 60 + 5 })
  const ana = await studio.addCustomer('Ana Díaz')

  await openAs(page, server, studio.owner, '/setup/products')
  await button(page, 'Add a pack or pass').click()
  await field(page, 'Name').fill('Five classes')
  await field(page, 'Price (GBP)').fill('60')
  await field(page, 'Credits').fill('5')
  await button(page, 'Save').click()
  await expect(button(page, /^Five classes/)).toBeVisible()

  await page.goto(`${server.url}/customers/${ana.id}`)
  await button(page, 'Sell a pack or pass').click()
  await byRole(page, 'radio', /^Five classes/).click()
  await button(page, 'Sell for £60.00').click()
  await expect(tile(page, 'Credits', 5)).toBeVisible()

  await button(page, 'Book a session').click()
  await button(page, /^Vinyasa Flow/).click()
  await expect(byRole(page, 'radio', /Uses 1 of 5 credits/)).toBeChecked()
  await button(page, 'Book').click()
  await expect(tile(page, 'Credits', 4)).toBeVisible()

  await button(page, /^Vinyasa Flow/).click()
  await button(page, 'Cancel booking').click()
  await expect(text(page, 'The credit goes back to the pack.')).toBeVisible()
  await button(page, 'Cancel booking').click()
  await expect(tile(page, 'Credits', 5)).toBeVisible()
  await expect(tile(page, 'Upcoming', 0)).toBeVisible()
})
