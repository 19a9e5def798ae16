import {
  plural,
  type ImportedPerson,
  type ImportPreview,
  type RowMessage,
} from '@business-day/shared'
import { useState } from 'react'
import { Button } from '@/components/Button'
import { ListRow } from '@/components/ListRow'
import { Section } from '@/components/Section'
import { Text } from '@/components/Text'
import { describeHolding } from '@/features/customers/words'

const SHOWN_AT_FIRST = 5

function RowMessages({
  title,
  count,
  messages,
}: {
  title: string
  count: number
  messages: RowMessage[]
}) {
  const [all, setAll] = useState(false)
  const shown = all ? messages : messages.slice(0, SHOWN_AT_FIRST)
  return (
    <>
      <Section title={title}>
        {shown.map(({ row, message }) => (
          <ListRow key={row} title={`Row ${row}`} detail={message} />
        ))}
      </Section>
      {shown.length < messages.length ? (
        <Button kind="plain" label="Show more rows" onPress={() => setAll(true)} />
      ) : (
        count > shown.length && (
          <Text color="quiet">And {plural(count - shown.length, 'more row')}.</Text>
        )
      )}
    </>
  )
}

const detailsOf = ({ email, phone, holdings }: ImportedPerson) =>
  [
    [email, phone].filter(Boolean).join(' · ') || 'No e-mail or phone',
    ...holdings.map(
      ({ product, credits, lastDay }) => `${product}: ${describeHolding(credits, lastDay)}`,
    ),
  ].join('\n')

/** What the import would do with the file as it is read now. */
export function ImportFindings({ preview }: { preview: ImportPreview }) {
  const { errorCount, errors, repeatCount, repeats, sample } = preview
  return (
    <>
      <RowMessages
        title={`${plural(errorCount, 'row')} will be left out`}
        count={errorCount}
        messages={errors}
      />
      {errorCount > 0 && (
        <Text variant="small" color="quiet">
          Fix them and import the file again, now or later. Nobody is added twice.
        </Text>
      )}
      <RowMessages
        title={plural(repeatCount, 'repeated row')}
        count={repeatCount}
        messages={repeats}
      />
      <Section title="How it reads">
        {sample.map((person) => (
          <ListRow key={person.row} title={person.name} detail={detailsOf(person)} />
        ))}
      </Section>
    </>
  )
}
