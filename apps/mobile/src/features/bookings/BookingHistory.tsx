import { formatDayAndClock, routes, type HistoryEntry } from '@business-day/shared'
import { useRead } from '@/api/hooks'
import { ListCard } from '@/components/Card'
import type { IconName } from '@/components/Icon'
import { ListRow } from '@/components/ListRow'
import { Loaded } from '@/components/States'

const kinds: Record<HistoryEntry['kind'], { title: string; icon: IconName }> = {
  booked: { title: 'Booked', icon: 'add-circle-outline' },
  moved: { title: 'Moved', icon: 'swap-horizontal' },
  cancelled: { title: 'Cancelled', icon: 'close-circle-outline' },
  noShow: { title: 'Marked as a no-show', icon: 'person-remove-outline' },
  restored: { title: 'Given their place back', icon: 'person-add-outline' },
  paid: { title: 'Paid', icon: 'cash-outline' },
  checkedIn: { title: 'Checked in', icon: 'checkmark-circle-outline' },
  checkInUndone: { title: 'Check-in undone', icon: 'arrow-undo-outline' },
  checkInRefused: { title: 'Check-in refused', icon: 'alert-circle-outline' },
}

export function BookingHistory({ bookingId }: { bookingId: string }) {
  const history = useRead(routes.bookingHistory, { params: { id: bookingId } })
  return (
    <Loaded read={history}>
      {({ items }) => (
        <ListCard>
          {items.map(({ kind, at, by, detail }, index) => (
            <ListRow
              key={index}
              {...kinds[kind]}
              detail={`${formatDayAndClock(at)}${by ? ` · ${by}` : ''}\n${detail}`.trim()}
            />
          ))}
        </ListCard>
      )}
    </Loaded>
  )
}
