import { clockOf, type SessionSummary } from '@business-day/shared'
import { useWindowDimensions, View } from 'react-native'
import { Pill } from '@/components/Pill'
import { Stack } from '@/components/Stack'
import { Tappable } from '@/components/Tappable'
import { Text } from '@/components/Text'
import { useCramped } from '@/components/useCramped'
import { radius, spacing, themedStyles } from '@/theme'
import { FillBar } from './FillBar'
import { doorIsOpen, hasEnded, placeAndStaff, standingOf } from './standing'

const TIME_WIDTH = 51

interface Props {
  session: SessionSummary
  now: number
  onPress: () => void
  /** Outlines the session that the desk is working on. */
  current?: boolean
  /** Whose session it is, in a list that mixes businesses. */
  owner?: { label: string; color: string }
}

/**
 * Voice control needs the label to hold the visible words in source order. That order is the one
 * worth hearing, activity first, and the reversed rows and columns put each part in its place.
 */
export function SessionCard({ session, now, onPress, current, owner }: Props) {
  const styles = useStyles()
  const cramped = useCramped()
  const { fontScale } = useWindowDimensions()
  const timeColumn = !cramped && { minWidth: TIME_WIDTH * fontScale }
  const { activityName, booked, capacity, arrived } = session
  const standing = standingOf(session, now)
  const live = session.status === 'scheduled'
  const [clock, length, place] = [
    clockOf(session.start),
    `${session.durationMin} min`,
    placeAndStaff(session),
  ]
  const taken = `${booked}/${capacity}`
  const arrivals = doorIsOpen(session, now) || hasEnded(session, now) ? ` · ${arrived} in` : ''
  const spoken = [
    activityName,
    clock,
    length,
    place,
    live && `${taken}${arrivals}`,
    standing.label,
    owner?.label,
  ]
  return (
    <Tappable
      aria-label={spoken.filter(Boolean).join(', ')}
      accessibilityHint={live ? `${booked} of ${capacity} places are booked` : undefined}
      onPress={onPress}
      style={[styles.card, current && styles.current]}
    >
      <View style={styles.body}>
        <View style={cramped ? styles.stacked : styles.columns}>
          <Stack gap="none" grow={!cramped}>
            <View style={cramped ? styles.upwards : styles.backwards}>
              <Text
                variant="heading"
                color={live ? 'text' : 'quiet'}
                numberOfLines={2}
                style={!cramped && styles.fill}
              >
                {activityName}
              </Text>
              <Text variant="heading" figures style={timeColumn}>
                {clock}
              </Text>
            </View>
            <View style={!cramped && styles.columns}>
              <Text variant="small" color="quiet" style={timeColumn}>
                {length}
              </Text>
              <Text variant="small" color="quiet" numberOfLines={2} style={!cramped && styles.fill}>
                {place}
              </Text>
            </View>
          </Stack>
          <View style={cramped ? styles.line : styles.counts}>
            {live && (
              <Text variant="small" color="quiet">
                <Text variant="label">{taken}</Text>
                {arrivals}
              </Text>
            )}
            <Pill {...standing} />
          </View>
        </View>
        {live && <FillBar session={session} />}
      </View>
      {owner && (
        <Stack row gap="sm">
          <View style={[styles.dot, { backgroundColor: owner.color }]} />
          <Text variant="label" style={[styles.fill, { color: owner.color }]}>
            {owner.label}
          </Text>
        </Stack>
      )}
    </Tappable>
  )
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: 'column-reverse',
    gap: spacing.xs,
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
  body: { gap: 6 },
  fill: { flex: 1 },
  columns: { flexDirection: 'row', gap: 10 },
  backwards: { flexDirection: 'row-reverse', gap: 10 },
  upwards: { flexDirection: 'column-reverse' },
  counts: { flexDirection: 'column-reverse', justifyContent: 'flex-end', alignItems: 'flex-end' },
  stacked: { gap: spacing.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
}))
