import { useCallback, useEffect, useRef, useState } from 'react'
import { AccessibilityInfo } from 'react-native'
import { buzz } from '@/features/sync'
import { useDoor, type DoorResult } from '@/offline'

/** A code that has been out of view this long counts as shown anew. */
const GONE_MS = 4000

/** Turns the camera's stream of sightings into one result for each time a code is held up. */
export function useScans(sessionId?: string) {
  const { scan } = useDoor()
  const [shown, setShown] = useState<{ code: string; result: DoorResult }>()
  const inView = useRef(new Map<string, ReturnType<typeof setTimeout>>())

  // The web camera keeps the first callback it is given, so that one has to reach the latest door.
  const latestScan = useRef((code: string) => scan(code, sessionId))
  useEffect(() => {
    latestScan.current = (code) => scan(code, sessionId)
  })

  const sighted = useCallback(({ data: code }: { data: string }) => {
    const leaving = inView.current.get(code)
    clearTimeout(leaving)
    const leave = () => {
      inView.current.delete(code)
      // A green that lingered would pass for the next person's. A red waits to be dealt with.
      setShown((last) => (last?.code === code && last.result.ok ? undefined : last))
    }
    inView.current.set(code, setTimeout(leave, GONE_MS))
    if (leaving !== undefined) return

    void latestScan.current(code).then((result) => {
      setShown({ code, result })
      buzz(result)
      AccessibilityInfo.announceForAccessibility(`${result.title}. ${result.message}`)
    })
  }, [])

  return { result: shown?.result, sighted, dismiss: () => setShown(undefined) }
}
