import { can, routes } from '@business-day/shared'
import { useMutation } from '@tanstack/react-query'
import { StyleSheet } from 'react-native'
import { useAccount } from '@/api/account'
import { useConnection } from '@/api/connection'
import { useWrite } from '@/api/hooks'
import type { RequestError } from '@/api/RequestError'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Notice } from '@/components/Notice'
import { showSnack } from '@/components/Snackbar'
import { Stack } from '@/components/Stack'
import type { Problem } from '@/offline'
import { confirm } from '@/platform/dialogs'
import { spacing } from '@/theme'
import { nameOf, TapRow } from './TapRow'

const actionLabels = {
  bookAgain: 'Book again, check in',
  moveBack: 'Move back, check in',
  checkIn: 'Check in',
}

/** A refusal that the server no longer knows of has nothing left to close there. */
function unlessUnknown(error: RequestError): void {
  if (error.status !== 404) throw error
}

interface Props {
  problem: Problem
  forget: (businessId: string, id: string) => Promise<void>
  tryAgain: (id: string) => Promise<void>
}

export function ProblemCard({ problem, forget, tryAgain }: Props) {
  const { id, businessId, action, origin } = problem
  const name = nameOf(problem)
  const role = useAccount(
    ({ me }) => me?.memberships.find(({ business }) => business.id === businessId)?.role,
  )
  const decidesForAll = origin === 'shared' && role !== undefined && can(role, 'book')
  const resolveCall = useWrite(routes.resolveCheckIn, { businessId })
  const dismissCall = useWrite(routes.dismissCheckIn, { businessId })

  const fix = useMutation<unknown, RequestError>({
    async mutationFn() {
      if (origin === 'failed') return tryAgain(id)
      await resolveCall.mutateAsync({ params: { id } })
      showSnack(`${name} is in`)
      await forget(businessId, id)
    },
  })
  const dismiss = useMutation<unknown, RequestError>({
    async mutationFn() {
      if (decidesForAll) await dismissCall.mutateAsync({ params: { id } }).catch(unlessUnknown)
      await forget(businessId, id)
    },
  })
  const { error } = fix.submittedAt > dismiss.submittedAt ? fix : dismiss
  const online = useConnection((connection) => connection.online)
  const failure = online && error?.code === 'blockedOffline' ? null : error
  const fixLabel =
    origin === 'failed' ? 'Try again' : decidesForAll && action && actionLabels[action]

  async function askToDismiss() {
    const leftToDesk = origin === 'shared' && !decidesForAll
    const what = problem.kind === 'undo' ? 'undo' : 'check-in'
    const agreed = await confirm({
      title: `Dismiss this ${what}?`,
      message: leftToDesk
        ? `It leaves this phone. The front desk can still record ${name}’s visit.`
        : `The ${what} for ${name} won’t be recorded.`,
      yes: 'Dismiss',
      no: 'Keep',
      destructive: true,
    })
    if (agreed) dismiss.mutate()
  }

  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <TapRow tap={problem} />
      <Notice tone="bad" message={problem.message} />
      {failure && <Notice tone="bad" icon="close-circle-outline" message={failure.message} />}
      <Stack row wrap gap="sm">
        <Button
          label="Dismiss"
          kind="outline"
          grow={!fixLabel}
          busy={dismiss.isPending}
          disabled={fix.isPending}
          onPress={askToDismiss}
        />
        {fixLabel ? (
          <Button
            grow
            label={fixLabel}
            busy={fix.isPending}
            disabled={dismiss.isPending}
            onPress={() => fix.mutate()}
          />
        ) : null}
      </Stack>
    </Card>
  )
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.xs, gap: spacing.sm } })
