import { currencies, currencyDigits, parseMoney } from '@business-day/shared'
import { remembering } from '../../core/remembering'
import { LETTERS, pattern, WORD_END, WORD_START, type Reader } from './mentions'
import { NUMBER_WORDS, numberOf, TWO_DIGIT_WORDS } from './numbers'

const dollars = currencies
  .filter(({ currency }) => /dollar|peso/i.test(currency))
  .map(({ code }) => code)

/** How people write a currency, and the currencies that each way can mean. */
const signs: [written: string, codes: string[]][] = [
  ['£|pounds?|quid', ['GBP', 'EGP', 'GIP']],
  ['€|euros?', ['EUR']],
  ['US\\$', ['USD']],
  ['AU?\\$', ['AUD']],
  ['CA?\\$', ['CAD']],
  ['NZ\\$', ['NZD']],
  ['R\\$|reais', ['BRL']],
  ['\\$|dollars?|bucks|pesos', dollars],
  ['[¥￥円]|yen|yuan', ['JPY', 'CNY']],
  ['₹|rs\\.?|rupees', ['INR', 'PKR', 'LKR', 'NPR']],
  ['₩', ['KRW']],
  ['kr|kronor|kroner', ['SEK', 'NOK', 'DKK', 'ISK']],
  ['zł|zloty', ['PLN']],
  ['kč', ['CZK']],
  ['francs', ['CHF']],
  ['rand', ['ZAR']],
]

// Other codes, such as ALL and TRY, are also words.
const plainCodes = 'GBP EUR USD AUD CAD NZD JPY CHF SEK NOK DKK PLN CZK INR ZAR AED SGD'.split(' ')

const START = String.raw`${WORD_START}(?<!\d[.,:])`
const FIGURE = String.raw`(?:[1-9]\d{0,2}(?: 000| [1-9]00)(?!\d| ?(?:min|m\b))|\d(?:[\d.,'’]{0,14}\d)?)`
const NOT_MORE_DIGITS = String.raw`(?![.,'’]?\d)`
/** What follows a number that is finished, and isn't counting something else. */
const THEN_STOP = String.raw`(?=$|[.,;!)](?!\d)|\n| (?:each|per|pp|a|an|for|and|or|[-–])${WORD_END})`

const isAlsoAClockTime = (figure = '') => /^([01]?\d|2[0-3])\.[0-5]\d$/.test(figure)

const remembered = remembering<Reader[]>(20)

/** Readers of amounts in minor units. An amount in another currency reads as NaN. */
export const amountReaders = (currency: string) => remembered(currency, () => readersFor(currency))

function readersFor(currency: string): Reader[] {
  const unit = 10 ** currencyDigits(currency)
  const codes = [...new Set([...plainCodes, currency])]
  const SIGN = `(?:${[...signs.map(([written]) => written), ...codes].join('|')})`
  const ours = new RegExp(
    `^(?:${[currency, ...signs.filter(([, meant]) => meant.includes(currency)).map(([written]) => written)].join('|')})$`,
    'i',
  )

  function amount({
    sign,
    figure,
    words,
    cents,
    thousands,
  }: Record<string, string | undefined>): number {
    if ((sign && !ours.test(sign)) || thousands || (cents && unit !== 100)) return NaN
    const whole = figure ? (parseMoney(figure, currency) ?? NaN) : numberOf(words ?? '') * unit
    return whole + numberOf(cents ?? '0')
  }

  return [
    {
      // 12€50
      pattern: pattern`${START}(?<figure>\d{1,4})(?<sign>€)(?<cents>\d\d)${WORD_END}`,
      read: amount,
    },
    {
      // £12.50, CHF 30. In "12 € 60 min" the sign belongs to the number before it, as a word always does.
      pattern: pattern`(?<![${LETTERS}](?=[${LETTERS}]))(?!(?<=\d ?)${SIGN} |(?!${codes.join('|')})[a-z]{3})(?<sign>${SIGN}) ?(?<figure>${FIGURE})${NOT_MORE_DIGITS}(?<thousands>k\b)?`,
      read: amount,
    },
    {
      // 12,50 €, twelve pounds fifty
      pattern: pattern`${START}(?:(?<figure>${FIGURE})|(?<words>${NUMBER_WORDS}|a(?= (?:pound|quid|euro|dollar))))[ -]?(?<sign>${SIGN})
        (?:(?: and)? (?<cents>\d\d|${TWO_DIGIT_WORDS})(?: ?(?:p|pence|cents)|${THEN_STOP}))?${WORD_END}`,
      read: amount,
    },
    {
      pattern: pattern`${WORD_START}(?:a )?(?<note>fiver|tenner)${WORD_END}`,
      read: ({ note = '' }) => (/five/i.test(note) ? 5 : 10) * unit,
    },
    {
      pattern: pattern`${START}(?<cents>\d\d|${TWO_DIGIT_WORDS})(?:p| pence)${WORD_END}`,
      read: ({ cents }) => amount({ sign: '£', cents }),
    },
    {
      // With no currency, only the words around it make a number a price.
      pattern: pattern`${START}(?:(?<figure>${FIGURE})|(?<words>${NUMBER_WORDS})(?: (?<cents>${TWO_DIGIT_WORDS}))?)(?:${THEN_STOP}|(?=pp\b))`,
      read(parts, { before, after }) {
        const isNamed =
          /\b(price[ds]?|costs?|costing|charge|charging|fee)( is| of| at|:)? ?$/i.test(before)
        const hasCents = /[.,]\d\d$/.test(parts.figure ?? '')
        const isPerHead =
          /^ ?(pp|per (person|head)|a head)\b/i.test(after) ||
          (hasCents && /^ (each|per|a (class|session))\b/i.test(after))
        const isCount = /\b(max\w*|limit\w*|up to|at|ages?|aged)\W*$/i.test(before)
        // 32.50 by itself is a price, but 16.50 could be a time of day.
        const standsAlone = hasCents && !before && !after && !isAlsoAClockTime(parts.figure)
        return isNamed || standsAlone || (isPerHead && !isCount) ? amount(parts) : undefined
      },
    },
  ]
}
