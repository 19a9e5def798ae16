import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'
import { touch } from '@/theme'

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>
}

/** The base of every control: big enough for a thumb, and it shows the press. */
export function Tappable({ style, disabled, ...rest }: TappableProps) {
  return (
    <Pressable
      role="button"
      {...rest}
      disabled={disabled}
      style={({ pressed }) => [
        { minHeight: touch, minWidth: touch, opacity: disabled ? 0.45 : pressed ? 0.65 : 1 },
        style,
      ]}
    />
  )
}
