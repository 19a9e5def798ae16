import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'

export const canShareLinks = true

/** expo-sharing takes files only, so a link goes as text. */
export async function shareLink(url: string): Promise<void> {
  await Share.share({ message: url })
}

export async function sharePng(dataUrl: string, name: string): Promise<void> {
  const file = new File(Paths.cache, name)
  file.write(dataUrl.slice(dataUrl.indexOf(',') + 1), { encoding: 'base64' })
  await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' })
}
