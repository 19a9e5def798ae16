const ones = 'one two three four five six seven eight nine'.split(' ')
const teens =
  'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(' ')
const tens = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ')

const values = new Map([
  ['a', 1],
  ['an', 1],
  ...[...ones, ...teens].map((word, at) => [word, at + 1] as const),
  ...tens.map((word, at) => [word, (at + 2) * 10] as const),
])

/** Pattern sources for numbers in words. */
export const TWO_DIGIT_WORDS = `(?:(?:${tens.join('|')})(?:[ -]?(?:${ones.join('|')}))?|${teens.join('|')})`
const UNDER_100 = `(?:${TWO_DIGIT_WORDS}|${ones.join('|')})`
const UNDER_1000 = `(?:(?:a|${UNDER_100})[ -]hundred(?:(?: and)?[ -]${UNDER_100})?|${UNDER_100})`
export const NUMBER_WORDS = `(?:(?:a|${UNDER_1000})[ -]thousand(?:(?: and)?[ -]${UNDER_1000})?|${UNDER_1000})`

const numberWord = new RegExp(
  `hundred|thousand|${[...teens, ...tens, ...ones].join('|')}|\\ban?\\b`,
  'g',
)

/** Reads `90`, `1.5`, `1,5`, `an` or `a hundred and twenty`. */
export function numberOf(text: string): number {
  if (/\d/.test(text)) return Number(text.replace(',', '.'))
  let thousands = 0
  let rest = 0
  for (const word of text.toLowerCase().match(numberWord) ?? []) {
    if (word === 'thousand') [thousands, rest] = [rest * 1000, 0]
    else if (word === 'hundred') rest *= 100
    else rest += values.get(word) ?? 0
  }
  return thousands + rest
}
