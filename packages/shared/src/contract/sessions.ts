import { z } from 'zod'
import { idList, list, localInstant } from './fields'
import { route } from './route'

export const sessionSummary = z.object({
  id: z.string(),
  businessId: z.string(),
  /** Rises with any change to the session or its bookings. */
  version: z.number(),
  activityId: z.string(),
  activityName: z.string(),
  priceMinor: z.number(),
  locationId: z.string(),
  locationName: z.string(),
  start: localInstant,
  end: localInstant,
  durationMin: z.number(),
  capacity: z.number(),
  minimum: z.number(),
  /** Includes those checked in. */
  booked: z.number(),
  arrived: z.number(),
  placesLeft: z.number(),
  waiting: z.number(),
  staffIds: z.array(z.string()),
  staffNames: z.array(z.string()),
  status: z.enum(['scheduled', 'cancelled']),
  /** What overlaps the session and so stops new bookings. */
  blockedBy: z.enum(['closure', 'timeOff']).nullable(),
  seriesId: z.string().nullable(),
})
export type SessionSummary = z.infer<typeof sessionSummary>

export const bookingStatus = z.enum(['booked', 'checkedIn', 'cancelled', 'noShow'])
export type BookingStatus = z.infer<typeof bookingStatus>

export const paidWith = z.enum(['pack', 'pass', 'payment', 'free'])
export type PaidWith = z.infer<typeof paidWith>

export const rosterRow = z.object({
  bookingId: z.string(),
  customerId: z.string(),
  name: z.string(),
  status: bookingStatus,
  checkInAt: localInstant.nullable(),
  /** The accepted check-in events that an undo has to name. */
  checkInIds: z.array(z.string()),
  paidWith,
  /** What pays for it, where that is a pack, pass or membership. */
  productKind: z.enum(['pack', 'pass', 'membership']).nullable(),
  creditsLeft: z.number().nullable(),
  toPayMinor: z.number(),
  firstVisit: z.boolean(),
  /** Titles of the forms that are waiting for a signature. */
  unsignedForms: z.array(z.string()),
  note: z.string(),
})
export type RosterRow = z.infer<typeof rosterRow>

/** The roster keeps cancelled rows, so that their codes get the right answer offline. No count does. */
export const sessionDetail = sessionSummary.extend({ roster: z.array(rosterRow) })
export type SessionDetail = z.infer<typeof sessionDetail>

export const sessionRoutes = {
  getSession: route({
    method: 'GET',
    path: '/sessions/:id',
    summary: 'A session and its roster, from one snapshot',
    access: 'viewSessions',
    reply: sessionDetail,
  }),
  rosters: route({
    method: 'GET',
    path: '/rosters',
    summary: 'Today’s and tomorrow’s rosters, or those of `ids` that the caller may see',
    access: 'viewSessions',
    query: z.object({ ids: idList.optional() }),
    reply: list(sessionDetail),
  }),
  lookUpBooking: route({
    method: 'GET',
    path: '/bookings/:id',
    summary: 'Whose a scanned code is. For others’ classes an instructor gets 403 `wrongSession`',
    access: 'viewSessions',
    reply: rosterRow.extend({ id: z.string(), sessionId: z.string(), session: sessionDetail }),
  }),
}
