import { limits } from '@business-day/shared'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import * as Picker from 'expo-image-picker'
import { photoUpload } from './photoUpload'

export type Photo = Awaited<ReturnType<typeof photoUpload>>

export class CameraDenied extends Error {
  override message =
    'Business Day isn’t allowed to use the camera. Allow it in Settings, or choose a photo from the library.'
}

/** Also turns HEIC, which the server can't read, into JPEG. A PNG keeps its transparency. */
async function shrink({ uri, width, height, mimeType }: Picker.ImagePickerAsset): Promise<Photo> {
  const context = ImageManipulator.manipulate(uri)
  if (Math.max(width, height) > limits.pictureEdge)
    context.resize({ [width >= height ? 'width' : 'height']: limits.pictureEdge })
  const image = await context.renderAsync()
  const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG
  const saved = await image.saveAsync({ format, compress: 0.8 })
  image.release()
  context.release()
  return photoUpload(saved.uri, `photo.${format}`, `image/${format}`)
}

async function shrinkAll({ assets }: Picker.ImagePickerResult, most: number): Promise<Photo[]> {
  if (assets && assets.length > most)
    throw new Error(`There is room for ${most} more. Choose again.`)
  const photos = []
  try {
    // One at a time, because each is held whole in memory.
    for (const asset of assets ?? []) photos.push(await shrink(asset))
  } catch (cause) {
    throw new Error('That file couldn’t be read as a picture. Choose another.', { cause })
  }
  return photos
}

/** Gives none if the user backs out. */
export async function takePhoto(): Promise<Photo[]> {
  if (!(await Picker.requestCameraPermissionsAsync()).granted) throw new CameraDenied()
  return shrinkAll(await Picker.launchCameraAsync(), 1)
}

/** The system's picker needs no permission. */
export async function choosePhotos(most: number): Promise<Photo[]> {
  return shrinkAll(
    await Picker.launchImageLibraryAsync({
      allowsMultipleSelection: most > 1,
      selectionLimit: most,
    }),
    most,
  )
}
