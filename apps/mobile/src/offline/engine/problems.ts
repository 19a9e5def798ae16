import type { RefusedCheckIn } from '@business-day/shared'
import { stands, undoneIds, unsynced, type Entry } from './entry'
import { savedIn, type Reads } from './state'

/** A line of "Couldn't sync". */
export interface Problem extends Pick<
  RefusedCheckIn,
  'id' | 'name' | 'activityName' | 'sessionStart' | 'at' | 'message' | 'action'
> {
  businessId: string
  kind: Entry['kind']
  /** `shared` is on the server's list too, `failed` never got there, and `own` is anything else. */
  origin: 'shared' | 'failed' | 'own'
  /** Who tapped, if it wasn't on this phone. */
  byName?: string
}

/** For a refusal that the saved copy of the server's list doesn't hold yet. */
const likelyAction: Record<string, Problem['action']> = {
  cancelled: 'bookAgain',
  wrongSession: 'moveBack',
  full: 'checkIn',
}

function fromEntry(entry: Entry): Problem[] {
  const { id, businessId, kind, name, activityName, sessionStart, at, progress } = entry
  if (!('message' in progress)) return []
  const { message } = progress
  const common = { id, businessId, kind, name, activityName, sessionStart, at, message }
  if (progress.state === 'failed') return [{ ...common, origin: 'failed', action: null }]
  const listed = kind === 'checkIn' && progress.code !== 'invalid'
  const action = (listed && likelyAction[progress.code]) || null
  return [{ ...common, origin: listed ? 'shared' : 'own', action }]
}

/** This phone's entries, of any business, merged with the open business's list. Oldest first. */
export function problemsOf(entries: Entry[], reads: Reads, businessId: string): Problem[] {
  const problems = new Map(
    unsynced(entries)
      .flatMap(fromEntry)
      .map((own) => [own.id, own]),
  )
  const undone = undoneIds(entries.filter(stands))
  for (const listed of savedIn(reads, 'refusals', businessId)?.data ?? []) {
    if (undone.has(listed.id)) continue
    // The server's words are the fresher, and leave out the name of a customer who was deleted.
    const byName = problems.has(listed.id) ? undefined : listed.byName
    problems.set(listed.id, { ...listed, businessId, kind: 'checkIn', origin: 'shared', byName })
  }
  return [...problems.values()].sort((a, b) => Date.parse(a.at) - Date.parse(b.at))
}
