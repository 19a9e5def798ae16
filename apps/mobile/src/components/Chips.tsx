import { View } from 'react-native'
import { radius, themedStyles } from '@/theme'
import { Stack } from './Stack'
import { Tappable } from './Tappable'
import { Text } from './Text'

export interface Option<Value extends string = string> {
  value: Value
  label: string
  detail?: string
}

interface ChipProps {
  label: string
  selected: boolean
  role?: 'radio' | 'checkbox'
  onPress: () => void
}

export function Chip({ label, selected, role = 'checkbox', onPress }: ChipProps) {
  const styles = useStyles()
  return (
    <Tappable role={role} aria-checked={selected} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, selected && styles.selected]}>
        <Text variant="label" color={selected ? 'onBrand' : 'text'} figures>
          {label}
        </Text>
      </View>
    </Tappable>
  )
}

interface ChipsProps<Value extends string> {
  label: string
  options: Option<Value>[]
  value: Value | undefined
  onChange: (value: Value) => void
}

/** One choice among a few. */
export function Chips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChipsProps<Value>) {
  const styles = useStyles()
  return (
    <Stack row wrap gap="none" role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Stack>
  )
}

const useStyles = themedStyles((colors) => ({
  group: { columnGap: 6, flexShrink: 1 },
  target: { justifyContent: 'center' },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.brand, borderColor: colors.brand },
}))
