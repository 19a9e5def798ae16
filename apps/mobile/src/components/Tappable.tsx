import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native'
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
        styles.target,
        disabled ? styles.disabled : pressed && styles.pressed,
        style,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  target: { minHeight: touch, minWidth: touch },
  disabled: { opacity: 0.45 },
  pressed: { opacity: 0.65 },
})
