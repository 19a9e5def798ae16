import { limits, plural, type ImportField, type ImportOptions } from '@business-day/shared'
import { ApiError, invalid, tooLarge } from '../core/errors'
import { badFile, decode, readRows, type Row } from './csv'
import { fieldOfHeading, guessFields, holdsNames } from './headings'

const DELIMITERS = [',', ';', '\t', '|']
const TOP_ROWS = 30

export interface Column {
  heading: string
  example: string
  field: ImportField
}

/** A file once its separator, header and columns are known. */
export interface Sheet {
  top: Row[]
  header: Row | undefined
  columns: Column[]
  /** Reads the rows under the header, afresh each time. */
  rows(): AsyncGenerator<Row>
}

const highest = <T>(items: T[], score: (item: T) => number) =>
  items.reduce<T | undefined>(
    (best, item) => (best && score(best) >= score(item) ? best : item),
    undefined,
  )

const holdsContact = ({ cells }: Row) => cells.some((cell) => /\S@\S|\d{5}/.test(cell))

/** How much a row looks like a header. A title such as “Members, January” names no person's field. */
function headerScore(row: Row): number {
  const fields = row.cells.map(fieldOfHeading).filter((field) => field !== 'skip')
  return !holdsContact(row) && (holdsNames(fields) || fields.includes('email')) ? fields.length : 0
}

function findHeader(top: Row[]): Row | undefined {
  const named = highest(top, headerScore)
  if (named && headerScore(named) > 0) return named
  // Headings in words we don't know sit just above the first e-mail or phone.
  const above = top[top.findIndex(holdsContact) - 1]
  return above && above.cells.length > 1 ? above : undefined
}

/** A wrong separator can make sound quotes look broken, so a fault here only ends the look. */
async function topRows(text: string, delimiter: string): Promise<Row[]> {
  const top: Row[] = []
  try {
    for await (const row of readRows(text, delimiter)) if (top.push(row) === TOP_ROWS) break
  } catch (error) {
    if (!(error instanceof ApiError) || error.status === 413) throw error
  }
  return top
}

/** The library's own guess is thrown by a title row, so take the separator that gives the best header. */
async function findDelimiter(text: string) {
  const readings = []
  for (const delimiter of DELIMITERS)
    readings.push({ delimiter, top: await topRows(text, delimiter) })
  const score = ({ top }: { top: Row[] }) =>
    Math.max(0, ...top.map(headerScore)) * 100_000 + top.flatMap(({ cells }) => cells).length
  return highest(readings, score) ?? { delimiter: ',', top: [] }
}

const sameCells = (a: Row, b: Row) => a.cells.join() === b.cells.join()

export async function openSheet(bytes: Uint8Array, options: ImportOptions): Promise<Sheet> {
  const text = decode(bytes)
  const { delimiter, top } = await findDelimiter(text)
  const { headerRow } = options
  const header =
    headerRow === undefined ? findHeader(top) : top.find(({ number }) => number === headerRow)
  if (headerRow && !header)
    throw invalid('headerRow', `Choose one of the first ${TOP_ROWS} rows that hold anything.`)

  async function* rows() {
    for await (const row of readRows(text, delimiter))
      if (!header || (row.number > header.number && !sameCells(row, header))) yield row
  }

  const headings = header?.cells ?? []
  const examples = headings.map(() => '')
  let count = 0
  for await (const { cells } of rows()) {
    if (++count > limits.importRows)
      throw tooLarge(
        `A file can hold ${plural(limits.importRows, 'row')} at most. Split it into smaller files.`,
      )
    for (const [index, cell] of cells.entries())
      if (!header || index < headings.length) examples[index] ||= cell
  }
  if (count === 0) throw badFile('This file has no customers in it.')

  const fields = options.columns ?? guessFields(headings)
  if (options.columns && fields.length !== examples.length)
    throw invalid(
      'columns',
      `Name a field for each of the file’s ${plural(examples.length, 'column')}.`,
    )
  const columns = examples.map((example, index) => ({
    heading: headings[index]?.slice(0, 80) || `Column ${index + 1}`,
    example: example.slice(0, 80),
    field: fields[index] ?? 'skip',
  }))
  return { top, header, columns, rows }
}
