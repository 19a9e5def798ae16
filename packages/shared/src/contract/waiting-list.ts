import { z } from 'zod'
import { booking, paymentOption } from './bookings'
import { done, id, list, localInstant } from './fields'
import { route } from './route'

export const waitingEntry = z.object({
  id: z.string(),
  sessionId: z.string(),
  customerId: z.string(),
  name: z.string(),
  createdAt: localInstant,
  /** How booking them now would be paid. */
  wouldPay: paymentOption,
})
export type WaitingEntry = z.infer<typeof waitingEntry>

export const waitingListRoutes = {
  waitingList: route({
    method: 'GET',
    path: '/sessions/:id/waiting-list',
    summary: 'Who is waiting for a place, in the order they asked',
    access: 'book',
    reply: list(waitingEntry),
  }),
  joinWaitingList: route({
    method: 'POST',
    path: '/sessions/:id/waiting-list',
    summary: 'Put a customer at the end of a full session’s waiting list',
    access: 'book',
    body: z.object({ customerId: id }),
    reply: waitingEntry,
  }),
  leaveWaitingList: route({
    method: 'DELETE',
    path: '/waiting-list/:id',
    summary: 'Take a customer off a waiting list',
    access: 'book',
    reply: done,
  }),
  bookFromWaitingList: route({
    method: 'POST',
    path: '/waiting-list/:id/book',
    summary: 'Book a waiting customer, paid in the default way',
    access: 'book',
    reply: booking,
  }),
}
