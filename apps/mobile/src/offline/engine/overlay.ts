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

/** Remembers the last value made from each object, for as long as `key` stays the same. */
function lastMade<From extends object, Value>() {
  const made = new WeakMap<From, { key: string; value: Value }>()
  return (from: From, key: string, make: () => Value): Value => {
    const known = made.get(from)
    const value = known?.key === key ? known.value : make()
    made.set(from, { key, value })
    return value
  }
}
const lastRow = lastMade<RosterRow, ShownRow>()
const lastSession = lastMade<SessionDetail, ShownSession>()

/**
 * A roster with this phone's queue laid over it. Whatever the queue didn't change since the last
 * call is the same object as before, so a tap redraws one row however long the roster is.
 */
export function overlay(session: SessionDetail, queue: Entry[], markWaiting = false): ShownSession {
  const ahead = queue.filter(
    (entry) => entry.sessionId === session.id && isAhead(entry, session.version),
  )
  if (ahead.length === 0) return session
  const keyOf = (entries: Entry[]) =>
    entries.map((entry) => `${entry.id}${markWaiting && isWaiting(entry)}`).join()

  return lastSession(session, keyOf(ahead), () => {
    const byBooking = new Map<string, Entry[]>()
    for (const entry of ahead)
      byBooking.set(entry.bookingId, [...(byBooking.get(entry.bookingId) ?? []), entry])

    const { capacity } = session
    let { booked, arrived } = session
    const roster = session.roster.map((row) => {
      const entries = byBooking.get(row.bookingId)
      if (!entries || row.status === 'cancelled') return row
      const shown = lastRow(row, keyOf(entries), () => overlayRow(row, entries, markWaiting))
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
