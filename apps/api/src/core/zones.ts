import { addDays, atOffset, dateOf, MINUTE } from '@business-day/shared'
import { DateTime, IANAZone } from 'luxon'

// Asking Intl for an offset costs more than the rest of a reply. Clocks change only on a quarter hour.
const QUARTER = 15 * MINUTE
const MOST_REMEMBERED = 50_000
const offsets = new Map<string, number>()

function offsetAt(ms: number, zone: string): number {
  const key = `${Math.floor(ms / QUARTER)}${zone}`
  let offset = offsets.get(key)
  if (offset === undefined) {
    if (offsets.size >= MOST_REMEMBERED) offsets.clear()
    offset = IANAZone.create(zone).offset(ms)
    offsets.set(key, offset)
  }
  return offset
}

/** An instant as every reply writes it: ISO 8601 at the business's offset. */
export function local(instant: Date | number, zone: string): string
export function local(instant: Date | number | null, zone: string): string | null
export function local(instant: Date | number | null, zone: string): string | null {
  return instant === null ? null : atOffset(+instant, offsetAt(+instant, zone))
}

export const localDate = (instant: Date | number, zone: string) => dateOf(local(instant, zone))

/** Reads an ISO instant or date. One without an offset is a wall time in `zone`. */
export const instantIn = (iso: string, zone: string) => DateTime.fromISO(iso, { zone }).toJSDate()

/** The first instant of a local date, and the first one after `days` of them. */
export const daySpan = (date: string, zone: string, days = 1) => ({
  from: instantIn(date, zone),
  to: instantIn(addDays(date, days), zone),
})
