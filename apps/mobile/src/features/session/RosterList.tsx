import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list'
import { useCallback } from 'react'
import { View } from 'react-native'
import { useMembership } from '@/api/account'
import { Divider } from '@/components/Card'
import { usePullToRefresh } from '@/components/Screen'
import { radius, spacing, themedStyles } from '@/theme'
import { PersonRow, type Person } from './PersonRow'

interface Props {
  rows: Person[]
  sessionId: string
  doorOpen: boolean
  onCheckIn: (sessionId: string, bookingId: string) => void
  onOpen: (sessionId: string, bookingId: string) => void
  onRefresh: () => Promise<unknown>
}

export function RosterList({ rows, sessionId, doorOpen, onCheckIn, onOpen, onRefresh }: Props) {
  const styles = useStyles()
  const { currency } = useMembership().business
  const refreshControl = usePullToRefresh(onRefresh)
  const last = rows.length - 1
  // A check-in changes nothing that this depends on, so the list redraws that row alone.
  const renderRow = useCallback(
    ({ item, index }: ListRenderItemInfo<Person>) => (
      <View style={[styles.line, index === 0 && styles.first, index === last && styles.last]}>
        {index > 0 && <Divider />}
        <PersonRow
          person={item}
          sessionId={sessionId}
          currency={currency}
          doorOpen={doorOpen}
          onCheckIn={onCheckIn}
          onOpen={onOpen}
        />
      </View>
    ),
    [styles, last, sessionId, currency, doorOpen, onCheckIn, onOpen],
  )
  return (
    <FlashList
      data={rows}
      keyExtractor={({ bookingId }) => bookingId}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={styles.list}
      renderItem={renderRow}
    />
  )
}

const useStyles = themedStyles((colors) => ({
  // Room to scroll the last row clear of the snackbar.
  list: { paddingBottom: 64 },
  line: {
    paddingHorizontal: spacing.md,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}))
