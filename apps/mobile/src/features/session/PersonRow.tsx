import { decideCheckIn, type SessionSummary } from '@business-day/shared'
import { replaceEqualDeep } from '@tanstack/react-query'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { Avatar } from '@/components/Avatar'
import { Button, IconButton } from '@/components/Button'

import { Pill } from '@/components/Pill'
import { Stack } from '@/components/Stack'
import { Tappable } from '@/components/Tappable'
import { Text } from '@/components/Text'
import { useCramped, useNarrow } from '@/components/useCramped'
import { StatusPill } from '@/features/bookings/StatusPill'
import type { ShownRow } from '@/offline'
import { spacing } from '@/theme'
import { FlagLines } from './FlagLines'
import { flagsOf, isWarning, type Flag } from './flags'

/** `moved` marks a booking that left for another session while its row was on screen. */
export type Person = ShownRow & { moved?: boolean }

/** A no-show is let back in from their menu, so that a stray tap can't do it. */
export const offersCheckIn = (session: SessionSummary, { status, moved }: Person, now: number) =>
  status === 'booked' &&
  !moved &&
  decideCheckIn(session, { sessionId: session.id, status }, now).outcome === 'checkedIn'

interface Props {
  person: Person
  sessionId: string
  currency: string
  canCheckIn: boolean
  /** Which session it is, in a list that mixes them. */
  where?: string
  onCheckIn: (sessionId: string, bookingId: string) => void
  onOpen: (sessionId: string, bookingId: string) => void
}

function Row({ person, sessionId, currency, canCheckIn, where, onCheckIn, onOpen }: Props) {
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

/** A roster arrives whole with each change, so rows are compared by content and only changed ones draw. */
export const PersonRow = memo(Row, (before, after) => replaceEqualDeep(before, after) === before)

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
