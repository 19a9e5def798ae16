import {
  atOffset,
  checkInOpensAt,
  clockOf,
  dateOf,
  formatDayAndClock,
  offsetOf,
  refusalWords,
  type RefusalCode,
  type SessionSummary,
} from '@business-day/shared'
import type { ShownRow } from './overlay'

/** What a tap, an undo or a scan came to, in words fit to show. */
export interface DoorResult {
  /** Green: it is on disk, and will reach the server or "Couldn't sync". */
  ok: boolean
  code:
    | 'checkedIn'
    | 'undone'
    | 'alreadyIn'
    | 'notIn'
    | 'notOurCode'
    | 'cantCheck'
    | 'notSaved'
    | RefusalCode
  title: string
  message: string
  row?: ShownRow
  /** The session that the booking is on. For "Wrong session", that is the one to open. */
  session?: SessionSummary
}

export interface Found {
  row: ShownRow
  session: SessionSummary
}

/** `18:00`, or `Thu 7 Jan, 18:00` on any other day than today. */
export function whenOf(local: string, now: number): string {
  const isToday = dateOf(local) === dateOf(atOffset(now, offsetOf(local)))
  return isToday ? clockOf(local) : formatDayAndClock(local)
}

/** `Vinyasa Flow, 18:00` */
export const labelOf = (activityName: string, start: string, now: number) =>
  `${activityName}, ${whenOf(start, now)}`

export const checkedIn = (found: Found, now: number): DoorResult => ({
  ...found,
  ok: true,
  code: 'checkedIn',
  title: found.row.name,
  message: `Checked in to ${labelOf(found.session.activityName, found.session.start, now)}`,
})

export const undone = (found: Found): DoorResult => ({
  ...found,
  ok: true,
  code: 'undone',
  title: 'Check-in undone',
  message: `${found.row.name} is no longer checked in`,
})

const red = (code: DoorResult['code'], title: string, message: string, found?: Found) => ({
  ...found,
  ok: false,
  code,
  title,
  message,
})

export function alreadyIn(found: Found, now: number): DoorResult {
  const { name, checkInAt } = found.row
  const since = checkInAt ? ` since ${whenOf(checkInAt, now)}` : ''
  return red('alreadyIn', 'Already in', `${name} is already in${since}`, found)
}

export function refused(code: RefusalCode, now: number, found?: Found): DoorResult {
  const { title, message } = refusalWords[code]
  if (!found) return red(code, title, message)
  const { row, session } = found
  const label = labelOf(session.activityName, session.start, now)
  const opens = whenOf(atOffset(checkInOpensAt(session), offsetOf(session.start)), now)
  const specific: Partial<Record<RefusalCode, string>> = {
    wrongSession: `${row.name} is booked on ${label}`,
    cancelled: `${row.name}’s booking for ${label} was cancelled`,
    sessionCancelled: `${row.name} was booked on ${label}, which was cancelled`,
    tooEarly: `${row.name} is booked on ${label}. Check-in opens at ${opens}`,
    ended: `${row.name} was booked on ${label}, which ended at ${clockOf(session.end)}`,
    full: `${row.name} was marked as a no-show, and no place is left`,
  }
  return red(code, title, specific[code] ?? message, found)
}

export const notIn = (found?: Found) =>
  red('notIn', 'Nothing to undo', 'This booking isn’t checked in.', found)

export const notOurCode = () =>
  red('notOurCode', 'Not one of our codes', 'Ask for the code in their booking e-mail.')

export const notSaved = (found: Found) =>
  red(
    'notSaved',
    'Not saved',
    `This phone couldn’t save that, so nothing changed for ${found.row.name}. Free some space, then try again.`,
    found,
  )

export function cantCheck(rosterTime: string | undefined, now: number): DoorResult {
  const message = rosterTime
    ? `It isn’t in the rosters saved at ${whenOf(rosterTime, now)}, so it may be a newer booking.`
    : 'No rosters are saved on this phone yet.'
  return red('cantCheck', 'Can’t check this code offline', message)
}
