import { router } from 'expo-router'
import { IconButton } from '@/components/Button'
import { Screen } from '@/components/Screen'
import { Loaded } from '@/components/States'
import { SyncBanner } from '@/features/sync'
import { useToday } from '@/offline'
import { BusinessSwitch } from './BusinessSwitch'
import { DayList } from './DayList'
import { NeedsYou } from './NeedsYou'
import { SetupPrompts } from './SetupPrompts'

export function TodayScreen() {
  const read = useToday()
  const live = read.data?.sessions.filter(({ status }) => status === 'scheduled')
  const total = (figure: 'booked' | 'arrived') =>
    live?.reduce((sum, session) => sum + session[figure], 0) ?? '–'
  return (
    <Screen
      title="Today"
      back={false}
      subtitle={<BusinessSwitch date={read.data?.date} />}
      actions={
        <>
          <IconButton
            onBrand
            label="Find a booking"
            icon="search"
            onPress={() => router.push('/find')}
          />
          <IconButton
            onBrand
            label="Scan"
            icon="qr-code-outline"
            onPress={() => router.push('/scan')}
          />
        </>
      }
      tiles={[
        { label: 'Sessions', value: live?.length ?? '–' },
        { label: 'Booked', value: total('booked') },
        { label: 'Arrived', value: total('arrived') },
      ]}
      onRefresh={read.refetch}
    >
      <SyncBanner />
      <Loaded read={read}>
        {(today) => (
          <>
            <NeedsYou needs={today.needsYou} />
            <DayList today={today} />
            <SetupPrompts setup={today.setup} />
          </>
        )}
      </Loaded>
    </Screen>
  )
}
