import sharp from 'sharp'
import { fetchPicture, plainPicture } from '../../apps/api/test/pictures'
import { button, byRole, expect, field, openAs, tab, test, text } from '../support/fixtures'

test('11. An issue reported with a photo leaves “Needs you” once it is done', async ({
  server,
  studio,
  page,
}) => {
  await openAs(page, server, studio.owner)
  await tab(page, 'More').click()
  await button(page, 'Issues').click()
  await button(page, 'Report an issue').click()
  await field(page, 'Title').fill('Shower 2 is leaking')
  const chooser = page.waitForEvent('filechooser')
  await button(page, 'Library').click()
  await (
    await chooser
  ).setFiles({
    name: 'leak.jpg',
    mimeType: 'image/jpeg',
    buffer: await plainPicture(2400, 1800).jpeg().toBuffer(),
  })
  await expect(byRole(page, 'img', 'Chosen photo 1').first()).toBeVisible()
  await button(page, 'Report').click()
  await expect(byRole(page, 'img', 'Photo 1').first()).toBeVisible()

  const [issue] = (await studio.owner.get('/issues')).items
  const { body } = await fetchPicture(studio.owner, issue.photoUrls[0])
  expect(await sharp(body).metadata()).toMatchObject({ width: 1600, height: 1200 })

  await button(page, 'Back').click()
  await button(page, 'Back').click()
  await tab(page, 'Today').click()
  const needsYou = byRole(page, 'region', 'Needs you')
  await needsYou.getByRole('button', { name: /Shower 2 is leaking/ }).click()
  await button(page, 'Start work').click()
  await expect(text(page, 'In progress')).toBeVisible()
  await button(page, 'Mark done').click()
  await expect(button(page, 'Reopen')).toBeVisible()
  await button(page, 'Back').click()
  await expect(byRole(page, 'heading', 'Today')).toBeVisible()
  await expect(needsYou).toHaveCount(0)
})
