import { z } from 'zod'
import { id, list, localInstant } from './fields'
import { route } from './route'

/** Every colleague sees this, so it says when and where, and nothing of who is booked. */
export const coverRequest = z.object({
  id: z.string(),
  status: z.enum(['open', 'accepted', 'withdrawn']),
  sessionId: z.string(),
  activityName: z.string(),
  locationName: z.string(),
  start: localInstant,
  end: localInstant,
  fromUserId: z.string(),
  fromName: z.string(),
  toUserId: z.string().nullable(),
  /** Why the reader can't accept it, or null if they can. */
  whyNot: z.string().nullable(),
})
export type CoverRequest = z.infer<typeof coverRequest>

export const coverRoutes = {
  listCoverRequests: route({
    method: 'GET',
    path: '/cover-requests',
    summary: 'Open requests for sessions that have not ended',
    access: 'member',
    reply: list(coverRequest),
  }),
  askForCover: route({
    method: 'POST',
    path: '/cover-requests',
    summary: 'Ask colleagues to take a session: the caller’s, unless userId says whose',
    access: 'timeOff',
    body: z.object({ sessionId: id, userId: id.optional() }),
    reply: coverRequest,
  }),
  withdrawCover: route({
    method: 'POST',
    path: '/cover-requests/:id/withdraw',
    summary: 'Withdraw an open request',
    access: 'timeOff',
    status: 200,
    reply: coverRequest,
  }),
  acceptCover: route({
    method: 'POST',
    path: '/cover-requests/:id/accept',
    summary: 'Take the session. The first eligible person to accept gets it',
    access: 'member',
    status: 200,
    reply: coverRequest,
  }),
}
