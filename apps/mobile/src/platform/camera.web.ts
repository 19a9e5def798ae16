import { prepareZXingModule } from 'barcode-detector'
import type { cameraSettings as native } from './camera'

export { CameraView } from 'expo-camera'

// The decoder would otherwise come from a CDN. Ours is served with the app, so it works offline.
prepareZXingModule({ overrides: { locateFile: (name: string) => `/${name}` } })

/** A page can't open the browser's settings. */
export const cameraSettings: typeof native = {
  hint: 'Allow it in your browser’s Settings for this site, from the icon beside the address.',
}
