import { routes, type UnavailabilityEntry } from '@business-day/shared'
import { router } from 'expo-router'
import { useMembership } from '@/api/account'
import { useRead, useWrite } from '@/api/hooks'
import { Button, IconButton } from '@/components/Button'
import { ListCard } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { Screen } from '@/components/Screen'
import { showFailure } from '@/components/Snackbar'
import { Empty, Loaded } from '@/components/States'
import { SyncBanner } from '@/features/sync/SyncBanner'
import { confirm } from '@/platform/dialogs'
import { detailOf, spanOf, titleOf } from './words'

export function TimeOffScreen() {
  const { business, may } = useMembership()
  const read = useRead(routes.listUnavailability, {})
  const add = (kind: UnavailabilityEntry['kind']) => () => router.push(`/time-off/new?kind=${kind}`)
  return (
    <Screen
      title="Time off & closures"
      subtitle={business.name}
      onRefresh={read.refetch}
      footer={
        <>
          {may('schedule') && (
            <Button grow kind="outline" label="Add closure" onPress={add('closure')} />
          )}
          <Button grow label="Add time off" onPress={add('timeOff')} />
        </>
      }
    >
      <SyncBanner />
      <Loaded read={read}>
        {({ items }) =>
          items.length === 0 ? (
            <Empty
              icon="moon-outline"
              title="Nothing coming up"
              hint="Mark when you’re away, so that nobody books over it."
            />
          ) : (
            <ListCard>
              {items.map((entry) => (
                <EntryRow key={entry.id} entry={entry} />
              ))}
            </ListCard>
          )
        }
      </Loaded>
    </Screen>
  )
}

function EntryRow({ entry }: { entry: UnavailabilityEntry }) {
  const { user, may } = useMembership()
  const remove = useWrite(routes.removeUnavailability)
  const isClosure = entry.kind === 'closure'
  const summary = `${titleOf(entry)}, ${spanOf(entry)}`

  async function ask() {
    const sure = await confirm({
      title: isClosure ? 'Remove this closure?' : 'Remove this time off?',
      message: `${summary}. Sessions then will take bookings again${isClosure ? '' : ', and its open cover requests close'}.`,
      yes: 'Remove',
      destructive: true,
    })
    if (sure) remove.mutate({ params: { id: entry.id } }, { onError: showFailure })
  }

  return (
    <ListRow
      icon={isClosure ? 'lock-closed-outline' : 'moon-outline'}
      title={titleOf(entry)}
      detail={detailOf(entry)}
      trailing={
        (may('schedule') || entry.userId === user.id) && (
          <IconButton
            icon="trash-outline"
            label={`Remove: ${summary}`}
            disabled={remove.isPending}
            onPress={ask}
          />
        )
      }
    />
  )
}
