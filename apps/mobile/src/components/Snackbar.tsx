import { useCallback, useDeferredValue, useEffect, useRef } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { create } from 'zustand'
import { column, radius, spacing, themedStyles } from '@/theme'
import { Tappable } from './Tappable'
import { Text } from './Text'

const SHOWN_MS = 6000
const MOST_QUEUED = 3

interface Snack {
  message: string
  action?: { label: string; onPress: () => void }
}

const useSnack = create<{ snack?: Snack }>(() => ({}))

function hide(snack: Snack): void {
  if (useSnack.getState().snack === snack) useSnack.setState({ snack: undefined })
}

/** Says something briefly on whichever screen is in front, and to a screen reader. */
export function showSnack(message: string, action?: Snack['action']): void {
  const snack = { message, action }
  useSnack.setState({ snack })
  AccessibilityInfo.announceForAccessibility(message)
  setTimeout(() => hide(snack), SHOWN_MS)
}

/** For news that nobody asked for: it waits its turn, so it never takes the place of an Undo. */
export function useSnackQueue(): (snack: Snack) => void {
  const waiting = useRef<Snack[]>([])
  const showNext = useCallback(() => {
    const next = useSnack.getState().snack ? undefined : waiting.current.shift()
    if (next) showSnack(next.message, next.action)
  }, [])
  useEffect(() => useSnack.subscribe(showNext), [showNext])
  return useCallback(
    (snack) => {
      waiting.current = [...waiting.current, snack].slice(-MOST_QUEUED)
      showNext()
    },
    [showNext],
  )
}

/** For a write with no form to show its failure in. */
export const showFailure = (error: Error) => showSnack(error.message)

export function Snackbar({ lift = 0 }: { lift?: number }) {
  const styles = useStyles()
  // It tells of something that has happened, which is drawn first.
  const snack = useDeferredValue(useSnack().snack)
  return (
    <View role="status" style={[styles.place, { bottom: lift + spacing.sm }]}>
      {snack && (
        <View style={styles.bar}>
          <Text color="onBrand" style={styles.message}>
            {snack.message}
          </Text>
          {snack.action && (
            <Tappable
              style={styles.action}
              onPress={() => {
                hide(snack)
                snack.action?.onPress()
              }}
            >
              <Text variant="strong" color="gold">
                {snack.action.label}
              </Text>
            </Tappable>
          )}
        </View>
      )}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  place: {
    ...column,
    position: 'absolute',
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.bar,
  },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: 13 },
  action: { justifyContent: 'center', paddingHorizontal: spacing.lg },
}))
