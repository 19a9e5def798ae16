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
      onPress={() => router.navigate(href)}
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

export function ConnectionStrip({ sessionId }: { sessionId?: string }) {
  const { online, waiting, updatedAt } = useSyncStatus(sessionId)
  const words = [!online && 'Offline', waiting > 0 && `${waiting} waiting`].filter(Boolean)
  if (words.length === 0) return null
  return (
    <Strip
      tone="warning"
      icon={online ? 'time-outline' : 'cloud-offline-outline'}
      title={words.join(' · ')}
      detail={updatedAt && `updated ${whenOf(updatedAt, serverNow())}`}
      href="/waiting"
    />
  )
}

export function CouldntSyncStrip({ count }: { count: number }) {
  if (count === 0) return null
  const title = `${count} couldn’t sync`
  return <Strip tone="bad" icon="alert-circle-outline" title={title} href="/couldnt-sync" />
}

/** Draws nothing while all is well. With `sessionId`, the age shown is that roster's. */
export function SyncBanner({ sessionId }: { sessionId?: string }) {
  const { online, waiting, couldntSync } = useSyncStatus()
  if (online && waiting + couldntSync === 0) return null
  return (
    <Stack gap="sm" aria-live="polite">
      <ConnectionStrip sessionId={sessionId} />
      <CouldntSyncStrip count={couldntSync} />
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
