import { routes } from '@business-day/shared'
import { useRead, useWrite } from '@/api/hooks'
import { Button } from '@/components/Button'
import { Failure } from '@/components/Failure'
import { Notice } from '@/components/Notice'
import { showSnack } from '@/components/Snackbar'
import { Loaded } from '@/components/States'
import { useSheetWrite } from '@/components/useSheetWrite'

interface Props {
  bookingId: string
  onCancelled: () => void
}

/** Says what cancelling does to the credit or the money, and then does it. It goes inside a sheet. */
export function CancelBooking({ bookingId, onCancelled }: Props) {
  const params = { id: bookingId }
  // The notice can run out while the question is on screen.
  const summary = useRead(routes.bookingSummary, { params }, { refetchInterval: 15_000 })
  const cancel = useWrite(routes.cancelBooking)
  const { finish, error } = useSheetWrite(onCancelled)
  return (
    <Loaded read={summary}>
      {({ customerName, creditSpent, cancelling }) => (
        <>
          <Notice
            tone={cancelling.returnsCredit ? 'good' : creditSpent ? 'warning' : 'quiet'}
            message={cancelling.message}
          />
          <Failure error={error} />
          <Button
            kind="danger"
            label="Cancel booking"
            busy={cancel.isPending}
            onPress={() =>
              finish(cancel.mutateAsync({ params }), (after) => {
                const credit = after.creditSpent ? ' Credit not returned.' : ' Credit returned.'
                showSnack(`${customerName}’s booking is cancelled.${creditSpent ? credit : ''}`)
              })
            }
          />
        </>
      )}
    </Loaded>
  )
}
