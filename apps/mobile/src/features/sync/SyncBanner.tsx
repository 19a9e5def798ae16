import { router } from 'expo-router'
import { StyleSheet } from 'react-native'
import { serverNow } from '@/api/connection'
import { Icon, type IconName } from '@/components/Icon'
import { Stack } from '@/components/Stack'
import { Tappable } from '@/components/Tappable'
import { Text } from '@/components/Text'
import { useSyncStatus, whenOf } from '@/offline'
import { radius, spacing, useColors } from '@/theme'

interface StripProps {
  tone: 'warning' | 'bad'
  icon: IconName
  title: string
  detail?: string
  href: string
}

function Strip({ tone, icon, title, detail, href }: StripProps) {
  const colors = useColors()
  return (
    <Tappable
      aria-label={detail ? `${title}, ${detail}` : title}
      onPress={() => router.push(href)}
      style={[styles.strip, { backgroundColor: colors[`${tone}Fill`] }]}
    >
      <Icon name={icon} color={tone} />
      <Stack row wrap grow gap="none" style={styles.words}>
        <Text variant="strong" color={tone} figures style={styles.title}>
          {title}
        </Text>
        {detail ? (
          <Text variant="small" color={tone} figures>
            {detail}
          </Text>
        ) : null}
      </Stack>
      <Icon name="chevron-forward" size={16} color={tone} />
    </Tappable>
  )
}

/** Draws nothing while all is well. With `sessionId`, the age shown is that roster's. */
export function SyncBanner({ sessionId }: { sessionId?: string }) {
  const { online, waiting, couldntSync, updatedAt } = useSyncStatus(sessionId)
  const title = [!online && 'Offline', waiting > 0 && `${waiting} waiting`]
    .filter(Boolean)
    .join(' · ')
  if (!title && couldntSync === 0) return null
  return (
    <Stack gap="sm" aria-live="polite">
      {title ? (
        <Strip
          tone="warning"
          icon={online ? 'time-outline' : 'cloud-offline-outline'}
          title={title}
          detail={updatedAt && `updated ${whenOf(updatedAt, serverNow())}`}
          href="/waiting"
        />
      ) : null}
      {couldntSync > 0 && (
        <Strip
          tone="bad"
          icon="alert-circle-outline"
          title={`${couldntSync} couldn’t sync`}
          href="/couldnt-sync"
        />
      )}
    </Stack>
  )
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.field,
  },
  words: { justifyContent: 'space-between', columnGap: spacing.sm },
  title: { flexShrink: 1 },
})
