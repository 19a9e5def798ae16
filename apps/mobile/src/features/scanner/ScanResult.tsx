import { router } from 'expo-router'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useMembership } from '@/api/account'
import { Button, IconButton } from '@/components/Button'
import { Icon } from '@/components/Icon'
import { Pill } from '@/components/Pill'
import { Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { flagsOf } from '@/features/session/flags'
import { useUndoTap } from '@/features/sync'
import type { DoorResult } from '@/offline'
import { column, radius, spacing, themedStyles, useColors } from '@/theme'
import { SearchByName } from './SearchByName'

export function ScanResult({ result, onDismiss }: { result: DoorResult; onDismiss: () => void }) {
  const { ok, code, title, message, row, session } = result
  const styles = useStyles()
  const ground = ok ? 'scanGood' : 'scanBad'
  const backgroundColor = useColors()[ground]
  const { bottom } = useSafeAreaInsets()
  const { currency } = useMembership().business
  const undo = useUndoTap()
  return (
    <ScrollView
      style={[styles.panel, { backgroundColor }]}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}
    >
      <Stack row>
        <View style={styles.badge}>
          <Icon name={ok ? 'checkmark' : 'close'} size={28} color={ground} />
        </View>
        <Stack role="alert" grow gap="none">
          <Text variant="display" color="onBrand" maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
          <Text color="onBrand">{message}</Text>
        </Stack>
        {!ok && <IconButton onBrand label="Dismiss" icon="chevron-down" onPress={onDismiss} />}
      </Stack>
      {ok && row && session ? (
        <>
          <Stack row wrap gap="sm">
            {flagsOf(row, currency).map(({ label, tone }) => (
              <Pill
                key={label}
                label={label}
                tone={tone}
                icon={tone === 'warning' ? 'alert-circle' : undefined}
              />
            ))}
          </Stack>
          <Button
            kind="onColour"
            label="Undo"
            onPress={() => void undo(session.id, row.bookingId).then(onDismiss)}
          />
        </>
      ) : (
        <>
          {session && (code === 'wrongSession' || code === 'tooEarly') && (
            <Button
              kind="white"
              label="Open that session"
              onPress={() => router.replace(`/sessions/${session.id}`)}
            />
          )}
          <SearchByName />
        </>
      )}
    </ScrollView>
  )
}

const useStyles = themedStyles((colors) => ({
  panel: {
    ...column,
    flexGrow: 0,
    borderTopLeftRadius: radius.header,
    borderTopRightRadius: radius.header,
  },
  content: { padding: spacing.lg, paddingTop: spacing.xl, gap: spacing.md },
  badge: {
    width: 44,
    height: 44,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.onBrand,
  },
}))
