import { addDays, dateOf, formatDay, type SessionSummary } from '@business-day/shared'
import { Fragment, type ComponentProps } from 'react'
import { useNow } from '@/api/useNow'
import { SectionTitle } from '@/components/Card'
import { DayStrip } from '@/components/DayStrip'
import { ShowMore } from '@/components/ShowMore'
import { Empty, Loaded, type Read } from '@/components/States'
import { SessionCard } from '@/features/today/SessionCard'
import { useToday } from '@/offline'

const DAYS_OFFERED = 56

interface Props {
  read: Read<SessionSummary[]> & ComponentProps<typeof ShowMore>['read']
  /** The first day listed. Without it, the list starts now. */
  from: string | undefined
  onFrom: (date: string | undefined) => void
  onPick: (session: SessionSummary) => void
}

/** The sessions that have a place, by day, with a strip of days to jump ahead by. */
export function OpenSessions({ read, from, onFrom, onPick }: Props) {
  const now = useNow()
  const today = useToday().data?.date
  return (
    <>
      {today && (
        <DayStrip
          days={Array.from({ length: DAYS_OFFERED }, (_, day) => ({ date: addDays(today, day) }))}
          value={from ?? today}
          onChange={(date) => onFrom(date === today ? undefined : date)}
        />
      )}
      <Loaded read={read}>
        {(sessions) =>
          sessions.length === 0 ? (
            <Empty
              icon="calendar-outline"
              title="No session has a place"
              hint={`Full sessions are left out, and so are those in a closure or time off. ${from ? 'Try an earlier day.' : 'A manager can add one in Schedule.'}`}
            />
          ) : (
            sessions.map((session, index) => (
              <Fragment key={session.id}>
                {dateOf(session.start) !== dateOf(sessions[index - 1]?.start ?? '') && (
                  <SectionTitle title={formatDay(session.start)} />
                )}
                <SessionCard session={session} now={now} onPress={() => onPick(session)} />
              </Fragment>
            ))
          )
        }
      </Loaded>
      <ShowMore read={read} label="Show later sessions" />
    </>
  )
}
