import type { Input, Reply, Route } from '@business-day/shared'
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import { useRef } from 'react'
import { useAccount } from './account'
import { api } from './client'
import { useConnection } from './connection'
import { RequestError } from './RequestError'

interface ReadOptions<Data> {
  enabled?: boolean
  refetchInterval?: number | ((data: Data | undefined) => number | false)
  /** Keeps the last result on screen while a changed input loads, as in a search. */
  keepLast?: boolean
}

export function useRead<R extends Route>(
  route: R,
  input: Input<R>,
  options: ReadOptions<Reply<R>> = {},
) {
  const businessId = useAccount((account) => account.businessId)
  const { enabled, refetchInterval, keepLast } = options
  return useQuery<Reply<R>>({
    queryKey: [businessId, route.path, input],
    queryFn: () => api.call(route, input, { businessId }),
    enabled,
    refetchInterval:
      typeof refetchInterval === 'function'
        ? ({ state }) => refetchInterval(state.data)
        : refetchInterval,
    placeholderData: keepLast ? keepPreviousData : undefined,
  })
}

type Page<R extends Route> = Reply<R> & { items: unknown[]; next?: string }

/** A list route that takes `cursor` and answers `{items, next}`. `data` is the items so far. */
export function usePagedRead<R extends Route>(
  route: R,
  input: Input<R> & { query?: object },
  { enabled = true } = {},
) {
  const businessId = useAccount((account) => account.businessId)
  return useInfiniteQuery({
    queryKey: [businessId, route.path, input, 'pages'],
    queryFn: ({ pageParam: cursor }) =>
      api.call(route, { ...input, query: { ...input.query, cursor } }, { businessId }) as Promise<
        Page<R>
      >,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    select: ({ pages }) =>
      pages.flatMap((page) => page.items) as (Reply<R> extends { items: (infer Item)[] }
        ? Item
        : never)[],
    placeholderData: keepPreviousData,
    enabled,
  })
}

const blockedOffline = {
  code: 'blockedOffline',
  message: 'You’re offline. This needs a connection, so nothing was changed. Check-ins still work.',
}

/**
 * A write. It is refused at once while offline, and refreshes what is on screen when it is done.
 * Sending the same input after a lost reply reuses its key, so the server does the work once.
 */
export function useWrite<R extends Route>(
  route: R,
  options: { businessId?: string; timeoutMs?: number } = {},
) {
  const queries = useQueryClient()
  const unanswered = useRef<{ input: string; key: string }>(undefined)
  return useMutation<Reply<R>, RequestError, Input<R>>({
    mutationFn: async (input) => {
      if (route.access !== 'public' && !useConnection.getState().online)
        throw new RequestError(blockedOffline)
      const text = JSON.stringify(input)
      if (unanswered.current?.input !== text)
        unanswered.current = { input: text, key: randomUUID() }
      const reply = await api.call(route, input, {
        ...options,
        idempotencyKey: unanswered.current.key,
      })
      unanswered.current = undefined
      return reply
    },
    // A refusal usually means that the screen was out of date.
    onSettled: (_, error) => void ((!error || error.refused) && queries.invalidateQueries()),
  })
}
