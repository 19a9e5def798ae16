import { formatDay } from '@business-day/shared'
import { router } from 'expo-router'
import { StyleSheet } from 'react-native'
import { useMembership } from '@/api/account'
import { Icon } from '@/components/Icon'
import { Tappable } from '@/components/Tappable'
import { Text } from '@/components/Text'
import { spacing, touch, typography } from '@/theme'

export function BusinessSwitch({ date }: { date: string | undefined }) {
  const { business } = useMembership()
  const label = date ? `${formatDay(date)} · ${business.name}` : business.name
  return (
    <Tappable
      aria-label={`${label}. Switch business`}
      onPress={() => router.push('/businesses')}
      style={styles.target}
    >
      <Text
        variant="small"
        color="gold"
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Text>
      <Icon name="chevron-down" size={14} color="gold" />
    </Tappable>
  )
}

// The target reaches up over the title, so that it fits a thumb without making the header taller.
const reach = touch - (typography.small.lineHeight ?? 0)

const styles = StyleSheet.create({
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: -reach,
    paddingTop: reach,
  },
  label: { flexShrink: 1 },
})
