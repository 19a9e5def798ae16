import { matchesSearch, searchWords } from '@business-day/shared'
import { router } from 'expo-router'
import { useDeferredValue, useState } from 'react'
import { Keyboard, ScrollView, StyleSheet } from 'react-native'
import { useMembership } from '@/api/account'
import { useNow } from '@/api/useNow'
import { Button } from '@/components/Button'
import { ListCard } from '@/components/Card'
import { SearchInput } from '@/components/Input'
import { Screen } from '@/components/Screen'
import { Empty, Loaded } from '@/components/States'
import { Text } from '@/components/Text'
import { PersonRow } from '@/features/session/PersonRow'
import { SessionSheet } from '@/features/session/SessionSheet'
import { SyncBanner, useCheckInTap } from '@/features/sync'
import { labelOf, useDayRosters, useToday, type ShownSession } from '@/offline'
import { spacing } from '@/theme'
import { doorIsOpen, hasEnded } from './standing'

const MOST_SHOWN = 25

export function FindScreen() {
  const read = useDeferredValue(useDayRosters())
  const [query, setQuery] = useState('')
  return (
    <Screen title="Find a booking" subtitle="Anyone booked today" scroll={false}>
      <SyncBanner />
      <SearchInput label="Name" autoFocus value={query} onChangeText={setQuery} />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.results}>
        <Loaded read={read}>
          {(rosters) =>
            searchWords(query).length > 0 ? (
              <Results rosters={rosters} query={query} />
            ) : (
              <Empty
                icon="search"
                title="Who’s at the door?"
                hint="Type part of a name. It works with no signal too."
              />
            )
          }
        </Loaded>
      </ScrollView>
    </Screen>
  )
}

function Results({ rosters, query }: { rosters: ShownSession[]; query: string }) {
  const { business, may } = useMembership()
  const today = useToday().data
  const now = useNow()
  const checkIn = useCheckInTap()
  const [opened, setOpened] = useState<{ sessionId: string; bookingId: string }>()

  // Just before midnight, the door may be open already for one of tomorrow's sessions.
  const sessions = rosters.filter(
    (session) => today?.sessions.some(({ id }) => id === session.id) || doorIsOpen(session, now),
  )
  // Cancelled bookings stay in: "you cancelled" is the answer that the desk is looking for.
  const matches = sessions
    .sort((a, b) => Number(hasEnded(a, now)) - Number(hasEnded(b, now)))
    .flatMap((session) =>
      session.roster
        .filter(({ name }) => matchesSearch(name, query))
        .map((person) => ({ session, person })),
    )
  const openedSession = rosters.find(({ id }) => id === opened?.sessionId)

  return (
    <>
      <ListCard>
        {matches.slice(0, MOST_SHOWN).map(({ session, person }) => (
          <PersonRow
            key={session.id + person.bookingId}
            person={person}
            sessionId={session.id}
            currency={business.currency}
            where={labelOf(session.activityName, session.start, now)}
            doorOpen={doorIsOpen(session, now)}
            onCheckIn={checkIn}
            onOpen={(sessionId, bookingId) => {
              Keyboard.dismiss()
              setOpened({ sessionId, bookingId })
            }}
          />
        ))}
      </ListCard>
      {matches.length > MOST_SHOWN && (
        <Text color="quiet" centered>
          Keep typing to find the other {matches.length - MOST_SHOWN}.
        </Text>
      )}
      {matches.length === 0 && (
        <Empty
          icon="person-outline"
          title="Nobody by that name is booked today"
          hint={
            may('book')
              ? 'For a walk-in, open their session and use Add booking.'
              : 'Check the spelling, or ask the front desk.'
          }
        >
          {may('customers') && (
            <Button
              label="Search all customers"
              kind="outline"
              onPress={() => router.navigate('/customers')}
            />
          )}
        </Empty>
      )}
      {opened && openedSession && (
        <SessionSheet name={opened} session={openedSession} onClose={() => setOpened(undefined)} />
      )}
    </>
  )
}

const styles = StyleSheet.create({ results: { gap: spacing.md, paddingBottom: 64 } })
