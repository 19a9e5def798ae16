import type { Settings } from '../core/settings'

/** Passkeys belong to the server's domain. `origins` are the callers that may use them. */
export function relyingParty({ publicUrl, phoneApp }: Settings) {
  const id = new URL(publicUrl).hostname
  // iOS names the associated domain with no port, and Android the app's signing certificate.
  const ios = phoneApp.appleTeamId ? [`https://${id}`] : []
  const android = phoneApp.androidCertificates.map(
    (print) =>
      `android:apk-key-hash:${Buffer.from(print.replaceAll(':', ''), 'hex').toString('base64url')}`,
  )
  return { id, origins: [publicUrl, ...ios, ...android] }
}
