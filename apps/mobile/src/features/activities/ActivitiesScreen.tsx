import { formatMoney, routes, type Activity } from '@business-day/shared'
import { router } from 'expo-router'
import { useMembership } from '@/api/account'
import { useRead } from '@/api/hooks'
import { Avatar } from '@/components/Avatar'
import { ListRow } from '@/components/ListRow'
import { Picture } from '@/components/Picture'
import { SetupList } from '@/features/setup/SetupList'
import { serverUrl } from '@/platform/serverUrl'

export function ActivitiesScreen() {
  const { currency } = useMembership().business
  const activities = useRead(routes.listActivities, {})
  const row = ({ id, name, durationMin, priceMinor, pictureUrl }: Activity) => (
    <ListRow
      key={id}
      leading={
        pictureUrl ? <Picture uri={serverUrl + pictureUrl} size={38} /> : <Avatar name={name} />
      }
      title={name}
      detail={`${durationMin} min · ${priceMinor ? formatMoney(priceMinor, currency) : 'Free'}`}
      onPress={() => router.push(`/setup/activities/${id}`)}
    />
  )
  return (
    <SetupList
      title="Activities"
      read={activities}
      row={row}
      empty={{
        icon: 'barbell-outline',
        title: 'No activities yet',
        hint: 'Add what people can book, such as a class or a lesson.',
      }}
      addLabel="Add activity"
      onAdd={() => router.push('/setup/activities/new')}
    />
  )
}
