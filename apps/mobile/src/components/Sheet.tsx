import type { ReactNode } from 'react'
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { column, radius, spacing, themedStyles } from '@/theme'
import { IconButton } from './Button'
import { Stack } from './Stack'
import { Text } from './Text'

interface Props {
  title: string
  subtitle?: string
  onClose: () => void
  /** Keeps its height while its content changes, as search results do. */
  tall?: boolean
  children: ReactNode
}

/** Open while it is rendered. iOS shows a second sheet only if it is rendered inside the first. */
export function Sheet({ title, subtitle, onClose, tall, children }: Props) {
  const styles = useStyles()
  const { top, bottom } = useSafeAreaInsets()
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: top + spacing.xl }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.sheet, tall && styles.tall]}>
          <Stack row style={styles.top}>
            <Stack grow gap="none">
              <Text role="heading" aria-level={2} variant="heading">
                {title}
              </Text>
              {subtitle ? (
                <Text variant="small" color="quiet">
                  {subtitle}
                </Text>
              ) : null}
            </Stack>
            <IconButton label="Close" icon="close" onPress={onClose} />
          </Stack>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  )
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    ...column,
    flexShrink: 1,
    backgroundColor: colors.page,
    borderTopLeftRadius: radius.header,
    borderTopRightRadius: radius.header,
  },
  tall: { flex: 1 },
  top: { paddingLeft: spacing.lg, padding: spacing.sm },
  content: { paddingHorizontal: spacing.lg, gap: spacing.md },
}))
