import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { radius, spacing, useColors, type Tone } from '@/theme'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

const icons: Record<Tone, IconName> = {
  good: 'checkmark-circle-outline',
  warning: 'alert-circle-outline',
  bad: 'alert-circle-outline',
  quiet: 'information-circle-outline',
}

interface Props {
  message: string
  tone?: Tone
  icon?: IconName
  children?: ReactNode
}

export function Notice({ message, tone = 'quiet', icon = icons[tone], children }: Props) {
  const colors = useColors()
  return (
    <View
      role={tone === 'bad' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[`${tone}Fill`] }]}
    >
      <Icon name={icon} color={tone} />
      <Text color={tone} style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.field,
  },
  message: { flex: 1 },
})
