import {
  importField,
  type DateOrder,
  type ImportField,
  type ImportOptions,
  type ImportPreview,
} from '@business-day/shared'
import { SectionTitle } from '@/components/Card'
import { Chips, type Option } from '@/components/Chips'
import { Labelled } from '@/components/Input'
import { Select } from '@/components/Select'

const fieldNames: Record<ImportField, string> = {
  skip: 'Leave out',
  name: 'Full name',
  firstName: 'First name',
  middleName: 'Middle name',
  lastName: 'Last name',
  email: 'E-mail',
  phone: 'Phone',
  notes: 'Notes',
  product: 'Pack or pass',
  credits: 'Credits left',
  expires: 'Expiry date',
}
const fieldOptions = importField.options.map((value) => ({ value, label: fieldNames[value] }))

const dateOrders: Option<DateOrder>[] = [
  { value: 'dayFirst', label: 'Day first' },
  { value: 'monthFirst', label: 'Month first' },
]

interface Props {
  preview: ImportPreview
  onChoose: (change: ImportOptions) => void
}

export function DateOrderChoice({ preview: { dateOrder, question }, onChoose }: Props) {
  if (!dateOrder && question?.option !== 'dateOrder') return null
  return (
    <Labelled label="Dates in this file">
      <Chips
        label="Dates in this file"
        options={dateOrders}
        value={dateOrder ?? undefined}
        onChange={(chosen) => onChoose({ dateOrder: chosen })}
      />
    </Labelled>
  )
}

/** The guessed header and columns. Columns with nothing in them need no choice. */
export function ColumnChoices({ preview: { columns, headerRow, topRows }, onChoose }: Props) {
  const headerOptions = [
    { value: '0', label: 'No row: it starts with a customer' },
    ...topRows.map(({ row, text }) => ({ value: String(row), label: `Row ${row}`, detail: text })),
  ]
  return (
    <>
      <SectionTitle title="Columns" />
      <Select
        label="Column names are in"
        options={headerOptions}
        value={String(headerRow)}
        onChange={(row) => onChoose({ headerRow: Number(row), columns: undefined })}
      />
      {columns.map(
        ({ heading, example, field }, index) =>
          example !== '' && (
            <Select
              key={index}
              label={heading}
              hint={`Such as “${example}”`}
              options={fieldOptions}
              value={field}
              onChange={(chosen) =>
                onChoose({
                  columns: columns.map((column, at) => (at === index ? chosen : column.field)),
                })
              }
            />
          ),
      )}
    </>
  )
}
