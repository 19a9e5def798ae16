import { z } from 'zod'
import { limits } from '../limits'
import { date, id, list, localInstant, text } from './fields'
import { entitlement } from './products'
import { route } from './route'
import { bookingStatus, paidWith, sessionSummary } from './sessions'

export const booking = z.object({
  id: z.string(),
  sessionId: z.string(),
  customerId: z.string(),
  status: bookingStatus,
  checkInAt: localInstant.nullable(),
  checkInBy: z.string().nullable(),
  paidWith,
  entitlementId: z.string().nullable(),
  /** Whether it holds one of its pack's credits now. */
  creditSpent: z.boolean(),
  /** Whether it was moved from inside the cancellation notice. */
  creditForfeited: z.boolean(),
  priceMinor: z.number(),
  paidAt: localInstant.nullable(),
  toPayMinor: z.number(),
})
export type Booking = z.infer<typeof booking>

export const bookingSummary = booking.extend({
  customerName: z.string(),
  session: sessionSummary,
  cancelling: z.object({ returnsCredit: z.boolean(), message: z.string() }),
})
export type BookingSummary = z.infer<typeof bookingSummary>

const paymentChoice = z.object({
  paidWith: z.enum(paidWith.options, 'Choose pack, pass, payment or free.').optional(),
  entitlementId: id.nullish(),
})
export type PaymentChoice = z.infer<typeof paymentChoice>

export const bookingInput = paymentChoice.extend({ sessionId: id, customerId: id })
export type BookingInput = z.infer<typeof bookingInput>

export const paymentOption = z.object({
  paidWith,
  entitlement: entitlement.nullable(),
  priceMinor: z.number(),
})
export type PaymentOption = z.infer<typeof paymentOption>

export const historyEntry = z.object({
  kind: z.enum([
    'booked',
    'moved',
    'cancelled',
    'noShow',
    'restored',
    'paid',
    'checkedIn',
    'checkInUndone',
    'checkInRefused',
  ]),
  at: localInstant,
  /** A member of staff's name, `Customer`, or null where nobody is on record. */
  by: z.string().nullable(),
  detail: z.string(),
})
export type HistoryEntry = z.infer<typeof historyEntry>

const openSessionsQuery = z.object({
  /** Leaves out sessions that start before this local date. */
  from: date.optional(),
  activityId: id.optional(),
  cursor: text(80)
    .regex(/^\d{1,13}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'Use a `next` from this list.')
    .optional(),
})
export type OpenSessionsQuery = z.infer<typeof openSessionsQuery>

export const bookingRoutes = {
  createBooking: route({
    method: 'POST',
    path: '/bookings',
    summary: 'Book a customer on a session',
    access: 'book',
    body: bookingInput,
    reply: booking,
  }),
  moveBooking: route({
    method: 'POST',
    path: '/bookings/:id/move',
    summary: 'Move a booking, keeping its id, code and credit',
    access: 'book',
    body: z.object({ sessionId: id }),
    reply: booking,
    status: 200,
  }),
  cancelBooking: route({
    method: 'POST',
    path: '/bookings/:id/cancel',
    summary: 'Cancel a booking. Its credit returns if the session is more than 12 hours away',
    access: 'book',
    reply: booking,
    status: 200,
  }),
  markNoShow: route({
    method: 'POST',
    path: '/bookings/:id/no-show',
    summary: 'Mark a no-show, which frees the place and keeps the credit spent',
    access: 'checkIn',
    reply: booking,
    status: 200,
  }),
  reverseNoShow: route({
    method: 'DELETE',
    path: '/bookings/:id/no-show',
    summary: 'Give a no-show their place back, if one is left',
    access: 'checkIn',
    reply: booking,
  }),
  wrapUp: route({
    method: 'POST',
    path: '/sessions/:id/wrap-up',
    summary: 'Mark everyone still to come as a no-show, or only those named',
    access: 'checkIn',
    body: z.object({ bookingIds: z.array(id).max(limits.capacity).optional() }),
    reply: z.object({ marked: z.number() }),
    status: 200,
  }),
  markPaid: route({
    method: 'POST',
    path: '/bookings/:id/paid',
    summary: 'Record that a booking was paid for at the desk',
    access: 'book',
    reply: booking,
    status: 200,
  }),
  bookingSummary: route({
    method: 'GET',
    path: '/bookings/:id/summary',
    summary: 'A booking with its customer and session, and what cancelling it now would do',
    access: 'book',
    reply: bookingSummary,
  }),
  bookingHistory: route({
    method: 'GET',
    path: '/bookings/:id/history',
    summary: 'Who did what to a booking and when, oldest first',
    access: 'viewSessions',
    reply: list(historyEntry),
  }),
  moveTargets: route({
    method: 'GET',
    path: '/bookings/:id/move-targets',
    summary: 'The sessions that a booking can move to, soonest first',
    access: 'book',
    query: openSessionsQuery,
    reply: list(sessionSummary),
  }),
  bookableSessions: route({
    method: 'GET',
    path: '/customers/:id/bookable-sessions',
    summary: 'The sessions that a customer can be booked on, soonest first',
    access: 'book',
    query: openSessionsQuery,
    reply: list(sessionSummary),
  }),
  previewBooking: route({
    method: 'GET',
    path: '/booking-preview',
    summary: 'The ways a booking could be paid, the default first',
    access: 'book',
    query: z.object({ sessionId: id, customerId: id }),
    reply: z.object({
      options: z.array(paymentOption),
      /** The customer's booking on this session, unless they have none or cancelled it. */
      existing: booking.nullable(),
    }),
  }),
}
