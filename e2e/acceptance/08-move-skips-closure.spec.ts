import { addDays, dateOf, formatDay } from '../../packages/shared/src'
import { button, expect, heading, openAs, test, text } from '../support/fixtures'

test('8. A session in a Friday closure is not offered for a move', async ({
  page,
  server,
  studio,
}) => {
  const { owner, addSession } = studio
  const current = await addSession()
  const booking = await studio.book(current, 'Ana Díaz')
  const today = dateOf(current.start)
  const friday = addDays(today, 12 - new Date(today).getUTCDay())
  const saturday = addDays(friday, 1)
  await addSession({ start: `${friday}T09:15` })
  const open = await addSession({ start: `${saturday}T10:45` })

  await openAs(page, server, owner, `/bookings/${booking.id}/move`)
  await expect(button(page, /^Vinyasa Flow, 09:15/)).toBeVisible()

  await owner.post('/unavailability', {
    kind: 'closure',
    start: `${friday}T00:00`,
    end: `${saturday}T00:00`,
    reason: 'Floor repairs',
  })
  await page.goto(`${server.url}/sessions/${current.id}`)
  await button(page, /^Ana Díaz/).click()
  await button(page, 'Move booking').click()
  await expect(heading(page, formatDay(saturday))).toBeVisible()
  await expect(heading(page, formatDay(friday))).toHaveCount(0)
  await expect(button(page, /^Vinyasa Flow, 09:15/)).toHaveCount(0)

  await button(page, /^Vinyasa Flow, 10:45/).click()
  await button(page, 'Move booking').click()
  await expect(text(page, /Ana Díaz is moved to/)).toBeVisible()
  expect((await owner.get(`/sessions/${open.id}`)).roster).toMatchObject([
    { bookingId: booking.id },
  ])
})
