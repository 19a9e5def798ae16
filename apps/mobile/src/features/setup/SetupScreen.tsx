import { router } from 'expo-router'
import { useMembership } from '@/api/account'
import { ListCard, SectionTitle } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { Screen } from '@/components/Screen'

const to = (path: string) => () => router.push(path)

export function SetupScreen() {
  const { business, may } = useMembership()
  return (
    <Screen title="Setup" subtitle={business.name}>
      <SectionTitle title="What you run" />
      <ListCard>
        <ListRow icon="barbell-outline" title="Activities" onPress={to('/setup/activities')} />
        <ListRow icon="location-outline" title="Locations" onPress={to('/setup/locations')} />
        <ListRow icon="add-circle-outline" title="Add a session" onPress={to('/schedule/new')} />
        <ListRow icon="ticket-outline" title="Packs & passes" onPress={to('/setup/products')} />
      </ListCard>
      <SectionTitle title="Your customers" />
      <ListCard>
        <ListRow icon="person-add-outline" title="Add a customer" onPress={to('/customers/new')} />
        <ListRow
          icon="swap-vertical-outline"
          title="Import & export"
          onPress={to('/setup/import')}
        />
        <ListRow icon="document-text-outline" title="Forms" onPress={to('/setup/forms')} />
        <ListRow icon="link-outline" title="Booking link" onPress={to('/setup/booking-link')} />
        <ListRow icon="card-outline" title="Payments" onPress={to('/setup/payments')} />
      </ListCard>
      <SectionTitle title="Your business" />
      <ListCard>
        <ListRow icon="people-outline" title="Staff & invites" onPress={to('/setup/staff')} />
        <ListRow icon="color-palette-outline" title="Branding" onPress={to('/setup/branding')} />
        <ListRow icon="business-outline" title="Business details" onPress={to('/setup/business')} />
        {may('ownBusiness') && (
          <ListRow icon="receipt-outline" title="Billing" onPress={to('/setup/billing')} />
        )}
      </ListCard>
    </Screen>
  )
}
