import { StyleSheet, View } from 'react-native'
import { radius, spacing, useColors, type Tone } from '@/theme'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

/** A status, as a word and never as a colour alone. */
export function Pill({
  label,
  tone = 'quiet',
  icon,
}: {
  label: string
  tone?: Tone
  icon?: IconName
}) {
  const colors = useColors()
  return (
    <View style={[styles.pill, { backgroundColor: colors[`${tone}Fill`] }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="label" color={tone} figures>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: radius.pill,
  },
})
