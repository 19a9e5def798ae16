import { matchesSearch } from '@business-day/shared'
import { useState } from 'react'
import type { Option } from './Chips'
import { PickerButton, SearchInput, type LabelledProps } from './Input'
import { RadioList } from './RadioList'
import { Sheet } from './Sheet'
import { Text } from './Text'

const SEARCH_FROM = 10
const MOST_SHOWN = 50

export interface SelectProps<Value extends string> extends LabelledProps {
  options: Option<Value>[]
  value: Value | null | undefined
  onChange: (value: Value) => void
}

/** One choice among many, picked in a sheet. */
export function Select<Value extends string>({
  options,
  value,
  onChange,
  ...labels
}: SelectProps<Value>) {
  const [query, setQuery] = useState<string>()
  const close = () => setQuery(undefined)
  const matches = query
    ? options.filter(({ label, detail = '' }) => matchesSearch(`${label} ${detail}`, query))
    : options
  return (
    <>
      <PickerButton
        {...labels}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setQuery('')}
      />
      {query !== undefined && (
        <Sheet title={labels.label} tall={options.length >= SEARCH_FROM} onClose={close}>
          {options.length >= SEARCH_FROM && (
            <SearchInput label="Search" value={query} onChangeText={setQuery} />
          )}
          <RadioList
            label={labels.label}
            options={matches.slice(0, MOST_SHOWN)}
            value={value}
            onChange={(chosen) => {
              onChange(chosen)
              close()
            }}
          />
          {matches.length === 0 && <Text color="quiet">Nothing to choose from.</Text>}
          {matches.length > MOST_SHOWN && <Text color="quiet">Search to find the rest.</Text>}
        </Sheet>
      )}
    </>
  )
}
