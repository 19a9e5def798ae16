import { formatDay, plural, type Week } from '@business-day/shared'
import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { router } from 'expo-router'
import { useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { openBusiness } from '@/api/account'
import { useNow } from '@/api/useNow'
import { SectionTitle } from '@/components/Card'
import { DayStrip } from '@/components/DayStrip'
import { Screen, usePullToRefresh } from '@/components/Screen'
import { Empty, Loaded } from '@/components/States'
import { Text } from '@/components/Text'
import { SyncBanner } from '@/features/sync'
import { SessionCard } from '@/features/today/SessionCard'
import { useWeek } from '@/offline'
import { spacing, useColors } from '@/theme'
import { daysOf, ownersOf } from './agenda'

export function WeekScreen() {
  const read = useWeek()
  return (
    <Screen title="Week" subtitle={read.data && spanOf(read.data)} back={false} scroll={false}>
      <SyncBanner />
      <Loaded read={read}>{(week) => <Agenda week={week} onRefresh={read.refetch} />}</Loaded>
    </Screen>
  )
}

function spanOf({ dates, businesses }: Week): string {
  const span = [dates[0], dates.at(-1)].flatMap((date) => (date ? formatDay(date) : [])).join(' – ')
  const only = businesses.length === 1 ? businesses[0] : undefined
  return `${span} · ${only?.name ?? plural(businesses.length, 'business', 'businesses')}`
}

const viewabilityConfig = { itemVisiblePercentThreshold: 60, minimumViewTime: 50 }

function Agenda({ week, onRefresh }: { week: Week; onRefresh: () => Promise<unknown> }) {
  const now = useNow()
  const colors = useColors()
  const refreshControl = usePullToRefresh(onRefresh)
  const days = daysOf(week, now)
  const owners = ownersOf(week.businesses, colors)
  const lines = days.flatMap((day) => [
    { day, session: undefined },
    ...day.sessions.map((session) => ({ day, session })),
  ])
  const list = useRef<FlashListRef<(typeof lines)[number]>>(null)
  // The last days can't scroll to the top, so a picked day stays lit for as long as it is in view.
  const [picked, setPicked] = useState<string>()
  const [inView, setInView] = useState<string[]>([])

  if (days.every(({ sessions }) => sessions.length === 0)) {
    return (
      <Empty
        icon="calendar-outline"
        title="Nothing in the week ahead"
        hint="Sessions from every place you work show here once they’re on the Schedule."
      />
    )
  }
  return (
    <>
      <DayStrip
        days={days.map(({ date, sessions }) => ({
          date,
          summary: plural(sessions.length, 'session'),
          dots: owners
            .filter(({ id }) => sessions.some(({ businessId }) => businessId === id))
            .map(({ color }) => color),
        }))}
        value={inView.find((date) => date === picked) ?? inView[0] ?? days[0]?.date}
        onChange={(date) => {
          setPicked(date)
          void list.current?.scrollToIndex({
            index: lines.findIndex(({ day }) => day.date === date),
          })
        }}
      />
      <FlashList
        ref={list}
        data={lines}
        keyExtractor={({ day, session }) => session?.id ?? day.date}
        getItemType={({ session }) => (session ? 'session' : 'day')}
        refreshControl={refreshControl}
        showsVerticalScrollIndicator={false}
        viewabilityConfig={viewabilityConfig}
        onViewableItemsChanged={({ viewableItems }) =>
          setInView(viewableItems.map(({ item }) => item.day.date))
        }
        renderItem={({ item: { day, session } }) => (
          <View style={styles.line}>
            {session ? (
              <SessionCard
                session={session}
                now={now}
                owner={
                  owners.length > 1 ? owners.find(({ id }) => id === session.businessId) : undefined
                }
                onPress={async () => {
                  await openBusiness(session.businessId)
                  router.push(`/sessions/${session.id}`)
                }}
              />
            ) : (
              <View style={styles.day}>
                <SectionTitle title={formatDay(day.date)}>
                  <Text variant="small" color="quiet">
                    {day.summary}
                  </Text>
                </SectionTitle>
              </View>
            )}
          </View>
        )}
      />
    </>
  )
}

const styles = StyleSheet.create({
  line: { paddingBottom: spacing.sm },
  day: { paddingTop: spacing.sm },
})
