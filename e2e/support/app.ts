import { signIn } from '../../apps/api/test/callers'

/** Screens behind the one in front stay in the page, so every look-up keeps to what is visible. */
export const byRole = (page, role, name) =>
  page.getByRole(role, { name, exact: typeof name === 'string' }).filter({ visible: true })
export const button = (page, name) => byRole(page, 'button', name).last()
export const heading = (page, name) => byRole(page, 'heading', name)
export const field = (page, label) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true })
export const text = (page, words) => page.getByText(words).filter({ visible: true })
export const tab = (page, name) => byRole(page, 'tab', name)
export const tile = (page, label, value) => byRole(page, 'group', `${label}: ${value}`)

/** Picks an option in the sheet that a select opens. */
export async function choose(page, label, option) {
  await button(page, new RegExp(`^${label}: `)).click()
  await page.getByRole('dialog').last().getByRole('radio', { name: option }).first().click()
}

/** Signs in as a person would, with the code that the server prints. */
export async function signInByCode(page, server, email) {
  await page.goto(server.url)
  await field(page, 'E-mail').fill(email)
  await button(page, 'Send code').click()
  await field(page, 'Code').fill(await server.codeFor(email))
  await button(page, 'Sign in').click()
}

/** Opens the app on a phone where `person`, a caller of the API, is signed in already. */
export async function openAs(page, server, person, path = '/') {
  const account = JSON.stringify({ me: await person.get('/me'), businessId: person.businessId })
  await page.goto(`${server.url}/api/health`)
  await page.evaluate((items) => Object.assign(localStorage, items) && null, {
    token: person.token,
    account,
  })
  await page.goto(`${server.url}${path}`)
}

/** A caller for one of the demo's staff, such as `olivia`. */
export async function demoUser(server, login, businessName = 'Riverside Studio') {
  const person = await signIn(server, `${login}@example.com`)
  const { memberships } = await person.get('/me')
  return person.at(memberships.find(({ business }) => business.name === businessName).business.id)
}
