import { button, expect, field, openAs, test, text } from '../support/fixtures'

test('6. With the camera denied, the Scanner explains why and offers manual search', async ({
  server,
  studio,
  newPhone,
}) => {
  const session = await studio.addSession()
  await studio.book(session, 'Ana Díaz')
  const page = await newPhone({ permissions: [] })
  await openAs(page, server, studio.owner, `/sessions/${session.id}`)
  await button(page, 'Scan').click()
  await expect(text(page, /needs the camera to read booking codes.*Settings/)).toBeVisible()

  await button(page, 'Search by name').click()
  await field(page, 'Name').fill('diaz')
  await button(page, 'Check in Ana Díaz').click()
  await expect.poll(async () => (await studio.owner.get(`/sessions/${session.id}`)).arrived).toBe(1)
})
