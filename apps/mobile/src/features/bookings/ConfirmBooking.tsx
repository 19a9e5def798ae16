import {
  holdsPlace,
  routes,
  whyUnbookable,
  type Customer,
  type PaymentOption,
  type Reply,
  type SessionSummary,
} from '@business-day/shared'
import { useState } from 'react'
import { useMembership } from '@/api/account'
import { useRead, useWrite } from '@/api/hooks'
import { useNow } from '@/api/useNow'
import { Button } from '@/components/Button'
import { SectionTitle } from '@/components/Card'
import { Failure } from '@/components/Failure'
import { Notice } from '@/components/Notice'
import { RadioList } from '@/components/RadioList'
import { showSnack } from '@/components/Snackbar'
import { Stack } from '@/components/Stack'
import { Loaded } from '@/components/States'
import { useSheetWrite } from '@/components/useSheetWrite'
import { SellProduct } from '@/features/products/SellProduct'
import { useCheckInTap } from '@/features/sync'
import { doorIsOpen } from '@/features/today/standing'
import { describePayment } from './words'

interface Props {
  session: SessionSummary
  customer: Pick<Customer, 'id' | 'name'>
  onDone: () => void
}

const keyOf = (option: PaymentOption) => option.entitlement?.id ?? option.paidWith

/** The last step of a booking, inside a sheet: how it will be paid, and the buttons that make it. */
export function ConfirmBooking(props: Props) {
  const { session, customer } = props
  const [selling, setSelling] = useState(false)
  const preview = useRead(routes.previewBooking, {
    query: { sessionId: session.id, customerId: customer.id },
  })
  if (selling)
    return (
      <>
        <SectionTitle title="Sell a pack or pass" />
        <SellProduct
          customer={customer}
          // The new pack has to be on offer before Book can be tapped.
          onDone={() => void preview.refetch().then(() => setSelling(false))}
        />
        <Button kind="plain" label="Back to the booking" onPress={() => setSelling(false)} />
      </>
    )
  return (
    <Loaded read={preview}>
      {(data) => <Choices {...props} {...data} onSell={() => setSelling(true)} />}
    </Loaded>
  )
}

type ChoicesProps = Props & Reply<typeof routes.previewBooking> & { onSell: () => void }

function Choices({ session, customer, options, existing, onSell, onDone }: ChoicesProps) {
  const { business } = useMembership()
  const now = useNow()
  const checkIn = useCheckInTap()
  const book = useWrite(routes.createBooking)
  const { finish, error } = useSheetWrite(onDone)
  const [chosenKey, setChosenKey] = useState<string>()
  const [arriving, setArriving] = useState(false)
  const chosen = options.find((option) => keyOf(option) === chosenKey) ?? options[0]
  const open = doorIsOpen(session, now)

  function admit(bookingId: string) {
    onDone()
    void checkIn(session.id, bookingId)
  }

  // It names the option on screen, so nobody is charged in a way that the desk didn't see.
  function send(andCheckIn: boolean) {
    setArriving(andCheckIn)
    const paying = { paidWith: chosen?.paidWith, entitlementId: chosen?.entitlement?.id }
    const body = { sessionId: session.id, customerId: customer.id, ...paying }
    finish(book.mutateAsync({ body }), ({ id }) =>
      andCheckIn ? checkIn(session.id, id) : showSnack(`${customer.name} is booked`),
    )
  }

  if (existing && holdsPlace(existing.status)) {
    const isIn = existing.status === 'checkedIn'
    return (
      <>
        <Notice
          message={`${customer.name} is already ${isIn ? 'in' : 'booked on this session'}.`}
        />
        {open && !isIn && <Button label="Check in" onPress={() => admit(existing.id)} />}
      </>
    )
  }

  const closed = book.error?.code === 'full' ? book.error : whyUnbookable(session, now)
  if (closed && !book.isPending)
    return (
      <>
        <Notice tone="warning" message={closed.message} />
        {closed.code === 'full' && <JoinInstead {...{ session, customer, onDone }} />}
      </>
    )

  return (
    <>
      {existing ? (
        <Notice message="Marked as a no-show. Booking gives their place back at no extra cost." />
      ) : (
        <>
          <SectionTitle title="Paid with">
            <Button kind="plain" icon="add" label="Sell a pack" onPress={onSell} />
          </SectionTitle>
          <RadioList
            label="Paid with"
            value={chosen && keyOf(chosen)}
            onChange={setChosenKey}
            options={options.map((option) => ({
              value: keyOf(option),
              ...describePayment(option, business.currency),
            }))}
          />
        </>
      )}
      <Failure error={error} />
      <Stack gap="sm">
        {open && (
          <Button
            label="Book and check in"
            busy={book.isPending && arriving}
            disabled={book.isPending}
            onPress={() => send(true)}
          />
        )}
        <Button
          label="Book"
          kind={open ? 'outline' : 'primary'}
          busy={book.isPending && !arriving}
          disabled={book.isPending}
          onPress={() => send(false)}
        />
      </Stack>
    </>
  )
}

/** For when the last place goes while the sheet is open. */
function JoinInstead({ session, customer, onDone }: Props) {
  const join = useWrite(routes.joinWaitingList)
  const { finish, error } = useSheetWrite(onDone)
  const send = () =>
    finish(
      join.mutateAsync({ params: { id: session.id }, body: { customerId: customer.id } }),
      () => showSnack(`${customer.name} is on the waiting list`),
    )
  return (
    <>
      <Failure error={error} />
      <Button label="Add to waiting list" busy={join.isPending} onPress={send} />
    </>
  )
}
