import { useIsFocused } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { column, spacing, themedStyles, useColors } from '@/theme'
import { Header, type HeaderProps } from './Header'
import { Snackbar } from './Snackbar'

export interface ScreenProps extends HeaderProps {
  children: ReactNode
  /** Main actions, kept under the thumb. */
  footer?: ReactNode
  /** Turn it off when the content is a list that scrolls itself. */
  scroll?: boolean
  onRefresh?: () => Promise<unknown>
}

/** Pull to refresh, for a `Screen` or for a list that scrolls itself. */
export function usePullToRefresh(onRefresh?: () => Promise<unknown>) {
  const [refreshing, setRefreshing] = useState(false)
  const { accent } = useColors()
  if (!onRefresh) return undefined
  const refresh = () => {
    setRefreshing(true)
    void onRefresh().finally(() => setRefreshing(false))
  }
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={accent}
      colors={[accent]}
    />
  )
}

export function Screen({ children, footer, scroll = true, onRefresh, ...header }: ScreenProps) {
  const styles = useStyles()
  const refreshControl = usePullToRefresh(onRefresh)
  const focused = useIsFocused()
  const insets = useSafeAreaInsets()
  const clearOfHomeBar = { paddingBottom: insets.bottom + spacing.md }
  return (
    <KeyboardAvoidingView behavior="padding" role="main" style={styles.page}>
      <Header {...header} />
      <View style={styles.fill}>
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[styles.content, !footer && clearOfHomeBar]}
          >
            {children}
          </ScrollView>
        ) : (
          <View
            style={[styles.content, styles.fill, { paddingBottom: footer ? 0 : insets.bottom }]}
          >
            {children}
          </View>
        )}
        {focused && <Snackbar lift={footer ? 0 : insets.bottom} />}
      </View>
      {footer ? (
        <View style={[styles.footer, clearOfHomeBar]}>
          <View style={styles.actions}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  )
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  content: { ...column, paddingHorizontal: spacing.lg, paddingVertical: 10, gap: 10 },
  footer: {
    paddingTop: 10,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  actions: {
    ...column,
    paddingHorizontal: spacing.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 10,
  },
}))
