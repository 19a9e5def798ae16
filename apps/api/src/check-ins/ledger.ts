import { decideCheckIn, type RefusalCode } from '@business-day/shared'
import type { Actor } from '../http/handle'
import type { DoorBooking, DoorChanges, DoorEvent, DoorState, Entry } from './door-state'
import { refusalMessage } from './refusal-message'

type Ruling = Pick<DoorEvent, 'outcome' | 'code' | 'message'>

const byId = <Row extends { id: string }>(rows: Row[]) => new Map(rows.map((row) => [row.id, row]))

const sameVisit = (a: Entry, b: Entry) => a.bookingId === b.bookingId && a.sessionId === b.sessionId

/**
 * Decides entries in turn, in memory, so that a batch of any size costs one read and one write.
 * A booking is checked in while it has an accepted check-in that no undo names.
 */
export class Ledger {
  readonly changes: DoorChanges = { events: [], bookings: [], closedIds: [] }
  private readonly sessions
  private readonly bookings
  private readonly events

  constructor(
    state: DoorState,
    private readonly actor: Actor,
  ) {
    this.sessions = byId(state.sessions)
    this.bookings = byId(state.bookings)
    this.events = byId(state.events)
  }

  /** The entry's event. An id that is known gets its first one, and changes nothing. */
  enter(entry: Entry): DoorEvent {
    const first = this.events.get(entry.id)
    if (first) return first
    const undoes = entry.kind === 'undo' ? (entry.undoes ?? []) : []
    const ruling = entry.kind === 'undo' ? this.undo(entry, undoes) : this.checkIn(entry)
    const event = { ...entry, ...ruling, undoes, byUserId: this.actor.userId }
    this.events.set(event.id, event)
    this.changes.events.push(event)
    return event
  }

  private checkIn(entry: Entry): Ruling {
    const session = this.sessions.get(entry.sessionId)
    const booking = this.bookings.get(entry.bookingId)
    if (!session || !booking) return this.refuse('unknownBooking', entry)
    if (this.wasUndone(entry)) return { outcome: 'undone' }
    if (!session.allowed) return this.refuse('notAllowed', entry)

    const gone = booking.superseded || (booking.customerDeleted && booking.status !== 'checkedIn')
    const verdict = decideCheckIn(
      session,
      gone ? { ...booking, status: 'cancelled' } : booking,
      entry.at,
    )
    if (verdict.outcome === 'refused') return this.refuse(verdict.code, entry)
    if (booking.status === 'noShow') session.booked += 1
    this.stand(booking, [...this.standing(booking), { ...entry, byUserId: this.actor.userId }])
    return verdict
  }

  private undo(entry: Entry, undoes: string[]): Ruling {
    const session = this.sessions.get(entry.sessionId)
    const booking = this.bookings.get(entry.bookingId)
    const named = undoes
      .flatMap((id) => this.events.get(id) ?? [])
      .filter((event) => event.kind === 'checkIn' && sameVisit(event, entry))
    // Someone taken off a session since can still take back their own tap.
    const ownTaps =
      named.length > 0 &&
      named.length === undoes.length &&
      named.every(({ byUserId }) => byUserId === this.actor.userId)
    if (!ownTaps && !(session && booking)) return this.refuse('unknownBooking', entry)
    if (!ownTaps && !session?.allowed) return this.refuse('notAllowed', entry)

    for (const { id, outcome } of named) if (outcome === 'refused') this.changes.closedIds.push(id)
    if (booking?.sessionId === entry.sessionId) {
      const before = this.standing(booking)
      const after = before.filter(({ id }) => !undoes.includes(id))
      if (after.length < before.length) this.stand(booking, after)
    }
    return { outcome: 'undone' }
  }

  private wasUndone(entry: Entry): boolean {
    return [...this.events.values()].some(
      (event) =>
        event.outcome === 'undone' && event.undoes.includes(entry.id) && sameVisit(event, entry),
    )
  }

  private standing({ status, checkInIds }: DoorBooking): DoorEvent[] {
    return status === 'checkedIn' ? checkInIds.flatMap((id) => this.events.get(id) ?? []) : []
  }

  private stand(booking: DoorBooking, taps: Pick<DoorEvent, 'id' | 'at' | 'byUserId'>[]): void {
    const [earliest] = taps.sort((a, b) => a.at - b.at || a.id.localeCompare(b.id))
    booking.status = earliest ? 'checkedIn' : 'booked'
    booking.checkInAt = earliest?.at ?? null
    booking.checkInBy = earliest?.byUserId ?? null
    booking.checkInIds = taps.map(({ id }) => id)
    if (!this.changes.bookings.includes(booking)) this.changes.bookings.push(booking)
  }

  private refuse(code: RefusalCode, { bookingId, at }: Entry): Ruling {
    const message = refusalMessage(code, this.bookings.get(bookingId), at, this.actor)
    return { outcome: 'refused', code, message }
  }
}
