import { limits, pictureUpload } from '@business-day/shared'
import { invalid, tooLarge } from '../core/errors'

export interface Encoded {
  type: string
  data: Uint8Array
}

type Files = { buffer: Buffer }[]

async function loadSharp() {
  const { default: sharp } = await import('sharp')
  sharp.cache(false)
  sharp.concurrency(1)
  // Uploads reach only these three decoders: SVG and the rest can do far more than hold pixels.
  sharp.block({ operation: ['VipsForeignLoad'] })
  sharp.unblock({
    operation: ['Jpeg', 'Png', 'Webp'].map((format) => `VipsForeignLoad${format}Buffer`),
  })
  return sharp
}

let library: ReturnType<typeof loadSharp> | undefined

// A progressive picture is decoded whole, so only one is in memory at a time.
let lastInLine: Promise<unknown> = Promise.resolve()

function inTurn<T>(work: () => Promise<T>): Promise<T> {
  const result = lastInLine.then(work)
  lastInLine = result.catch(() => {})
  return result
}

/** Upright, at most 1600 px, and without metadata such as where it was taken. */
async function encode(file: Buffer, field: string): Promise<Encoded> {
  const unreadable = () => {
    throw invalid(field, 'That isn’t a whole JPEG, PNG or WebP picture.')
  }
  if (file.length === 0) unreadable()
  const sharp = await (library ??= loadSharp())
  const image = sharp(file, { limitInputPixels: false, failOn: 'error' })
  const { width, height, hasAlpha } = await image.metadata().catch(unreadable)
  if (width * height > limits.picturePixels)
    throw tooLarge(`A picture can be ${limits.picturePixels / 1e6} megapixels at most.`)

  image
    .autoOrient()
    .resize(limits.pictureEdge, limits.pictureEdge, { fit: 'inside', withoutEnlargement: true })
  const { data, info } = await inTurn(() =>
    image.raw().toBuffer({ resolveWithObject: true }),
  ).catch(unreadable)

  const pixels = () =>
    sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } })
  // A screenshot has an alpha channel that it doesn't use, and is far smaller as a JPEG.
  return hasAlpha && !(await pixels().stats()).isOpaque
    ? { type: 'image/png', data: await pixels().png().toBuffer() }
    : { type: 'image/jpeg', data: await pixels().jpeg({ quality: 80 }).toBuffer() }
}

/** Slow, so call it before a transaction opens. */
export async function encodeAll(files: Files, field: string): Promise<Encoded[]> {
  const encoded = []
  for (const { buffer } of files) encoded.push(await encode(buffer, field))
  return encoded
}

/** For a route that takes `pictureUpload`. */
export async function encodeOnly(files: Files): Promise<Encoded> {
  const [picture] = await encodeAll(files, pictureUpload.field)
  if (!picture) throw invalid(pictureUpload.field, 'Choose a picture.')
  return picture
}
