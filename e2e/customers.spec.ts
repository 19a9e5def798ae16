import { readFileSync } from 'node:fs'
import {
  button,
  choose,
  expect,
  field,
  heading,
  openAs,
  test,
  text,
  tile,
} from './support/fixtures'

const EMPTY = 'No customers yet — add one'

test('a customer is added, found, edited and deleted', async ({ page, server, studio }) => {
  await openAs(page, server, studio.owner, '/customers')
  await expect(text(page, EMPTY)).toBeVisible()
  await button(page, 'Add a customer').click()
  await field(page, 'Name').fill('Zoë Marín')
  await field(page, 'Phone (optional)').fill('07400 555001')
  await button(page, 'Save').click()
  await expect(heading(page, 'Zoë Marín')).toBeVisible()

  await button(page, 'Edit customer').click()
  await field(page, 'Name').fill('Zoë Ruiz')
  await button(page, 'Save').click()
  await expect(heading(page, 'Zoë Ruiz')).toBeVisible()
  await button(page, 'Back').click()

  const search = field(page, 'Search by name, e-mail or phone')
  await search.fill('marin')
  await expect(text(page, 'Nobody matches “marin”')).toBeVisible()
  await search.fill('(07400) 555-001')
  await button(page, /Zoë Ruiz/).click()
  await button(page, 'Delete customer').click()
  await button(page, 'Delete').click()
  await button(page, 'Clear search').click()
  await expect(text(page, EMPTY)).toBeVisible()
})

test('a list is imported with a column changed, adds nobody twice, and is exported', async ({
  page,
  server,
  studio,
}) => {
  const list = [
    'Spring members;;;;',
    'Name;Reach them at;Mobile;Credits left;Expires',
    'Zoë Marín;zoe@example.com;7400555001;3;30/04/2099',
    '=Kofi Mensah;kofi@example.com;;;',
    'Ama Mensah;;0740;;',
  ].join('\r\n')
  async function chooseList() {
    const chooser = page.waitForEvent('filechooser')
    await button(page, 'Choose a file').click()
    await (
      await chooser
    ).setFiles({ name: 'list.csv', mimeType: 'text/csv', buffer: Buffer.from(list) })
    await expect(text(page, '“0740” isn’t a whole phone number')).toBeVisible()
    await choose(page, 'Reach them at', 'E-mail')
    await expect(text(page, 'zoe@example.com · +447400555001')).toBeVisible()
  }

  await openAs(page, server, studio.owner, '/customers')
  await button(page, 'Import a list').click()
  await chooseList()
  await button(page, 'Import 2 customers').click()
  await expect(text(page, 'Added 2 customers. Gave 1 pack or pass. Left out 1 row.')).toBeVisible()

  await chooseList()
  await expect(tile(page, 'New', 0)).toBeVisible()
  await button(page, 'Import').click()
  await expect(text(page, 'Added 0 customers. 2 were here already.')).toBeVisible()

  const download = page.waitForEvent('download')
  await button(page, 'Export customers').click()
  expect(readFileSync(await (await download).path(), 'utf8')).toContain(
    `"'=Kofi Mensah",kofi@example.com`,
  )

  await button(page, 'Back').click()
  await button(page, /Zoë Marín/).click()
  await expect(text(page, '3 credits left · until 30 Apr 2099')).toBeVisible()
})
