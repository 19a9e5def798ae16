import type { ReactNode } from 'react'
import { useAccount } from '@/api/account'
import { useNow } from '@/api/useNow'
import { Avatar } from '@/components/Avatar'
import { ListRow } from '@/components/ListRow'
import { labelOf, whenOf, type Problem } from '@/offline'

type Tap = Pick<
  Problem,
  'kind' | 'businessId' | 'name' | 'activityName' | 'sessionStart' | 'at' | 'byName'
>

export const nameOf = ({ name }: Pick<Tap, 'name'>) => name ?? 'Unknown booking'

/** Who, which session and when. The business is named if it isn't the open one. */
export function TapRow({ tap, trailing }: { tap: Tap; trailing?: ReactNode }) {
  const now = useNow()
  const elsewhere = useAccount(({ me, businessId }) =>
    businessId === tap.businessId
      ? undefined
      : me?.memberships.find(({ business }) => business.id === tap.businessId)?.business.name,
  )
  const { kind, activityName, sessionStart, at, byName } = tap
  const detail = [
    elsewhere,
    activityName && sessionStart && labelOf(activityName, sessionStart, now),
    `${kind === 'undo' ? 'undone' : 'tapped'} ${whenOf(at, now)}${byName ? ` by ${byName}` : ''}`,
  ]
  return (
    <ListRow
      leading={<Avatar name={nameOf(tap)} />}
      title={nameOf(tap)}
      detail={detail.filter(Boolean).join(' · ')}
      trailing={trailing}
    />
  )
}
