import { addDays, formatDayAndClock, routes } from '@business-day/shared'
import { useMembership } from '@/api/account'
import { useRead, useWrite } from '@/api/hooks'
import { useNow } from '@/api/useNow'
import { ListCard } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { Failure } from '@/components/Failure'
import { Sheet } from '@/components/Sheet'
import { showSnack } from '@/components/Snackbar'
import { Empty, Loaded } from '@/components/States'
import { hasEnded } from '@/features/today/standing'
import { useToday } from '@/offline'

const WEEKS_OFFERED = 4

interface Props {
  /** The sessions that the user has asked about already. */
  asked: string[]
  onClose: () => void
}

export function AskForCoverSheet({ onClose, asked }: Props) {
  const today = useToday()
  return (
    <Sheet title="Ask for cover" subtitle="Pick the session that you can’t take" onClose={onClose}>
      <Loaded read={today}>
        {({ date }) => <OwnSessions from={date} asked={asked} onClose={onClose} />}
      </Loaded>
    </Sheet>
  )
}

function OwnSessions({ from, asked, onClose }: Props & { from: string }) {
  const staffId = useMembership().user.id
  const now = useNow()
  const read = useRead(routes.listSessions, {
    query: { from, to: addDays(from, WEEKS_OFFERED * 7), staffId },
  })
  const ask = useWrite(routes.askForCover)
  const offered = (read.data?.items ?? []).filter(
    (session) =>
      session.status === 'scheduled' && !hasEnded(session, now) && !asked.includes(session.id),
  )
  const onSuccess = () => {
    showSnack('Cover requested')
    onClose()
  }
  return (
    <Loaded read={read}>
      {() => (
        <>
          <Failure error={ask.error} />
          <ListCard>
            {offered.map(({ id, activityName, locationName, start }) => (
              <ListRow
                key={id}
                title={activityName}
                detail={`${formatDayAndClock(start)} · ${locationName}`}
                disabled={ask.isPending}
                onPress={() => ask.mutate({ body: { sessionId: id } }, { onSuccess })}
              />
            ))}
          </ListCard>
          {offered.length === 0 && (
            <Empty
              icon="calendar-outline"
              title={`Nothing to hand over in the next ${WEEKS_OFFERED} weeks`}
              hint="For a later session, open it from the Schedule."
            />
          )}
        </>
      )}
    </Loaded>
  )
}
