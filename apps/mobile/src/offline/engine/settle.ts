import { refusalWords, type CheckInResult } from '@business-day/shared'
import { undoneIds, type Entry } from './entry'
import type { Queue } from './queue'
import type { SavedReads } from './savedReads'

const MOST_ATTEMPTS = 5
const keepsFailing = 'The server keeps failing on this one. It hasn’t been recorded.'

/** An entry after the server's result for it. Without a complete result, it goes on waiting. */
export function settle(entry: Entry, result?: CheckInResult): Entry {
  if (!result) return entry
  const { outcome, version, code = 'invalid', message = refusalWords[code].message } = result
  if (outcome === 'refused') return { ...entry, progress: { state: 'refused', code, message } }
  if (outcome !== 'retry')
    return version === undefined ? entry : { ...entry, progress: { state: 'accepted', version } }
  const attempts = entry.attempts + 1
  if (attempts < MOST_ATTEMPTS) return { ...entry, attempts }
  return { ...entry, attempts, progress: { state: 'failed', message: keepsFailing } }
}

/** Deletes the entries that have nothing left to show, now or after a restart. */
export async function dropFinished(queue: Queue, reads: SavedReads): Promise<void> {
  const accepted = queue.entries().filter(({ progress }) => progress.state === 'accepted')
  const undone = undoneIds(accepted)
  try {
    // An undo outlives the taps it names, or a kill in between would bring them back.
    await queue.remove(({ id }) => undone.has(id))
    await queue.remove(
      (entry) =>
        entry.progress.state === 'accepted' &&
        accepted.includes(entry) &&
        !reads.lags(entry.sessionId, entry.progress.version),
    )
  } catch {
    // They do no harm where they are, and the next read tries again.
  }
}
