import { z } from 'zod'
import { limits } from '../limits'
import { done, id, idList, instant, localInstant } from './fields'
import { route } from './route'

export const checkInItem = z.object({
  id,
  kind: z.enum(['checkIn', 'undo']),
  bookingId: id,
  sessionId: id,
  /** When the person was tapped in, by the server's clock as the phone knows it. */
  at: instant,
  undoes: z.array(id).max(200).optional(),
})
export type CheckInItem = z.infer<typeof checkInItem>

/** One bad entry must not fail its batch, so it is passed on with its fault, to be refused alone. */
const malformedItem = z.unknown().transform((item) => {
  const [issue] = checkInItem.safeParse(item).error?.issues ?? []
  const named = z.object({ id: z.string().regex(/^[ -~]{1,100}$/) }).safeParse(item)
  return { id: named.data?.id ?? '', faultyField: issue?.path.join('.') || 'entry' }
})

export const refusalCode = z.enum([
  'cancelled',
  'wrongSession',
  'sessionCancelled',
  'tooEarly',
  'ended',
  'full',
  'unknownBooking',
  'notAllowed',
  'invalid',
])
export type RefusalCode = z.infer<typeof refusalCode>

export const checkInResult = z.object({
  id: z.string(),
  outcome: z.enum(['checkedIn', 'alreadyIn', 'undone', 'refused', 'retry']),
  /** The session's version once the entry counts. Every accepted result has it. */
  version: z.number().optional(),
  code: refusalCode.optional(),
  message: z.string().optional(),
})
export type CheckInResult = z.infer<typeof checkInResult>

/** Somebody who came in unrecorded. The names are null where the entry's ids name nothing. */
export const refusedCheckIn = z.object({
  id: z.string(),
  bookingId: z.string(),
  sessionId: z.string(),
  name: z.string().nullable(),
  activityName: z.string().nullable(),
  sessionStart: localInstant.nullable(),
  /** When it was tapped, and by whom. */
  at: localInstant,
  byName: z.string(),
  code: refusalCode,
  message: z.string(),
  /** What resolving it would do now. Without one, it can only be dismissed. */
  action: z.enum(['bookAgain', 'moveBack', 'checkIn']).nullable(),
})
export type RefusedCheckIn = z.infer<typeof refusedCheckIn>

export const checkInRoutes = {
  sendCheckIns: route({
    method: 'POST',
    path: '/checkins',
    summary: 'Record check-ins and undos. Each stands alone, and a repeated id changes nothing',
    access: 'checkIn',
    ownTransactions: true,
    status: 200,
    body: z.object({
      items: z
        .array(z.union([checkInItem, malformedItem]), 'Send a list of entries.')
        .max(limits.checkInBatch, `Send at most ${limits.checkInBatch} at a time.`),
    }),
    reply: z.object({ results: z.array(checkInResult) }),
  }),
  listRefusedCheckIns: route({
    method: 'GET',
    path: '/checkins/refused',
    summary: 'Refused check-ins that wait for someone who can book',
    access: 'checkIn',
    query: z.object({ ids: idList.optional() }),
    reply: z.object({
      /** Newest first. Empty for a role that can't book: its phone lists its own. */
      items: z.array(refusedCheckIn),
      /** Those of `ids` that were resolved, dismissed or undone, so a phone can drop them. */
      closed: z.array(z.string()),
    }),
  }),
  resolveCheckIn: route({
    method: 'POST',
    path: '/checkins/:id/resolve',
    summary: 'Book again or move back as of the tap, and check the person in',
    access: 'book',
    status: 200,
    reply: checkInResult.extend({
      version: z.number(),
      bookingId: z.string(),
      sessionId: z.string(),
    }),
  }),
  dismissCheckIn: route({
    method: 'POST',
    path: '/checkins/:id/dismiss',
    summary: 'Close a refused check-in for everyone, leaving the booking as it is',
    access: 'book',
    status: 200,
    reply: done,
  }),
}
