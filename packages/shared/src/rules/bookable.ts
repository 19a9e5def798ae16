import type { SessionSummary } from '../contract'
import { placesLeft } from './places'

const reasons = {
  sessionCancelled: 'This session was cancelled.',
  ended: 'This session has ended.',
  closure: 'This session falls in a closure, so it takes no bookings.',
  timeOff: 'This session’s staff are on time off. Cover or reassign it first.',
  full: 'This session is full.',
}

export interface Unbookable {
  code: keyof typeof reasons
  message: string
}

/** Why a session takes no new booking or move, or nothing if it does. Every path asks this. */
export function whyUnbookable(
  session: Pick<SessionSummary, 'status' | 'end' | 'blockedBy' | 'capacity' | 'booked'>,
  now: number,
): Unbookable | undefined {
  const because = (code: Unbookable['code']) => ({ code, message: reasons[code] })
  if (session.status === 'cancelled') return because('sessionCancelled')
  if (now >= Date.parse(session.end)) return because('ended')
  if (session.blockedBy) return because(session.blockedBy)
  if (placesLeft(session) === 0) return because('full')
  return undefined
}
