import { StyleSheet, Text as NativeText, type TextProps } from 'react-native'
import { stylesFor, themedStyles, typography, type Palette } from '@/theme'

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
  const inks = useInks()
  return (
    <NativeText
      {...rest}
      style={[
        typography[variant],
        inks[color],
        figures && styles.figures,
        centered && styles.centered,
        style,
      ]}
    />
  )
}

const useInks = themedStyles(({ header, spares, ...colors }) =>
  stylesFor(colors, (color) => ({ color })),
)

const styles = StyleSheet.create({
  figures: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
})
