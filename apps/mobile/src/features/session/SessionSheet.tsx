import { AddBookingSheet } from '@/features/bookings/AddBookingSheet'
import { BookingSheet } from '@/features/bookings/BookingSheet'
import { WaitingListSheet } from '@/features/bookings/WaitingListSheet'
import { useUndoTap } from '@/features/sync'
import type { ShownSession } from '@/offline'
import { SessionMenu } from './SessionMenu'

export type SheetName = 'add' | 'waiting' | 'menu' | 'staff' | { bookingId: string }

interface Props {
  name: SheetName
  session: ShownSession
  onClose: () => void
}

export function SessionSheet({ name, session, onClose }: Props) {
  const undo = useUndoTap()
  if (name === 'add') return <AddBookingSheet session={session} onClose={onClose} />
  if (name === 'waiting') return <WaitingListSheet session={session} onClose={onClose} />
  if (name === 'menu' || name === 'staff')
    return <SessionMenu session={session} first={name} onClose={onClose} />
  const row = session.roster.find(({ bookingId }) => bookingId === name.bookingId)
  if (!row) return null
  return (
    <BookingSheet
      session={session}
      row={row}
      onUndo={() => undo(session.id, row.bookingId)}
      onClose={onClose}
    />
  )
}
