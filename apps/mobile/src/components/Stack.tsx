import { StyleSheet, View, type ViewProps } from 'react-native'
import { spacing, stylesFor } from '@/theme'

interface Props extends ViewProps {
  gap?: keyof typeof spacing | 'none'
  /** Side by side rather than one under another. */
  row?: boolean
  wrap?: boolean
  /** Takes the room that its neighbours leave. */
  grow?: boolean
}

export function Stack({ gap = 'md', row, wrap, grow, style, ...rest }: Props) {
  return (
    <View
      {...rest}
      style={[
        gap !== 'none' && gaps[gap],
        row && styles.row,
        wrap && styles.wrap,
        grow && styles.grow,
        style,
      ]}
    />
  )
}

const gaps = StyleSheet.create(stylesFor(spacing, (gap) => ({ gap })))

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
})
