import { expect, test } from 'vitest'
import { currencyDigits, formatMoney, parseMoney } from './money'

test.each([
  ['12', 'GBP', 1200],
  ['£12.50', 'GBP', 1250],
  ['12,5 €', 'EUR', 1250],
  ['.5', 'USD', 50],
  ['1,200', 'USD', 120000],
  ['1,200.50', 'USD', 120050],
  ['1.200,50', 'EUR', 120050],
  ['1 200 kr', 'SEK', 120000],
  ['¥10,000', 'JPY', 10000],
  ['10.000', 'JPY', 10000],
  ['0.250', 'KWD', 250],
])('%s in %s is read as %i', (typed, currency, minor) => {
  expect(parseMoney(typed, currency)).toBe(minor)
})

test.each([
  ['12.500', 'GBP'],
  ['1,200', 'KWD'],
  ['12.5', 'JPY'],
  ['-5', 'GBP'],
  ['5k', 'GBP'],
  ['1.2.3', 'GBP'],
  ['twelve', 'GBP'],
])('%s in %s is refused rather than guessed', (typed, currency) => {
  expect(parseMoney(typed, currency)).toBeUndefined()
})

test('decimal places follow ISO 4217', () => {
  expect(['HUF', 'IDR', 'COP', 'JPY', 'KWD'].map(currencyDigits)).toEqual([2, 2, 2, 0, 3])
  expect(formatMoney(10000, 'JPY')).toBe('¥10,000')
  expect(formatMoney(1400, 'GBP')).toBe('£14.00')
})
