import type {
  Booking,
  Entitlement,
  PaymentChoice,
  PaymentOption,
  SessionSummary,
} from '../contract'
import { coversSession, endOfEntitlement } from './entitlements'

type PricedSession = Pick<SessionSummary, 'start' | 'end' | 'priceMinor'>

const FREE: PaymentOption = { paidWith: 'free', entitlement: null, priceMinor: 0 }

const atListPrice = ({ priceMinor }: Pick<SessionSummary, 'priceMinor'>): PaymentOption =>
  priceMinor === 0 ? FREE : { paidWith: 'payment', entitlement: null, priceMinor }

/**
 * Every way to pay for a place, best for the customer first: a pass or membership, the pack that
 * ends soonest, then the session's price. Giving a priced place away is never the default.
 */
export function paymentOptions(
  session: PricedSession,
  held: Entitlement[],
  { mayBookFree = false } = {},
): PaymentOption[] {
  const covering = held
    .filter((entitlement) => coversSession(entitlement, session))
    .sort(
      (a, b) =>
        Number(a.kind === 'pack') - Number(b.kind === 'pack') ||
        endOfEntitlement(a) - endOfEntitlement(b) ||
        // Finish an opened pack before starting another.
        (a.creditsLeft ?? 0) - (b.creditsLeft ?? 0),
    )
    .map((entitlement): PaymentOption => ({
      paidWith: entitlement.kind === 'pack' ? 'pack' : 'pass',
      entitlement,
      priceMinor: 0,
    }))
  return [...covering, atListPrice(session), ...(mayBookFree && session.priceMinor ? [FREE] : [])]
}

export const defaultPayment = (session: PricedSession, held: Entitlement[]): PaymentOption =>
  paymentOptions(session, held)[0] ?? atListPrice(session)

/** The best option that fits what was asked for. Paying a price of 0 is booking for free. */
export function choosePayment(
  session: PricedSession,
  held: Entitlement[],
  { paidWith, entitlementId }: PaymentChoice,
): PaymentOption | undefined {
  const wanted = paidWith === 'payment' ? atListPrice(session).paidWith : paidWith
  return paymentOptions(session, held, { mayBookFree: true }).find(
    (option) =>
      (!wanted || option.paidWith === wanted) &&
      (!entitlementId || option.entitlement?.id === entitlementId),
  )
}

type Charge = Pick<Booking, 'paidWith' | 'priceMinor' | 'status'> & { paidAt: unknown }

/** What is still to pay for a booking. A no-show owes it too. */
export const amountOwed = ({ paidWith, priceMinor, paidAt, status }: Charge) =>
  paidWith === 'payment' && !paidAt && status !== 'cancelled' ? priceMinor : 0

/**
 * A booking that has cost nothing so far takes the price of the session it moves to. Otherwise a
 * free taster could be moved into any class. Credits, passes, payments and gifts stay as they are.
 */
export function paymentAfterMove(
  booking: Omit<Charge, 'status'>,
  from: Pick<SessionSummary, 'priceMinor'>,
  to: Pick<SessionSummary, 'priceMinor'>,
): PaymentOption | undefined {
  const unpaid = booking.paidWith === 'payment' && !booking.paidAt
  const wasFreeToAll = booking.paidWith === 'free' && from.priceMinor === 0
  return (unpaid || wasFreeToAll) && from.priceMinor !== to.priceMinor ? atListPrice(to) : undefined
}
