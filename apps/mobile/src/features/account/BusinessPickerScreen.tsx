import { roleNames } from '@business-day/shared'
import { router } from 'expo-router'
import { useAccount } from '@/api/account'
import { refreshMe } from '@/api/client'
import { Avatar } from '@/components/Avatar'
import { Button } from '@/components/Button'
import { ListCard } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { Pill } from '@/components/Pill'
import { Screen } from '@/components/Screen'
import { showFailure } from '@/components/Snackbar'
import { confirmSignOut, SyncBanner } from '@/features/sync'
import { ThemeProvider } from '@/theme'
import { useEnterBusiness } from './useEnterBusiness'

export function BusinessPickerScreen() {
  const { me, businessId } = useAccount()
  const { enter } = useEnterBusiness()
  const memberships = me?.memberships ?? []
  return (
    <Screen
      title={memberships.length > 0 ? 'Your businesses' : 'Create or join'}
      subtitle={me?.user.email}
      back={businessId !== undefined}
      onRefresh={() => refreshMe().catch(showFailure)}
    >
      <SyncBanner />
      <ListCard>
        {memberships.map(({ business, role }) => (
          <ListRow
            key={business.id}
            title={business.name}
            detail={roleNames[role]}
            leading={
              <ThemeProvider brandColor={business.brandColor}>
                <Avatar name={business.name} />
              </ThemeProvider>
            }
            trailing={
              business.id === businessId ? (
                <Pill tone="good" icon="checkmark" label="Open" />
              ) : undefined
            }
            onPress={() => void enter(business.id)}
          />
        ))}
      </ListCard>
      <ListCard>
        <ListRow
          icon="add-circle-outline"
          title="Create a business"
          detail="You’ll be its owner"
          onPress={() => router.push('/create-business')}
        />
        <ListRow
          icon="enter-outline"
          title="Join a business"
          detail="With an invite code from its owner or manager"
          onPress={() => router.push('/join-business')}
        />
      </ListCard>
      {!businessId && (
        <Button kind="plain" label="Sign out" onPress={() => void confirmSignOut()} />
      )}
    </Screen>
  )
}
