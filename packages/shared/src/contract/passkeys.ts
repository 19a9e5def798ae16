import { z } from 'zod'
import { done, list, name } from './fields'
import { route } from './route'

const encoded = z
  .string('Send base64url text.')
  .max(20_000, 'It is too long.')
  .regex(/^[\w-]+={0,2}$/, 'Send base64url text.')

/** What WebAuthn's `get()` gives, as JSON. */
export const passkeyAssertion = z.object({
  id: encoded,
  response: z.object({ clientDataJSON: encoded, authenticatorData: encoded, signature: encoded }),
})
export type PasskeyAssertion = z.infer<typeof passkeyAssertion>

/** What WebAuthn's `create()` gives, as JSON. */
export const passkeyCredential = z.object({
  id: encoded,
  response: z.object({ clientDataJSON: encoded, attestationObject: encoded }),
})
export type PasskeyCredential = z.infer<typeof passkeyCredential>

const publicKey = z.literal('public-key')
const required = z.literal('required')
const ceremony = z.object({ challenge: z.string(), timeout: z.number() })

export const creationOptions = ceremony.extend({
  rp: z.object({ id: z.string(), name: z.string() }),
  user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(z.object({ type: publicKey, alg: z.number() })),
  excludeCredentials: z.array(z.object({ type: publicKey, id: z.string() })),
  authenticatorSelection: z.object({
    residentKey: required,
    requireResidentKey: z.boolean(),
    userVerification: required,
  }),
})
export type CreationOptions = z.infer<typeof creationOptions>

export const requestOptions = ceremony.extend({ rpId: z.string(), userVerification: required })
export type RequestOptions = z.infer<typeof requestOptions>

/** Its times are in UTC, because a passkey belongs to no one business. */
export const passkey = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: z.string(),
  lastUsedAt: z.string().nullable(),
})
export type Passkey = z.infer<typeof passkey>

export const passkeyRoutes = {
  passkeyChallenge: route({
    method: 'POST',
    path: '/auth/passkey-options',
    summary: 'A single-use challenge, to answer with a passkey at /auth/verify',
    access: 'public',
    ownTransactions: true,
    status: 200,
    reply: requestOptions,
  }),
  listPasskeys: route({
    method: 'GET',
    path: '/passkeys',
    summary: 'The user’s passkeys',
    access: 'user',
    reply: list(passkey),
  }),
  newPasskeyOptions: route({
    method: 'POST',
    path: '/passkeys/options',
    summary: 'A single-use challenge for making a passkey',
    access: 'user',
    ownTransactions: true,
    status: 200,
    reply: creationOptions,
  }),
  addPasskey: route({
    method: 'POST',
    path: '/passkeys',
    summary: 'Save a passkey that the device has made',
    access: 'user',
    body: z.object({ name, credential: passkeyCredential }),
    reply: passkey,
  }),
  removePasskey: route({
    method: 'DELETE',
    path: '/passkeys/:id',
    summary: 'Stop a passkey from signing in',
    access: 'user',
    reply: done,
  }),
}
