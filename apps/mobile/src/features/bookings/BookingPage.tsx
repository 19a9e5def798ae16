import { Button } from '@/components/Button'
import { BookingCode } from '@/features/booking-link/BookingCode'
import { BookingHistory } from './BookingHistory'
import { CancelBooking } from './CancelBooking'

export type BookingPageName = 'cancel' | 'code' | 'history'

interface Props {
  page: BookingPageName
  bookingId: string
  onBack: () => void
  onCancelled: () => void
}

/** What a booking's menu gives way to, inside the same sheet. */
export function BookingPage({ page, bookingId, onBack, onCancelled }: Props) {
  return (
    <>
      {page === 'cancel' && <CancelBooking bookingId={bookingId} onCancelled={onCancelled} />}
      {page === 'code' && <BookingCode bookingId={bookingId} />}
      {page === 'history' && <BookingHistory bookingId={bookingId} />}
      <Button kind="outline" label={page === 'cancel' ? 'Keep booking' : 'Back'} onPress={onBack} />
    </>
  )
}
