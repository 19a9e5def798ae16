import sharp from 'sharp'

/** A plain picture, ready for `.jpeg()` or `.png()`. */
export const plainPicture = (
  width = 40,
  height = 30,
  background = { r: 200, g: 60, b: 40, alpha: 1 },
) => sharp({ create: { width, height, channels: background.alpha < 1 ? 4 : 3, background } })

export const smallPhoto = () => plainPicture().jpeg().toBuffer()

export function upload(field, files, fields = {}) {
  const form = new FormData()
  for (const [name, value] of Object.entries(fields)) form.append(name, value)
  for (const file of files)
    form.append(field, new Blob([file], { type: 'image/jpeg' }), 'photo.jpg')
  return form
}

/** Fetches the address that a reply gave for a picture. */
export const fetchPicture = (person, url) => person.send('GET', url.replace('/api', ''))
