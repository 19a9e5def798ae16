import type { FlashListRef } from '@shopify/flash-list'
import { useRef } from 'react'
import type { LayoutChangeEvent } from 'react-native'

const STILL_TAPPING_MS = 5000

/**
 * The offline banner is nearly a row tall, and tends to appear in the middle of a queue. While the
 * list is being tapped, this scrolls it by as much as it is pushed, so the next tap finds its person.
 */
export function useHoldStill<Row>() {
  const list = useRef<FlashListRef<Row>>(null)
  const touchedAt = useRef(0)
  const top = useRef(0)
  return {
    list,
    onTouchStart: () => void (touchedAt.current = Date.now()),
    onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
      const pushed = layout.y - top.current
      top.current = layout.y
      if (pushed === 0 || Date.now() - touchedAt.current > STILL_TAPPING_MS) return
      const offset = Math.max(0, (list.current?.getAbsoluteLastScrollOffset() ?? 0) + pushed)
      list.current?.scrollToOffset({ offset, animated: false })
    },
  }
}
