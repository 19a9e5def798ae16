import type { Week } from '@business-day/shared'
import { useQuery } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import { useSyncExternalStore } from 'react'
import { useAccount } from '@/api/account'
import { serverNow, useConnection } from '@/api/connection'
import { useNow } from '@/api/useNow'
import type { Read } from '@/components/States'
import { FLAGS_MS } from './engine/loader'
import { overlay, overlayBooking, type ShownRow, type ShownSession } from './engine/overlay'
import { savedIn } from './engine/state'
import { firstDateOf, sessionsOf, showToday, showWeek, whichDay } from './engine/views'
import type { ShownToday } from './engine/views'
import { useEngine, useEngineState } from './phoneEngine'

export interface SavedRead<Data> extends Read<Data> {
  refetch: () => Promise<unknown>
}

export const useBusinessId = () => useAccount(({ businessId }) => businessId ?? '')

/**
 * The query decides when to fetch and holds the error. The data goes to the engine, which has
 * the last read to show before any reply.
 */
export function useFetch(key: string[], load: () => Promise<unknown>, staleTime?: number) {
  const query = useQuery({
    queryKey: ['saved', ...key],
    queryFn: () => load().then(() => null),
    refetchInterval: FLAGS_MS,
    ...(staleTime !== undefined && { staleTime }),
  })
  const { error, refetch } = query
  // Reading `isFetching` subscribes to it, and it only matters while there is an error to show.
  return { error, isFetching: error !== null && query.isFetching, refetch }
}

export function useFetchToday() {
  const engine = useEngine()
  const businessId = useBusinessId()
  return useFetch([businessId, 'today'], () => engine.loadToday(businessId))
}

/** Whether what waits should be pointed out. During a normal online tap it would only flicker. */
export function useHeldUp(): boolean {
  const online = useConnection((connection) => connection.online)
  const stalled = useEngineState((state) => state.stalled)
  return stalled || !online
}

const notListening = () => () => {}

/** A list that is behind a roster catches up once it is in front, so it costs a tap nothing. */
function useEngineStateInFront() {
  const { store } = useEngine()
  return useSyncExternalStore(useIsFocused() ? store.subscribe : notListening, store.getState)
}

export function useToday(): SavedRead<ShownToday> {
  const businessId = useBusinessId()
  const fetch = useFetchToday()
  const { reads, entries } = useEngineStateInFront()
  const saved = savedIn(reads, 'today', businessId)?.data
  useNow()
  const day = useEngineState(() => saved && whichDay(saved, serverNow()))
  return { ...fetch, data: saved && day && showToday(saved, day, reads, entries) }
}

export function useWeek(): SavedRead<Week> {
  const engine = useEngine()
  const fetch = useFetch(['week'], engine.loadWeek)
  const { reads, entries } = useEngineStateInFront()
  const saved = savedIn(reads, 'week', engine.userId)?.data
  useNow()
  const firstDate = useEngineState(() => (saved ? firstDateOf(saved, serverNow()) : ''))
  return { ...fetch, data: saved && showWeek(saved, firstDate, reads, entries) }
}

export function useRoster(sessionId: string): SavedRead<ShownSession> {
  const engine = useEngine()
  const businessId = useBusinessId()
  const fetch = useFetch([businessId, sessionId], () => engine.loadRoster(businessId, sessionId), 0)
  const saved = useEngineState(({ reads }) => savedIn(reads, 'roster', sessionId)?.data)
  const entries = useEngineState((state) => state.entries)
  const heldUp = useHeldUp()
  const data = saved?.businessId === businessId ? overlay(saved, entries, heldUp) : undefined
  return { ...fetch, data }
}

/** One row of a saved roster. Only a change to that row redraws whoever asks. */
export function useRosterRow(sessionId: string, bookingId: string): ShownRow | undefined {
  const heldUp = useHeldUp()
  return useEngineState(({ reads, entries }) => {
    const saved = savedIn(reads, 'roster', sessionId)?.data
    return saved && overlayBooking(saved, bookingId, entries, heldUp)
  })
}

/** Today's and tomorrow's rosters, in order of start. */
export function useDayRosters(): SavedRead<ShownSession[]> {
  const businessId = useBusinessId()
  const fetch = useFetchToday()
  const reads = useEngineState((state) => state.reads)
  const entries = useEngineState((state) => state.entries)
  const heldUp = useHeldUp()
  const today = savedIn(reads, 'today', businessId)?.data
  const listed = today ? sessionsOf(today) : []
  const rosters = listed.flatMap(({ id }) => {
    const saved = savedIn(reads, 'roster', id)
    return saved ? [overlay(saved.data, entries, heldUp)] : []
  })
  const known = today && (rosters.length > 0 || listed.length === 0)
  return { ...fetch, data: known ? rosters : undefined }
}
