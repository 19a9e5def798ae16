import {
  customerInput,
  fields,
  type DateOrder,
  type ImportedHolding,
  type ImportedPerson,
  type ImportField,
} from '@business-day/shared'
import type { z } from 'zod'
import { nameKey, readPhone } from '../customers/contact'
import type { Row } from './csv'
import { readDate } from './dates'
import type { Column } from './sheet'

const MOST_CREDITS = 1000
const NOTHING = /^(?:[-–—?]+|#?n\/a|none|null|nan|unknown)$/i
const UNLIMITED = /^(?:unlimited|∞)$/i
const NEVER = /^(?:never|no expiry|no expiration)$/i
const TOTALS =
  /^(?:grand |sub-?)?totals?(?: (?:records|rows|count|clients|customers|members))?[\s:\d,.]*$/i

/** Why a row is left out. It is thrown once a row, so it skips the cost of a stack trace. */
export class RowFault {
  constructor(readonly message: string) {}
}

const quoted = (cell: string) => `“${cell.length > 40 ? `${cell.slice(0, 40)}…` : cell}”`
const oneLine = (text: string) =>
  text
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/[\u200b\u200e\u200f]/g, '')
    .trim()
    .normalize()

function checked<T>(schema: z.ZodType<T>, value: string, label: string): T {
  const parsed = schema.safeParse(value)
  if (!parsed.success) throw new RowFault(`${label}: ${parsed.error.issues[0]?.message}`)
  return parsed.data
}

function saysSomething(cell: string, field: ImportField): boolean {
  // Null and Nan are names too.
  if (/name$/i.test(field)) return /[\p{L}\p{N}]/u.test(cell)
  return cell !== '' && (field === 'notes' || !NOTHING.test(cell))
}

/** Gives a row's filled cells for a field. Mobile numbers come before other phones. */
export function cellsBy(columns: Column[]) {
  const isMobile = ({ heading }: Column) => Number(/mobile|cell/i.test(heading))
  const places = new Map<ImportField, number[]>()
  for (const [index, { field }] of [...columns.entries()].sort(
    ([, a], [, b]) => isMobile(b) - isMobile(a),
  ))
    places.set(field, [...(places.get(field) ?? []), index])
  return ({ cells }: Row, field: ImportField): string[] =>
    (places.get(field) ?? [])
      .map((index) => cells[index] ?? '')
      .filter((cell) => saysSomething(cell, field))
}

/** The first value that reads, from cells that may each list several. */
function firstOf(
  cells: string[],
  read: (value: string) => string | undefined,
  fault: (cell: string) => string,
) {
  if (cells[0] === undefined) return null
  for (const cell of cells)
    for (const value of cell.slice(0, 600).split(/:::|[;,\n]| \/ /, 5)) {
      const result = read(value)
      if (result) return result
    }
  throw new RowFault(fault(cells[0]))
}

const ROUNDED = /\d[.,]?\d*e\+?\d+$/i

function phoneOf(cells: string[], country: string | null) {
  const whole = cells.filter((cell) => !ROUNDED.test(cell.slice(0, 40)))
  if (cells[0] && whole.length === 0)
    throw new RowFault(
      `The spreadsheet rounded this phone number to ${quoted(cells[0])}. Format the column as text and enter it again.`,
    )
  return firstOf(
    whole,
    (value) => readPhone(value.replace(/^(\d{7,})\.0+$/, '$1'), country),
    (cell) => `${quoted(cell)} isn’t a whole phone number. Start a foreign one with +.`,
  )
}

const emailOf = (cells: string[]) =>
  firstOf(
    cells,
    (value) => fields.email.safeParse(oneLine(value).replace(/^mailto:|^[^<]*<|>$/gi, '')).data,
    (cell) => `${quoted(cell)} isn’t an e-mail address.`,
  )

export interface Reading {
  columns: Column[]
  country: string | null
  dateOrder: DateOrder | undefined
  /** The `nameKey` of each product that is known to count credits. */
  packs: Set<string>
}

function lastDayOf(typed: string | undefined, order: DateOrder | undefined): string | null {
  if (!typed || NEVER.test(typed)) return null
  const { dayFirst, monthFirst } = readDate(typed)
  const date = order ? { dayFirst, monthFirst }[order] : (dayFirst ?? monthFirst)
  if (!date)
    throw new RowFault(`${quoted(typed)} isn’t a date that can be read. Write it like 2027-03-31.`)
  return date
}

/** `4`, `4.00`, `4,0`, `4E+00` or `4 classes`. Three decimals could be a thousand, so they don't read. */
export function readCredits(typed = ''): number | undefined {
  const number = /^(\d+(?:[.,]\d\d?)?(?:e\+?\d+)?)(?: (?:credits?|class(?:es)?|left))?$/i.exec(
    typed.normalize('NFKC'),
  )?.[1]
  const count = Number(number?.replace(',', '.'))
  return Number.isInteger(count) && count <= MOST_CREDITS ? count : undefined
}

function holdingOf(
  [product, typedCredits, expires]: (string | undefined)[],
  { dateOrder, packs }: Reading,
): ImportedHolding | undefined {
  if (!product && !typedCredits && !expires) return undefined
  const name = product && checked(fields.name, oneLine(product), 'Pack')
  const lastDay = lastDayOf(expires, dateOrder)
  if (typedCredits && !UNLIMITED.test(typedCredits)) {
    const credits = readCredits(typedCredits)
    if (credits === undefined)
      throw new RowFault(
        `${quoted(typedCredits)} isn’t a number of credits from 0 to ${MOST_CREDITS}.`,
      )
    return credits > 0 ? { product: name || 'Imported credits', credits, lastDay } : undefined
  }
  // A blank must not turn into free classes for ever.
  if (!typedCredits && (!name || !expires || packs.has(nameKey(name))))
    throw new RowFault(
      `No credits are given for ${name ? quoted(name) : 'this expiry date'}. Enter a number, or “unlimited”.`,
    )
  return { product: name || 'Imported pass', credits: null, lastDay }
}

/** Reads rows as people. It gives nothing for a row of totals, and throws a `RowFault` for a bad one. */
export function rowReader(reading: Reading) {
  const { columns, country } = reading
  const cellsOf = cellsBy(columns)
  return (row: Row): ImportedPerson | undefined => {
    const of = (field: ImportField) => cellsOf(row, field)
    if (TOTALS.test(row.cells.find(Boolean) ?? '') && of('email').length === 0) return undefined
    if (row.cells.length > columns.length)
      throw new RowFault(
        'It has more cells than there are columns. Put " marks around text that holds the separator.',
      )
    const parts = of('name').length
      ? of('name')
      : [of('firstName'), of('middleName'), of('lastName')].flat()
    if (parts.length === 0) throw new RowFault('It has no name.')
    const holding = holdingOf([of('product')[0], of('credits')[0], of('expires')[0]], reading)
    return {
      row: row.number,
      name: checked(fields.name, oneLine(parts.join(' ')), 'Name'),
      email: emailOf(of('email')),
      phone: phoneOf(of('phone'), country),
      notes: checked(customerInput.shape.notes.unwrap(), of('notes').join('\n'), 'Notes'),
      holdings: holding ? [holding] : [],
    }
  }
}
