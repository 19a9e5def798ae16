import type { Upload } from '@business-day/shared'
import { getDocumentAsync } from 'expo-document-picker'
import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

export interface PickedFile {
  name: string
  size: number | undefined
  upload: Upload
}

/** Any type can be picked, because Android's file providers label CSV in many ways. */
export async function pickCsv(): Promise<PickedFile | undefined> {
  const [asset] = (await getDocumentAsync()).assets ?? []
  if (!asset) return undefined
  const { name, size, uri } = asset
  return { name, size, upload: { uri, name: 'customers.csv', type: 'text/csv' } }
}

/** Opens the share sheet, which offers Save to Files or Drive. */
export async function saveCsv(bytes: ArrayBuffer, name: string): Promise<void> {
  const file = new File(Paths.cache, name)
  file.write(new Uint8Array(bytes))
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' })
}
