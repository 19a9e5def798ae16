import { View, type ViewProps } from 'react-native'
import { spacing } from '@/theme'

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
        gap !== 'none' && { gap: spacing[gap] },
        row && { flexDirection: 'row', alignItems: 'center' },
        wrap && { flexWrap: 'wrap' },
        grow && { flex: 1 },
        style,
      ]}
    />
  )
}
