import {
  atOffset,
  checkInOpensAt,
  clockOf,
  offsetOf,
  plural,
  refusalWords,
  shortBy,
  whyUnbookable,
  type SessionSummary,
} from '@business-day/shared'
import { Notice } from '@/components/Notice'
import { hasEnded } from '@/features/today/standing'
import { whenOf } from '@/offline'

interface Props {
  session: SessionSummary
  now: number
}

/** Why nobody can be checked in just now. */
export function DoorNotice({ session, now }: Props) {
  if (session.status === 'cancelled')
    return <Notice tone="bad" message={refusalWords.sessionCancelled.message} />
  if (hasEnded(session, now))
    return (
      <Notice
        icon="time-outline"
        message={`Ended at ${clockOf(session.end)}. Check-in is closed.`}
      />
    )
  if (now >= checkInOpensAt(session)) return null
  const opens = whenOf(atOffset(checkInOpensAt(session), offsetOf(session.start)), now)
  return <Notice icon="time-outline" message={`Check-in opens at ${opens}.`} />
}

/** What stops bookings, or what the session lacks. */
export function BookingNotice({ session, now }: Props) {
  const unbookable = whyUnbookable(session, now)
  if (unbookable && unbookable.code === session.blockedBy)
    return (
      <Notice tone="warning" message={`${unbookable.message} Those booked can still check in.`} />
    )
  const short = shortBy(session, now)
  if (short === 0) return null
  return (
    <Notice
      tone="warning"
      icon="people-outline"
      message={`${plural(short, 'person', 'people')} short of its minimum of ${session.minimum}.`}
    />
  )
}
