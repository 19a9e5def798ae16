import { ActivityIndicator, StyleSheet } from 'react-native'
import { radius, spacing, touch, useColors } from '@/theme'
import { Icon, type IconName } from './Icon'
import { Tappable, type TappableProps } from './Tappable'
import { Text, type ColorName } from './Text'

const kinds = {
  primary: { fill: 'brand', line: 'brand', ink: 'onBrand' },
  outline: { fill: 'card', line: 'brandLine', ink: 'accent' },
  plain: { fill: 'clear', line: 'clear', ink: 'accent' },
  /** This and the next are for a dark or coloured ground. */
  white: { fill: 'onBrand', line: 'onBrand', ink: 'scanGround' },
  onColour: { fill: 'clear', line: 'onBrand', ink: 'onBrand' },
  danger: { fill: 'badFill', line: 'badFill', ink: 'bad' },
} satisfies Record<string, Record<string, ColorName>>

interface Props extends TappableProps {
  label: string
  kind?: keyof typeof kinds
  icon?: IconName
  busy?: boolean
  /** Shares a row's width with its neighbours. */
  grow?: boolean
}

export function Button({
  label,
  kind = 'primary',
  icon,
  busy,
  grow,
  disabled,
  style,
  ...rest
}: Props) {
  const colors = useColors()
  const { fill, line, ink } = kinds[kind]
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      {...rest}
      disabled={disabled || busy}
      style={[
        styles.button,
        { backgroundColor: colors[fill], borderColor: colors[line] },
        grow && styles.grow,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Text variant="strong" color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Tappable>
  )
}

interface IconButtonProps extends TappableProps {
  label: string
  icon: IconName
  /** On the header, or another dark ground. */
  onBrand?: boolean
}

export function IconButton({ label, icon, onBrand, style, ...rest }: IconButtonProps) {
  const colors = useColors()
  return (
    <Tappable
      aria-label={label}
      {...rest}
      style={[styles.round, onBrand && { backgroundColor: colors.glass }, style]}
    >
      <Icon name={icon} size={22} color={onBrand ? 'onBrand' : 'quiet'} />
    </Tappable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  grow: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  label: { flexShrink: 1 },
  round: {
    width: touch,
    height: touch,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
