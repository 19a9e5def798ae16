import { addDays, fields, type DateOrder } from '@business-day/shared'

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec']
const TIME = /[T ,]+\d{1,2}:\d\d.*$/i
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /

function dateFrom(year = '', month = '', day = ''): string | undefined {
  const number = /^\d/.test(month) ? month : String(MONTHS.indexOf(month.slice(0, 3)) + 1)
  const century = year.length === 2 ? '20' : ''
  return fields.date.safeParse(
    `${century}${year}-${number.padStart(2, '0')}-${day.padStart(2, '0')}`,
  ).data
}

const either = (date: string | undefined) => ({ dayFirst: date, monthFirst: date })

/** What a date means under each order. The two differ only for the likes of 02/04/2027. */
export function readDate(typed: string): Record<DateOrder, string | undefined> {
  const text = typed.slice(0, 60).toLowerCase().replace(TIME, '').replace(WEEKDAY, '')
  // An unformatted spreadsheet cell counts days from 1900.
  if (/^\d{5}(\.\d+)?$/.test(text))
    return either(fields.date.safeParse(addDays('1899-12-30', parseInt(text))).data)
  const parts =
    /^(\d{4})(\d\d)(\d\d)$/.exec(text)?.slice(1) ??
    text
      .replace(/(?<=\d)(?:st|nd|rd|th)\b/, '')
      .split(/[\s,./-]+/)
      .filter(Boolean)
  const [a = '', b = '', c = ''] = parts
  if (parts.length !== 3) return either(undefined)
  if (/^\d{4}$/.test(a)) return either(dateFrom(a, b, c))
  if (/^\D/.test(a)) return either(dateFrom(c, a, b))
  if (/^\D/.test(b)) return either(dateFrom(c, b, a))
  return { dayFirst: dateFrom(c, b, a), monthFirst: dateFrom(c, a, b) }
}

/** Learns a file's order from dates that can be read only one way. */
export class DateEvidence {
  private readonly proven = new Set<DateOrder>()
  /** The first date that reads both ways. */
  doubt?: { row: number; typed: string; dayFirst: string; monthFirst: string }

  note(row: number, typed: string): void {
    const { dayFirst, monthFirst } = readDate(typed)
    if (dayFirst === monthFirst) return
    if (dayFirst && monthFirst) this.doubt ??= { row, typed, dayFirst, monthFirst }
    else this.proven.add(dayFirst ? 'dayFirst' : 'monthFirst')
  }

  get order(): DateOrder | undefined {
    return this.proven.size === 1 ? [...this.proven][0] : undefined
  }
}
