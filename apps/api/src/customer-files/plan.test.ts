import { readFileSync } from 'node:fs'
import { customerInput, limits } from '@business-day/shared'
import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { ApiError } from '../core/errors'
import { writeRows } from './csv'
import { planImport } from './plan'

const plan = (file, options = {}, packNames = []) =>
  planImport(Buffer.from(file), options, { country: 'GB', packNames })
const peopleIn = async (...input) => (await plan(...input)).people
const withPack = (cells) => `Name,Pack,Credits,Expires\nAna,${cells}`
const holdingOf = async (...input) => (await peopleIn(...input))[0].holdings[0]

describe('a file as people save it', () => {
  const rows = [
    ['Name', 'Email', 'Phone'],
    ['Zoë Marín', 'zoe@example.com', '07400 555001'],
    ['Kofi Mensah', '', ''],
  ]
  const join = (separator, end = '\n', table = rows) =>
    table.map((row) => row.join(separator)).join(end)
  const plain = join(',')

  test.each([
    ['semicolons', join(';')],
    ['tabs', join('\t')],
    ['bars', join('|')],
    ['spaces after commas', join(', ')],
    ['Windows line ends', join(',', '\r\n')],
    ['old Mac line ends', join(',', '\r')],
    ['mixed line ends', plain.replace('\n', '\r\n')],
    ['a byte order mark', `\ufeff${plain}`],
    ['a separator line', `sep=;\n${join(';')}`],
    ['a title', `Members, January\nName\n\n${join(';')}`],
    ['empty rows', `\n,,\n${join(',', '\n,,\n\n')}\n\n`],
    ['empty columns', plain.replace(/^|$/gm, ',')],
    ['every cell quoted', join('","').replace(/^|$/gm, '"')],
    ['shouted headings', plain.replace(/.*/, 'FULL_NAME,E-MAIL ADDRESS,Mobile No.')],
    ['its header repeated', `${plain}\n${rows[0]}`],
    ['a row of totals', `${plain}\nTotal: 2,,`],
    ['accents as separate marks', plain.normalize('NFD')],
    ['placeholders for nothing', plain.replace(',,', ',N/A,-')],
    ['a phone kept as a formula', plain.replace('07400 555001', '="07400555001"')],
    ['a phone turned into a number', plain.replace('07400 555001', '447400555001.0')],
  ])('with %s gives the same people', async (_, file) => {
    expect(await plan(file)).toMatchObject({
      errors: [],
      people: [
        { name: 'Zoë Marín', email: 'zoe@example.com', phone: '+447400555001' },
        { name: 'Kofi Mensah', email: null, phone: null },
      ],
    })
  })

  test.each([
    ['Windows-1252', Buffer.from(plain, 'latin1')],
    ['UTF-16', Buffer.from(`\ufeff${plain}`, 'utf16le')],
    ['UTF-16 with no mark', Buffer.from('Name\nAna', 'utf16le')],
    ['a workbook', Buffer.from('PK\x03\x04\x14\0\x06\0')],
  ])('in %s is refused with how to save it', async (_, bytes) => {
    await expect(plan(bytes)).rejects.toThrow(/Save As, then “CSV UTF-8”/)
  })

  test('with no header asks for its columns, and loses no row', async () => {
    const file = join(',', '\n', rows.slice(1))
    expect(await plan(file)).toMatchObject({ headerRow: 0, question: { option: 'columns' } })
    expect(await peopleIn(file, { columns: ['name', 'email', 'skip'] })).toHaveLength(2)
  })

  test('with an unclosed quote is refused by row, rather than losing the rest', async () => {
    await expect(plan('Name,Notes\nAna,fine\nBen,"knee\nTia,')).rejects.toThrow(/^Row 3 .*"/)
  })
})

test.each(['10', '10.00', '"10,0"', '1.0E+01', '１０', '10 classes'])(
  '%s is ten credits',
  async (credits) => {
    expect(await holdingOf(withPack(`Ten,${credits},`))).toMatchObject({ credits: 10 })
  },
)

describe('expiry dates', () => {
  test.each([
    ...['2027-03-31', '2027/3/31', '20270331', '31/03/2027', '3/31/27', '31.03.2027', '46477'],
    ...['31 Mar 2027', '31-Mar-27', '"Wednesday, March 31st, 2027"', '2027-03-31T00:00:00Z'],
  ])('%s is 31 March 2027', async (date) => {
    expect(await holdingOf(withPack(`Ten,4,${date}`))).toMatchObject({ lastDay: '2027-03-31' })
  })

  test('one that reads two ways is settled by the rest of the file, or asked about', async () => {
    const file = withPack('Ten,4,02/04/2027')
    expect((await plan(file)).question).toEqual({
      option: 'dateOrder',
      message: expect.stringMatching(
        /^Row 2 has “02\/04\/2027”, which could be 2 Apr 2027 or 4 Feb 2027/,
      ),
    })
    expect(await holdingOf(file, { dateOrder: 'dayFirst' })).toMatchObject({
      lastDay: '2027-04-02',
    })
    expect(await holdingOf(`${file}\nBen,Ten,1,03/31/2027`)).toMatchObject({
      lastDay: '2027-02-04',
    })
    expect(
      (await plan(`${file}\nBen,Ten,1,03/31/2027\nTia,Ten,1,31/03/2027`)).question,
    ).not.toBeNull()
  })
})

test.each([
  [',a@example.com,,,,', /no name/],
  ['Ben,ben.example.com,,,,', /“ben.example.com” isn’t an e-mail/],
  ['Ben,,0740,,,', /“0740” isn’t a whole phone/],
  ['Ben,,4.474E+11,,,', /rounded this phone/],
  ['Ben,,,Ten,-1,', /“-1” isn’t a number of credits/],
  ['Ben,,,Ten,1.000,', /isn’t a number of credits/],
  ['Ben,,,Ten,1,31/02/2027', /“31\/02\/2027” isn’t a date/],
  ['Ben,,,Ten,,2027-03-31', /No credits are given for “Ten”/],
  ['Ben,,,Monthly,,', /No credits are given for “Monthly”/],
  ['Okafor, Ben,,,Ten,1,2027-03-31', /more cells than there are columns/],
  [`${'B'.repeat(121)},,,,,`, /Name: Use at most 120/],
])('the row %s is left out with its number and cause', async (row, message) => {
  const { people, errors } = await plan(
    `Name,Email,Phone,Pack,Credits,Expires\n\n${row}\nAna,,,Ten,4,`,
  )
  expect(errors).toEqual([{ row: 3, message: expect.stringMatching(message) }])
  expect(people).toMatchObject([{ name: 'Ana' }])
})

test('rows for one person add up their packs, while namesakes stay apart', async () => {
  const { people, repeats } = await plan(
    'Name,Email,Pack,Credits,Expires\nAna,a@example.com,Ten,4,\nANA,a@example.com,Monthly,,2027-02-01\nAna,a@example.com,Ten,4,\nAna,b@example.com,,,',
  )
  expect(people).toMatchObject([
    { holdings: [{ credits: 4 }, { credits: null, lastDay: '2027-02-01' }] },
    { holdings: [] },
  ])
  expect(repeats.map(({ row }) => row)).toEqual([3, 4])
})

test.each([
  ['too many rows', `Name\n${'A\n'.repeat(limits.importRows + 1)}`, /100,000 rows at most/],
  ['endless empty rows', `Name\nAna${'\n'.repeat(2 ** 21)}`, /over a million rows/],
  ['one endless row', `Name\n${','.repeat(limits.importBytes - 5)}`, /Row 2 is too long/],
  ['only a header', 'Name,Email\n', /no customers/],
  ['nothing', '', /no customers/],
])('a file with %s is refused', async (_, file, message) => {
  await expect(plan(file)).rejects.toThrow(message)
})

test('quoted line breaks and Windows line ends survive wherever a long file is cut', async () => {
  const count = 9000
  const rows = Array.from({ length: count }, (_, n) => `P${n},"a\r\n""${'b'.repeat(n % 7)}"""`)
  const people = await peopleIn(['Name,Notes', ...rows].join('\r\n'))
  expect(people.map(({ row, notes }) => [row, notes])).toEqual(
    rows.map((_, n) => [n + 2, `a\n"${'b'.repeat(n % 7)}"`]),
  )
})

describe('fuzzing', () => {
  const seeded = { seed: 20270106, numRuns: 400 }
  const fixture = fc
    .constantFrom('address-book', 'booking-report', 'spreadsheet', 'till')
    .map((name) => readFileSync(new URL(`fixtures/${name}.csv`, import.meta.url), 'utf8'))
  const junk = fc.oneof(
    fc.constantFrom(
      '"',
      '""',
      ',',
      ';',
      '\t',
      '\n',
      '\r',
      '\0',
      "'=",
      '99999',
      '1e99',
      '31/',
      '@',
      '\ufeff',
    ),
    fc.string({ unit: 'binary', maxLength: 6 }),
  )
  const damaged = fc
    .tuple(fixture, fc.array(fc.tuple(fc.nat(400), fc.nat(12), junk), { maxLength: 6 }))
    .map(([text, edits]) =>
      edits.reduce((all, [at, cut, put]) => all.slice(0, at) + put + all.slice(at + cut), text),
    )

  test('a damaged file gives a clear refusal, or only people that the add form would accept', () =>
    fc.assert(
      fc.asyncProperty(
        fc.oneof({ arbitrary: damaged, weight: 5 }, fc.uint8Array()),
        async (file) => {
          const people = await peopleIn(file).catch((error) => {
            expect(error).toBeInstanceOf(ApiError)
            return []
          })
          for (const { name, email, phone, notes } of people) {
            expect(customerInput.parse({ name, email, phone, notes })).toEqual({
              name,
              email,
              phone,
              notes,
            })
            expect(phone ?? '+1').toMatch(/^\+\d+$/)
          }
        },
      ),
      seeded,
    ))

  test('any note that is exported is read back as it was', () =>
    fc.assert(
      fc.asyncProperty(
        fc
          .string({ unit: fc.constantFrom(...'=+-@\'",;|\t\n aé😀'), maxLength: 12 })
          .map((text) => text.trim()),
        async (notes) => {
          const file = await writeRows([
            ['Name', 'Notes'],
            ['Ana', notes],
          ])
          expect(await peopleIn(file)).toMatchObject([{ name: 'Ana', notes }])
        },
      ),
      seeded,
    ))
})
