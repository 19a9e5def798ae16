import { formatMoney, plural, type RosterRow } from '@business-day/shared'

export interface Flag {
  label: string
  /** A warning is something to settle before the person goes in. */
  tone: 'warning' | 'quiet'
}

export const isWarning = ({ tone }: Flag) => tone === 'warning'

function howPaid({ paidWith, productKind, creditsLeft, toPayMinor }: RosterRow) {
  if (paidWith === 'free') return 'Free'
  if (paidWith === 'payment') return toPayMinor > 0 ? undefined : 'Paid'
  if (paidWith === 'pass') return productKind === 'membership' ? 'Membership' : 'Pass'
  if (creditsLeft === null) return 'Pack'
  return creditsLeft === 0 ? 'Pack · last credit' : `Pack · ${creditsLeft} left`
}

function unsigned([first, ...others]: string[]) {
  if (!first) return undefined
  return `${others.length > 0 ? plural(others.length + 1, 'form') : first} unsigned`
}

/** What the desk must know about a booking at a glance, most pressing first. */
export function flagsOf(row: RosterRow, currency: string): Flag[] {
  const flags = (tone: Flag['tone'], ...labels: (string | false | undefined)[]) =>
    labels.flatMap((label) => (label ? [{ label, tone }] : []))
  return [
    ...flags(
      'warning',
      row.toPayMinor > 0 && `To pay ${formatMoney(row.toPayMinor, currency)}`,
      unsigned(row.unsignedForms),
    ),
    ...flags('quiet', row.firstVisit && 'First visit', row.note && `“${row.note}”`, howPaid(row)),
  ]
}
