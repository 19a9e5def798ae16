import {
  formatDate,
  type ImportedPerson,
  type ImportOptions,
  type ImportPreview,
  type RowMessage,
} from '@business-day/shared'
import { nameKey } from '../customers/contact'
import { DateEvidence } from './dates'
import { holdsNames, repeatable } from './headings'
import { PeopleIndex } from './people-index'
import { cellsBy, readCredits, RowFault, rowReader } from './row-reader'
import { openSheet, type Sheet } from './sheet'

const MOST_LISTED = 100
const MOST_PRODUCTS = 200
const MOST_HOLDINGS = 50

/** What a file says, before it is compared with the customers there are. */
export interface Plan extends Omit<ImportPreview, 'toAdd' | 'known' | 'sample'> {
  people: ImportedPerson[]
}

/** What only the whole file can tell about one of its rows. */
async function survey({ columns, rows }: Sheet) {
  const cellsOf = cellsBy(columns)
  const dates = new DateEvidence()
  const products = new Set<string>()
  const packs = new Set<string>()
  for await (const row of rows()) {
    for (const typed of cellsOf(row, 'expires')) dates.note(row.number, typed)
    for (const name of cellsOf(row, 'product').map(nameKey)) {
      products.add(name)
      if (readCredits(cellsOf(row, 'credits')[0])) packs.add(name)
    }
  }
  return { dates, packs, productCount: products.size }
}

function askAboutColumns({ columns }: Sheet, productCount: number): string | undefined {
  const fields = columns.map(({ field }) => field)
  if (!holdsNames(fields)) return 'No column is marked as the name. Choose what each column holds.'
  const second = columns.find(
    ({ field }, index) => !repeatable.includes(field) && fields.indexOf(field) < index,
  )
  if (second)
    return `“${second.heading}” is marked the same as an earlier column. Leave one of them out.`
  if (productCount > MOST_PRODUCTS)
    return `The pack column holds more than ${MOST_PRODUCTS} different names. Check that it is the right column.`
  return undefined
}

const askAboutDates = ({ doubt }: DateEvidence) =>
  doubt &&
  `Row ${doubt.row} has “${doubt.typed}”, which could be ${formatDate(doubt.dayFirst)} or ${formatDate(doubt.monthFirst)}. Choose whether the day or the month comes first.`

/** A later row for the same person adds its pack, unless it is the same pack again. */
function addRepeat(first: ImportedPerson, { holdings }: ImportedPerson): string {
  const held = first.holdings.map((holding) => JSON.stringify(holding))
  const fresh = holdings.filter((holding) => !held.includes(JSON.stringify(holding)))
  if (held.length + fresh.length > MOST_HOLDINGS)
    throw new RowFault(
      `It gives the person in row ${first.row} more than ${MOST_HOLDINGS} packs and passes.`,
    )
  first.holdings.push(...fresh)
  return `Same person as row ${first.row}. ${fresh.length ? 'Only its pack or pass is taken.' : 'Nothing more is taken.'}`
}

export async function planImport(
  bytes: Uint8Array,
  options: ImportOptions,
  business: { country: string | null; packNames: string[] },
): Promise<Plan> {
  const sheet = await openSheet(bytes, options)
  const { columns } = sheet
  const { dates, packs, productCount } = await survey(sheet)
  const dateOrder = options.dateOrder ?? dates.order
  const plan: Plan = {
    headerRow: sheet.header?.number ?? 0,
    topRows: sheet.top.map(({ number, cells }) => ({
      row: number,
      text: cells.join(' · ').slice(0, 80),
    })),
    columns,
    dateOrder: dateOrder ?? null,
    question: null,
    people: [],
    errorCount: 0,
    errors: [],
    repeatCount: 0,
    repeats: [],
  }
  const aboutColumns = askAboutColumns(sheet, productCount)
  if (aboutColumns) return { ...plan, question: { option: 'columns', message: aboutColumns } }
  const aboutDates = !dateOrder && askAboutDates(dates)
  if (aboutDates) return { ...plan, question: { option: 'dateOrder', message: aboutDates } }

  for (const name of business.packNames) packs.add(nameKey(name))
  const read = rowReader({ columns, country: business.country, dateOrder, packs })
  const seen = new PeopleIndex<ImportedPerson>()
  const list = (messages: RowMessage[], row: number, message: string) =>
    messages.length < MOST_LISTED && messages.push({ row, message })
  for await (const row of sheet.rows()) {
    try {
      const person = read(row)
      if (!person) continue
      const first = seen.find(person)
      if (first) {
        list(plan.repeats, row.number, addRepeat(first, person))
        plan.repeatCount += 1
      } else {
        seen.add(person, person)
        plan.people.push(person)
      }
    } catch (fault) {
      if (!(fault instanceof RowFault)) throw fault
      list(plan.errors, row.number, fault.message)
      plan.errorCount += 1
    }
  }
  return plan
}
