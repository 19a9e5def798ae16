import { roleNames } from '@business-day/shared'
import { router } from 'expo-router'
import { useMembership } from '@/api/account'
import { ListCard } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { Screen } from '@/components/Screen'

export function MoreScreen() {
  const { business, role, user, may } = useMembership()
  const to = (path: string) => () => router.push(path)
  return (
    <Screen title="More" subtitle={`${business.name} · ${roleNames[role]}`} back={false}>
      <ListCard>
        <ListRow icon="calendar-number-outline" title="Schedule" onPress={to('/schedule')} />
        <ListRow icon="swap-horizontal-outline" title="Cover requests" onPress={to('/cover')} />
        <ListRow icon="moon-outline" title="Time off & closures" onPress={to('/time-off')} />
        <ListRow icon="construct-outline" title="Issues" onPress={to('/issues')} />
        {may('setup') && <ListRow icon="settings-outline" title="Setup" onPress={to('/setup')} />}
      </ListCard>
      <ListCard>
        <ListRow
          icon="business-outline"
          title="Switch business"
          detail={business.name}
          onPress={to('/businesses')}
        />
        <ListRow
          icon="person-circle-outline"
          title="Account"
          detail={user.email}
          onPress={to('/account')}
        />
      </ListCard>
    </Screen>
  )
}
