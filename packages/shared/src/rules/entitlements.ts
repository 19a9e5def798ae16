import type { Entitlement, Product, ProductKind, SessionSummary } from '../contract'
import { dateOf } from './time'
import { plural } from './words'

export const productKindNames: Record<ProductKind, string> = {
  pack: 'Pack',
  pass: 'Pass',
  membership: 'Membership',
}

type Terms = Pick<Entitlement, 'creditsLeft' | 'startsAt' | 'endsAt'>

export const endOfEntitlement = ({ endsAt }: Pick<Terms, 'endsAt'>) =>
  endsAt ? Date.parse(endsAt) : Number.MAX_SAFE_INTEGER

export function entitlementStatus(
  held: Pick<Terms, 'creditsLeft' | 'endsAt'>,
  now: number,
): Entitlement['status'] {
  if (held.creditsLeft === 0) return 'used'
  return now >= endOfEntitlement(held) ? 'expired' : 'active'
}

/** It goes by the session's date, so a pack bought at 18:05 pays for the 18:00 class. */
export const coversSession = (held: Terms, session: Pick<SessionSummary, 'start' | 'end'>) =>
  dateOf(held.startsAt) <= dateOf(session.end) &&
  entitlementStatus(held, Date.parse(session.start)) === 'active'

/** `10 credits · 90 days`, `Unlimited · no end date` */
export const describeProduct = ({ credits, validDays }: Pick<Product, 'credits' | 'validDays'>) =>
  `${credits ? plural(credits, 'credit') : 'Unlimited'} · ${validDays ? plural(validDays, 'day') : 'no end date'}`
