import { clockOf, type SessionSummary } from '@business-day/shared'
import { View } from 'react-native'
import { Pill } from '@/components/Pill'
import { Stack } from '@/components/Stack'
import { Tappable } from '@/components/Tappable'
import { Text } from '@/components/Text'
import { useCramped } from '@/components/useCramped'
import { radius, spacing, themedStyles } from '@/theme'
import { FillBar } from './FillBar'
import { doorIsOpen, hasEnded, placeAndStaff, standingOf } from './standing'

interface Props {
  session: SessionSummary
  now: number
  onPress: () => void
  /** Outlines the session that the desk is working on. */
  current?: boolean
  /** Whose session it is, in a list that mixes businesses. */
  owner?: { label: string; color: string }
}

export function SessionCard({ session, now, onPress, current, owner }: Props) {
  const styles = useStyles()
  const cramped = useCramped()
  const { activityName, durationMin, booked, capacity, arrived } = session
  const standing = standingOf(session, now)
  const live = session.status === 'scheduled'
  const countsArrivals = doorIsOpen(session, now) || hasEnded(session, now)
  const spoken = [
    `${activityName}, ${clockOf(session.start)}`,
    owner?.label,
    placeAndStaff(session),
    live && `${booked} of ${capacity} booked`,
    live && countsArrivals && `${arrived} in`,
    standing.label,
  ]
  return (
    <Tappable
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.card, current && styles.current]}
    >
      {owner && (
        <Stack row gap="sm">
          <View style={[styles.dot, { backgroundColor: owner.color }]} />
          <Text variant="label" style={[styles.shrink, { color: owner.color }]}>
            {owner.label}
          </Text>
        </Stack>
      )}
      <View style={cramped ? styles.stacked : styles.columns}>
        <View style={cramped ? styles.line : styles.when}>
          <Text variant="heading" figures>
            {clockOf(session.start)}
          </Text>
          <Text variant="small" color="quiet">
            {durationMin} min
          </Text>
        </View>
        <Stack gap="none" grow={!cramped}>
          <Text variant="heading" color={live ? 'text' : 'quiet'} numberOfLines={2}>
            {activityName}
          </Text>
          <Text variant="small" color="quiet" numberOfLines={2}>
            {placeAndStaff(session)}
          </Text>
        </Stack>
        <View style={cramped ? styles.line : styles.counts}>
          <Pill {...standing} />
          {live && (
            <Text variant="small" color="quiet">
              <Text variant="label">
                {booked}/{capacity}
              </Text>
              {countsArrivals ? ` · ${arrived} in` : ''}
            </Text>
          )}
        </View>
      </View>
      {live && <FillBar session={session} />}
    </Tappable>
  )
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: 6,
    paddingHorizontal: 14,
    paddingTop: 9,
    paddingBottom: 10,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  current: { borderColor: colors.accent },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  shrink: { flexShrink: 1 },
  columns: { flexDirection: 'row', gap: 10 },
  when: { minWidth: 50 },
  counts: { alignItems: 'flex-end' },
  stacked: { gap: spacing.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
}))
