import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { chromium } from '@playwright/test'
import QRCode from 'qrcode'
import sharp from 'sharp'
import { newDataDir } from '../../apps/api/test/server-process'
import { chromiumLaunch } from './chromium'

const [WIDTH, HEIGHT] = [640, 480]

export const qrPicture = (text) => QRCode.toBuffer(text, { width: 400 })

/**
 * A browser whose camera is pointed at a picture. Open a phone in it with
 * `newPhone({ permissions: ['camera'] }, browser)`, and close it when done.
 */
export async function browserFilming(picture) {
  const brightness = await sharp(picture)
    .resize(WIDTH, HEIGHT, { fit: 'contain', background: 'white' })
    .flatten({ background: 'white' })
    .greyscale()
    .raw()
    .toBuffer()
  const noColour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128)
  const film = join(newDataDir(), 'code.y4m')
  writeFileSync(
    film,
    Buffer.concat([
      Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`),
      brightness,
      noColour,
    ]),
  )
  return chromium.launch(
    chromiumLaunch(
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${film}`,
    ),
  )
}
