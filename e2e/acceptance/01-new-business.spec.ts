import { newEmail, signIn } from '../../apps/api/test/callers'
import {
  button,
  choose,
  expect,
  field,
  heading,
  signInByCode,
  test,
  text,
  tile,
} from '../support/fixtures'

test('1. A new user creates a business, and Today shows an empty state and Setup prompts', async ({
  page,
  server,
}) => {
  const email = newEmail()
  await signInByCode(page, server, email)
  await field(page, 'Name').fill('Nora Quist')
  await button(page, 'Continue').click()
  await button(page, /Create a business/).click()
  await field(page, 'Business name').fill('Cellar Yoga')
  await choose(page, 'Currency', /AED/)
  await button(page, 'Create').click()

  await expect(heading(page, 'Today')).toBeVisible()
  await expect(text(page, 'No sessions today')).toBeVisible()
  await expect(tile(page, 'Sessions', 0)).toBeVisible()
  await expect(text(page, '0 of 4 done')).toBeVisible()
  for (const step of ['Add an activity', 'Add a session', 'Add a customer', 'Invite your staff'])
    await expect(button(page, new RegExp(`^${step}`))).toBeVisible()

  const founder = await signIn(server, email)
  const [{ business }] = (await founder.get('/me')).memberships
  expect(business.name).toBe('Cellar Yoga')

  await button(page, /^Add a customer/).click()
  await field(page, 'Name').fill('Ana Díaz')
  await button(page, /^(Save|Add customer)$/).click()
  await expect(heading(page, 'Ana Díaz')).toBeVisible()
  await button(page, 'Back').click()
  await expect(button(page, 'Add a customer Done')).toBeVisible()
})
