import { activityInput, limits } from '@business-day/shared'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { draftActivity } from './draft'

const _ = undefined

test.each([
  ['an hour and a half', 90],
  ['90min', 90],
  ['1h15', 75],
  ['1.5 hours', 90],
  ['1½ hrs', 90],
  ['1 1/2 hours', 90],
  ['half an hour', 30],
  ['three quarters of an hour', 45],
  ['forty-five minutes', 45],
  ['two and a half hours', 150],
  ['1 hr 20 mins', 80],
  ['one hour fifteen', 75],
  ['hour-long', 60],
  ['45m', 45],
  ['1h30m', 90],
  ['lasts 1:30', 90],
  ['an hour and 15 minutes', 75],
  ['1 hour 12 people', 60],
  ['1 hour 15 pounds', 60],
  ['Tuesdays 6-7.30pm', 90],
  ['18:00–19:15', 75],
  ['11 to 1pm', 120],
  ['at 6:30pm for 50 mins', 50],
  ['at 18h30', _],
  ['at 7.45', _],
  ['open 9am-5pm', _],
  ['ages 8-12', _],
  ['max 15 people', _],
  ['in the 25m pool', _],
  ['45-60 minutes', _],
  ['30 or 60 min', _],
  ['30 min or 1 hour', _],
  ['48 hours', _],
  ['60 min, arrive 10 minutes early', 60],
  ['cancel 12 hours before', _],
  ['75 minutes including a 10 minute break', 75],
  ['level 2 - 45 min', 45],
  ['£12 45 min', 45],
])('the length in “Yoga, %s” is %s', (words, minutes) =>
  expect(draftActivity(`Yoga, ${words}`, 'GBP').durationMin).toBe(minutes),
)

test.each([
  ['£12.50', 'GBP', 1250],
  ['12,50 €', 'EUR', 1250],
  ['12€50', 'EUR', 1250],
  ['12 € 60 min', 'EUR', 1200],
  ['twelve pounds', 'GBP', 1200],
  ['twelve pounds fifty', 'GBP', 1250],
  ['twelve pounds 45 minutes', 'GBP', 1200],
  ['a tenner', 'GBP', 1000],
  ['50p', 'GBP', 50],
  ['a hundred and twenty dollars', 'USD', 12_000],
  ['$1,200', 'USD', 120_000],
  ['¥3,000', 'JPY', 3000],
  ['CHF 30', 'CHF', 3000],
  ['150 kr', 'SEK', 15_000],
  ['costs 15', 'GBP', 1500],
  ['12.50 each', 'GBP', 1250],
  ['20pp', 'GBP', 2000],
  ['£12 for 90 minutes', 'GBP', 1200],
  ['£12 for an hour', 'GBP', 1200],
  ['free', 'GBP', 0],
  ['no charge', 'GBP', 0],
  ['it’s free to join', 'GBP', 0],
  ['free, mat hire £2', 'GBP', 0],
  ['£12, mat hire £2', 'GBP', 1200],
  ['£12 or £50 for 5', 'GBP', 1200],
  ['£12 or 5 for £50', 'GBP', 1200],
  ['£10 members, £14 non-members', 'GBP', 1400],
  ['£14 (£9 students)', 'GBP', 1400],
  ['first class free, then £9', 'GBP', 900],
  ['was £20, now £15', 'GBP', 1500],
  ['£40 with a £10 deposit', 'GBP', 4000],
  ['£40 an hour', 'GBP', 4000],
  ['90 minutes, £40 an hour', 'GBP', _],
  ['£10-£15', 'GBP', _],
  ['10-15 euros', 'EUR', _],
  ['from £20', 'GBP', _],
  ['£20 or £35', 'GBP', _],
  ['£45 a month', 'GBP', _],
  ['£60 for a 6-week course', 'GBP', _],
  ['$15', 'GBP', _],
  ['£12.505', 'GBP', _],
  ['£2k', 'GBP', _],
  ['£99999999999', 'GBP', _],
  ['free parking', 'GBP', _],
  ['parking is free', 'GBP', _],
  ['free for members', 'GBP', _],
  ['feel free', 'GBP', _],
  ['gluten-free', 'GBP', _],
  ['lose ten pounds', 'GBP', _],
  ['with 20 pound kettlebells', 'GBP', _],
  ['max 12 per class', 'GBP', _],
  ['ages 5 to 11, at 6.30', 'GBP', _],
])('the price in “Yoga, %s” for a business in %s is %s', (words, currency, minor) =>
  expect(draftActivity(`Yoga, ${words}`, currency).priceMinor).toBe(minor),
)

test.each([
  ['90min hot yoga class for £12', 'Hot yoga'],
  ['We run a pottery workshop on Saturdays', 'Pottery workshop'],
  ['A stretch class called Bend & Breathe, 45 min', 'Bend & Breathe'],
  ['I want to add yoga for beginners every Monday', 'Yoga for beginners'],
  ['Kids judo for ages 5-8', 'Kids judo'],
  ['Free weights induction', 'Free weights induction'],
  ['Free community run, 9am', 'Community run'],
  ['£8, 45 minutes, spin', 'Spin'],
  ['Run club', 'Run club'],
  ['Tuesdays at 7pm we do salsa', 'Salsa'],
  ['Name: Aerial Hoop\nPrice: 18', 'Aerial Hoop'],
  ['an hour, £10', _],
])('the name in “%s” is %s', (text, name) => expect(draftActivity(text, 'GBP').name).toBe(name))

test('the description keeps the owner’s words, without what the other fields hold', () => {
  expect(
    draftActivity('Hot yoga, an hour and a half, £12.50 each. Bring a towel, and water.', 'GBP'),
  ).toEqual({
    name: 'Hot yoga',
    durationMin: 90,
    priceMinor: 1250,
    description: 'Bring a towel, and water.',
  })
})

const pieces = [
  ...'£$€.,:-–/+()"\n½😀İß',
  ...'1 0 12 90 1.5 999999999 000 h m min hour an a and half twenty five hundred thousand pounds free for per to or pm called we the of class'.split(
    ' ',
  ),
]
const phrase = fc
  .array(fc.tuple(fc.constantFrom(...pieces), fc.constantFrom('', ' ')), {
    minLength: 1,
    maxLength: 25,
    size: 'max',
  })
  .map((words) => words.flat().join(''))

test('any text gives a draft that the form would accept', () => {
  const text = fc.oneof(phrase, phrase, fc.string({ unit: 'binary', maxLength: 200 }))
  fc.assert(
    fc.property(text, fc.constantFrom('GBP', 'EUR', 'JPY', 'KWD'), (words, currency) => {
      expect(
        activityInput.partial().safeParse(draftActivity(words, currency)).error,
      ).toBeUndefined()
    }),
    { seed: 6, numRuns: Number(process.env.FUZZ_RUNS ?? 1500) },
  )
})

// A pattern that backtracks without bound would never finish these.
test('the longest and most repetitive texts are read to the end', () => {
  const units = [
    ...pieces,
    ...pieces.map((piece) => `${piece} `),
    ...fc.sample(phrase, { seed: 6, numRuns: 40 }),
  ]
  for (const unit of units) {
    const draft = draftActivity(`${''.padEnd(limits.draftChars - 1, unit)}x`, 'GBP')
    expect(activityInput.partial().safeParse(draft).error).toBeUndefined()
  }
})
