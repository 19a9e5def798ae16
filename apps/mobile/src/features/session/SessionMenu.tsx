import { plural, routes } from '@business-day/shared'
import { router } from 'expo-router'
import { useState } from 'react'
import { useMembership } from '@/api/account'
import { useWrite } from '@/api/hooks'
import { useNow } from '@/api/useNow'
import { ListCard } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { Failure } from '@/components/Failure'
import { Sheet } from '@/components/Sheet'
import { showSnack } from '@/components/Snackbar'
import { useWrapUp } from '@/features/bookings/useWrapUp'
import { hasEnded } from '@/features/today/standing'
import { labelOf, type ShownSession } from '@/offline'
import { confirm } from '@/platform/dialogs'
import { CapacityEditor } from './CapacityEditor'
import { StaffPicker } from './StaffPicker'

const titles = { menu: 'This session', staff: 'Assign staff', capacity: 'Change capacity' }
type Page = keyof typeof titles

interface Props {
  session: ShownSession
  first: Page
  onClose: () => void
}

/** Its pages share one sheet, because iOS can't open a second while the first is closing. */
export function SessionMenu({ session, first, onClose }: Props) {
  const [page, setPage] = useState(first)
  const now = useNow()
  return (
    <Sheet
      title={titles[page]}
      subtitle={labelOf(session.activityName, session.start, now)}
      onClose={onClose}
    >
      {page === 'menu' && (
        <Actions session={session} now={now} onPage={setPage} onClose={onClose} />
      )}
      {page === 'staff' && <StaffPicker session={session} onDone={onClose} />}
      {page === 'capacity' && <CapacityEditor session={session} onDone={onClose} />}
    </Sheet>
  )
}

interface ActionsProps {
  session: ShownSession
  now: number
  onPage: (page: Page) => void
  onClose: () => void
}

function Actions({ session, now, onPage, onClose }: ActionsProps) {
  const { may, user } = useMembership()
  const cover = useWrite(routes.askForCover)
  const { available, count, busy, wrapUp } = useWrapUp(session)

  async function askForCover() {
    const sure = await confirm({
      title: 'Ask for cover?',
      message: 'Colleagues who are free will be asked. The session stays yours until one accepts.',
      yes: 'Ask',
    })
    if (!sure) return
    const onSuccess = () => {
      showSnack('Cover requested')
      onClose()
    }
    cover.mutate({ body: { sessionId: session.id } }, { onSuccess })
  }

  return (
    <>
      <ListCard>
        {may('schedule') && [
          <ListRow
            key="staff"
            icon="people-outline"
            title="Assign staff"
            detail={session.staffNames.join(', ') || 'Nobody yet'}
            onPress={() => onPage('staff')}
          />,
          <ListRow
            key="capacity"
            icon="resize-outline"
            title="Change capacity"
            detail={plural(session.capacity, 'place')}
            onPress={() => onPage('capacity')}
          />,
          <ListRow
            key="edit"
            icon="create-outline"
            title="Edit"
            detail="Change its time or place, or cancel it"
            onPress={() => {
              onClose()
              router.push(`/schedule/${session.id}`)
            }}
          />,
        ]}
        {session.staffIds.includes(user.id) && !hasEnded(session, now) && (
          <ListRow
            icon="swap-horizontal-outline"
            title="Ask for cover"
            detail="If you can’t take it"
            disabled={cover.isPending}
            onPress={askForCover}
          />
        )}
        <ListRow
          icon="checkmark-done-outline"
          title="Wrap up"
          detail={
            available
              ? `Mark ${plural(count, 'no-show')}`
              : count > 0
                ? 'Once the session has started'
                : 'Everyone is accounted for'
          }
          disabled={!available || busy}
          onPress={() => wrapUp().then(onClose)}
        />
      </ListCard>
      <Failure error={cover.error} />
    </>
  )
}
