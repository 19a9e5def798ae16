import { router } from 'expo-router'
import { useMembership } from '@/api/account'
import { ListCard } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { Screen } from '@/components/Screen'
import { useLeaveBusiness } from '@/features/staff/useLeaveBusiness'
import { confirmSignOut } from '@/features/sync/confirmSignOut'

export function AccountScreen() {
  const { user, business } = useMembership()
  const leave = useLeaveBusiness()
  return (
    <Screen title="Account" subtitle={user.email}>
      <ListCard>
        <ListRow
          icon="person-outline"
          title="Your name"
          detail={user.displayName}
          onPress={() => router.push('/name')}
        />
        <ListRow
          icon="key-outline"
          title="Passkeys"
          detail="Sign in without a code"
          onPress={() => router.push('/passkeys')}
        />
      </ListCard>
      <ListCard>
        <ListRow danger icon="exit-outline" title={`Leave ${business.name}`} onPress={leave} />
        <ListRow
          danger
          icon="log-out-outline"
          title="Sign out"
          onPress={() => void confirmSignOut()}
        />
      </ListCard>
    </Screen>
  )
}
