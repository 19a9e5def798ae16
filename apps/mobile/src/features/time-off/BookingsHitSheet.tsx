import { formatDayAndClock, plural, type BookingsHit } from '@business-day/shared'
import { Button } from '@/components/Button'
import { ListCard } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { Sheet } from '@/components/Sheet'
import { Stack } from '@/components/Stack'
import { Text } from '@/components/Text'

interface Props {
  hit: BookingsHit
  isClosure: boolean
  onAnswer: (sure: boolean) => void
}

export function BookingsHitSheet({ hit: { total, bookings }, isClosure, onAnswer }: Props) {
  const sessions = new Map(bookings.map((booking) => [booking.sessionId, booking]))
  const namesIn = (id: string) =>
    bookings.flatMap(({ sessionId, customerName }) => (sessionId === id ? customerName : []))
  return (
    <Sheet title={`This overlaps ${plural(total, 'booking')}`} onClose={() => onAnswer(false)}>
      <Text>
        {isClosure
          ? 'They stay booked and aren’t told. Their sessions take no new bookings, so move them or cancel the sessions.'
          : 'They stay booked. Colleagues are asked to cover, and until one does the sessions take no new bookings.'}
      </Text>
      <Stack row wrap gap="sm">
        <Button grow kind="outline" label="Go back" onPress={() => onAnswer(false)} />
        <Button grow label="Save anyway" onPress={() => onAnswer(true)} />
      </Stack>
      <ListCard>
        {[...sessions].map(([id, { activityName, start }]) => (
          <ListRow
            key={id}
            title={`${activityName} · ${formatDayAndClock(start)}`}
            detail={namesIn(id).join(', ')}
          />
        ))}
      </ListCard>
      {total > bookings.length && <Text color="quiet">And {total - bookings.length} more.</Text>}
    </Sheet>
  )
}
