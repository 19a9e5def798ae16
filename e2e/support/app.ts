import type { Me } from '../../packages/shared/src'
import type { Page } from '@playwright/test'
import { signIn, type Caller, type Server } from '../../apps/api/test/callers'

type Words = string | RegExp

/** Screens behind the one in front stay in the page, so every look-up keeps to what is visible. */
export const byRole = (page: Page, role: Parameters<Page['getByRole']>[0], name: Words) =>
  page.getByRole(role, { name, exact: typeof name === 'string' }).filter({ visible: true })
export const button = (page: Page, name: Words) => byRole(page, 'button', name).last()
export const heading = (page: Page, name: Words) => byRole(page, 'heading', name)
export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true })
export const text = (page: Page, words: Words) => page.getByText(words).filter({ visible: true })
export const tab = (page: Page, name: Words) => byRole(page, 'tab', name)
export const tile = (page: Page, label: string, value: string | number) =>
  byRole(page, 'group', `${label}: ${value}`)

/** Picks an option in the sheet that a select opens. */
export async function choose(page: Page, label: string, option: Words) {
  await button(page, new RegExp(`^${label}: `)).click()
  await page.getByRole('dialog').last().getByRole('radio', { name: option }).first().click()
}

/** Signs in as a person would, with the code that the server prints. */
export async function signInByCode(page: Page, server: Server, email: string) {
  await page.goto(server.url)
  await field(page, 'E-mail').fill(email)
  await button(page, 'Send code').click()
  await field(page, 'Code').fill(await server.codeFor(email))
  await button(page, 'Sign in').click()
}

/** Opens the app on a phone where `person`, a caller of the API, is signed in already. */
export async function openAs(page: Page, server: Server, person: Caller, path = '/') {
  const account = JSON.stringify({ me: await person.get('/me'), businessId: person.businessId })
  await page.goto(`${server.url}/api/health`)
  await page.evaluate((items) => Object.assign(localStorage, items) && null, {
    token: person.token,
    account,
  })
  await page.goto(`${server.url}${path}`)
}

/** A caller for one of the demo's staff, such as `olivia`. */
export async function demoUser(server: Server, login: string, businessName = 'Riverside Studio') {
  const person = await signIn(server, `${login}@example.com`)
  const { memberships }: Me = await person.get('/me')
  const membership = memberships.find(({ business }) => business.name === businessName)
  if (!membership) throw new Error(`${login} doesn’t work at ${businessName}.`)
  return person.at(membership.business.id)
}
