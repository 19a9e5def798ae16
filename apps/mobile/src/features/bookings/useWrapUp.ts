import { plural, routes, whyNoShowsWait, type SessionDetail } from '@business-day/shared'
import { useWrite } from '@/api/hooks'
import { useNow } from '@/api/useNow'
import { showFailure, showSnack } from '@/components/Snackbar'
import { confirm } from '@/platform/dialogs'

const MOST_NAMED = 5

function nameThem(names: string[]): string {
  const others = names.length - MOST_NAMED
  return `${names.slice(0, MOST_NAMED).join(', ')}${others > 0 ? ` and ${others} more` : ''}`
}

/** Marks those who haven't come as no-shows. Give it the roster with this phone's queue laid over. */
export function useWrapUp(session: SessionDetail) {
  const now = useNow()
  const write = useWrite(routes.wrapUp)
  const toCome = session.roster.filter(({ status }) => status === 'booked')

  async function wrapUp() {
    const agreed = await confirm({
      title: `Mark ${plural(toCome.length, 'no-show')}?`,
      message: `${nameThem(toCome.map(({ name }) => name))} didn’t check in. Their places are freed and their credits stay spent.`,
      yes: 'Mark no-shows',
      no: 'Not yet',
    })
    if (!agreed) return
    const bookingIds = toCome.map(({ bookingId }) => bookingId)
    await write
      .mutateAsync({ params: { id: session.id }, body: { bookingIds } })
      .then(({ marked }) => showSnack(`${plural(marked, 'no-show')} marked`), showFailure)
  }

  return {
    /** Whether the session has started and somebody is still to come. */
    available: toCome.length > 0 && !whyNoShowsWait(session, now),
    count: toCome.length,
    busy: write.isPending,
    wrapUp,
  }
}
