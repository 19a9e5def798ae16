import {
  addDays,
  clockOf,
  dateOf,
  formatDay,
  formatDayAndClock,
  type UnavailabilityEntry,
} from '@business-day/shared'

const isMidnight = (instant: string) => clockOf(instant) === '00:00'

/** An entry that ends at midnight takes nothing of the day that starts then. */
export const lastDayOf = ({ end }: UnavailabilityEntry) =>
  addDays(dateOf(end), isMidnight(end) ? -1 : 0)

export const titleOf = ({ kind, userName, locationName }: UnavailabilityEntry) =>
  kind === 'timeOff' ? `${userName} is off` : `${locationName ?? 'Every location'} is closed`

export function spanOf(entry: UnavailabilityEntry): string {
  const { start, end } = entry
  const isOneDay = dateOf(start) === lastDayOf(entry)
  if (isMidnight(start) && isMidnight(end))
    return isOneDay ? formatDay(start) : `${formatDay(start)} – ${formatDay(lastDayOf(entry))}`
  return `${formatDayAndClock(start)} – ${isOneDay ? clockOf(end) : formatDayAndClock(end)}`
}

export const detailOf = (entry: UnavailabilityEntry) =>
  [spanOf(entry), entry.reason].filter(Boolean).join(' · ')
