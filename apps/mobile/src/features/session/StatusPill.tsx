import { clockOf } from '@business-day/shared'
import { Pill } from '@/components/Pill'
import type { ShownRow } from '@/offline'

export function StatusPill({ row: { status, checkInAt, waitingToSend } }: { row: ShownRow }) {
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
