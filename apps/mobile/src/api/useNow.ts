import { useEffect, useState } from 'react'
import { serverNow } from './connection'

/** The server's time, moving on every `everyMs`. */
export function useNow(everyMs = 10_000): number {
  const [now, setNow] = useState(serverNow)
  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), everyMs)
    return () => clearInterval(timer)
  }, [everyMs])
  return now
}
