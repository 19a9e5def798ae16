import { sessionTitle, type CustomerSummary, type SessionSummary } from '@business-day/shared'
import { useState } from 'react'
import { Avatar } from '@/components/Avatar'
import { Button } from '@/components/Button'
import { ListCard } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { Sheet } from '@/components/Sheet'
import { CustomerSearch } from '@/features/customers/CustomerSearch'
import { ConfirmBooking } from './ConfirmBooking'

interface Props {
  session: SessionSummary
  onClose: () => void
}

/** A booking or a walk-in: find or add the customer, see how it is paid, and book. */
export function AddBookingSheet({ session, onClose }: Props) {
  const [customer, setCustomer] = useState<CustomerSummary>()
  return (
    <Sheet
      title="Add booking"
      subtitle={`${sessionTitle(session)} · ${session.placesLeft} left`}
      tall={!customer}
      onClose={onClose}
    >
      {customer ? (
        <>
          <ListCard>
            <ListRow
              leading={<Avatar name={customer.name} />}
              title={customer.name}
              detail={customer.email ?? customer.phone ?? undefined}
              trailing={
                <Button
                  kind="plain"
                  label="Change"
                  aria-label="Change customer"
                  onPress={() => setCustomer(undefined)}
                />
              }
            />
          </ListCard>
          <ConfirmBooking session={session} customer={customer} onDone={onClose} />
        </>
      ) : (
        <CustomerSearch onPick={setCustomer} />
      )}
    </Sheet>
  )
}
