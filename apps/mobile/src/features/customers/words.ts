import { formatDate, plural, type Entitlement } from '@business-day/shared'

/** `4 credits left · until 31 Mar 2027` */
export const describeHolding = (credits: number | null, lastDay: string | null) =>
  [
    credits === null ? 'Unlimited' : `${plural(credits, 'credit')} left`,
    lastDay ? `until ${formatDate(lastDay)}` : 'no end date',
  ].join(' · ')

const activeAmong = (held: Entitlement[]) => held.filter(({ status }) => status === 'active')

export const creditsLeft = (held: Entitlement[]) =>
  activeAmong(held).reduce((sum, { creditsLeft: credits }) => sum + (credits ?? 0), 0)

export function membershipStatus(held: Entitlement[]): string {
  const memberships = held.filter(({ kind }) => kind === 'membership')
  const lastDays = activeAmong(memberships).map(({ lastDay }) => lastDay)
  if (lastDays.length === 0) return memberships.length > 0 ? 'Membership expired' : 'No membership'
  const latest = lastDays.includes(null) ? null : lastDays.sort().at(-1)
  return latest ? `Member until ${formatDate(latest)}` : 'Member'
}
