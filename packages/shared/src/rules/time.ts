// The API writes every instant with the business's offset, so nothing here needs zone data.

export const MINUTE = 60_000
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR

const weekdays = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat']
const months = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec']
const twoDigits = (value: number) => String(value).padStart(2, '0')

/** `2027-01-06` */
export const dateOf = (local: string) => local.slice(0, 10)

/** `18:00` */
export const clockOf = (local: string) => local.slice(11, 16)

/** Minutes ahead of UTC. */
export function offsetOf(local: string): number {
  const [, sign, hours = 0, minutes = 0] = /([+-])(\d\d):(\d\d)$/.exec(local) ?? []
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes))
}

/** Writes an instant as the wall time at an offset: `2027-01-06T18:00:00+01:00`. */
export function atOffset(ms: number, offsetMin: number): string {
  const wall = new Date(ms + offsetMin * MINUTE).toISOString().replace(/(\.000)?Z$/, '')
  const size = Math.abs(offsetMin)
  return `${wall}${offsetMin < 0 ? '-' : '+'}${twoDigits(Math.floor(size / 60))}:${twoDigits(size % 60)}`
}

export const addDays = (date: string, days: number) =>
  dateOf(new Date(Date.parse(date) + days * DAY).toISOString())

/** `Wed 6 Jan`, from a date or a local instant. */
export function formatDay(local: string): string {
  const day = new Date(dateOf(local))
  return `${weekdays[day.getUTCDay()]} ${day.getUTCDate()} ${months[day.getUTCMonth()]}`
}

/** `6 Jan 2027` */
export const formatDate = (local: string) => `${formatDay(local).slice(4)} ${local.slice(0, 4)}`

/** `Wed 6 Jan, 18:00` */
export const formatDayAndClock = (local: string) => `${formatDay(local)}, ${clockOf(local)}`
