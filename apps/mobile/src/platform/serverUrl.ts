import { Platform } from 'react-native'

/** The web app is served by its server. A phone build is told the address when it is built. */
export const serverUrl =
  Platform.OS === 'web' ? '' : (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/+$/, '')
