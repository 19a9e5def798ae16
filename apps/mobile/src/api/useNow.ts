import { useFocusEffect } from 'expo-router'
import { useCallback, useState } from 'react'
import { serverNow } from './connection'

/** The server's time, moving on every `everyMs` while the screen is in front. */
export function useNow(everyMs = 10_000): number {
  const [now, setNow] = useState(serverNow)
  useFocusEffect(
    useCallback(() => {
      setNow((shown) => (Math.abs(serverNow() - shown) < everyMs ? shown : serverNow()))
      const timer = setInterval(() => setNow(serverNow()), everyMs)
      return () => clearInterval(timer)
    }, [everyMs]),
  )
  return now
}
