import type { Today } from '@business-day/shared'
import { router } from 'expo-router'
import { useMembership } from '@/api/account'
import { ListCard, SectionTitle } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { ListRow } from '@/components/ListRow'
import { Pill } from '@/components/Pill'

const steps = [
  {
    key: 'hasActivity',
    title: 'Add an activity',
    detail: 'What you offer, and its price',
    path: '/setup/activities/new',
  },
  {
    key: 'hasSession',
    title: 'Add a session',
    detail: 'Put it on the timetable',
    path: '/schedule/new',
  },
  {
    key: 'hasCustomer',
    title: 'Add a customer',
    detail: 'Someone to book in',
    path: '/customers/new',
  },
  {
    key: 'hasStaff',
    title: 'Invite your staff',
    detail: 'Skip this if you work alone',
    path: '/setup/staff',
  },
] as const

/** First steps for a new business. They go once it can take a booking. */
export function SetupPrompts({ setup }: { setup: Today['setup'] }) {
  const { may } = useMembership()
  if (!may('setup') || (setup.hasActivity && setup.hasSession && setup.hasCustomer)) return null
  const done = steps.filter(({ key }) => setup[key])
  return (
    <>
      <SectionTitle title="Set up your business">
        <Pill
          label={`${done.length} of ${steps.length} done`}
          tone={done.length > 0 ? 'good' : 'quiet'}
        />
      </SectionTitle>
      <ListCard>
        {steps.map(({ key, title, detail, path }) => (
          <ListRow
            key={key}
            title={title}
            detail={setup[key] ? 'Done' : detail}

            leading={
              <Icon
                name={setup[key] ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                color={setup[key] ? 'good' : 'edge'}
              />
            }
            onPress={() => router.push(path)}
          />
        ))}
      </ListCard>
    </>
  )
}
