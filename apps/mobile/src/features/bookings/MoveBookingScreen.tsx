import {
  routes,
  sessionTitle,
  whyUnchangeable,
  type BookingSummary,
  type SessionSummary,
} from '@business-day/shared'
import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { usePagedRead, useRead } from '@/api/hooks'
import { Chips } from '@/components/Chips'
import { goBack } from '@/components/Header'
import { Screen } from '@/components/Screen'
import { Empty, Loaded } from '@/components/States'
import { ConfirmMove } from './ConfirmMove'
import { OpenSessions } from './OpenSessions'

export function MoveBookingScreen() {
  const { id } = useLocalSearchParams<{ id: string }>()
  const read = useRead(routes.bookingSummary, { params: { id } })
  return (
    <Screen
      title="Move booking"
      subtitle={read.data && `${read.data.customerName} · ${sessionTitle(read.data.session)}`}
    >
      <Loaded read={read}>
        {(booking) => {
          const fixed = whyUnchangeable(booking)
          return fixed ? (
            <Empty icon="lock-closed-outline" title="This can’t be moved" hint={fixed.message} />
          ) : (
            <Targets booking={booking} />
          )
        }}
      </Loaded>
    </Screen>
  )
}

function Targets({ booking }: { booking: BookingSummary }) {
  const [from, setFrom] = useState<string>()
  const [show, setShow] = useState<'all' | 'same'>('all')
  const [target, setTarget] = useState<SessionSummary>()
  const sessions = usePagedRead(routes.moveTargets, {
    params: { id: booking.id },
    query: { from, activityId: show === 'same' ? booking.session.activityId : undefined },
  })
  const close = () => setTarget(undefined)
  return (
    <>
      <Chips
        label="Activity"
        value={show}
        onChange={setShow}
        options={[
          { value: 'all', label: 'Any activity' },
          { value: 'same', label: 'Same activity' },
        ]}
      />
      <OpenSessions read={sessions} from={from} onFrom={setFrom} onPick={setTarget} />
      {target && (
        <ConfirmMove
          booking={booking}
          to={target}
          onClose={close}
          onMoved={() => {
            close()
            goBack()
          }}
        />
      )}
    </>
  )
}
