import { useEffect, useState } from 'react'

const PAUSE_MS = 150

/** The text once typing pauses, so that the server isn't asked about every letter. */
export function useSettled(text: string): string {
  const [settled, setSettled] = useState(text)
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), PAUSE_MS)
    return () => clearTimeout(timer)
  }, [text])
  return settled
}
