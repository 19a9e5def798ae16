import {
  atOffset,
  bookingIdIn,
  decideCheckIn,
  offsetOf,
  routes,
  type Client,
} from '@business-day/shared'
import type { RequestError } from '../../api/RequestError'
import * as results from './doorResult'
import type { DoorResult, Found } from './doorResult'
import { stands, undoneIds, type Entry } from './entry'
import { takeTurns } from './inTurn'
import { overlay } from './overlay'
import type { Queue } from './queue'
import type { SavedReads } from './savedReads'
import { allSavedIn } from './state'
import type { Surroundings } from './surroundings'
import { updatedAt } from './views'

/** Somebody is standing at the door, so a look-up gives up sooner than other calls. */
const LOOK_UP_MS = 4000

interface Ask {
  businessId: string
  bookingId: string
  /** The session that is open. Without one, whichever the booking is on. */
  sessionId?: string
}

/** Decides, saves, and only then answers. It is the same path with or without signal. */
export function createDoor(
  { now, online }: Surroundings,
  client: Client,
  reads: SavedReads,
  queue: Queue,
  onAdded: () => void,
) {
  // Each decision has to see the entry made by the one before it.
  const inTurn = takeTurns()
  const underWay = new Map<string, Promise<DoorResult>>()

  /** Looks in the open session first. A moved booking may be in two rosters: the fresher wins. */
  function find({ businessId, bookingId, sessionId }: Ask): Found | undefined {
    const rosters = allSavedIn(reads.reads(), 'roster')
      .filter(({ data }) => data.businessId === businessId)
      .sort(
        (a, b) => Number(b.id === sessionId) - Number(a.id === sessionId) || b.savedAt - a.savedAt,
      )
    for (const { data } of rosters) {
      const session = overlay(data, queue.entries())
      const row = session.roster.find((one) => one.bookingId === bookingId)
      if (row) return { session, row }
    }
    return undefined
  }

  /** Saves the roster that the booking is on now, or gives the server's reason not to. */
  async function lookUp({ businessId, bookingId }: Ask): Promise<DoorResult | undefined> {
    try {
      const { session } = await client.call(
        routes.lookUpBooking,
        { params: { id: bookingId } },
        { businessId, timeoutMs: LOOK_UP_MS },
      )
      void reads.saveRosters([session])
    } catch (error) {
      const { status, code, message } = error as RequestError
      if (status === 404) return results.refused('unknownBooking', now())
      if (code === 'wrongSession') return results.refused(code, now())
      if (status === 403) return { ...results.refused('notAllowed', now()), message }
    }
    return undefined
  }

  async function add(ask: Ask, found: Found, at: number, what: Pick<Entry, 'kind' | 'undoes'>) {
    const { row, session } = found
    try {
      await queue.add({
        ...what,
        businessId: session.businessId,
        sessionId: session.id,
        bookingId: row.bookingId,
        at: atOffset(at, offsetOf(session.start)),
        name: row.name,
        activityName: session.activityName,
        sessionStart: session.start,
      })
    } catch {
      return results.notSaved(found)
    }
    onAdded()
    const shown = find(ask) ?? found
    return what.kind === 'undo' ? results.undone(shown) : results.checkedIn(shown, at)
  }

  async function decide(ask: Ask, at: number): Promise<DoorResult> {
    const found = find(ask)
    if (!found)
      return results.cantCheck(updatedAt(reads.reads(), ask.businessId, ask.sessionId), at)
    const { session, row } = found
    const verdict = decideCheckIn(
      { ...session, id: ask.sessionId ?? session.id },
      { sessionId: session.id, status: row.status },
      at,
    )
    if (verdict.outcome === 'refused') return results.refused(verdict.code, at, found)
    if (verdict.outcome === 'alreadyIn') return results.alreadyIn(found, at)
    return add(ask, found, at, { kind: 'checkIn' })
  }

  async function admit(ask: Ask): Promise<DoorResult> {
    const at = now()
    const saved = find(ask)
    const inDoubt = !saved || saved.row.status === 'cancelled'
    const refusal = inDoubt && online() ? await lookUp(ask) : undefined
    return refusal ?? inTurn(() => decide(ask, at))
  }

  /** Repeats that come while the first is being saved share its answer. */
  function checkIn(ask: Ask): Promise<DoorResult> {
    const key = `${ask.sessionId}:${ask.bookingId}`
    const result = underWay.get(key) ?? admit(ask).finally(() => underWay.delete(key))
    underWay.set(key, result)
    return result
  }

  /** Names every check-in that this user could see, so a colleague's unseen one stands. */
  const undo = (ask: Required<Ask>) =>
    inTurn(async (): Promise<DoorResult> => {
      const found = find(ask)
      if (found?.session.id !== ask.sessionId) return results.notIn()
      const own = queue
        .entries()
        .filter((entry) => entry.bookingId === ask.bookingId && entry.sessionId === ask.sessionId)
      const undone = undoneIds(own.filter(stands))
      const taps = own.filter(({ kind }) => kind === 'checkIn').map(({ id }) => id)
      const undoes = [...new Set([...found.row.checkInIds, ...taps])].filter(
        (id) => !undone.has(id),
      )
      if (undoes.length === 0) return results.notIn(found)
      return add(ask, found, now(), { kind: 'undo', undoes })
    })

  async function scan(text: string, place: Omit<Ask, 'bookingId'>): Promise<DoorResult> {
    const bookingId = bookingIdIn(text)
    return bookingId ? checkIn({ ...place, bookingId }) : results.notOurCode()
  }

  return { checkIn, undo, scan }
}
