import { Linking } from 'react-native'

export { CameraView } from 'expo-camera'

/** Where a refused camera is allowed again. Asking a second time does nothing. */
export const cameraSettings: { hint: string; open?: () => void } = {
  hint: 'Allow it in Settings, then come back.',
  open: () => void Linking.openSettings(),
}
