import { MINUTE } from '@business-day/shared'
import { z } from 'zod'
import type { Photo } from '@/platform/photos'
import { serverUrl } from '@/platform/serverUrl'

/** A picture in a form. One without a `file` is on the server already. */
export interface FormPhoto {
  uri: string
  file?: Photo
}

/** Holds the place of what is being picked and shrunk, so that the form isn't sent without it. */
export const onItsWay: FormPhoto = { uri: '' }

export const formPhotos = z
  .custom<FormPhoto[]>()
  .refine(
    (photos) => photos.every(({ uri }) => uri),
    'A picture is still loading. Try again in a moment.',
  )

export const savedPhotos = (url: string | null | undefined): FormPhoto[] =>
  url ? [{ uri: serverUrl + url }] : []

export const filesOf = (photos: FormPhoto[]) => photos.flatMap(({ file }) => file ?? [])

/** Photos on a weak signal take longer than the usual 15 seconds. */
export const photoCall = { timeoutMs: 2 * MINUTE }
