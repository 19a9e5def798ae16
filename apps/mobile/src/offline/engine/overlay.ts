import {
  holdsPlace,
  placesLeft,
  type RosterRow,
  type SessionDetail,
  type SessionSummary,
} from '@business-day/shared'
import { isWaiting, undoneIds, type Entry } from './entry'

export interface ShownRow extends RosterRow {
  /** Its check-in or undo is held up on this phone. Never set during a normal online tap. */
  waitingToSend?: boolean
}

export interface ShownSession extends SessionSummary {
  roster: ShownRow[]
}

/** Whether a roster of this version has yet to show the entry. */
const isAhead = ({ progress }: Entry, version: number) =>
  progress.state === 'waiting' || (progress.state === 'accepted' && progress.version > version)

function overlayRow(row: RosterRow, entries: Entry[], markWaiting: boolean): ShownRow {
  const undone = undoneIds(entries)
  const known = row.checkInIds.filter((id) => !undone.has(id))
  const taps = entries.filter(({ kind, id }) => kind === 'checkIn' && !undone.has(id))
  const checkInIds = [...new Set([...known, ...taps.map(({ id }) => id)])]
  const waitingToSend = markWaiting && entries.some(isWaiting)
  if (checkInIds.length === 0) {
    const status = row.status === 'checkedIn' ? 'booked' : row.status
    return { ...row, status, checkInAt: null, checkInIds, waitingToSend }
  }
  const times = [
    ...(known.length > 0 && row.checkInAt ? [row.checkInAt] : []),
    ...taps.map(({ at }) => at),
  ]
  const [checkInAt = null] = times.sort((a, b) => Date.parse(a) - Date.parse(b))
  return { ...row, status: 'checkedIn', checkInAt, checkInIds, waitingToSend }
}

const keyOf = (entries: Entry[], markWaiting: boolean) =>
  entries.map((entry) => `${entry.id}${markWaiting && isWaiting(entry)}`).join()

/** Remembers the last value made from each object, for as long as its entries stay the same. */
function lastMade<From extends object, Value>() {
  type Made = WeakMap<From, { key: string; value: Value }>
  // Screens ask with waiting marked, and the door without. Neither may push out the other's.
  const [marked, unmarked]: [Made, Made] = [new WeakMap(), new WeakMap()]
  return (from: From, entries: Entry[], markWaiting: boolean, make: () => Value): Value => {
    const made = markWaiting ? marked : unmarked
    const [known, key] = [made.get(from), keyOf(entries, markWaiting)]
    const value = known?.key === key ? known.value : make()
    made.set(from, { key, value })
    return value
  }
}
const lastRow = lastMade<RosterRow, ShownRow>()
const lastSession = lastMade<SessionDetail, ShownSession>()

const aheadOf = (session: SessionDetail, queue: Entry[]) =>
  queue.filter((entry) => entry.sessionId === session.id && isAhead(entry, session.version))

const showRow = (row: RosterRow, entries: Entry[], markWaiting: boolean): ShownRow =>
  entries.length === 0 || row.status === 'cancelled'
    ? row
    : lastRow(row, entries, markWaiting, () => overlayRow(row, entries, markWaiting))

/** One row of `overlay`, without the work for the others. */
export function overlayBooking(
  session: SessionDetail,
  bookingId: string,
  queue: Entry[],
  markWaiting: boolean,
): ShownRow | undefined {
  const row = session.roster.find((one) => one.bookingId === bookingId)
  const own = queue.filter((entry) => entry.bookingId === bookingId)
  return row && showRow(row, aheadOf(session, own), markWaiting)
}

/**
 * A roster with this phone's queue laid over it. Whatever the queue didn't change since the last
 * call is the same object as before, so a tap redraws one row however long the roster is.
 */
export function overlay(session: SessionDetail, queue: Entry[], markWaiting = false): ShownSession {
  const ahead = aheadOf(session, queue)
  if (ahead.length === 0) return session

  return lastSession(session, ahead, markWaiting, () => {
    const byBooking = new Map<string, Entry[]>()
    for (const entry of ahead)
      byBooking.set(entry.bookingId, [...(byBooking.get(entry.bookingId) ?? []), entry])

    const { capacity } = session
    let { booked, arrived } = session
    const roster = session.roster.map((row) => {
      const shown = showRow(row, byBooking.get(row.bookingId) ?? [], markWaiting)
      booked += Number(holdsPlace(shown.status)) - Number(holdsPlace(row.status))
      arrived += Number(shown.status === 'checkedIn') - Number(row.status === 'checkedIn')
      return shown
    })
    return {
      ...session,
      roster,
      booked: Math.min(booked, capacity),
      arrived: Math.min(arrived, capacity),
      placesLeft: placesLeft({ capacity, booked }),
    }
  })
}
