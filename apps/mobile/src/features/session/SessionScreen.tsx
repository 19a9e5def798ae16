import {
  atOffset,
  clockOf,
  dateOf,
  formatDay,
  offsetOf,
  type SessionSummary,
} from '@business-day/shared'
import { useLocalSearchParams } from 'expo-router'
import { useDeferredValue, useState } from 'react'
import { useMembership } from '@/api/account'
import { useNow } from '@/api/useNow'
import { IconButton } from '@/components/Button'
import { Screen } from '@/components/Screen'
import { Stack } from '@/components/Stack'
import { Loaded } from '@/components/States'
import { SyncBanner, useCheckInTap } from '@/features/sync'
import { placeAndStaff } from '@/features/today/standing'
import { useRoster } from '@/offline'
import { Roster } from './Roster'
import { SessionFooter } from './SessionFooter'
import { BookingNotice, DoorNotice } from './SessionNotices'
import { SessionSheet, type SheetName } from './SessionSheet'

function subtitleOf(session: SessionSummary, now: number): string {
  const { start, end } = session
  const isToday = dateOf(start) === dateOf(atOffset(now, offsetOf(start)))
  return `${isToday ? '' : `${formatDay(start)} · `}${clockOf(start)}–${clockOf(end)} · ${placeAndStaff(session)}`
}

export function SessionScreen() {
  const { id, open } = useLocalSearchParams<{ id: string; open?: string }>()
  const { may } = useMembership()
  // A tapped row draws its tick first, and the figures follow.
  const read = useDeferredValue(useRoster(id))
  const now = useNow()
  const checkIn = useCheckInTap()
  const [sheet, setSheet] = useState<SheetName | undefined>(() =>
    (open === 'waiting' && may('book')) || (open === 'staff' && may('schedule')) ? open : undefined,
  )
  const [tidied, setTidied] = useState(0)
  const tidy = () => setTidied((count) => count + 1)
  const openBooking = (_: string, bookingId: string) => setSheet({ bookingId })
  const { refetch } = read
  const refresh = () => refetch().then(tidy)
  // A saved roster is not shown to someone whom the server now refuses it.
  const session = read.error?.refused ? undefined : read.data
  const runs = session?.status === 'scheduled'

  return (
    <Screen
      scroll={false}
      title={session?.activityName ?? 'Session'}
      subtitle={session && subtitleOf(session, now)}
      actions={
        runs && (
          <IconButton
            onBrand
            label="Session menu"
            icon="ellipsis-horizontal"
            onPress={() => setSheet('menu')}
          />
        )
      }
      tiles={
        runs
          ? [
              { label: 'Arrived', value: session.arrived },
              { label: 'Booked', value: `${session.booked}/${session.capacity}` },
              { label: 'Places left', value: session.placesLeft },
            ]
          : undefined
      }
      footer={
        runs && (
          // These come and go in the middle of a queue. Above the roster, they would move its rows.
          <Stack grow gap="sm">
            <BookingNotice session={session} now={now} />
            <SyncBanner sessionId={id} />
            <SessionFooter
              session={session}
              now={now}
              onAdd={() => setSheet('add')}
              onWaitingList={() => setSheet('waiting')}
            />
          </Stack>
        )
      }
    >
      {!runs && <SyncBanner sessionId={id} />}
      <Loaded read={read}>
        {(shown) => (
          <>
            <DoorNotice session={shown} now={now} />
            <Roster
              session={shown}
              now={now}
              tidied={tidied}
              onCheckIn={checkIn}
              onOpen={openBooking}
              onRefresh={refresh}
            />
          </>
        )}
      </Loaded>
      {session && sheet && (
        <SessionSheet
          name={sheet}
          session={session}
          onClose={() => {
            setSheet(undefined)
            tidy()
          }}
        />
      )}
    </Screen>
  )
}
