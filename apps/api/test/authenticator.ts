import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto'
import type { CreationOptions, RequestOptions } from '../../../packages/shared/src'

const sha256 = (data: string | Buffer) => createHash('sha256').update(data).digest()
const hex = (digits: string) => Buffer.from(digits, 'hex')
const [PRESENT, VERIFIED, HOLDS_KEY] = [0x01, 0x04, 0x40]

/** A passkey in software. It makes real ES256 signatures, laid out as WebAuthn says. */
export function softwarePasskey(origin = 'http://localhost:3001') {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' })
  const rawId = randomBytes(16)
  const answer = <Name extends string>(response: Record<Name, Buffer>) => ({
    id: rawId.toString('base64url'),
    response: Object.fromEntries(
      Object.entries<Buffer>(response).map(([name, bytes]) => [name, bytes.toString('base64url')]),
    ) as Record<Name, string>,
  })
  // The signature counter stays 0, as it does for synced passkeys.
  const head = (rpId: string, flags: number) =>
    Buffer.concat([sha256(rpId), Buffer.from([flags, 0, 0, 0, 0])])
  const clientData = (type: string, challenge: string, from: string) =>
    Buffer.from(JSON.stringify({ type, challenge, origin: from }))

  return {
    create({ rp, challenge }: CreationOptions) {
      const { x = '', y = '' } = publicKey.export({ format: 'jwk' })
      const authData = Buffer.concat([
        head(rp.id, PRESENT | VERIFIED | HOLDS_KEY),
        Buffer.alloc(16),
        Buffer.from([0, rawId.length]),
        rawId,
        // A COSE key in CBOR: EC2, ES256, P-256, x and y.
        hex('a5010203262001215820'),
        Buffer.from(x, 'base64url'),
        hex('225820'),
        Buffer.from(y, 'base64url'),
      ])
      // CBOR for { fmt: 'none', attStmt: {}, authData }, up to that last value's length.
      const wrapper = hex('a363666d74646e6f6e656761747453746d74a068617574684461746158')
      return answer({
        clientDataJSON: clientData('webauthn.create', challenge, origin),
        attestationObject: Buffer.concat([wrapper, Buffer.from([authData.length]), authData]),
      })
    },
    get({ rpId, challenge }: RequestOptions, { from = origin, unlocked = true } = {}) {
      const authenticatorData = head(rpId, unlocked ? PRESENT | VERIFIED : PRESENT)
      const clientDataJSON = clientData('webauthn.get', challenge, from)
      const signed = Buffer.concat([authenticatorData, sha256(clientDataJSON)])
      return answer({
        clientDataJSON,
        authenticatorData,
        signature: sign('sha256', signed, privateKey),
      })
    },
  }
}
