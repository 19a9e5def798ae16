import Ionicons from '@expo/vector-icons/Ionicons'
import { useColors } from '@/theme'
import type { ColorName } from './Text'

export type IconName = keyof typeof Ionicons.glyphMap

/** Decoration: the control around it carries the label. */
export function Icon({
  name,
  size = 20,
  color = 'accent',
}: {
  name: IconName
  size?: number
  color?: ColorName
}) {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />
}
