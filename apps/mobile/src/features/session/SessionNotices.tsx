import {
  atOffset,
  checkInOpensAt,
  clockOf,
  offsetOf,
  plural,
  shortBy,
  whyUnbookable,
  type SessionSummary,
} from '@business-day/shared'
import { Notice } from '@/components/Notice'
import { hasEnded } from '@/features/today/standing'
import { whenOf } from '@/offline'

/** Why this session can't be run as usual just now. */
export function SessionNotices({ session, now }: { session: SessionSummary; now: number }) {
  const unbookable = whyUnbookable(session, now)
  if (unbookable?.code === 'sessionCancelled')
    return <Notice tone="bad" message={unbookable.message} />
  if (hasEnded(session, now))
    return (
      <Notice
        icon="time-outline"
        message={`Ended at ${clockOf(session.end)}. Check-in is closed.`}
      />
    )
  const opens = whenOf(atOffset(checkInOpensAt(session), offsetOf(session.start)), now)
  const short = shortBy(session, now)
  return (
    <>
      {session.blockedBy && unbookable ? (
        <Notice tone="warning" message={`${unbookable.message} Those booked can still check in.`} />
      ) : (
        short > 0 && (
          <Notice
            tone="warning"
            icon="people-outline"
            message={`${plural(short, 'person', 'people')} short of its minimum of ${session.minimum}.`}
          />
        )
      )}
      {now < checkInOpensAt(session) && (
        <Notice icon="time-outline" message={`Check-in opens at ${opens}.`} />
      )}
    </>
  )
}
