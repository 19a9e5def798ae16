import { CameraView as Camera } from 'expo-camera'
import { deferred } from '@/components/deferred'
import type { cameraSettings as native } from './camera'

export const CameraView = deferred(async () => {
  const { prepareZXingModule } = await import('barcode-detector')

  // The decoder would otherwise come from a CDN. Ours is served with the app, so it works offline.
  prepareZXingModule({ overrides: { locateFile: (name: string) => `/${name}` } })
  return Camera
})

/** A page can't open the browser's settings. */
export const cameraSettings: typeof native = {
  hint: 'Allow it in your browser’s Settings for this site, from the icon beside the address.',
}
