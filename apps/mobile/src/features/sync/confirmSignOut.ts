import { plural } from '@business-day/shared'
import { signOut, unsentCount } from '@/offline'
import { confirm } from '@/platform/dialogs'

/** Signs out, after a warning if check-ins are still on the phone. Says whether it did. */
export async function confirmSignOut(): Promise<boolean> {
  const count = unsentCount()
  const agreed =
    count === 0 ||
    (await confirm({
      title: `${plural(count, 'check-in')} not synced`,
      message:
        'What isn’t synced stays on this phone, and goes no further until you sign in here again.',
      yes: 'Sign out anyway',
      no: 'Stay signed in',
      destructive: true,
    }))
  if (agreed) await signOut()
  return agreed
}
