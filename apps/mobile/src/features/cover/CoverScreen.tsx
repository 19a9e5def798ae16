import { routes } from '@business-day/shared'
import { useState } from 'react'
import { useMembership } from '@/api/account'
import { useRead } from '@/api/hooks'
import { Button } from '@/components/Button'
import { Screen } from '@/components/Screen'
import { Empty, Loaded } from '@/components/States'
import { SyncBanner } from '@/features/sync/SyncBanner'
import { AskForCoverSheet } from './AskForCoverSheet'
import { CoverCard } from './CoverCard'

export function CoverScreen() {
  const { business, user } = useMembership()
  const read = useRead(routes.listCoverRequests, {})
  const [asking, setAsking] = useState(false)
  const own = read.data?.items.filter(({ fromUserId }) => fromUserId === user.id) ?? []
  return (
    <Screen
      title="Cover requests"
      subtitle={business.name}
      onRefresh={read.refetch}
      footer={
        <Button grow icon="swap-horizontal" label="Ask for cover" onPress={() => setAsking(true)} />
      }
    >
      <SyncBanner />
      <Loaded read={read}>
        {({ items }) =>
          items.length === 0 ? (
            <Empty
              icon="swap-horizontal-outline"
              title="Nobody needs cover"
              hint="If you can’t take one of your sessions, ask for cover."
            />
          ) : (
            items.map((request) => <CoverCard key={request.id} request={request} />)
          )
        }
      </Loaded>
      {asking && (
        <AskForCoverSheet
          asked={own.map(({ sessionId }) => sessionId)}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  )
}
