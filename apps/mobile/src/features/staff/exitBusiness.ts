import { router } from 'expo-router'
import { updateMe, useAccount } from '@/api/account'
import { showSnack } from '@/components/Snackbar'

/** For when the open business is no longer the user's. None of its screens may outlive it. */
export async function exitBusiness(message: string): Promise<void> {
  const { me, businessId } = useAccount.getState()
  router.dismissTo('/')
  if (me)
    await updateMe({
      ...me,
      memberships: me.memberships.filter(({ business }) => business.id !== businessId),
    })
  showSnack(message)
}
