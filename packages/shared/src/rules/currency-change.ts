import { currencyDigits } from './money'

/** The same figure in another currency's minor units: 12.50 stays 12.50, or becomes 13 in yen. */
export function sameFigure(minor: number, from: string, to: string): number {
  const converted = Math.round((minor * 10 ** currencyDigits(to)) / 10 ** currencyDigits(from))
  // Rounding must not make a priced thing free.
  return minor > 0 ? Math.max(converted, 1) : 0
}
