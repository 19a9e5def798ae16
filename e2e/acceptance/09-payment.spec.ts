import { button, byRole, expect, field, openAs, test, text } from '../support/fixtures'

test('9. With payments on, a request for 20.00 that the customer pays shows as paid within 10 s', async ({
  server,
  studio,
  page,
  newPhone,
}) => {
  const ana = await studio.addCustomer('Ana Díaz')
  await openAs(page, server, studio.owner, '/setup/payments')
  await byRole(page, 'switch', 'Take card payments').click()
  await expect(byRole(page, 'switch', 'Take card payments')).toBeChecked()

  await page.goto(`${server.url}/customers/${ana.id}`)
  await button(page, 'Request payment').click()
  await field(page, 'Amount (GBP)').fill('20.00')
  await field(page, 'Description').fill('Mat hire')
  await button(page, 'Create link').click()
  await expect(text(page, /Waiting for them to pay/)).toBeVisible()

  const customer = await newPhone({ javaScriptEnabled: false })
  await customer.goto(await text(page, /\/c\/pay\//).innerText())
  await expect(text(customer, 'Test payment: no money moves')).toBeVisible()
  await button(customer, 'Approve £20.00').click()
  await expect(text(page, /^Paid on /)).toBeVisible({ timeout: 10_000 })
  await expect(text(customer, 'Paid. Thank you!')).toBeVisible()
})
