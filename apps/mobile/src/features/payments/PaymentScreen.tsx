import {
  awaitsPayment,
  formatDayAndClock,
  formatMoney,
  routes,
  TEST_PAYMENT_LABEL,
  type PaymentRequestDetail,
} from '@business-day/shared'
import { useQueryClient } from '@tanstack/react-query'
import { useIsFocused, useLocalSearchParams } from 'expo-router'
import { useEffect } from 'react'
import { useRead, useWrite } from '@/api/hooks'
import { Button } from '@/components/Button'
import { Card, SectionTitle } from '@/components/Card'
import { Notice } from '@/components/Notice'
import { Screen } from '@/components/Screen'
import { showFailure } from '@/components/Snackbar'
import { Stack } from '@/components/Stack'
import { Loaded } from '@/components/States'
import { Text } from '@/components/Text'
import { LinkActions } from '@/features/booking-link/LinkActions'
import { confirm } from '@/platform/dialogs'
import { PaymentPill } from './PaymentPill'

const POLL_MS = 3000

function progressOf({ status, paidAt, expiresAt }: PaymentRequestDetail): string {
  if (paidAt) return `Paid on ${formatDayAndClock(paidAt)}.`
  if (status === 'expired')
    return 'The link takes no payment now. Send a new request if you need to.'
  const waiting = status === 'failed' ? 'They can try again' : 'Waiting for them to pay'
  return `${waiting}. The link works until ${formatDayAndClock(expiresAt)}.`
}

function Withdraw({ id }: { id: string }) {
  const withdraw = useWrite(routes.withdrawPaymentRequest)
  async function ask() {
    const question = { title: 'Withdraw this request?', message: 'Its link will stop working.' }
    if (await confirm({ ...question, yes: 'Withdraw', no: 'Keep it', destructive: true }))
      withdraw.mutate({ params: { id } }, { onError: showFailure })
  }
  return <Button kind="danger" label="Withdraw request" busy={withdraw.isPending} onPress={ask} />
}

export function PaymentScreen() {
  const { id } = useLocalSearchParams<{ id: string }>()
  const focused = useIsFocused()
  const read = useRead(
    routes.getPaymentRequest,
    { params: { id } },
    {
      refetchInterval: (data) => (focused && data && awaitsPayment(data.status) ? POLL_MS : false),
    },
  )
  // The screens behind show this status, and the pack or booking that it pays for.
  const queries = useQueryClient()
  const status = read.data?.status
  useEffect(() => {
    if (status && status !== 'pending') void queries.invalidateQueries()
  }, [queries, status])

  return (
    <Screen title="Payment request" subtitle={read.data?.customerName} onRefresh={read.refetch}>
      <Loaded read={read}>
        {(request) => (
          <>
            {read.error && (
              <Notice tone="warning" message="No connection, so this may be out of date." />
            )}
            <Card aria-live="polite">
              <Stack row wrap>
                <Text variant="title" figures>
                  {formatMoney(request.amountMinor, request.currency)}
                </Text>
                <PaymentPill status={request.status} />
              </Stack>
              {request.description ? <Text>{request.description}</Text> : null}
              {request.productName && (
                <Text>{`${request.paidAt ? 'They now have' : 'Once paid, they get'} ${request.productName}.`}</Text>
              )}
              <Text color="quiet">{progressOf(request)}</Text>
            </Card>
            {request.test && <Notice tone="warning" message={TEST_PAYMENT_LABEL} />}
            {request.url && awaitsPayment(request.status) && (
              <>
                <SectionTitle title="Their link" />
                <Card>
                  <Text>
                    {request.customerEmail
                      ? `It goes by mail to ${request.customerEmail}.`
                      : 'They have no e-mail, so share it with them.'}
                  </Text>
                  <LinkActions url={request.url} />
                </Card>
                <Withdraw id={id} />
              </>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  )
}
