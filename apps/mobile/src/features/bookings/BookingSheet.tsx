import { sessionTitle } from '@business-day/shared'
import { useState } from 'react'
import { useMembership } from '@/api/account'
import { Button } from '@/components/Button'
import { Notice } from '@/components/Notice'
import { Pill } from '@/components/Pill'
import { Sheet } from '@/components/Sheet'
import { Stack } from '@/components/Stack'
import { BookingCode } from '@/features/booking-link/BookingCode'
import { flagsOf } from '@/features/session/flags'
import { BookingActions, type BookingPage, type BookingProps } from './BookingActions'
import { BookingHistory } from './BookingHistory'
import { CancelBooking } from './CancelBooking'
import { StatusPill } from './StatusPill'

const titles: Record<BookingPage, string> = {
  cancel: 'Cancel this booking?',
  code: 'Booking code',
  history: 'History',
}

/** A roster row's menu. Its pages swap inside the one sheet. */
export function BookingSheet(props: BookingProps) {
  const { session, row, onClose } = props
  const { business } = useMembership()
  const [page, setPage] = useState<BookingPage>()
  const { bookingId, name, note } = row
  return (
    <Sheet
      title={page ? titles[page] : name}
      subtitle={page ? `${name} · ${sessionTitle(session)}` : sessionTitle(session)}
      onClose={onClose}
    >
      {page === 'cancel' && <CancelBooking bookingId={bookingId} onCancelled={onClose} />}
      {page === 'code' && <BookingCode bookingId={bookingId} />}
      {page === 'history' && <BookingHistory bookingId={bookingId} />}
      {page ? (
        <Button
          kind="outline"
          label={page === 'cancel' ? 'Keep booking' : 'Back'}
          onPress={() => setPage(undefined)}
        />
      ) : (
        <>
          <Stack row wrap gap="sm">
            <StatusPill {...row} />
            {flagsOf({ ...row, note: '' }, business.currency).map((flag) => (
              <Pill key={flag.label} {...flag} />
            ))}
          </Stack>
          {note ? <Notice icon="document-text-outline" message={note} /> : null}
          <BookingActions {...props} onOpen={setPage} />
        </>
      )}
    </Sheet>
  )
}
