import {
  formatDate,
  formatMoney,
  plural,
  productKindNames,
  type PaymentOption,
} from '@business-day/shared'

/** A way of paying, as the desk chooses it. */
export function describePayment(
  { paidWith, entitlement, priceMinor }: PaymentOption,
  currency: string,
): { label: string; detail: string } {
  if (entitlement) {
    const { name, kind, creditsLeft, lastDay } = entitlement
    const uses =
      creditsLeft === null
        ? productKindNames[kind]
        : creditsLeft === 1
          ? 'Uses the last credit'
          : `Uses 1 of ${plural(creditsLeft, 'credit')}`
    return { label: name, detail: lastDay ? `${uses} · until ${formatDate(lastDay)}` : uses }
  }
  return paidWith === 'free'
    ? { label: 'Free', detail: 'Nothing to pay' }
    : {
        label: `Pay ${formatMoney(priceMinor, currency)}`,
        detail: 'Shown as “To pay” until it is paid',
      }
}
