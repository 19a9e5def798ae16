import { expect, test } from 'vitest'
import { sameFigure } from './currency-change'

test.each([
  [1250, 'GBP', 'EUR', 1250],
  [1250, 'GBP', 'JPY', 13],
  [1500, 'JPY', 'USD', 150_000],
  [1250, 'GBP', 'KWD', 12_500],
  [20, 'GBP', 'JPY', 1],
  [0, 'GBP', 'JPY', 0],
])('%i minor units of %s keep their figure in %s', (minor, from, to, expected) =>
  expect(sameFigure(minor, from, to)).toBe(expected),
)
