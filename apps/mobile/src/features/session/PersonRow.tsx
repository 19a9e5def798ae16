import { StyleSheet, View } from 'react-native'
import { Avatar } from '@/components/Avatar'
import { Button, IconButton } from '@/components/Button'
import { Pill } from '@/components/Pill'
import { Stack } from '@/components/Stack'
import { Tappable } from '@/components/Tappable'
import { Text } from '@/components/Text'
import { useCramped, useNarrow } from '@/components/useCramped'
import { StatusPill } from '@/features/bookings/StatusPill'
import { useRosterRow, type ShownRow } from '@/offline'
import { spacing } from '@/theme'
import { FlagLines } from './FlagLines'
import { flagsOf, isWarning, type Flag } from './flags'

/** `moved` marks a booking that left for another session while its row was on screen. */
export type Person = ShownRow & { moved?: boolean }

interface Props {
  person: Person
  sessionId: string
  currency: string
  doorOpen: boolean
  /** Which session it is, in a list that mixes them. */
  where?: string
  onCheckIn: (sessionId: string, bookingId: string) => void
  onOpen: (sessionId: string, bookingId: string) => void
}

export function PersonRow({
  person: listed,
  sessionId,
  currency,
  doorOpen,
  where,
  onCheckIn,
  onOpen,
}: Props) {
  // The row follows the queue itself, so its tick doesn't wait for the list around it to draw.
  const person: Person = useRosterRow(sessionId, listed.bookingId) ?? listed
  const cramped = useCramped()
  const narrow = useNarrow()
  const { name, bookingId } = person
  const all = flagsOf(person, currency)
  const flags: Flag[] = person.waitingToSend
    ? [...all.filter(isWarning), { label: 'Waiting to send', tone: 'quiet' }]
    : all
  // It is settled by the booking alone, so that checking in never changes the row's height.
  const split =
    all.some(isWarning) &&
    (person.firstVisit || person.note !== '' || all.filter(isWarning).length > 1)
  // A no-show is let back in from their menu, so that a stray tap can't do it.
  const canCheckIn = doorOpen && person.status === 'booked' && !person.moved
  const open = () => onOpen(sessionId, bookingId)
  return (
    <View role="group" aria-label={name} style={[styles.row, cramped && styles.stacked]}>
      {!cramped && !narrow && <Avatar name={name} />}
      <Tappable
        aria-label={[name, where, ...flags.map(({ label }) => label)].filter(Boolean).join(', ')}
        disabled={person.moved}
        onPress={open}
        style={[styles.who, !cramped && styles.grow]}
      >
        <Text variant="heading" numberOfLines={2}>
          {name}
        </Text>
        {where ? <Text variant="small">{where}</Text> : null}
        <FlagLines flags={flags} split={split} />
      </Tappable>
      <View style={!cramped && styles.action}>
        {canCheckIn ? (
          <Button
            label="Check in"
            aria-label={`Check in ${name}`}
            kind="outline"
            onPress={() => onCheckIn(sessionId, bookingId)}
          />
        ) : (
          <Stack row gap="none" style={styles.status}>
            {person.moved ? (
              <Pill label="Moved" icon="arrow-forward" />
            ) : (
              <StatusPill {...person} />
            )}
            <IconButton
              label={`More for ${name}`}
              icon="ellipsis-vertical"
              disabled={person.moved}
              onPress={open}
              style={styles.more}
            />
          </Stack>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 62,
    paddingVertical: 6,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  who: { justifyContent: 'center' },
  grow: { flex: 1, marginLeft: 2 },
  // As wide before a tap as after, so the name wraps the same way.
  action: { minWidth: 124, alignItems: 'flex-end' },
  status: { justifyContent: 'space-between' },
  more: { marginRight: -spacing.md },
})
