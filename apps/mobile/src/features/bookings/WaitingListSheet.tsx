import {
  plural,
  routes,
  sessionTitle,
  whyNoWaiting,
  whyUnbookable,
  type CustomerSummary,
  type SessionSummary,
  type WaitingEntry,
} from '@business-day/shared'
import { useState } from 'react'
import { useMembership } from '@/api/account'
import { useRead, useWrite } from '@/api/hooks'
import { useNow } from '@/api/useNow'
import { Button, IconButton } from '@/components/Button'
import { ListCard } from '@/components/Card'
import { Failure } from '@/components/Failure'
import { ListRow } from '@/components/ListRow'
import { Notice } from '@/components/Notice'
import { Sheet } from '@/components/Sheet'
import { showSnack } from '@/components/Snackbar'
import { Stack } from '@/components/Stack'
import { Empty, Loaded } from '@/components/States'
import { useSheetWrite } from '@/components/useSheetWrite'
import { CustomerSearch } from '@/features/customers/CustomerSearch'
import { confirm } from '@/platform/dialogs'
import { describePayment } from './words'

interface Props {
  session: SessionSummary
  onClose: () => void
}

export function WaitingListSheet({ session, onClose }: Props) {
  const { business } = useMembership()
  const now = useNow()
  const params = { id: session.id }
  const list = useRead(routes.waitingList, { params }, { refetchInterval: 10_000 })
  const join = useWrite(routes.joinWaitingList)
  const leave = useWrite(routes.leaveWaitingList)
  const book = useWrite(routes.bookFromWaitingList)
  const [adding, setAdding] = useState(false)
  // Closing keeps the next person's Book from sliding under the same finger.
  const booking = useSheetWrite(onClose)
  const editing = useSheetWrite(() => setAdding(false))
  const closed = whyUnbookable(session, now)
  const cantWait = whyNoWaiting(session, now)

  function add({ id, name }: CustomerSummary) {
    if (join.isPending) return
    editing.finish(join.mutateAsync({ params, body: { customerId: id } }), () =>
      showSnack(`${name} is on the waiting list`),
    )
  }

  const bookNow = ({ id, name }: WaitingEntry) =>
    booking.finish(book.mutateAsync({ params: { id } }), () => showSnack(`${name} is booked`))

  async function remove({ id, name }: WaitingEntry) {
    const question = { title: `Remove ${name}?`, message: 'They lose their place in the list.' }
    if (await confirm({ ...question, yes: 'Remove', no: 'Keep', destructive: true }))
      editing.finish(leave.mutateAsync({ params: { id } }), () =>
        showSnack(`${name} is off the waiting list`),
      )
  }

  const row = (entry: WaitingEntry, index: number) => (
    <ListRow
      key={entry.id}
      title={`${index + 1}. ${entry.name}`}
      detail={describePayment(entry.wouldPay, business.currency).label}
      trailing={
        <Stack row gap="none">
          {!closed && (
            <Button
              label="Book"
              aria-label={`Book ${entry.name}`}
              kind={index === 0 ? 'primary' : 'outline'}
              disabled={book.isPending}
              onPress={() => bookNow(entry)}
            />
          )}
          <IconButton
            icon="trash-outline"
            label={`Remove ${entry.name}`}
            onPress={() => remove(entry)}
          />
        </Stack>
      }
    />
  )

  return (
    <Sheet
      title={adding ? 'Add to waiting list' : 'Waiting list'}
      subtitle={sessionTitle(session)}
      tall={adding}
      onClose={adding ? () => setAdding(false) : onClose}
    >
      <Failure error={editing.error ?? booking.error} />
      {adding ? (
        <CustomerSearch onPick={add} />
      ) : (
        <>
          {closed ? (
            <Notice message={closed.message} />
          ) : (
            <Notice tone="good" message={`${plural(session.placesLeft, 'place')} left.`} />
          )}
          <Loaded read={list}>
            {({ items }) =>
              items.length > 0 ? (
                <ListCard>{items.map(row)}</ListCard>
              ) : (
                <Empty
                  icon="hourglass-outline"
                  title="Nobody is waiting"
                  hint={cantWait ? undefined : 'Add someone, and book them when a place opens.'}
                />
              )
            }
          </Loaded>
          {!cantWait && (
            <Button kind="outline" icon="add" label="Add someone" onPress={() => setAdding(true)} />
          )}
        </>
      )}
    </Sheet>
  )
}
