import AsyncStorage from '@react-native-async-storage/async-storage'
import type { tokenStore as native } from './tokenStore'

const KEY = 'token'

/** Browsers have no keychain. The page's content security policy keeps other scripts out. */
export const tokenStore: typeof native = {
  read: () => AsyncStorage.getItem(KEY),
  write: (token) => AsyncStorage.setItem(KEY, token),
  clear: () => AsyncStorage.removeItem(KEY),
}
