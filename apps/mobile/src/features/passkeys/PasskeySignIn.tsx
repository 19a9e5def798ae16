import { routes } from '@business-day/shared'
import { useMutation } from '@tanstack/react-query'
import { api } from '@/api/client'
import { Button } from '@/components/Button'
import { Failure } from '@/components/Failure'
import { proveIdentity } from '@/features/account/proveIdentity'
import { canUsePasskeys, signWithPasskey } from '@/platform/passkeys'

/** With an address, only that account's passkey will do. It draws nothing where passkeys can't work. */
export function PasskeySignIn({ email }: { email?: string }) {
  const attempt = useMutation({
    mutationFn: async () => {
      const passkey = await signWithPasskey(await api.call(routes.passkeyChallenge, {}))
      if (!passkey) throw new Error('No passkey was used. Try again, or use a code.')
      await proveIdentity({ email, passkey })
    },
  })
  if (!canUsePasskeys()) return null
  return (
    <>
      <Button
        kind="outline"
        icon="key-outline"
        label="Use a passkey"
        busy={attempt.isPending}
        onPress={() => attempt.mutate()}
      />
      <Failure error={attempt.error} />
    </>
  )
}
