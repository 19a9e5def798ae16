import { formatMoney, routes, type Activity } from '@business-day/shared'
import { router } from 'expo-router'
import { useMembership } from '@/api/account'
import { useRead } from '@/api/hooks'
import { Avatar } from '@/components/Avatar'
import { Button } from '@/components/Button'
import { ListRow } from '@/components/ListRow'
import { Picture } from '@/components/Picture'
import { Screen } from '@/components/Screen'
import { Empty, Loaded } from '@/components/States'
import { ArchivableList } from '@/features/setup/ArchivableList'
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
    <Screen
      title="Activities"
      onRefresh={activities.refetch}
      footer={
        <Button
          grow
          icon="add"
          label="Add activity"
          onPress={() => router.push('/setup/activities/new')}
        />
      }
    >
      <Loaded read={activities}>
        {({ items }) =>
          items.length > 0 ? (
            <ArchivableList items={items} row={row} />
          ) : (
            <Empty
              icon="barbell-outline"
              title="No activities yet"
              hint="Add what people can book, such as a class or a lesson."
            />
          )
        }
      </Loaded>
    </Screen>
  )
}
