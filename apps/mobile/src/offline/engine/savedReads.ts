import { DAY, type SessionDetail } from '@business-day/shared'
import { replaceEqualDeep } from '@tanstack/react-query'
import type { ReadsOnDisk } from './readsOnDisk'
import { nameOf, savedIn, type Saved, type Store } from './state'
import type { Surroundings } from './surroundings'

/** The last that the server said: in memory for the screens, and on disk for a cold start. */
export function createSavedReads(
  { businessIds, now }: Surroundings,
  store: Store,
  disk: ReadsOnDisk,
) {
  const reads = () => store.getState().reads
  const roster = (sessionId: string) => savedIn(reads(), 'roster', sessionId)?.data
  /** By session, the version of the latest accepted result. */
  const acceptedVersions = new Map<string, number>()
  let cleared = false

  /** What is left of a read once former businesses and old sessions are taken out. */
  function stillWanted(saved: Saved): Saved[] {
    const isMember = (id: string) => businessIds().includes(id)
    if (saved.kind === 'roster') {
      const old = Date.parse(saved.data.end) < now() - DAY && saved.savedAt < now() - DAY
      return isMember(saved.data.businessId) && !old ? [saved] : []
    }
    if (saved.kind !== 'week') return isMember(saved.id) ? [saved] : []
    const { dates, businesses, sessions } = saved.data
    if (businesses.every(({ id }) => isMember(id))) return [saved]
    const data = {
      dates,
      businesses: businesses.filter(({ id }) => isMember(id)),
      sessions: sessions.filter(({ businessId }) => isMember(businessId)),
    }
    return [{ ...saved, data }]
  }

  function isBehind(saved: Saved): boolean {
    if (saved.kind !== 'roster') return false
    const newest = Math.max(roster(saved.id)?.version ?? 0, acceptedVersions.get(saved.id) ?? 0)
    return saved.data.version < newest
  }

  function change(added: Saved[], droppedNames: string[] = []): Promise<void> {
    const all = cleared ? [] : [...Object.values(reads()), ...added.filter((one) => !isBehind(one))]
    const kept = all.flatMap(stillWanted).filter((one) => !droppedNames.includes(nameOf(one)))
    store.setState({ reads: Object.fromEntries(kept.map((one) => [nameOf(one), one])) })
    return disk.mirror(() => Object.values(reads()))
  }

  /** What didn't change keeps its objects, so that a list redraws only the rows that did. */
  const save = (fresh: Saved[], droppedNames?: string[]) =>
    change(
      fresh.map((one) => replaceEqualDeep(reads()[nameOf(one)], one)),
      droppedNames,
    )

  return {
    reads,
    roster,
    /** Shows the reads at once, and resolves when the disk has caught up. */
    save,
    /** Shows what was just read from the disk, as it is, so that it isn't written back. */
    restore: change,
    tidy: () => change([]),

    saveRosters: (sessions: SessionDetail[], goneIds: string[] = []) =>
      save(
        sessions.map((data) => ({ kind: 'roster', id: data.id, savedAt: now(), data })),
        goneIds.map((id) => nameOf({ kind: 'roster', id })),
      ),

    noteAccepted(sessionId: string, version: number) {
      acceptedVersions.set(sessionId, Math.max(version, acceptedVersions.get(sessionId) ?? 0))
    },

    /** Whether a roster from before `version` is on screen, or would be after a restart. */
    lags: (sessionId: string, version: number) =>
      [
        savedIn(reads(), 'roster', sessionId),
        disk.find(nameOf({ kind: 'roster', id: sessionId })),
      ].some((saved) => saved?.kind === 'roster' && saved.data.version < version),

    /** For good: a reply that is still on its way is not saved either. */
    clear() {
      cleared = true
      return change([])
    },
  }
}
export type SavedReads = ReturnType<typeof createSavedReads>
