import { formatDayAndClock, plural, routes, type SessionSummary } from '@business-day/shared'
import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { useRead, useWrite } from '@/api/hooks'
import { Button } from '@/components/Button'
import { ToggleField } from '@/components/form/fields'
import { FormScreen } from '@/components/form/FormScreen'
import { useSchemaForm } from '@/components/form/useSchemaForm'
import { goBack } from '@/components/Header'
import { Notice } from '@/components/Notice'
import { Screen } from '@/components/Screen'
import { showFailure, showSnack } from '@/components/Snackbar'
import { Empty, Loaded, Loading } from '@/components/States'
import { confirm } from '@/platform/dialogs'
import { askAboutWarnings } from './askAboutWarnings'
import { SessionFields } from './SessionFields'
import { changesIn, sessionValues, valuesOf, type SessionValues } from './sessionValues'
import { useChoices, type Choices } from './useChoices'

const title = 'Edit session'

export function EditSessionScreen() {
  const { id } = useLocalSearchParams<{ id: string }>()
  const read = useRead(routes.getSession, { params: { id } })
  const choices = useChoices()
  // The form takes its values once, so it waits for a read that is under way.
  const isFresh = read.isFetchedAfterMount || !read.isFetching
  if (choices.data && isFresh && read.data?.status === 'scheduled')
    return <EditSessionForm session={read.data} choices={choices.data} />
  return (
    <Screen title={title}>
      <Loaded read={read}>
        {({ status }) =>
          status === 'cancelled' ? (
            <Empty
              icon="close-circle-outline"
              title="This session was cancelled"
              hint="Add a new one from the Schedule."
            />
          ) : (
            <Loaded read={choices}>{() => <Loading />}</Loaded>
          )
        }
      </Loaded>
    </Screen>
  )
}

function EditSessionForm({ session, choices }: { session: SessionSummary; choices: Choices }) {
  const [before] = useState(() => valuesOf(session))
  const form = useSchemaForm(sessionValues, { ...before, following: false })
  const update = useWrite(routes.updateSession)

  async function save(values: SessionValues) {
    const changes = { ...changesIn(values, before), following: values.following }
    const saved = await askAboutWarnings((warn) =>
      update.mutateAsync({ params: { id: session.id }, body: { ...changes, warn } }),
    )
    if (!saved) return
    showSnack(values.following ? 'Saved, with the later weeks' : 'Saved')
    goBack()
  }

  return (
    <FormScreen
      title={title}
      subtitle={`${session.activityName} · ${formatDayAndClock(session.start)}`}
      form={form}
      onSubmit={save}
    >
      {session.booked > 0 && (
        <Notice
          message={`${session.booked} booked. If the time or place changes, those with an e-mail address are told.`}
        />
      )}
      <SessionFields choices={choices} date={before.date} editing={session} />
      {session.seriesId && (
        <ToggleField
          name="following"
          label="Change later weeks too"
          hint="They take only what you change here."
        />
      )}
      <CancelButton session={session} />
      {session.seriesId && <CancelButton session={session} following />}
    </FormScreen>
  )
}

function CancelButton({ session, following }: { session: SessionSummary; following?: boolean }) {
  const cancel = useWrite(routes.cancelSession)
  const label = following ? 'Cancel this and later weeks' : 'Cancel this session'

  async function ask() {
    const bookings = following ? 'Every booking' : plural(session.booked, 'booking')
    const effect =
      following || session.booked > 0
        ? `${bookings} will be cancelled, credits returned and customers e-mailed.`
        : 'Nobody is booked.'
    const sure = await confirm({
      title: `${label}?`,
      message: `${effect} This can’t be undone.`,
      yes: following ? 'Cancel sessions' : 'Cancel session',
      no: 'Keep',
      destructive: true,
    })
    if (!sure) return
    const onSuccess = () => {
      showSnack(following ? 'Sessions cancelled' : 'Session cancelled')
      goBack()
    }
    cancel.mutate(
      { params: { id: session.id }, body: { following } },
      { onSuccess, onError: showFailure },
    )
  }

  return <Button kind="danger" label={label} busy={cancel.isPending} onPress={ask} />
}
