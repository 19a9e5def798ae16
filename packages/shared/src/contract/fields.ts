import { z } from 'zod'
import { limits } from '../limits'
import { roles } from '../permissions'

// Inputs. Each message reads well beside its field and after the field's name.

export const id = z.guid('Choose one.').toLowerCase()

/** Ids in a query string, joined by commas. */
export const idList = z
  .string('Join the ids with commas.')
  .transform((joined) => joined.split(',').filter(Boolean))
  .pipe(z.array(id).max(limits.idsInQuery, `Name at most ${limits.idsInQuery} at a time.`))

export const text = (max: number) =>
  z.string('Enter some text.').trim().max(max, `Use at most ${max} characters.`)

export const requiredText = (max: number) => text(max).min(1, 'This is needed.')

export const name = requiredText(120)

export const email = text(254)
  .toLowerCase()
  .pipe(z.email('Enter an e-mail address such as ana@example.com.'))

/** An emptied form field means "none". */
export const optional = <T extends z.ZodType<unknown, string>>(field: T) =>
  z
    .string('Enter some text.')
    .transform((value) => value.trim() || null)
    .pipe(field.nullable())
    .nullish()

export const whole = (min: number, max: number) => {
  const message = `Enter a whole number from ${min} to ${max}.`
  return z.int(message).min(min, message).max(max, message)
}

export const priceMinor = z
  .int('Enter an amount.')
  .min(0, 'An amount can’t be negative.')
  .max(limits.priceMinor, 'That amount is too large.')

export const durationMin = whole(1, limits.durationMin)

const inRange = [
  (value: string) => value >= '2000' && value < '2200',
  'Use a year from 2000 to 2199.',
] as const

/** ISO 8601. Without an offset it is a wall time in the business's zone. */
export const instant = z.iso
  .datetime({ local: true, offset: true, error: 'Enter a date and a time.' })
  .refine(...inRange)

export const date = z.iso.date('Enter a date.').refine(...inRange)

export const role = z.enum(roles, 'Choose a role.')

// Replies. They come from our own server, so they check shape and skip formats.

/** ISO 8601 with the business's offset, so its text is the local date and time. */
export const localInstant = z.string()

export const list = <T extends z.ZodType>(item: T) =>
  z.object({ items: z.array(item), next: z.string().optional() })

export const done = z.object({ ok: z.literal(true) })

export const errorBody = z.object({
  code: z.string(),
  message: z.string(),
  details: z.unknown().optional(),
})
export type ErrorBody = z.infer<typeof errorBody>
