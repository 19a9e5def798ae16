import {
  addDays,
  bookingsHit,
  fields,
  routes,
  unavailabilityInput,
  type BookingsHit,
} from '@business-day/shared'
import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { useWatch } from 'react-hook-form'
import { z } from 'zod'
import { useMembership } from '@/api/account'
import { useRead, useWrite } from '@/api/hooks'
import { RequestError } from '@/api/RequestError'
import { SelectField, TextField, ToggleField } from '@/components/form/fields'
import { FormScreen } from '@/components/form/FormScreen'
import { useSchemaForm } from '@/components/form/useSchemaForm'
import { DateField, TimeField, timeValue } from '@/components/form/whenFields'
import { goBack } from '@/components/Header'
import { showSnack } from '@/components/Snackbar'
import { Loaded } from '@/components/States'
import { optionsOf } from '@/features/schedule/useChoices'
import { WithToday } from '@/features/schedule/WithToday'
import { BookingsHitSheet } from './BookingsHitSheet'
import { spanOf, titleOf } from './words'

const EVERY_LOCATION = 'every'

const common = z.object({
  userId: z.string(),
  locationId: z.string(),
  from: fields.date,
  until: fields.date,
  reason: unavailabilityInput.shape.reason,
})
const entryValues = z
  .discriminatedUnion('wholeDays', [
    common.extend({ wholeDays: z.literal(true) }),
    common.extend({ wholeDays: z.literal(false), fromTime: timeValue, untilTime: timeValue }),
  ])
  .refine(
    (values) => values.wholeDays || values.from + values.fromTime < values.until + values.untilTime,
    { path: ['untilTime'], message: 'The end must be after the start.' },
  )
type Values = z.output<typeof entryValues>

const spanFrom = (values: Values) =>
  values.wholeDays
    ? { start: `${values.from}T00:00`, end: `${addDays(values.until, 1)}T00:00` }
    : { start: `${values.from}T${values.fromTime}`, end: `${values.until}T${values.untilTime}` }

export function NewTimeOffScreen() {
  const { may } = useMembership()
  const isClosure = useLocalSearchParams().kind === 'closure' && may('schedule')
  const title = isClosure ? 'New closure' : 'New time off'
  return (
    <WithToday title={title}>
      {(today) => <EntryForm title={title} today={today} isClosure={isClosure} />}
    </WithToday>
  )
}

function EntryForm({
  title,
  today,
  isClosure,
}: {
  title: string
  today: string
  isClosure: boolean
}) {
  const { user, scopeOf } = useMembership()
  const form = useSchemaForm(entryValues, {
    userId: user.id,
    locationId: EVERY_LOCATION,
    wholeDays: true,
    from: today,
    until: today,
    reason: '',
  })
  const [wholeDays, from, until] = useWatch({
    control: form.control,
    name: ['wholeDays', 'from', 'until'],
  })
  const add = useWrite(routes.addUnavailability)
  const [question, setQuestion] = useState<{ hit: BookingsHit; answer: (sure: boolean) => void }>()

  async function save(values: Values) {
    const whose = isClosure
      ? {
          kind: 'closure' as const,
          locationId: values.locationId === EVERY_LOCATION ? null : values.locationId,
        }
      : { kind: 'timeOff' as const, userId: values.userId }
    const send = (confirm: boolean) =>
      add.mutateAsync({ body: { ...whose, ...spanFrom(values), reason: values.reason, confirm } })
    const entry = await send(false).catch(async (error: unknown) => {
      if (!(error instanceof RequestError) || error.code !== 'bookingsHit') throw error
      const hit = bookingsHit.parse(error.details)
      const sure = await new Promise<boolean>((answer) => setQuestion({ hit, answer }))
      setQuestion(undefined)
      return sure ? send(true) : undefined
    })
    if (!entry) return
    showSnack(`${titleOf(entry)}: ${spanOf(entry)}`)
    goBack()
  }

  return (
    <FormScreen title={title} form={form} onSubmit={save}>
      {isClosure ? <WhereField /> : scopeOf('timeOff') === 'all' && <WhoField />}
      <ToggleField name="wholeDays" label="Whole days" />
      <DateField
        name="from"
        label="From"
        opensAt={today}
        minDate={today}
        onChosen={(date) => date > until && form.setValue('until', date)}
      />
      {!wholeDays && <TimeField name="fromTime" label="Start time" />}
      <DateField
        name="until"
        label="Until"
        opensAt={from}
        minDate={from}
        hint={wholeDays ? 'This day is included.' : undefined}
      />
      {!wholeDays && <TimeField name="untilTime" label="End time" />}
      <TextField
        name="reason"
        label="Reason"
        hint={
          isClosure
            ? 'Optional. All staff see it.'
            : 'Optional. Only the person off and managers see it.'
        }
      />
      {question && (
        <BookingsHitSheet hit={question.hit} isClosure={isClosure} onAnswer={question.answer} />
      )}
    </FormScreen>
  )
}

function WhoField() {
  return (
    <Loaded read={useRead(routes.listStaff, {})}>
      {({ items }) => (
        <SelectField
          name="userId"
          label="Who"
          options={items.map(({ userId, name }) => ({ value: userId, label: name }))}
        />
      )}
    </Loaded>
  )
}

function WhereField() {
  return (
    <Loaded read={useRead(routes.listLocations, {})}>
      {({ items }) => (
        <SelectField
          name="locationId"
          label="Location"
          options={[{ value: EVERY_LOCATION, label: 'Every location' }, ...optionsOf(items)]}
        />
      )}
    </Loaded>
  )
}
