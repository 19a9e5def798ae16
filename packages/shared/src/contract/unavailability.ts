import { z } from 'zod'
import { done, id, instant, list, localInstant, text } from './fields'
import { route } from './route'

const kind = z.enum(['timeOff', 'closure'], 'Choose time off or a closure.')

export const unavailabilityEntry = z.object({
  id: z.string(),
  kind,
  userId: z.string().nullable(),
  userName: z.string().nullable(),
  locationId: z.string().nullable(),
  locationName: z.string().nullable(),
  start: localInstant,
  end: localInstant,
  /** Null on a colleague's time off, unless the reader is a manager. */
  reason: z.string().nullable(),
})
export type UnavailabilityEntry = z.infer<typeof unavailabilityEntry>

export const unavailabilityInput = z.object({
  kind,
  start: instant,
  end: instant,
  reason: text(200).default(''),
  /** For a closure. Without one, every location closes. */
  locationId: id.nullish(),
  /** For time off. Without one, it is the caller's. */
  userId: id.nullish(),
  confirm: z.boolean('Send true or false.').optional(),
})

/** The `details` of a 409 `bookingsHit`: the first 200 of `total`. */
export const bookingsHit = z.object({
  total: z.number(),
  bookings: z.array(
    z.object({
      bookingId: z.string(),
      sessionId: z.string(),
      customerName: z.string(),
      activityName: z.string(),
      start: localInstant,
    }),
  ),
})
export type BookingsHit = z.infer<typeof bookingsHit>

export const unavailabilityRoutes = {
  listUnavailability: route({
    method: 'GET',
    path: '/unavailability',
    summary: 'Time off and closures that have not ended',
    access: 'timeOff',
    reply: list(unavailabilityEntry),
  }),
  addUnavailability: route({
    method: 'POST',
    path: '/unavailability',
    summary:
      'Mark time off or a closure. Over bookings it answers 409 and lists them, until confirm',
    access: 'timeOff',
    body: unavailabilityInput,
    reply: unavailabilityEntry,
  }),
  removeUnavailability: route({
    method: 'DELETE',
    path: '/unavailability/:id',
    summary: 'Remove time off or a closure',
    access: 'timeOff',
    reply: done,
  }),
}
