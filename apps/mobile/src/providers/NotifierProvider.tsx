import { MINUTE, routes, type Notification } from '@business-day/shared'
import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useEffect, useState, type ReactNode } from 'react'
import { openBusiness, useAccount } from '@/api/account'
import { api } from '@/api/client'
import { useSnackQueue } from '@/components/Snackbar'
import { LocalNotifier } from '@/platform/notifier'

export function NotifierProvider({ children }: { children: ReactNode }) {
  const userId = useAccount(({ token, me }) => token && me?.user.id)
  return (
    <>
      {children}
      {userId && <Notifications userId={userId} />}
    </>
  )
}

async function open({ businessId, path }: Notification): Promise<void> {
  if (businessId !== useAccount.getState().businessId) {
    // The screens that are open belong to the business being left.
    if (router.canDismiss()) router.dismissAll()
    await openBusiness(businessId)
  }
  router.push(path)
}

/** Storage that fails costs a missed or repeated message, which isn't worth an interruption. */
const shrug = () => {}

function Notifications({ userId }: { userId: string }) {
  const [notifier] = useState(() => new LocalNotifier(userId))
  const enqueue = useSnackQueue()
  // A change in the open business refreshes every query. The timer is for the user's other ones.
  const { data } = useQuery({
    queryKey: [routes.listNotifications.path],
    queryFn: () => api.call(routes.listNotifications, {}),
    refetchInterval: MINUTE,
  })

  useEffect(() => {
    notifier.register().catch(shrug)
    return notifier.onMessage((notification) =>
      enqueue({
        message: notification.message,
        action: { label: 'View', onPress: () => void open(notification) },
      }),
    )
  }, [notifier, enqueue])
  useEffect(() => void (data && notifier.receive(data.items).catch(shrug)), [notifier, data])
  return null
}
