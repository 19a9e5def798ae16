import { clockOf, type BookingStatus } from '@business-day/shared'
import { Pill } from '@/components/Pill'

export function StatusPill({
  status,
  checkInAt,
  waitingToSend,
}: {
  status: BookingStatus
  checkInAt?: string | null
  waitingToSend?: boolean
}) {
  if (status === 'booked') return <Pill label="Booked" icon="calendar-outline" />
  if (status === 'cancelled') return <Pill label="Cancelled" tone="bad" icon="close" />
  if (status === 'noShow') return <Pill label="No-show" tone="warning" icon="remove" />
  return (
    <Pill
      label={checkInAt ? `In ${clockOf(checkInAt)}` : 'In'}
      tone="good"
      icon={waitingToSend ? 'time-outline' : 'checkmark'}
    />
  )
}
