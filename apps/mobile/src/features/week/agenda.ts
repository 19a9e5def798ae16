import { dateOf, legibleOn, plural, type Week } from '@business-day/shared'
import { hasEnded } from '@/features/today/standing'
import type { Palette } from '@/theme'

/** What is still to come, under the date on which it starts in its own business. */
export function daysOf({ dates, sessions }: Week, now: number) {
  return dates.map((date, index) => {
    // One that began before midnight and is still running heads the first day.
    const all = sessions.filter(
      ({ start }) => dateOf(start) === date || (index === 0 && dateOf(start) < date),
    )
    const ahead = all.filter((session) => !hasEnded(session, now))
    const summary =
      ahead.length < all.length
        ? `${ahead.length} of ${all.length} to go`
        : all.length > 0
          ? plural(all.length, 'session')
          : 'Nothing on'
    return { date, sessions: ahead, summary }
  })
}

/** `America/New_York` reads as `New York time`. */
const zoneName = (timeZone: string) => `${timeZone.split('/').at(-1)?.replaceAll('_', ' ')} time`

/** A label and a colour for each business. Two that share a brand colour are still told apart. */
export function ownersOf(businesses: Week['businesses'], { card, spares }: Palette) {
  const zonesDiffer = new Set(businesses.map(({ timeZone }) => timeZone)).size > 1
  return businesses.map(({ id, name, timeZone, brandColor }, index) => {
    const taken = businesses.slice(0, index).some((other) => other.brandColor === brandColor)
    const spare = taken ? spares[index % spares.length] : undefined
    return {
      id,
      label: zonesDiffer ? `${name} · ${zoneName(timeZone)}` : name,
      color: legibleOn(card, spare ?? brandColor),
    }
  })
}
