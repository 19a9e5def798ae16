import { useDeferredValue } from 'react'
import { useConnection } from '@/api/connection'
import { isWaiting, unsynced } from './engine/entry'
import { updatedAt } from './engine/views'
import { useEngineState } from './phoneEngine'
import { useBusinessId, useHeldUp } from './reads'

export interface SyncStatus {
  online: boolean
  /** Check-ins and undos that are held up on this phone. A normal online tap never counts. */
  waiting: number
  /** This phone's entries in "Couldn't sync". */
  couldntSync: number
  /** When the server last confirmed the session's roster, or else Today, as a local instant. */
  updatedAt?: string
}

export function useSyncStatus(sessionId?: string): SyncStatus {
  const businessId = useBusinessId()
  const heldUp = useHeldUp()
  const waiting = useEngineState(({ entries }) => (heldUp ? entries.filter(isWaiting).length : 0))
  return {
    online: useConnection(({ online }) => online),
    // The count follows a tap's tick, rather than delaying it.
    waiting: useDeferredValue(waiting),
    couldntSync: useEngineState(
      (state) => unsynced(state.entries).length + state.unreadable.length,
    ),
    updatedAt: useEngineState(({ reads }) => updatedAt(reads, businessId, sessionId)),
  }
}
