import type {
  CreationOptions,
  PasskeyAssertion,
  PasskeyCredential,
  RequestOptions,
} from '@business-day/shared'
import { requireOptionalNativeModule } from 'expo'
import { Platform } from 'react-native'
import type * as Passkeys from 'react-native-passkeys'

// It throws on import where its native half is missing, as in Expo Go.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const library = () => require('react-native-passkeys') as typeof Passkeys

export const canUsePasskeys = () =>
  (Platform.OS === 'web' || requireOptionalNativeModule('ReactNativePasskeys') !== null) &&
  library().isSupported()

/** A browser gives the same answer whether the user backed out or has no passkey. */
function noneOrThrow(error: Error & { code?: string }): null {
  const words = `${error.name} ${error.code} ${error.message}`
  if (/NotAllowedError|UserCancelled|NoCredential/.test(words)) return null
  if (/InvalidState/.test(words)) throw new Error('This device already has a passkey for you.')
  throw new Error(`Passkeys aren’t working on this device: ${error.message}`)
}

/** Null if the user made none. */
export const makePasskey = (options: CreationOptions): Promise<PasskeyCredential | null> =>
  library().create(options).catch(noneOrThrow)

/** Null if the user chose none. */
export const signWithPasskey = (options: RequestOptions): Promise<PasskeyAssertion | null> =>
  library().get(options).catch(noneOrThrow)
