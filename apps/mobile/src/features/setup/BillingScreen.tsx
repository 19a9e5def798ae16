import { useQuery } from '@tanstack/react-query'
import { useMembership } from '@/api/account'
import { Button } from '@/components/Button'
import { ListCard } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { Notice } from '@/components/Notice'
import { Screen } from '@/components/Screen'
import { showFailure, showSnack } from '@/components/Snackbar'
import { Loaded } from '@/components/States'
import { billingFor, plans, type BillingStatus } from '@/platform/billing'
import { NotForYourRole } from './NotForYourRole'

const planNames = { monthly: 'Monthly', yearly: 'Yearly' }

export function BillingScreen() {
  const { business, may } = useMembership()
  const billing = billingFor(business.id)
  const status = useQuery({
    queryKey: [business.id, 'billing'],
    queryFn: () => billing.getStatus(),
  })
  if (!may('ownBusiness')) return <NotForYourRole who="owners" />

  const report = (outcome: Promise<BillingStatus>) =>
    void outcome.then(({ plan }) => {
      showSnack(plan ? `You are on the ${plan} plan` : 'There is no purchase to restore')
      return status.refetch()
    }, showFailure)

  return (
    <Screen title="Billing" subtitle={business.name}>
      <Notice message="Billing is local: no store is connected and nothing is charged. A plan lasts until the app closes, and every feature works without one." />
      <Loaded read={status}>
        {({ plan: current }) => (
          <>
            <ListCard>
              <ListRow
                icon="receipt-outline"
                title="Plan"
                detail={current ? planNames[current] : 'None'}
              />
            </ListCard>
            {plans
              .filter((plan) => plan !== current)
              .map((plan) => (
                <Button
                  key={plan}
                  kind="outline"
                  label={`Choose ${plan}`}
                  onPress={() => report(billing.purchase(plan))}
                />
              ))}
            <Button
              kind="plain"
              label="Restore purchase"
              onPress={() => report(billing.restore())}
            />
          </>
        )}
      </Loaded>
    </Screen>
  )
}
