import { Camera, type PermissionResponse } from 'expo-camera'
import { useEffect, useState } from 'react'
import { AppState } from 'react-native'

export type CameraAccess = 'asking' | 'allowed' | 'denied' | 'broken'

const accessFrom = (answer: Promise<PermissionResponse>): Promise<CameraAccess> =>
  answer.then(
    ({ granted }) => (granted ? 'allowed' : 'denied'),
    () => 'broken',
  )

/** Asks for the camera, and reads the answer again whenever the user comes back from Settings. */
export function useCameraAccess() {
  const [access, setAccess] = useState<CameraAccess>('asking')
  useEffect(() => {
    void accessFrom(Camera.requestCameraPermissionsAsync()).then(setAccess)
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') void accessFrom(Camera.getCameraPermissionsAsync()).then(setAccess)
    })
    return () => foreground.remove()
  }, [])
  return {
    access,
    askAgain: () => void accessFrom(Camera.requestCameraPermissionsAsync()).then(setAccess),
    reportBroken: () => setAccess('broken'),
  }
}
