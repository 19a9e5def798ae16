import { clockOf, formatDayAndClock, routes, type CoverRequest } from '@business-day/shared'
import { router } from 'expo-router'
import { useMembership } from '@/api/account'
import { useWrite } from '@/api/hooks'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { showFailure, showSnack } from '@/components/Snackbar'
import { Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { confirm } from '@/platform/dialogs'

export function CoverCard({ request }: { request: CoverRequest }) {
  const { user, may, scopeOf } = useMembership()
  const accept = useWrite(routes.acceptCover)
  const withdraw = useWrite(routes.withdrawCover)
  const { id, sessionId, activityName, locationName, start, end, fromName, whyNot } = request
  const isOwn = request.fromUserId === user.id
  const mayWithdraw = isOwn || scopeOf('timeOff') === 'all'
  const session = `${activityName} on ${formatDayAndClock(start)}`

  // The card can leave the list before the reply comes, so the outcome is taken from the promise.
  async function take() {
    const sure = await confirm({
      title: 'Take this session?',
      message: `You’ll run ${session} in place of ${fromName}.`,
      yes: 'Take it',
    })
    if (sure)
      await accept
        .mutateAsync({ params: { id } })
        .then(() => showSnack(`You’re covering ${session}`), showFailure)
  }
  const takeBack = () =>
    withdraw.mutateAsync({ params: { id } }).then(() => showSnack('Request withdrawn'), showFailure)

  return (
    <Card>
      <Stack gap="none">
        <Text variant="heading">{activityName}</Text>
        <Text figures>
          {formatDayAndClock(start)} – {clockOf(end)}
        </Text>
        <Text variant="small" color="quiet">
          {locationName} · {isOwn ? 'Yours until someone accepts' : `For ${fromName}`}
        </Text>
        {whyNot && !isOwn && (
          <Text variant="label" color="warning">
            {whyNot}
          </Text>
        )}
      </Stack>
      {(mayWithdraw || !whyNot) && (
        <Stack row wrap gap="sm">
          {mayWithdraw && (
            <Button
              grow
              kind="outline"
              label="Withdraw"
              aria-label={`Withdraw ${session}`}
              busy={withdraw.isPending}
              onPress={takeBack}
            />
          )}
          {may('schedule') && (
            <Button
              grow
              kind="outline"
              label="Reassign"
              aria-label={`Reassign ${session}`}
              onPress={() => router.push(`/sessions/${sessionId}?open=staff`)}
            />
          )}
          {!whyNot && (
            <Button
              grow
              label="Accept"
              aria-label={`Accept ${session}`}
              busy={accept.isPending}
              onPress={take}
            />
          )}
        </Stack>
      )}
    </Card>
  )
}
