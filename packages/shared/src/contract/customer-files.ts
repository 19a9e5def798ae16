import { z } from 'zod'
import { limits } from '../limits'
import { localInstant, text, whole } from './fields'
import { route } from './route'

export const importField = z.enum(
  [
    'skip',
    'name',
    'firstName',
    'middleName',
    'lastName',
    'email',
    'phone',
    'notes',
    'product',
    'credits',
    'expires',
  ],
  'Use the field names that the preview gives.',
)
export type ImportField = z.infer<typeof importField>

export const dateOrder = z.enum(['dayFirst', 'monthFirst'], 'Choose dayFirst or monthFirst.')
export type DateOrder = z.infer<typeof dateOrder>

/** Text fields beside the file. What is left out is worked out from the file. */
export const importOptions = z.object({
  /** The row that names the columns, or 0 if none does. */
  headerRow: text(7).transform(Number).pipe(whole(0, limits.importRows)).optional(),
  /** What each column holds, in order: `name,skip,email`. */
  columns: text(4000)
    .transform((fields) => fields.split(','))
    .pipe(z.array(importField))
    .optional(),
  dateOrder: dateOrder.optional(),
})
export type ImportOptions = z.output<typeof importOptions>

/** A pack, pass or membership that a row of the file gives its customer. */
export const importedHolding = z.object({
  product: z.string(),
  /** Null is unlimited. */
  credits: z.number().nullable(),
  lastDay: z.string().nullable(),
})
export type ImportedHolding = z.infer<typeof importedHolding>

export const importedPerson = z.object({
  row: z.number(),
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  notes: z.string(),
  holdings: z.array(importedHolding),
})
export type ImportedPerson = z.infer<typeof importedPerson>

/** Rows are numbered as a spreadsheet shows them. */
const rowMessage = z.object({ row: z.number(), message: z.string() })
export type RowMessage = z.infer<typeof rowMessage>

export const importPreview = z.object({
  headerRow: z.number(),
  /** The file's first rows, to choose another header from. */
  topRows: z.array(z.object({ row: z.number(), text: z.string() })),
  columns: z.array(z.object({ heading: z.string(), example: z.string(), field: importField })),
  /** Null while no date needs it, or the file doesn't settle it. */
  dateOrder: dateOrder.nullable(),
  /** What has to be chosen before the file can be imported. */
  question: z.object({ option: z.enum(['columns', 'dateOrder']), message: z.string() }).nullable(),
  toAdd: z.number(),
  /** People in the file who are customers already. */
  known: z.number(),
  sample: z.array(importedPerson),
  /** Rows that would be left out. `errors` lists the first hundred. */
  errorCount: z.number(),
  errors: z.array(rowMessage),
  /** Rows that name the same person as an earlier one. `repeats` lists the first hundred. */
  repeatCount: z.number(),
  repeats: z.array(rowMessage),
})
export type ImportPreview = z.infer<typeof importPreview>

export const importRun = z.object({
  id: z.string(),
  status: z.enum(['running', 'done', 'stopped']),
  /** People in the file. It is done when `added` and `known` come to this. */
  total: z.number(),
  added: z.number(),
  known: z.number(),
  /** Packs, passes and memberships given. */
  granted: z.number(),
  errorCount: z.number(),
  startedAt: localInstant,
})
export type ImportRun = z.infer<typeof importRun>

const csvUpload = {
  access: 'manageCustomers',
  upload: { field: 'file', maxFiles: 1, maxBytes: limits.importBytes },
  body: importOptions,
  ownTransactions: true,
} as const

export const customerFileRoutes = {
  previewImport: route({
    ...csvUpload,
    method: 'POST',
    path: '/customer-imports/preview',
    summary: 'How a CSV file would be read, with its errors by row. Nothing is saved',
    reply: importPreview,
    status: 200,
  }),
  startImport: route({
    ...csvUpload,
    method: 'POST',
    path: '/customer-imports',
    summary: 'Start adding the customers in a CSV file. Sending it again adds nobody twice',
    reply: importRun,
  }),
  latestImport: route({
    method: 'GET',
    path: '/customer-imports/latest',
    summary: 'How far the latest import has got',
    access: 'manageCustomers',
    reply: z.object({ run: importRun.nullable() }),
  }),
  exportCustomers: route({
    method: 'GET',
    path: '/customer-export',
    summary: 'Every customer as CSV, with a row for each active pack, pass or membership',
    access: 'manageCustomers',
    reply: 'file',
  }),
}
