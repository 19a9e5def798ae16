import { routes, type Input } from '@business-day/shared'
import { signIn } from '@/api/account'
import { api } from '@/api/client'

/** Signs in with a code or a passkey's assertion. */
export async function proveIdentity(
  body: Input<typeof routes.verifySignIn>['body'],
): Promise<void> {
  const { token } = await api.call(routes.verifySignIn, { body })
  await signIn(token, await api.call(routes.me, {}, { token }))
}
