import {
  addDays,
  clockOf,
  dateOf,
  formatDay,
  plural,
  routes,
  type SessionSummary,
} from '@business-day/shared'
import { router } from 'expo-router'
import { useState } from 'react'
import { useMembership } from '@/api/account'
import { useRead } from '@/api/hooks'
import { useNow } from '@/api/useNow'
import { Button, IconButton } from '@/components/Button'
import { Month } from '@/components/calendar/Month'
import { SectionTitle } from '@/components/Card'
import { Notice } from '@/components/Notice'
import { Screen } from '@/components/Screen'
import { Stack } from '@/components/Stack'
import { Empty, Loaded } from '@/components/States'
import { SyncBanner } from '@/features/sync/SyncBanner'
import { detailOf, lastDayOf, titleOf } from '@/features/time-off/words'
import { SessionCard } from '@/features/today/SessionCard'
import { WithToday } from './WithToday'

export function ScheduleScreen() {
  return <WithToday title="Schedule">{(today) => <Schedule today={today} />}</WithToday>
}

const firstOfMonth = (date: string) => `${date.slice(0, 8)}01`

function monthOf(date: string) {
  const from = firstOfMonth(date)
  return { from, to: addDays(firstOfMonth(addDays(from, 31)), -1) }
}

function marksOf(sessions: SessionSummary[] = []) {
  const counts = new Map<string, number>()
  for (const { start, status } of sessions)
    if (status === 'scheduled') counts.set(dateOf(start), (counts.get(dateOf(start)) ?? 0) + 1)
  return Object.fromEntries([...counts].map(([date, count]) => [date, plural(count, 'session')]))
}

function Schedule({ today }: { today: string }) {
  const { business, may, scopeOf } = useMembership()
  const [date, setDate] = useState(today)
  const month = useRead(routes.listSessions, { query: monthOf(date) })
  const away = useRead(routes.listUnavailability, {})
  return (
    <Screen
      title="Schedule"
      subtitle={scopeOf('viewSessions') === 'own' ? 'Your sessions' : business.name}
      onRefresh={month.refetch}
      footer={
        may('schedule') && (
          <Button
            grow
            icon="add"
            label="Add session"
            onPress={() => router.push(`/schedule/new?date=${date}`)}
          />
        )
      }
    >
      <SyncBanner />
      <Month
        value={date}
        opensAt={today}
        marks={marksOf(month.data?.items)}
        onChange={setDate}
        onMonthChange={(first) => setDate(first === firstOfMonth(today) ? today : first)}
      />
      <SectionTitle title={date === today ? `Today, ${formatDay(date)}` : formatDay(date)} />
      {away.data?.items
        .filter((entry) => dateOf(entry.start) <= date && date <= lastDayOf(entry))
        .map((entry) => (
          <Notice
            key={entry.id}
            tone="warning"
            message={`${titleOf(entry)} · ${detailOf(entry)}`}
          />
        ))}
      <Loaded read={month}>
        {({ items }) => <Day sessions={items.filter(({ start }) => dateOf(start) === date)} />}
      </Loaded>
    </Screen>
  )
}

function Day({ sessions }: { sessions: SessionSummary[] }) {
  const mayEdit = useMembership().may('schedule')
  const now = useNow()
  if (sessions.length === 0) {
    const hint = mayEdit ? 'Add one, or pick another day.' : 'Days with sessions have a dot.'
    return <Empty icon="calendar-outline" title="No sessions this day" hint={hint} />
  }
  return sessions.map((session) => (
    <Stack key={session.id} row gap="none">
      <Stack grow>
        <SessionCard
          session={session}
          now={now}
          onPress={() => router.push(`/sessions/${session.id}`)}
        />
      </Stack>
      {mayEdit && (
        <IconButton
          icon="create-outline"
          label={`Edit ${session.activityName}, ${clockOf(session.start)}`}
          disabled={session.status === 'cancelled'}
          onPress={() => router.push(`/schedule/${session.id}`)}
        />
      )}
    </Stack>
  ))
}
