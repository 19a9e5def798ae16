import type { ActivityDraft } from '@business-day/shared'
import { readDuration } from './duration'
import { blankOut } from './mentions'
import { readPrice } from './price'
import { readDescription, readName } from './wording'

/** Reads an activity from an owner's own English. What the text doesn't settle is left out. */
export function draftActivity(typed: string, currency: string): ActivityDraft {
  // Single spaces keep every pattern's work in step with the length of the text.
  const text = typed.replace(/\s+/g, (space) => (space.includes('\n') ? '\n' : ' ')).trim()
  const prices = readPrice(text, currency)
  const durations = readDuration(blankOut(text, prices.mentions, ';'))
  const name = readName(text, [...prices.mentions, ...durations.mentions])

  const rateMinutes = prices.chosen?.perMinutes
  const durationMin = durations.mentions.length > 0 ? durations.chosen?.value : rateMinutes
  // An hourly rate is the price only of an hour.
  const price = !rateMinutes || rateMinutes === durationMin ? prices.chosen : undefined
  const used = [price, durations.chosen].filter((span) => span !== undefined)
  return {
    name,
    description: readDescription(text, name, used),
    durationMin,
    priceMinor: price?.value,
  }
}
