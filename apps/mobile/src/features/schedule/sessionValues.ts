import { clockOf, dateOf, fields, sessionInput, type SessionSummary } from '@business-day/shared'
import { z } from 'zod'
import { timeValue } from '@/components/form/whenFields'

/** The API's own rules for a session, with its start asked for as a date and a time. */
export const sessionValues = sessionInput
  .pick({
    activityId: true,
    locationId: true,
    durationMin: true,
    capacity: true,
    repeatUntil: true,
  })
  .extend({
    date: fields.date,
    time: timeValue,
    minimum: sessionInput.shape.minimum.nullable(),
    staffIds: sessionInput.shape.staffIds.unwrap(),
    weekly: z.boolean().optional(),
    following: z.boolean().optional(),
  })
  .refine(({ weekly, repeatUntil }) => !weekly || repeatUntil, {
    path: ['repeatUntil'],
    message: 'Choose the last date.',
  })
export type SessionValues = z.output<typeof sessionValues>

export const valuesOf = (session: SessionSummary): SessionValues => ({
  activityId: session.activityId,
  locationId: session.locationId,
  date: dateOf(session.start),
  time: clockOf(session.start),
  durationMin: session.durationMin,
  capacity: session.capacity,
  minimum: session.minimum || null,
  staffIds: session.staffIds,
})

export const bodyOf = ({
  date,
  time,
  minimum,
  weekly,
  repeatUntil,
  following,
  ...rest
}: SessionValues) => ({
  ...rest,
  start: `${date}T${time}`,
  minimum: minimum ?? 0,
  repeatUntil: weekly ? repeatUntil : undefined,
})

type Body = ReturnType<typeof bodyOf>

/** Only what was changed, so that a colleague's edit, or a later week's own, isn't overwritten. */
export function changesIn(values: SessionValues, before: SessionValues): Partial<Body> {
  const was: Record<string, unknown> = bodyOf(before)
  return Object.fromEntries(
    Object.entries(bodyOf(values)).filter(([name, value]) => String(value) !== String(was[name])),
  )
}
