import { addDays, atOffset, dateOf, MINUTE } from '@business-day/shared'
import { DateTime, IANAZone } from 'luxon'
import { remembering } from './remembering'

// Asking Intl for an offset costs more than the rest of a reply. Clocks change only on a quarter hour.
const QUARTER = 15 * MINUTE
const offsets = remembering<number>(20_000)
const wallTimes = remembering<number>(1000)

const offsetAt = (ms: number, zone: string) =>
  offsets(`${Math.floor(ms / QUARTER)}${zone}`, () => IANAZone.create(zone).offset(ms))

/** An instant as every reply writes it: ISO 8601 at the business's offset. */
export function local(instant: Date | number, zone: string): string
export function local(instant: Date | number | null, zone: string): string | null
export function local(instant: Date | number | null, zone: string): string | null {
  return instant === null ? null : atOffset(+instant, offsetAt(+instant, zone))
}

export const localDate = (instant: Date | number, zone: string) => dateOf(local(instant, zone))

/** Reads an ISO instant or date. One without an offset is a wall time in `zone`. */
export const instantIn = (iso: string, zone: string) =>
  new Date(
    /T.*[Z+-]/.test(iso)
      ? iso
      : wallTimes(iso + zone, () => DateTime.fromISO(iso, { zone }).toMillis()),
  )

/** The first instant of a local date, and the first one after `days` of them. */
export const daySpan = (date: string, zone: string, days = 1) => ({
  from: instantIn(date, zone),
  to: instantIn(addDays(date, days), zone),
})
