import { whyUnbookable, type SessionSummary } from '@business-day/shared'
import { router } from 'expo-router'
import { StyleSheet } from 'react-native'
import { useMembership } from '@/api/account'
import { Button } from '@/components/Button'
import { Stack } from '@/components/Stack'
import { useCramped } from '@/components/useCramped'
import { spacing } from '@/theme'

interface Props {
  session: SessionSummary
  now: number
  onAdd: () => void
  onWaitingList: () => void
}

export function SessionFooter({ session, now, onAdd, onWaitingList }: Props) {
  const mayBook = useMembership().may('book')
  const cramped = useCramped()
  const unbookable = whyUnbookable(session, now)
  const offersWaitingList = mayBook && (unbookable?.code === 'full' || session.waiting > 0)
  const fit = [styles.button, offersWaitingList && styles.third]
  return (
    <Stack row wrap gap="sm">
      {mayBook && (
        <Button
          grow
          kind="outline"
          icon="add"
          label={offersWaitingList || cramped ? 'Add' : 'Add booking'}
          aria-label="Add booking"
          disabled={unbookable !== undefined}
          onPress={onAdd}
          style={fit}
        />
      )}
      {offersWaitingList && (
        <Button
          grow
          kind="outline"
          label={session.waiting > 0 ? `Waiting list · ${session.waiting}` : 'Waiting list'}
          onPress={onWaitingList}
          style={fit}
        />
      )}
      <Button
        grow
        icon="qr-code-outline"
        label="Scan"
        onPress={() => router.push(`/scan?sessionId=${session.id}`)}
        style={fit}
      />
    </Stack>
  )
}

const styles = StyleSheet.create({
  button: { gap: 6, paddingHorizontal: spacing.sm },
  third: { flexBasis: 'auto' },
})
