import { addDays, formatDay } from '../packages/shared/src/rules/time'
import { button, byRole, expect, field, heading, openAs, test, text } from './support/fixtures'

test('a manager schedules a session, its coach takes the day off, and a colleague covers it', async ({
  server,
  studio,
  newPhone,
}) => {
  const priya = await studio.hire('instructor', 'Priya Nair')
  const tom = await studio.hire('instructor', 'Tom Weller')
  // Next month, so that the calendar always needs one turn.
  const { date: today } = await studio.owner.get('/today')
  const date = `${addDays(`${today.slice(0, 8)}01`, 31).slice(0, 8)}10`
  const pickDate = async (page) => {
    await button(page, 'Next month').click()
    await byRole(page, 'radio', formatDay(date)).click()
  }

  const manager = await newPhone()
  await openAs(manager, server, studio.owner, '/schedule')
  await pickDate(manager)
  await button(manager, 'Add session').click()
  await field(manager, 'Start time').fill('6pm')
  await byRole(manager, 'checkbox', 'Priya Nair').click()
  await button(manager, 'Save').click()
  await expect(button(manager, /^Vinyasa Flow, 18:00.*Priya/)).toBeVisible()
  const [session] = (await studio.owner.get(`/sessions?from=${date}&to=${date}`)).items
  await studio.book(session, 'Ana Díaz')

  const colleague = await newPhone()
  await openAs(colleague, server, tom)
  await expect(heading(colleague, 'Today')).toBeVisible()

  const coach = await newPhone()
  await openAs(coach, server, priya, '/time-off')
  await button(coach, 'Add time off').click()
  await button(coach, /^From: /).click()
  await pickDate(coach)
  await button(coach, 'Save').click()
  await expect(text(coach, 'Ana Díaz')).toBeVisible()
  await button(coach, 'Save anyway').click()

  await expect(text(colleague, /Priya Nair needs cover for Vinyasa Flow/)).toBeVisible()
  await button(colleague, 'View').click()
  await expect(button(manager, /^Vinyasa Flow, 18:00.*Staff off/)).toBeVisible()
  await button(colleague, /^Accept Vinyasa Flow/).click()
  await button(colleague, 'Take it').click()
  await expect(text(colleague, 'Nobody needs cover')).toBeVisible()
  await expect(button(manager, /^Vinyasa Flow, 18:00.*Tom.*9 left/)).toBeVisible()
})
