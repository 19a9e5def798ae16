import { useNow } from '@/api/useNow'
import { Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { labelOf, useRoster, useSyncStatus } from '@/offline'

function Title({ title, detail }: { title: string; detail?: string }) {
  const { online, waiting, couldntSync } = useSyncStatus()
  const status = [
    detail,
    !online && 'Offline',
    waiting > 0 && `${waiting} waiting`,
    couldntSync > 0 && `${couldntSync} couldn’t sync`,
  ]
  return (
    <Stack grow gap="none">
      <Text
        role="heading"
        variant="heading"
        color="onBrand"
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
      >
        {title}
      </Text>
      <Text variant="small" color="gold" figures maxFontSizeMultiplier={1.5}>
        {status.filter(Boolean).join(' · ')}
      </Text>
    </Stack>
  )
}

function SessionTitle({ sessionId }: { sessionId: string }) {
  const session = useRoster(sessionId).data
  const now = useNow()
  if (!session) return <Title title="Scan" />
  return (
    <Title
      title={labelOf(session.activityName, session.start, now)}
      detail={`${session.arrived} of ${session.booked} in`}
    />
  )
}

export function ScannerTitle({ sessionId }: { sessionId?: string }) {
  return sessionId ? (
    <SessionTitle sessionId={sessionId} />
  ) : (
    <Title title="Scan" detail="Any session that is open" />
  )
}
