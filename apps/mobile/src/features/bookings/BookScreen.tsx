import { routes, sessionTitle, type SessionSummary } from '@business-day/shared'
import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { usePagedRead, useRead } from '@/api/hooks'
import { goBack } from '@/components/Header'
import { Screen } from '@/components/Screen'
import { Sheet } from '@/components/Sheet'
import { Loaded } from '@/components/States'
import { ConfirmBooking } from './ConfirmBooking'
import { OpenSessions } from './OpenSessions'

/** Books a customer who is already chosen, starting from the timetable. */
export function BookScreen() {
  const params = { id: useLocalSearchParams<{ customerId: string }>().customerId }
  const [from, setFrom] = useState<string>()
  const [session, setSession] = useState<SessionSummary>()
  const read = useRead(routes.getCustomer, { params })
  const sessions = usePagedRead(routes.bookableSessions, { params, query: { from } })
  const close = () => setSession(undefined)
  return (
    <Screen title="Book a session" subtitle={read.data?.name} onRefresh={sessions.refetch}>
      <Loaded read={read}>
        {(customer) => (
          <>
            <OpenSessions read={sessions} from={from} onFrom={setFrom} onPick={setSession} />
            {session && (
              <Sheet
                title={`Book ${customer.name}`}
                subtitle={sessionTitle(session)}
                onClose={close}
              >
                <ConfirmBooking
                  session={session}
                  customer={customer}
                  onDone={() => {
                    close()
                    goBack()
                  }}
                />
              </Sheet>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  )
}
