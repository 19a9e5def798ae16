import {
  cancellingReturnsCredit,
  formatMoney,
  givesNotice,
  paymentAfterMove,
  routes,
  sessionTitle,
  type BookingSummary,
  type SessionSummary,
} from '@business-day/shared'
import { useState } from 'react'
import { useMembership } from '@/api/account'
import { useWrite } from '@/api/hooks'
import { useNow } from '@/api/useNow'
import { Button } from '@/components/Button'
import { ListCard } from '@/components/Card'
import { Failure } from '@/components/Failure'
import { ListRow } from '@/components/ListRow'
import { Notice } from '@/components/Notice'
import { Sheet } from '@/components/Sheet'
import { showSnack } from '@/components/Snackbar'
import { useSheetWrite } from '@/components/useSheetWrite'

interface Props {
  booking: BookingSummary
  to: SessionSummary
  onMoved: () => void
  onClose: () => void
}

export function ConfirmMove({ booking, to, onMoved, onClose }: Props) {
  const { business } = useMembership()
  const now = useNow()
  const move = useWrite(routes.moveBooking)
  // The booking is read again after the move, and this must not redraw as "from B to B".
  const [from] = useState(booking.session)
  const repriced = paymentAfterMove(booking, from, to)
  const { finish, error } = useSheetWrite(onMoved)
  const send = () =>
    finish(move.mutateAsync({ params: { id: booking.id }, body: { sessionId: to.id } }), () =>
      showSnack(`${booking.customerName} is moved to ${sessionTitle(to)}`),
    )
  return (
    <Sheet title={`Move ${booking.customerName}?`} onClose={onClose}>
      <ListCard>
        <ListRow icon="exit-outline" title="From" detail={sessionTitle(from)} />
        <ListRow icon="enter-outline" title="To" detail={sessionTitle(to)} />
      </ListCard>
      {repriced ? (
        <Notice
          tone="warning"
          message={`The price becomes ${formatMoney(repriced.priceMinor, business.currency)}.`}
        />
      ) : (
        <Notice message="The booking keeps its code and how it is paid." />
      )}
      {booking.creditSpent &&
        givesNotice(to, now) &&
        !cancellingReturnsCredit(booking, from, now) && (
          <Notice
            tone="warning"
            message="After a late move, cancelling doesn’t return the credit."
          />
        )}
      <Failure error={error} />
      <Button label="Move booking" busy={move.isPending} onPress={send} />
    </Sheet>
  )
}
