import { getDocumentAsync } from 'expo-document-picker'
import type { PickedFile } from './csvFiles'

const DOWNLOAD_STARTS_MS = 60_000

export async function pickCsv(): Promise<PickedFile | undefined> {
  const file = (await getDocumentAsync({ type: ['.csv', '.tsv', '.txt'] })).assets?.[0]?.file
  return file && { name: file.name, size: file.size, upload: file }
}

export async function saveCsv(bytes: ArrayBuffer, name: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes], { type: 'text/csv' }))
  Object.assign(document.createElement('a'), { href, download: name }).click()
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_STARTS_MS)
}
