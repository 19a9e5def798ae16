import { addDays, DAY } from './time'

/** From its start up to, but not including, its end. */
export interface Span {
  startsAt: Date
  endsAt: Date
}

/** When and where a session runs, and who runs it. */
export interface Slot extends Span {
  locationId: string
  staffIds: string[]
}

export interface Absence extends Span {
  kind: 'timeOff' | 'closure'
  userId: string | null
  locationId: string | null
}

export const overlaps = (a: Span, b: Span) => a.startsAt < b.endsAt && b.startsAt < a.endsAt

/** Whether a closure or someone's time off stands in a session's way. */
export const blocks = (absence: Absence, slot: Slot) =>
  overlaps(absence, slot) &&
  (absence.kind === 'closure'
    ? absence.locationId === null || absence.locationId === slot.locationId
    : slot.staffIds.some((userId) => userId === absence.userId))

export const daysBetween = (from: string, to: string) => (Date.parse(to) - Date.parse(from)) / DAY

/** `first` and each date a week later, up to and including `until`. */
export const weeklyDates = (first: string, until: string) =>
  Array.from({ length: Math.floor(daysBetween(first, until) / 7) + 1 }, (_, week) =>
    addDays(first, week * 7),
  )

/** Reads a time of day as people type it (18:00, 1800, 6pm, 6.30 pm, 18h30) and gives `18:00`. */
export function readClock(typed: string): string | undefined {
  const text = typed.normalize('NFKC').trim().toLowerCase()
  if (text === 'noon' || text === 'midday') return '12:00'
  if (text === 'midnight') return '00:00'
  const match = /^(\d{1,2})(?:[:.,h ]?(\d\d)|h)?\s*(?:([ap])\.?(?:m\.?)?)?$/.exec(text)
  if (!match) return undefined
  const [, typedHour, minute = '00', half] = match
  const hour = Number(typedHour)
  if (Number(minute) > 59 || (half ? hour < 1 || hour > 12 : hour > 23)) return undefined
  const ofDay = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour
  return `${String(ofDay).padStart(2, '0')}:${minute}`
}
