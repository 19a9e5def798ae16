import { isWaiting } from './engine/entry'
import { problemsOf } from './engine/problems'
import { savedIn } from './engine/state'
import { useEngine, useEngineState } from './phoneEngine'
import { useBusinessId, useFetch } from './reads'

/** What the server doesn't have yet, oldest first. */
export function useWaiting() {
  const { sendNow } = useEngine()
  const entries = useEngineState((state) => state.entries)
  return { waiting: entries.filter(isWaiting), sendNow }
}

/** "Couldn't sync". This phone's part of it needs no signal. */
export function useProblems() {
  const engine = useEngine()
  const businessId = useBusinessId()
  const { entries, reads, unreadable } = useEngineState((state) => state)
  const fetch = useFetch([businessId, 'refusals'], async () => {
    if (businessId) await engine.loadRefusals(businessId)
  })
  const problems = problemsOf(entries, reads, businessId)
  const known =
    !businessId || problems.length + unreadable.length > 0 || savedIn(reads, 'refusals', businessId)
  const { forget, tryAgain, readAgain, setUnreadableAside } = engine
  return {
    read: { ...fetch, data: known ? problems : undefined },
    unreadable: unreadable.length,
    forget,
    tryAgain,
    readAgain,
    setUnreadableAside,
  }
}
