import { View } from 'react-native'
import { ListCard } from './Card'
import type { Option } from './Chips'
import { Icon } from './Icon'
import { ListRow } from './ListRow'

interface Props<Value extends string> {
  label: string
  options: Option<Value>[]
  value: Value | null | undefined
  onChange: (value: Value) => void
}

/** One choice among a few that each need a line of detail. */
export function RadioList<Value extends string>({ label, options, value, onChange }: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <ListCard>
        {options.map((option) => (
          <ListRow
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            detail={option.detail}
            trailing={
              <Icon name={option.value === value ? 'radio-button-on' : 'radio-button-off'} />
            }
            onPress={() => onChange(option.value)}
          />
        ))}
      </ListCard>
    </View>
  )
}
