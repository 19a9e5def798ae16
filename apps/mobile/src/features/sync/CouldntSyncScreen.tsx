import { plural } from '@business-day/shared'
import { StyleSheet } from 'react-native'
import { Icon } from '@/components/Icon'
import { Screen } from '@/components/Screen'
import { Stack } from '@/components/Stack'
import { Empty, Loaded } from '@/components/States'
import { Text } from '@/components/Text'
import { useProblems, useWaiting } from '@/offline'
import { spacing } from '@/theme'
import { ProblemCard } from './ProblemCard'
import { ConnectionStrip } from './SyncBanner'
import { UnreadableCard } from './UnreadableCard'

export function CouldntSyncScreen() {
  const { read, unreadable, forget, tryAgain, readAgain, setUnreadableAside } = useProblems()
  const { waiting } = useWaiting()
  const count = (read.data?.length ?? 0) + unreadable

  return (
    <Screen
      title="Couldn’t sync"
      subtitle={
        count > 0 ? `${plural(count, 'check-in needs', 'check-ins need')} a decision` : undefined
      }
      onRefresh={read.refetch}
    >
      <ConnectionStrip />
      {unreadable > 0 && (
        <UnreadableCard count={unreadable} readAgain={readAgain} setAside={setUnreadableAside} />
      )}
      {/* This phone's own entries are shown whatever the server says to the request for its list. */}
      <Loaded read={read.data ? { ...read, error: null } : read}>
        {(problems) =>
          count === 0 ? (
            <Empty
              icon="checkmark-circle-outline"
              title="Nothing to decide"
              hint="A check-in that the server turns down shows here, with the reason."
            />
          ) : (
            problems.map((problem) => (
              <ProblemCard key={problem.id} problem={problem} forget={forget} tryAgain={tryAgain} />
            ))
          )
        }
      </Loaded>
      {count > 0 && waiting.length === 0 && (
        <Stack row gap="sm" style={styles.rest}>
          <Icon name="checkmark-circle" size={16} color="good" />
          <Text variant="small" color="quiet">
            Everything else is sent.
          </Text>
        </Stack>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({ rest: { justifyContent: 'center', padding: spacing.sm } })
