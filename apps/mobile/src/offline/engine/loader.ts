import {
  checkInOpensAt,
  limits,
  MINUTE,
  routes,
  type Client,
  type SessionSummary,
  type Today,
} from '@business-day/shared'
import type { RequestError } from '../../api/RequestError'
import type { Queue } from './queue'
import type { SavedReads } from './savedReads'
import { dropFinished } from './settle'
import { allSavedIn, nameOf, savedIn, type Saved } from './state'
import type { Surroundings } from './surroundings'
import { sessionsOf } from './views'

/** Flags don't raise a roster's version, so they are read again this often. */
export const FLAGS_MS = MINUTE

/** Fetches the reads that are kept for when there is no signal. */
export function createLoader(
  { userId, now }: Surroundings,
  client: Client,
  reads: SavedReads,
  queue: Queue,
) {
  let asked = 0
  const latestAnswered = new Map<string, number>()
  /** Rosters that a screen is fetching, which Today needn't fetch as well. */
  const opening = new Set<string>()

  /** Saves a read that has no version, unless one that was asked for later came back first. */
  async function saveLatest<Read extends Saved>(fetch: () => Promise<Read>): Promise<Read> {
    const turn = ++asked
    const saved = await fetch()
    if (turn > (latestAnswered.get(nameOf(saved)) ?? 0)) {
      latestAnswered.set(nameOf(saved), turn)
      await reads.save([saved])
    }
    return saved
  }

  function needsFetching(session: SessionSummary): boolean {
    const saved = savedIn(reads.reads(), 'roster', session.id)
    if (!saved || saved.data.version < session.version) return true
    const atTheDoor = checkInOpensAt(session) <= now() && now() < Date.parse(session.end)
    return atTheDoor && now() - saved.savedAt > FLAGS_MS / 2
  }

  /** Saved for these two days but no longer listed: moved, or no longer this user's to see. */
  function unlisted(businessId: string, today: Today): string[] {
    const listed = new Set(sessionsOf(today).map(({ id }) => id))
    const [first, last] = [Date.parse(today.first), Date.parse(today.tomorrow.last)]
    return allSavedIn(reads.reads(), 'roster')
      .filter(({ id, data }) => data.businessId === businessId && !listed.has(id))
      .filter(({ data }) => Date.parse(data.start) >= first && Date.parse(data.start) <= last)
      .map(({ id }) => id)
  }

  async function catchUpRosters(businessId: string, today: Today) {
    const ids = [
      ...sessionsOf(today)
        .filter((session) => !opening.has(session.id) && needsFetching(session))
        .map(({ id }) => id),
      ...unlisted(businessId, today),
    ]
    if (ids.length === 0) return
    const query = ids.length > limits.idsInQuery ? {} : { ids: ids.join() }
    const { items } = await client.call(routes.rosters, { query }, { businessId })
    const sent = new Set(items.map(({ id }) => id))
    const gone = ids.filter((id) => !sent.has(id))
    await reads.saveRosters(items, gone)
  }

  const refusedAt = (businessId: string) =>
    queue
      .entries()
      .filter((entry) => entry.businessId === businessId && entry.progress.state === 'refused')
      .map(({ id }) => id)

  /** The server's list of refused check-ins. Those dealt with elsewhere leave this phone's queue. */
  async function refusals(businessId: string): Promise<void> {
    await saveLatest(async () => {
      const ids = refusedAt(businessId).slice(0, limits.idsInQuery).join() || undefined
      const { items, closed } = await client.call(
        routes.listRefusedCheckIns,
        { query: { ids } },
        { businessId },
      )
      await queue.remove(({ id }) => closed.includes(id))
      return { kind: 'refusals', id: businessId, savedAt: now(), data: items }
    })
  }

  return {
    refusals,

    async today(businessId: string): Promise<void> {
      const { data } = await saveLatest(async () => {
        const data = await client.call(routes.today, {}, { businessId })
        return { kind: 'today', id: businessId, savedAt: now(), data }
      })
      const anyRefused =
        refusedAt(businessId).length > 0 ||
        data.needsYou.some(({ kind }) => kind === 'refusedCheckIn') ||
        Boolean(savedIn(reads.reads(), 'refusals', businessId)?.data.length)
      await Promise.all([catchUpRosters(businessId, data), anyRefused && refusals(businessId)])
      await dropFinished(queue, reads)
    },

    async week(): Promise<void> {
      await saveLatest(async () => {
        const data = await client.call(routes.week, {})
        return { kind: 'week', id: userId, savedAt: now(), data }
      })
    },

    async roster(businessId: string, id: string): Promise<void> {
      opening.add(id)
      try {
        const session = await client.call(routes.getSession, { params: { id } }, { businessId })
        await reads.saveRosters([session])
      } catch (error) {
        const { status } = error as RequestError
        const isTheirs = reads.roster(id)?.businessId === businessId
        if (isTheirs && (status === 403 || status === 404)) await reads.saveRosters([], [id])
        throw error
      } finally {
        opening.delete(id)
      }
      await dropFinished(queue, reads)
    },
  }
}
