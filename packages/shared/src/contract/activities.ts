import { z } from 'zod'
import { limits } from '../limits'
import { durationMin, list, name, priceMinor, text } from './fields'
import { route } from './route'

export const activity = z.object({
  id: z.string(),
  name: z.string(),
  description: z.string(),
  durationMin: z.number(),
  priceMinor: z.number(),
  pictureUrl: z.string().nullable(),
  active: z.boolean(),
})
export type Activity = z.infer<typeof activity>

export const activityInput = z.object({
  name,
  durationMin,
  priceMinor,
  description: text(limits.draftChars).optional(),
})

export const activityRoutes = {
  listActivities: route({
    method: 'GET',
    path: '/activities',
    summary: 'What the business runs',
    access: 'member',
    reply: list(activity),
  }),
  createActivity: route({
    method: 'POST',
    path: '/activities',
    summary: 'Add an activity',
    access: 'setup',
    body: activityInput,
    reply: activity,
  }),
}
