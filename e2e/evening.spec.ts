import { button, byRole, expect, field, openAs, test, text, tile } from './support/fixtures'

const row = (page, name) => byRole(page, 'group', name)
const ticked = (page, name) => expect(row(page, name)).toContainText(/In \d\d:\d\d/)

test('a manager and a coach work an evening at the door, each seeing the other’s work untouched', async ({
  newPhone,
  server,
  studio,
}) => {
  const coach = await studio.hire('instructor', 'Priya Nair')
  const session = await studio.addSession({ inMinutes: -2, capacity: 5, staffIds: [coach.userId] })
  for (const name of ['Ana Díaz', 'Ben Okafor', 'Chen Wei', 'Dara Quinn', 'Elif Kaya'])
    await studio.book(session, name)
  await studio.addCustomer('Zoë Clarke')
  const [desk, door] = [await newPhone(), await newPhone()]
  await openAs(desk, server, studio.owner)
  await openAs(door, server, coach)
  await button(door, /^Vinyasa Flow, /).click()

  await test.step('a tap at the door moves the desk’s Today', async () => {
    await expect(tile(desk, 'Arrived', 0)).toBeVisible()
    await button(door, 'Check in Ben Okafor').click()
    await expect(tile(desk, 'Arrived', 1)).toBeVisible()
  })

  await test.step('the desk finds someone by name and checks them in', async () => {
    await button(desk, 'Find a booking').click()
    await field(desk, 'Name').fill('diaz')
    await button(desk, 'Check in Ana Díaz').click()
    await ticked(door, 'Ana Díaz')
    await button(desk, 'Back').click()
    await button(desk, /^Vinyasa Flow, /).click()
  })

  await test.step('a wrong tap is taken back', async () => {
    await button(door, 'Check in Dara Quinn').click()
    await ticked(desk, 'Dara Quinn')
    await button(door, 'More for Dara Quinn').click()
    await button(door, 'Undo check-in').click()
    await expect(button(desk, 'Check in Dara Quinn')).toBeVisible()
  })

  await test.step('a walk-in gets a place once capacity is raised', async () => {
    await expect(button(desk, 'Add booking')).toBeDisabled()
    await button(desk, 'Session menu').click()
    await button(desk, /^Change capacity/).click()
    await button(desk, 'One more').click()
    await button(desk, 'Save').click()
    await expect(tile(door, 'Places left', 1)).toBeVisible()
    await button(desk, 'Add booking').click()
    await desk.getByRole('dialog').getByRole('searchbox').fill('zoe')
    await button(desk, /Zoë Clarke/).click()
    await button(desk, 'Book and check in').click()
    await ticked(door, 'Zoë Clarke')
  })

  await test.step('the basement loses its signal, and the queue keeps moving', async () => {
    await door.context().setOffline(true)
    await button(door, 'Check in Chen Wei').click()
    await expect(text(door, 'Offline · 1 waiting')).toBeVisible()
    await expect(row(door, 'Chen Wei')).toContainText('Waiting to send')
    await door.context().setOffline(false)
    await ticked(desk, 'Chen Wei')
  })

  await test.step('the coach wraps up', async () => {
    await expect(text(door, 'Offline')).toHaveCount(0)
    await button(door, 'Session menu').click()
    await button(door, /^Wrap up/).click()
    await button(door, 'Mark no-shows').click()
    await expect(row(desk, 'Elif Kaya')).toContainText('No-show')
    await expect(tile(desk, 'Booked', '4/6')).toBeVisible()
  })
  expect(await studio.owner.get(`/sessions/${session.id}`)).toMatchObject({
    booked: 4,
    arrived: 4,
    placesLeft: 2,
  })
})
