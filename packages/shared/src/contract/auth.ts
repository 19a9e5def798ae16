import { z } from 'zod'
import { business } from './businesses'
import { done, email, name, role } from './fields'
import { passkeyAssertion } from './passkeys'
import { route } from './route'

export const user = z.object({ id: z.string(), email: z.string(), displayName: z.string() })
export type User = z.infer<typeof user>

export const membership = z.object({ role, business })
export type Membership = z.infer<typeof membership>

export const me = z.object({ user, memberships: z.array(membership) })
export type Me = z.infer<typeof me>

export const oneTimeCode = z
  .string('Enter the 6-digit code.')
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the 6-digit code.')

export const codeProof = z.object({ email, code: oneTimeCode })

export const authRoutes = {
  startSignIn: route({
    method: 'POST',
    path: '/auth/start',
    summary: 'Mail a one-time code',
    access: 'public',
    ownTransactions: true,
    status: 200,
    body: z.object({ email }),
    reply: done,
  }),
  verifySignIn: route({
    method: 'POST',
    path: '/auth/verify',
    summary: 'Exchange an address and its code, or a passkey’s assertion, for a token',
    access: 'public',
    ownTransactions: true,
    status: 200,
    body: codeProof.partial().extend({ passkey: passkeyAssertion.optional() }),
    reply: z.object({ token: z.string(), user }),
  }),
  signOut: route({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this token',
    access: 'user',
    ownTransactions: true,
    status: 200,
    reply: done,
  }),
  me: route({
    method: 'GET',
    path: '/me',
    summary: 'The signed-in user and where they work',
    access: 'user',
    reply: me,
  }),
  updateMe: route({
    method: 'PATCH',
    path: '/me',
    summary: 'Set the name that colleagues see',
    access: 'user',
    body: z.object({ displayName: name }),
    reply: user,
  }),
}
