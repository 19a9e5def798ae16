import {
  addDays,
  fields,
  formatDayAndClock,
  routes,
  type SessionSummary,
} from '@business-day/shared'
import { router, useLocalSearchParams } from 'expo-router'
import { useWatch } from 'react-hook-form'
import { useRead, useWrite } from '@/api/hooks'
import { Button } from '@/components/Button'
import { ToggleField } from '@/components/form/fields'
import { FormScreen } from '@/components/form/FormScreen'
import { useSchemaForm } from '@/components/form/useSchemaForm'
import { DateField } from '@/components/form/whenFields'
import { goBack } from '@/components/Header'
import { Screen } from '@/components/Screen'
import { showSnack } from '@/components/Snackbar'
import { Empty, Loaded, Loading } from '@/components/States'
import { askAboutWarnings } from './askAboutWarnings'
import { SessionFields } from './SessionFields'
import { bodyOf, sessionValues, type SessionValues } from './sessionValues'
import { useChoices, type Choices } from './useChoices'
import { WithToday } from './WithToday'

const title = 'New session'
const USUAL_CAPACITY = 10

export function NewSessionScreen() {
  const date = fields.date.safeParse(useLocalSearchParams().date).data
  return (
    <WithToday title={title}>
      {(today) => <WhenReady today={today} date={date ?? today} />}
    </WithToday>
  )
}

function WhenReady({ today, date }: { today: string; date: string }) {
  const choices = useChoices()
  const recent = useRead(routes.listSessions, {
    query: { from: addDays(today, -7), to: addDays(today, 7) },
  })
  if (choices.data?.activities.some(({ active }) => active) && !recent.isLoading)
    return <NewSessionForm choices={choices.data} recent={recent.data?.items ?? []} date={date} />
  return (
    <Screen title={title}>
      <Loaded read={choices}>
        {() =>
          recent.isLoading ? (
            <Loading />
          ) : (
            <Empty
              icon="barbell-outline"
              title="Add an activity first"
              hint="A session is one time that you run an activity."
            >
              <Button
                label="Add an activity"
                onPress={() => router.push('/setup/activities/new')}
              />
            </Empty>
          )
        }
      </Loaded>
    </Screen>
  )
}

interface FormProps {
  choices: Choices
  recent: SessionSummary[]
  date: string
}

/** The activity's own length, and the room and size that it last ran with. */
function usualFor(activityId: string | undefined, { choices, recent }: FormProps) {
  const last = recent.findLast((session) => session.activityId === activityId)
  const open = choices.locations.filter(({ active }) => active)
  return {
    durationMin: choices.activities.find(({ id }) => id === activityId)?.durationMin,
    locationId: (open.find(({ id }) => id === last?.locationId) ?? open[0])?.id,
    capacity: last?.capacity ?? USUAL_CAPACITY,
    minimum: last?.minimum || null,
  }
}

function NewSessionForm(props: FormProps) {
  const { choices } = props
  const [first, second] = choices.activities.filter(({ active }) => active)
  const activityId = second ? undefined : first?.id
  const form = useSchemaForm(sessionValues, {
    activityId,
    date: props.date,
    staffIds: [],
    weekly: false,
    ...usualFor(activityId, props),
  })
  const [date, weekly] = useWatch({ control: form.control, name: ['date', 'weekly'] })
  const create = useWrite(routes.createSession)

  function suggest(chosen: string) {
    const usual = usualFor(chosen, props)
    for (const name of ['durationMin', 'locationId', 'capacity', 'minimum'] as const)
      if (!form.getFieldState(name).isDirty) form.resetField(name, { defaultValue: usual[name] })
  }

  async function save(values: SessionValues) {
    const session = await askAboutWarnings((warn) =>
      create.mutateAsync({ body: { ...bodyOf(values), warn } }),
    )
    if (!session) return
    const when = `${session.seriesId ? 'weekly from' : 'on'} ${formatDayAndClock(session.start)}`
    showSnack(`Added ${session.activityName} ${when}`)
    goBack()
  }

  return (
    <FormScreen title={title} form={form} onSubmit={save}>
      <SessionFields choices={choices} date={date} onActivityChosen={suggest} />
      <ToggleField name="weekly" label="Repeat weekly" hint="Closures are skipped." />
      {weekly && <DateField name="repeatUntil" label="Until" opensAt={date} minDate={date} />}
    </FormScreen>
  )
}
