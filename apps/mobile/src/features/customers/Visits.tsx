import {
  clockOf,
  formatDate,
  formatDayAndClock,
  formatMoney,
  routes,
  type CustomerDetail,
  type Visit,
} from '@business-day/shared'
import { router, type Href } from 'expo-router'
import { useState } from 'react'
import { useMembership } from '@/api/account'
import { usePagedRead } from '@/api/hooks'
import { ListCard } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { Section } from '@/components/Section'
import { Sheet } from '@/components/Sheet'
import { ShowMore } from '@/components/ShowMore'
import { Loaded } from '@/components/States'
import { BookingPage } from '@/features/bookings/BookingPage'
import { StatusPill } from '@/features/bookings/StatusPill'

function VisitRow({ visit, when, onPress }: { visit: Visit; when: string; onPress: () => void }) {
  const { business } = useMembership()
  const owed = visit.toPayMinor > 0 && `To pay ${formatMoney(visit.toPayMinor, business.currency)}`
  return (
    <ListRow
      title={visit.activityName}
      detail={[when, visit.locationName, owed].filter(Boolean).join(' · ')}
      trailing={visit.status === 'booked' ? undefined : <StatusPill status={visit.status} />}
      onPress={onPress}
    />
  )
}

function VisitSheet({ visit, onClose }: { visit: Visit; onClose: () => void }) {
  const [page, setPage] = useState<'cancel' | 'code'>()
  const { bookingId } = visit
  const leaveFor = (href: Href) => () => {
    onClose()
    router.push(href)
  }
  const toCome = visit.status === 'booked'
  return (
    <Sheet title={visit.activityName} subtitle={formatDayAndClock(visit.start)} onClose={onClose}>
      {page ? (
        <BookingPage
          page={page}
          bookingId={bookingId}
          onBack={() => setPage(undefined)}
          onCancelled={onClose}
        />
      ) : (
        <ListCard>
          {toCome && (
            <ListRow
              icon="swap-horizontal"
              title="Move booking"
              onPress={leaveFor(`/bookings/${bookingId}/move`)}
            />
          )}
          <ListRow icon="qr-code-outline" title="Show code" onPress={() => setPage('code')} />
          <ListRow
            icon="people-outline"
            title="Open session"
            onPress={leaveFor(`/sessions/${visit.sessionId}`)}
          />
          {toCome && (
            <ListRow
              danger
              icon="close-circle-outline"
              title="Cancel booking"
              onPress={() => setPage('cancel')}
            />
          )}
        </ListCard>
      )}
    </Sheet>
  )
}

export function UpcomingVisits({ customer }: { customer: CustomerDetail }) {
  const [open, setOpen] = useState<Visit>()
  return (
    <>
      <Section title="Upcoming" empty="Nothing booked.">
        {customer.upcoming.map((visit) => (
          <VisitRow
            key={visit.bookingId}
            visit={visit}
            when={formatDayAndClock(visit.start)}
            onPress={() => setOpen(visit)}
          />
        ))}
      </Section>
      {open && <VisitSheet visit={open} onClose={() => setOpen(undefined)} />}
    </>
  )
}

export function PastVisits({ customerId }: { customerId: string }) {
  const read = usePagedRead(routes.pastVisits, { params: { id: customerId } })
  return (
    <>
      <Loaded read={read}>
        {(visits) => (
          <Section title="Past visits" empty="None yet.">
            {visits.map((visit) => (
              <VisitRow
                key={visit.bookingId}
                visit={visit}
                when={`${formatDate(visit.start)}, ${clockOf(visit.start)}`}
                onPress={() => router.push(`/sessions/${visit.sessionId}`)}
              />
            ))}
          </Section>
        )}
      </Loaded>
      <ShowMore read={read} label="Show earlier visits" />
    </>
  )
}
