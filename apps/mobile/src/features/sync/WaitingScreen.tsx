import { plural } from '@business-day/shared'
import { FlashList } from '@shopify/flash-list'
import { useMutation } from '@tanstack/react-query'
import { Button } from '@/components/Button'
import { Divider } from '@/components/Card'
import { Notice } from '@/components/Notice'
import { Pill } from '@/components/Pill'
import { Screen } from '@/components/Screen'
import { Empty } from '@/components/States'
import { useSyncStatus, useWaiting } from '@/offline'
import { CouldntSyncStrip } from './SyncBanner'
import { TapRow } from './TapRow'

export function WaitingScreen() {
  const { waiting, sendNow } = useWaiting()
  const { online, couldntSync } = useSyncStatus()
  const send = useMutation({ mutationFn: sendNow })
  const any = waiting.length > 0
  const why = online ? 'The server is slow or busy.' : 'The server can’t be reached.'

  return (
    <Screen
      title="Waiting to send"
      subtitle={any ? `${plural(waiting.length, 'change')} saved on this phone` : undefined}
      scroll={!any}
      footer={
        any && (
          <Button
            grow
            label="Send now"
            icon="cloud-upload-outline"
            busy={send.isPending}
            onPress={() => send.mutate()}
          />
        )
      }
    >
      <CouldntSyncStrip count={couldntSync} />
      {any ? (
        <>
          <Notice
            tone={send.isSuccess ? 'bad' : 'warning'}
            icon="cloud-offline-outline"
            message={`${send.isSuccess ? 'Still not sent. ' : ''}${why} These are safe here, and are sent automatically while the app is open.`}
          />
          <FlashList
            data={waiting}
            keyExtractor={({ id }) => id}
            ItemSeparatorComponent={Divider}
            renderItem={({ item }) => (
              <TapRow
                tap={item}
                trailing={item.kind === 'undo' && <Pill icon="arrow-undo-outline" label="Undo" />}
              />
            )}
          />
        </>
      ) : (
        <Empty
          icon={online ? 'cloud-done-outline' : 'cloud-offline-outline'}
          title="Nothing is waiting"
          hint={
            online
              ? 'Check-ins made with no signal wait here until they are sent.'
              : 'You’re offline. Carry on checking people in: it is saved here and sent later.'
          }
        />
      )}
    </Screen>
  )
}
