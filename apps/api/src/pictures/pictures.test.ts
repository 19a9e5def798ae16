import { crc32 } from 'node:zlib'
import { limits } from '@business-day/shared'
import sharp from 'sharp'
import { beforeAll, expect, test } from 'vitest'
import { useApi } from '../../test/api'
import { fetchPicture, plainPicture, smallPhoto, upload } from '../../test/pictures'

const api = useApi()
let studio
beforeAll(async () => void (studio = await api.openStudio()))

const setLogo = (...files) => studio.owner.send('PUT', '/business/logo', upload('picture', files))

async function stored(file) {
  const { body } = await fetchPicture(api.nobody(), (await setLogo(file)).body.logoUrl)
  return { ...(await sharp(body).metadata()), bytes: body }
}

test('a photo is stored upright, at 1600 px, without what the camera wrote in it', async () => {
  const sideways = await plainPicture(3200, 2400)
    .withExif({ IFD0: { Artist: 'Private Person' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer()
  expect(sideways.includes('Private Person')).toBe(true)
  const { format, width, height, exif, icc, bytes } = await stored(sideways)
  expect({ format, width, height, exif, icc }).toEqual({
    format: 'jpeg',
    width: 1200,
    height: 1600,
  })
  expect(bytes.includes('Private Person')).toBe(false)
})

test('a small logo keeps its size and its transparency, and any solid picture becomes a JPEG', async () => {
  const seeThrough = plainPicture(64, 32, { r: 0, g: 0, b: 0, alpha: 0.5 })
  expect(await stored(await seeThrough.png().toBuffer())).toMatchObject({
    format: 'png',
    width: 64,
    hasAlpha: true,
  })
  for (const solid of [
    plainPicture().ensureAlpha().png(),
    plainPicture().webp(),
    plainPicture().toColourspace('cmyk').jpeg(),
    plainPicture().toColourspace('grey16').png(),
  ])
    expect(await stored(await solid.toBuffer())).toMatchObject({ format: 'jpeg', width: 40 })
})

test('a picture over 50 megapixels is refused from its header alone', async () => {
  // Only the header claims the size, so a server that went on to decode would answer 400.
  const png = await plainPicture().png().toBuffer()
  png.writeUInt32BE(10_000, 16)
  png.writeUInt32BE(5001, 20)
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29)
  expect(await setLogo(png)).toMatchObject({
    status: 413,
    body: { message: 'A picture can be 50 megapixels at most.' },
  })
})

test('a file over 15 MB is refused', async () => {
  expect(await setLogo(Buffer.alloc(limits.pictureBytes + 1))).toMatchObject({
    status: 413,
    body: { message: 'A file can be 15 MB at most.' },
  })
})

test('what isn’t one whole picture is refused, naming the field', async () => {
  const photo = await plainPicture(800, 600).jpeg().toBuffer()
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'
  for (const files of [
    [],
    [''],
    ['hello'],
    [svg],
    [photo.subarray(0, photo.length / 2)],
    [photo, photo],
  ])
    expect(await setLogo(...files)).toMatchObject({
      status: 400,
      body: { details: { fields: { picture: expect.any(String) } } },
    })
})

test('an activity’s picture is public until it is replaced or removed, and leaves the logo alone', async () => {
  const path = `/activities/${studio.activity.id}/picture`
  const statusOf = async (url) => (await fetchPicture(api.nobody(), url)).status
  const { logoUrl } = (await setLogo(await smallPhoto())).body
  const first = await studio.owner.put(path, upload('picture', [await smallPhoto()]))
  const second = await studio.owner.put(path, upload('picture', [await smallPhoto()]))
  expect([await statusOf(first.pictureUrl), await statusOf(second.pictureUrl)]).toEqual([404, 200])

  expect((await studio.owner.delete(path)).pictureUrl).toBeNull()
  expect([await statusOf(second.pictureUrl), await statusOf(logoUrl)]).toEqual([404, 200])
  expect((await studio.owner.delete('/business/logo')).logoUrl).toBeNull()
  expect(await statusOf(logoUrl)).toBe(404)
})
