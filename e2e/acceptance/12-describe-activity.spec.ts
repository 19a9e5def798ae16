import { button, expect, field, heading, openAs, test, text } from '../support/fixtures'

test('12. Describing an activity shows a draft, and after Cancel no activity exists', async ({
  server,
  studio,
  page,
}) => {
  const names = async () => (await studio.owner.get('/activities')).items.map(({ name }) => name)
  async function describe() {
    await button(page, 'Describe it').click()
    await field(page, 'In your own words').fill(
      'Hot yoga for ages 16+, an hour and a half, £12.50. Bring a towel.',
    )
    await button(page, 'Make a draft').click()
    await expect(text(page, /This is a draft/)).toBeVisible()
  }

  await openAs(page, server, studio.owner, '/setup')
  await button(page, 'Activities').click()
  await button(page, 'Add activity').click()
  await describe()
  await expect(field(page, 'Name')).toHaveValue('Hot yoga')
  await expect(field(page, 'Duration (minutes)')).toHaveValue('90')
  await expect(field(page, 'Price (GBP)')).toHaveValue('12.50')
  await expect(field(page, 'Description')).toHaveValue(/Bring a towel/)

  await button(page, 'Cancel').click()
  await expect(field(page, 'Name')).toHaveValue('')
  await expect(field(page, 'Price (GBP)')).toHaveValue('')
  await button(page, 'Back').click()
  await expect(heading(page, 'Activities')).toBeVisible()
  expect(await names()).toEqual(['Vinyasa Flow'])

  await button(page, 'Add activity').click()
  await describe()
  await button(page, 'Save').click()
  await expect(button(page, /Hot yoga.*90 min · £12.50/)).toBeVisible()
  expect(await names()).toEqual(['Hot yoga', 'Vinyasa Flow'])
})
