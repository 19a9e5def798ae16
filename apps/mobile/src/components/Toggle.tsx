import { Switch } from 'react-native'
import { useColors } from '@/theme'
import { ListRow } from './ListRow'

export interface ToggleProps {
  label: string
  hint?: string
  value: boolean
  disabled?: boolean
  onChange: (value: boolean) => void
}

export function Toggle({ label, hint, value, disabled, onChange }: ToggleProps) {
  const colors = useColors()
  // The web switch colours its thumb through a prop of its own.
  const thumb = { thumbColor: colors.onBrand, activeThumbColor: colors.onBrand }
  return (
    <ListRow
      title={label}
      detail={hint}
      trailing={
        <Switch
          aria-label={label}
          value={value}
          disabled={disabled}
          onValueChange={onChange}
          hitSlop={12}
          trackColor={{ false: colors.edge, true: colors.brand }}
          {...thumb}
        />
      }
    />
  )
}
