import { z } from 'zod'
import { id, instant } from './fields'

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

export const checkInRoutes = {}
