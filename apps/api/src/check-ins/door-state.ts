import type { BookingStatus, CheckInItem, RefusalCode, SessionSummary } from '@business-day/shared'
import type { checkInEvents } from './check-ins.tables'

/** An entry from a phone, with its tap time in milliseconds. */
export type Entry = Omit<CheckInItem, 'at'> & { at: number }

export interface DoorEvent extends Required<Entry> {
  byUserId: string
  outcome: (typeof checkInEvents.$inferSelect)['outcome']
  code?: RefusalCode | null
  message?: string | null
}

export interface DoorSession extends Pick<
  SessionSummary,
  'id' | 'version' | 'status' | 'start' | 'end' | 'capacity' | 'booked'
> {
  /** Whether the sender may check people in to it. */
  allowed: boolean
}

export interface DoorBooking {
  id: string
  sessionId: string
  status: BookingStatus
  checkInIds: string[]
  checkInAt: number | null
  checkInBy: string | null
  cancelledAt: number | null
  customerDeleted: boolean
  /** A no-show whose customer holds another booking on the session. */
  superseded: boolean
  /** Its session, where that is none of those that the entries name. */
  movedTo: { activityName: string; startsAt: number } | null
}

/** All that a batch of entries is decided on, read while its sessions are locked. */
export interface DoorState {
  sessions: DoorSession[]
  bookings: DoorBooking[]
  events: DoorEvent[]
}

export interface DoorChanges {
  events: DoorEvent[]
  bookings: DoorBooking[]
  /** Refusals that an undo named. */
  closedIds: string[]
}
