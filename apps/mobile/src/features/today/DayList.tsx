import type { SessionSummary } from '@business-day/shared'
import { router } from 'expo-router'
import { useDeferredValue, useState } from 'react'
import { StyleSheet } from 'react-native'
import { useMembership } from '@/api/account'
import { useNow } from '@/api/useNow'
import { Button, IconButton } from '@/components/Button'
import { SectionTitle } from '@/components/Card'
import { Chip } from '@/components/Chips'
import { Icon } from '@/components/Icon'
import { Stack } from '@/components/Stack'
import { Empty } from '@/components/States'
import { Tappable } from '@/components/Tappable'
import { Text } from '@/components/Text'
import { useCramped } from '@/components/useCramped'
import type { ShownToday } from '@/offline'
import { spacing, touch } from '@/theme'
import { filterDay, type DayFilter } from './filters'
import { SessionCard } from './SessionCard'
import { doorIsOpen, hasEnded } from './standing'

const TOMORROW_SHOWN = 3
/** A long day opens with what fits the screen, and draws the rest just after. */
const FIRST_SCREENFUL = 8

export function DayList({ today }: { today: ShownToday }) {
  const { user } = useMembership()
  const now = useNow()
  const cramped = useCramped()
  const [showsEarlier, setShowsEarlier] = useState(false)
  const drawn = useDeferredValue(Infinity, FIRST_SCREENFUL)
  // Closing the chips clears them, so a filter is never at work unseen.
  const [wanted, setWanted] = useState<DayFilter>()
  const { shown, offersMine, locations, mine, locationId } = filterDay(
    today.sessions,
    wanted ?? {},
    user.id,
  )
  const earlier = shown.filter((session) => hasEnded(session, now))
  const ahead = shown.filter((session) => !hasEnded(session, now))
  const canFilter = offersMine || locations.length > 0
  const tomorrow = (today.tomorrow?.sessions ?? []).filter(
    ({ start }) => Date.parse(start) > Date.parse(today.last),
  )

  const card = (session: SessionSummary) => (
    <SessionCard
      key={session.id}
      session={session}
      now={now}
      current={doorIsOpen(session, now)}
      onPress={() => router.push(`/sessions/${session.id}`)}
    />
  )

  return (
    <Stack gap="sm">
      {today.sessions.length === 0 ? (
        <NoSessions ready={today.setup.hasSession} />
      ) : (
        <Stack gap="none" style={!cramped && styles.top}>
          <SectionTitle title="Now and next">
            <Stack row gap="none">
              {earlier.length > 0 && (
                <Tappable
                  aria-label={`${earlier.length} earlier`}
                  aria-expanded={showsEarlier}
                  onPress={() => setShowsEarlier(!showsEarlier)}
                  style={styles.fold}
                >
                  <Text variant="small" color="quiet">
                    {earlier.length} earlier
                  </Text>
                  <Icon
                    name={showsEarlier ? 'chevron-up' : 'chevron-down'}
                    size={14}
                    color="quiet"
                  />
                </Tappable>
              )}
              {canFilter && (
                <IconButton
                  label={wanted ? 'Clear filters' : 'Filter'}
                  icon={wanted ? 'close' : 'options-outline'}
                  onPress={() => setWanted(wanted ? undefined : {})}
                  style={styles.filter}
                />
              )}
            </Stack>
          </SectionTitle>
          {canFilter && wanted && (
            <Stack row wrap gap="none" style={styles.chips}>
              {offersMine && (
                <Chip
                  label="Mine"
                  selected={mine}
                  onPress={() => setWanted({ locationId, mine: !mine })}
                />
              )}
              {locations.map(({ id, name }) => (
                <Chip
                  key={id}
                  label={name}
                  selected={id === locationId}
                  onPress={() =>
                    setWanted({ mine, locationId: id === locationId ? undefined : id })
                  }
                />
              ))}
            </Stack>
          )}
        </Stack>
      )}
      {showsEarlier && earlier.map(card)}
      {ahead.slice(0, drawn).map(card)}
      {today.sessions.length > 0 && ahead.length === 0 && (
        <Text color="quiet" centered style={styles.done}>
          {mine || locationId ? 'Nothing more today with these filters.' : 'That’s all for today.'}
        </Text>
      )}
      {ahead.length === 0 && !mine && !locationId && tomorrow.length > 0 && (
        <>
          <SectionTitle title="First up tomorrow" />
          {tomorrow.slice(0, TOMORROW_SHOWN).map(card)}
        </>
      )}
    </Stack>
  )
}

function NoSessions({ ready }: { ready: boolean }) {
  const { may, scopeOf } = useMembership()
  const hint = may('schedule')
    ? ready
      ? 'Add one, or look ahead in Week.'
      : 'A few steps and you can take your first booking.'
    : scopeOf('viewSessions') === 'own'
      ? 'Sessions show here once you’re assigned to them. Look ahead in Week.'
      : 'Look ahead in Week.'
  return (
    <Empty icon="sunny-outline" title="No sessions today" hint={hint}>
      {may('schedule') && ready && (
        <Button
          label="New session"
          kind="outline"
          icon="add"
          onPress={() => router.push('/schedule/new')}
        />
      )}
    </Empty>
  )
}

const styles = StyleSheet.create({
  top: { marginVertical: -spacing.sm, minHeight: touch, justifyContent: 'center' },
  fold: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  filter: { marginRight: -spacing.sm },
  chips: { columnGap: 6, paddingBottom: spacing.xs },
  done: { paddingVertical: spacing.lg },
})
