import { routes } from '@business-day/shared'
import { useMembership } from '@/api/account'
import { useWrite } from '@/api/hooks'
import { showFailure } from '@/components/Snackbar'
import { confirm } from '@/platform/dialogs'
import { exitBusiness } from './exitBusiness'

export function useLeaveBusiness() {
  const { name } = useMembership().business
  const leave = useWrite(routes.leaveBusiness)
  return async () => {
    const message = 'You come off your future sessions, and need a new invite to come back.'
    if (await confirm({ title: `Leave ${name}?`, message, yes: 'Leave', destructive: true }))
      await leave.mutateAsync({}).then(() => exitBusiness(`You have left ${name}`), showFailure)
  }
}
