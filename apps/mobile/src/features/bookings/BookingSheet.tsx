import { sessionTitle } from '@business-day/shared'
import { useState } from 'react'
import { useMembership } from '@/api/account'
import { Notice } from '@/components/Notice'
import { Pill } from '@/components/Pill'
import { Sheet } from '@/components/Sheet'
import { Stack } from '@/components/Stack'
import { flagsOf } from '@/features/session/flags'
import { BookingActions, type BookingProps } from './BookingActions'
import { BookingPage, type BookingPageName } from './BookingPage'
import { StatusPill } from './StatusPill'

const titles: Record<BookingPageName, string> = {
  cancel: 'Cancel this booking?',
  code: 'Booking code',
  history: 'History',
}

/** A roster row's menu. Its pages swap inside the one sheet. */
export function BookingSheet(props: BookingProps) {
  const { session, row, onClose } = props
  const { business } = useMembership()
  const [page, setPage] = useState<BookingPageName>()
  const { bookingId, name, note } = row
  return (
    <Sheet
      title={page ? titles[page] : name}
      subtitle={page ? `${name} · ${sessionTitle(session)}` : sessionTitle(session)}
      onClose={onClose}
    >
      {page ? (
        <BookingPage
          page={page}
          bookingId={bookingId}
          onBack={() => setPage(undefined)}
          onCancelled={onClose}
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
