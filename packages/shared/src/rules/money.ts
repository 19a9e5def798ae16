import currencyCodes from 'currency-codes'

/** ISO 4217's real currencies: its metals, funds and test codes start with X but for these. */
export const currencies = currencyCodes.data.filter(
  ({ code }) => !code.startsWith('X') || ['XAF', 'XCD', 'XOF', 'XPF'].includes(code),
)

const digitsByCode = new Map(currencies.map(({ code, digits }) => [code, digits]))

export const isCurrency = (code: string) => digitsByCode.has(code)

/** From ISO 4217, because `Intl` gives HUF, IDR and COP no decimals. */
export const currencyDigits = (currency: string) => digitsByCode.get(currency) ?? 2

const formats = new Map<string, Intl.NumberFormat>()

export function formatMoney(minor: number, currency: string): string {
  const digits = currencyDigits(currency)
  let format = formats.get(currency)
  if (!format) {
    format = new Intl.NumberFormat('en', {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    })
    formats.set(currency, format)
  }
  return format.format(minor / 10 ** digits)
}

/** An amount as a field shows it for editing: `12.50`. */
export function plainAmount(minor: number, currency: string): string {
  const digits = currencyDigits(currency)
  return (minor / 10 ** digits).toFixed(digits)
}

/**
 * Reads money as people write it: `12`, `£12.50`, `12,5 €`, `1,200.00`, `1.200,00`, `1 200`.
 * Gives nothing for text that could mean two amounts, such as `1.200` in pounds.
 */
export function parseMoney(typed: string, currency: string): number | undefined {
  const digits = currencyDigits(currency)
  const number = /^[^\d.,\-−]*([\d.,\s'’]+)(?:[^\d.,\-−kK]*|kr\.?|Kč|[A-Z]{3})$/.exec(
    typed.trim(),
  )?.[1]
  const bare = number?.replace(/[\s'’]/g, '')
  if (!bare || !/\d/.test(bare)) return undefined

  const readings = new Set<number>()
  for (const [group, point] of [
    [',', '.'],
    ['.', ','],
  ] as const) {
    const match = new RegExp(
      `^(\\d*|[1-9]\\d{0,2}(?:\\${group}\\d{3})+)(?:\\${point}(\\d*))?$`,
    ).exec(bare)
    if (!match) continue
    const [, units = '', typedFraction = ''] = match
    const fraction = typedFraction === '00' ? '' : typedFraction
    if (fraction.length > digits) continue
    readings.add(Number(units.replace(/\D/g, '') + fraction.padEnd(digits, '0')))
  }
  // One dot before three digits is as likely a slip after 12.50 as it is 12,500.
  const maybeASlip = digits === 2 && /^\d+\.\d{3}$/.test(bare)
  return readings.size === 1 && !maybeASlip ? [...readings][0] : undefined
}
