import { setImmediate as giveWay } from 'node:timers/promises'
import { ApiError, tooLarge } from '../core/errors'

export interface Row {
  /** As a spreadsheet numbers it. */
  number: number
  cells: string[]
}

/** Parsed at a time, so that other calls get a turn. */
const SLICE = 8 * 1024
const LONGEST_ROW = 64 * 1024
const MOST_COLUMNS = 300
const SPREADSHEET_ROWS = 2 ** 20

export const badFile = (message: string) =>
  new ApiError(400, 'invalid', message, { fields: { file: message } })

const HOW_TO_SAVE =
  'In Excel choose Save As, then “CSV UTF-8”. In Numbers or Google Sheets, export it as CSV.'

export function decode(bytes: Uint8Array): string {
  if (bytes.includes(0))
    throw badFile(
      `This file holds NUL characters, as a workbook or UTF-16 text does, so it isn’t UTF-8 CSV. ${HOW_TO_SAVE}`,
    )
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes)
  } catch {
    throw badFile(`This file isn’t UTF-8 CSV. ${HOW_TO_SAVE}`)
  }
}

// A spreadsheet runs a cell that starts like this, unless an apostrophe comes first.
const FORMULA = /^'*[=+\-@\t\r]/

function cleanCell(raw: string): string {
  const cell = raw.trim()
  return cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell
}

/** The rows that hold anything, a slice of the text at a time. */
export async function* readRows(text: string, delimiter: string): AsyncGenerator<Row> {
  const { default: Papa } = await import('papaparse')
  let number = 0
  let unfinished = ''
  for (let start = 0; start < text.length;) {
    const end = start + SLICE + Number(text[start + SLICE] === '\n')
    const slice = unfinished + text.slice(start, end).replace(/\r+\n?/g, '\n')
    const parser = new Papa.Parser({ delimiter, newline: '\n' })
    const { data, errors, meta } = parser.parse(slice, 0, end < text.length) as Papa.ParseResult<
      string[]
    >
    for (const [index, raw] of data.entries()) {
      number += 1
      if (errors[0]?.row === index)
        throw badFile(
          `Row ${number} has a stray or unclosed " mark. Remove it, or save the file again from a spreadsheet.`,
        )
      const cells = raw.map(cleanCell)
      const width = cells.findLastIndex(Boolean) + 1
      if (width > MOST_COLUMNS)
        throw badFile(
          `Row ${number} has more than ${MOST_COLUMNS} columns. Delete those you don’t need.`,
        )
      if (width > 0) yield { number, cells: cells.slice(0, width) }
    }
    unfinished = slice.slice(meta.cursor)
    if (end < text.length && unfinished.length > LONGEST_ROW)
      throw badFile(
        `Row ${number + 1} is too long to be a customer. Look there for an unclosed " mark.`,
      )
    if (number > SPREADSHEET_ROWS + 1)
      throw tooLarge(
        'This file has over a million rows, counting empty ones. Delete the empty rows.',
      )
    start = end
    await giveWay()
  }
}

/** Lines of CSV in which no cell is a formula. */
export async function writeRows(rows: (string | number | null)[][]): Promise<string> {
  const { default: Papa } = await import('papaparse')
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`
}
