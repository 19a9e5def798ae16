import { Text as NativeText, type TextProps } from 'react-native'
import { typography, useColors, type Palette } from '@/theme'

export type ColorName = Exclude<keyof Palette, 'header' | 'spares'>

interface Props extends TextProps {
  variant?: keyof typeof typography
  color?: ColorName
  /** Digits of one width, so that times and counts line up. */
  figures?: boolean
  centered?: boolean
}

export function Text({
  variant = 'body',
  color = 'text',
  figures,
  centered,
  style,
  ...rest
}: Props) {
  const colors = useColors()
  return (
    <NativeText
      {...rest}
      style={[
        typography[variant],
        { color: colors[color] },
        figures && { fontVariant: ['tabular-nums'] },
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  )
}
