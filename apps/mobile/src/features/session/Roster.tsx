import { matchesSearch, type BookingStatus } from '@business-day/shared'
import { useState } from 'react'
import { ScrollView } from 'react-native'
import { useMembership } from '@/api/account'
import { IconButton } from '@/components/Button'
import { Chips } from '@/components/Chips'
import { SearchInput } from '@/components/Input'
import { Stack } from '@/components/Stack'
import { Empty } from '@/components/States'
import { doorIsOpen } from '@/features/today/standing'
import type { ShownSession } from '@/offline'
import { spacing, themedStyles } from '@/theme'
import { RosterList } from './RosterList'
import { useSteadyRows } from './useSteadyRows'

const filters = {
  all: {
    name: 'All',
    empty: 'Nobody is booked yet',
    has: (status: BookingStatus) => status !== 'cancelled',
  },
  toCome: {
    name: 'To come',
    empty: 'Nobody left to come',
    has: (status: BookingStatus) => status === 'booked',
  },
  in: {
    name: 'In',
    empty: 'Nobody is in yet',
    has: (status: BookingStatus) => status === 'checkedIn',
  },
}
type Filter = keyof typeof filters

interface Props {
  session: ShownSession
  now: number
  /** Rises when no finger can be on the list, so that rows may be put in order. */
  tidied: number
  onCheckIn: (sessionId: string, bookingId: string) => void
  onOpen: (sessionId: string, bookingId: string) => void
  onRefresh: () => Promise<unknown>
}

export function Roster({ session, now, tidied, onCheckIn, onOpen, onRefresh }: Props) {
  const styles = useStyles()
  const { may } = useMembership()
  const [filter, setFilter] = useState<Filter>('all')
  const [query, setQuery] = useState<string>()
  const searching = query !== undefined
  const rows = useSteadyRows(session.roster, [tidied, filter, query].join(), ({ name, status }) =>
    searching ? filters.all.has(status) && matchesSearch(name, query) : filters[filter].has(status),
  )
  const options = Object.entries(filters).map(([value, { name, has }]) => ({
    value: value as Filter,
    label: `${name} ${session.roster.filter(({ status }) => has(status)).length}`,
  }))
  const mayAdd = may('book') && session.status === 'scheduled' && (searching || filter === 'all')

  return (
    <Stack grow gap="xs">
      <Stack row gap="sm" style={styles.tools}>
        <Stack grow>
          {searching ? (
            <SearchInput
              label="Search this roster"
              autoFocus
              value={query}
              onChangeText={setQuery}
            />
          ) : (
            <ScrollView horizontal showsHorizontalScrollIndicator={false}>
              <Chips label="Show" options={options} value={filter} onChange={setFilter} />
            </ScrollView>
          )}
        </Stack>
        <IconButton
          label={searching ? 'Close search' : 'Search'}
          icon={searching ? 'close' : 'search'}
          onPress={() => setQuery(searching ? undefined : '')}
          style={styles.search}
        />
      </Stack>
      {rows.length === 0 ? (
        <Empty
          icon={query ? 'search' : 'people-outline'}
          title={query ? 'Nobody here by that name' : filters[searching ? 'all' : filter].empty}
          hint={mayAdd ? 'Use Add booking for a walk-in or a new booking.' : undefined}
        />
      ) : (
        <RosterList
          // A new view starts from its top.
          key={filter}
          rows={rows}
          sessionId={session.id}
          doorOpen={doorIsOpen(session, now)}
          onCheckIn={onCheckIn}
          onOpen={onOpen}
          onRefresh={onRefresh}
        />
      )}
    </Stack>
  )
}

const useStyles = themedStyles((colors) => ({
  tools: { marginTop: -spacing.xs, marginBottom: 2 },
  search: { borderWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
}))
