import {
  formatMoney,
  routes,
  whyNoShowsWait,
  type RosterRow,
  type SessionSummary,
} from '@business-day/shared'
import { router, type Href } from 'expo-router'
import { useMembership } from '@/api/account'
import { useWrite } from '@/api/hooks'
import { useNow } from '@/api/useNow'
import { ListCard } from '@/components/Card'
import { Failure } from '@/components/Failure'
import type { IconName } from '@/components/Icon'
import { ListRow } from '@/components/ListRow'
import { showSnack } from '@/components/Snackbar'
import { useSheetWrite } from '@/components/useSheetWrite'
import { useCheckInTap } from '@/features/sync'
import { doorIsOpen } from '@/features/today/standing'
import { confirm } from '@/platform/dialogs'
import type { BookingPageName } from './BookingPage'

export interface BookingProps {
  session: SessionSummary
  row: RosterRow
  /** Takes the check-in back through the queue, so it works offline. */
  onUndo: () => unknown
  onClose: () => void
}

type Props = BookingProps & { onOpen: (page: BookingPageName) => void }

/** What this user can do with this booking now. */
export function BookingActions({ session, row, onUndo, onOpen, onClose }: Props) {
  const { business, may } = useMembership()
  const now = useNow()
  const checkIn = useCheckInTap()
  const noShow = useWrite(routes.markNoShow)
  const reverse = useWrite(routes.reverseNoShow)
  const paid = useWrite(routes.markPaid)
  const { finish, error } = useSheetWrite(onClose)
  const busy = noShow.isPending || reverse.isPending || paid.isPending

  const { bookingId, customerId, name, status } = row
  const input = { params: { id: bookingId } }
  const toCome = status === 'booked'
  const atDesk = may('book')
  const owed = atDesk && row.toPayMinor > 0 && formatMoney(row.toPayMinor, business.currency)

  const send = (write: Promise<unknown>, message: string) => finish(write, () => showSnack(message))

  // Nothing takes a payment back, so this one asks first.
  async function markPaid() {
    const question = { title: `Has ${name} paid ${owed}?`, message: 'This can’t be undone.' }
    if (await confirm({ ...question, yes: 'Mark paid', no: 'Not yet' }))
      send(paid.mutateAsync(input), `${name} has paid ${owed}`)
  }

  const leaveFor = (href: Href) => () => {
    onClose()
    router.push(href)
  }

  const action = (title: string, icon: IconName, onPress: () => void, danger = false) => (
    <ListRow key={title} {...{ title, icon, onPress, danger }} disabled={busy} />
  )

  return (
    <>
      <Failure error={error} />
      <ListCard>
        {status === 'checkedIn' &&
          action('Undo check-in', 'arrow-undo-outline', () => {
            onUndo()
            onClose()
          })}
        {(toCome || status === 'noShow') &&
          doorIsOpen(session, now) &&
          action('Check in', 'checkmark-circle-outline', () => {
            onClose()
            void checkIn(session.id, bookingId)
          })}
        {owed && action(`Mark ${owed} paid`, 'cash-outline', () => void markPaid())}
        {owed &&
          business.paymentsEnabled &&
          action(
            'Request payment',
            'card-outline',
            leaveFor(`/payments/new?customerId=${customerId}&bookingId=${bookingId}`),
          )}
        {toCome &&
          !whyNoShowsWait(session, now) &&
          action('Mark no-show', 'person-remove-outline', () =>
            send(noShow.mutateAsync(input), `${name} is marked as a no-show`),
          )}
        {status === 'noShow' &&
          action('Reverse no-show', 'person-add-outline', () =>
            send(reverse.mutateAsync(input), `${name} has their place back`),
          )}
        {atDesk &&
          toCome &&
          action('Move booking', 'swap-horizontal', leaveFor(`/bookings/${bookingId}/move`))}
        {atDesk &&
          toCome &&
          action('Cancel booking', 'close-circle-outline', () => onOpen('cancel'), true)}
      </ListCard>
      <ListCard>
        {atDesk &&
          status !== 'cancelled' &&
          action('Show code', 'qr-code-outline', () => onOpen('code'))}
        {action('History', 'time-outline', () => onOpen('history'))}
        {may('customers') &&
          action('Open customer', 'person-outline', leaveFor(`/customers/${customerId}`))}
      </ListCard>
    </>
  )
}
