import { formatMoney, paymentLimits, routes, TEST_PAYMENT_LABEL } from '@business-day/shared'
import { useMembership } from '@/api/account'
import { useRead, useWrite } from '@/api/hooks'
import { ListCard } from '@/components/Card'
import { Notice } from '@/components/Notice'
import { Screen } from '@/components/Screen'
import { showFailure } from '@/components/Snackbar'
import { Loaded } from '@/components/States'
import { Text } from '@/components/Text'
import { Toggle } from '@/components/Toggle'

export function PaymentsSetupScreen() {
  const { business, may } = useMembership()
  const settings = useRead(routes.paymentSettings, {})
  const change = useWrite(routes.switchPayments)
  const { least, most } = paymentLimits(business.currency)
  const money = (minor: number) => formatMoney(minor, business.currency)
  return (
    <Screen title="Payments" onRefresh={settings.refetch}>
      <Loaded read={settings}>
        {({ enabled, provider }) => (
          <>
            <ListCard>
              <Toggle
                label="Take card payments"
                hint={provider ? `Through: ${provider.name}` : undefined}
                value={enabled}
                disabled={!provider || !may('ownBusiness') || change.isPending}
                onChange={(on) =>
                  change.mutate({ body: { enabled: on } }, { onError: showFailure })
                }
              />
            </ListCard>
            {!provider && (
              <Notice
                tone="warning"
                message="No card processor is connected, so payments stay off. Whoever runs your server can connect one."
              />
            )}
            {provider?.test && <Notice tone="warning" message={TEST_PAYMENT_LABEL} />}
            {!may('ownBusiness') && <Notice message="Only an owner can change this." />}
            <Text color="quiet">
              With payments on, staff can ask a customer for {money(least)} to {money(most)}. The
              customer approves it on their own phone, within 7 days.
            </Text>
          </>
        )}
      </Loaded>
    </Screen>
  )
}
