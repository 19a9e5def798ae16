import { routes } from '@business-day/shared'
import { useQuery } from '@tanstack/react-query'
import { fromByteArray } from 'base64-js'
import { api } from '@/api/client'
import { Picture } from '@/components/Picture'
import { Loaded } from '@/components/States'
import { photoCall } from '@/features/pictures/formPhotos'

const PNG_FIRST_BYTE = 0x89

function dataUri(buffer: ArrayBuffer): string {
  const bytes = new Uint8Array(buffer)
  return `data:image/${bytes[0] === PNG_FIRST_BYTE ? 'png' : 'jpeg'};base64,${fromByteArray(bytes)}`
}

/** Fetched like any other call, because it needs the token and must stay out of image caches. */
export function IssuePhoto({ url, label }: { url: string; label: string }) {
  const id = url.slice(url.lastIndexOf('/') + 1)
  const photo = useQuery({
    queryKey: [url],
    queryFn: async () =>
      dataUri(await api.call(routes.getIssuePhoto, { params: { id } }, photoCall)),
    staleTime: 'static',
  })
  return (
    <Loaded read={photo}>
      {(uri) => <Picture uri={uri} label={label} resizeMode="contain" />}
    </Loaded>
  )
}
