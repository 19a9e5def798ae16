import { ScrollView, StyleSheet } from 'react-native'
import { Button } from '@/components/Button'
import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import { cameraSettings } from '@/platform/camera'
import { column, spacing } from '@/theme'

export function NoCamera({ denied, onRetry }: { denied: boolean; onRetry: () => void }) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Icon name="videocam-off-outline" size={48} color="gold" />
      <Text role="heading" aria-level={2} variant="title" color="onBrand" centered>
        {denied ? 'The camera is off' : 'The camera didn’t start'}
      </Text>
      <Text color="onBrand" centered>
        {denied
          ? `Business Day needs the camera to read booking codes, and keeps no pictures. ${cameraSettings.hint}`
          : 'Another app may be using it, or this device has none. You can still find people by name.'}
      </Text>
      {denied && cameraSettings.open ? (
        <Button
          kind="white"
          icon="settings-outline"
          label="Open Settings"
          onPress={cameraSettings.open}
        />
      ) : (
        <Button kind="white" icon="refresh" label="Try again" onPress={onRetry} />
      )}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: {
    ...column,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
})
