import { z } from 'zod'
import { limits } from '../limits'
import { durationMin, list, name, priceMinor, requiredText, text } from './fields'
import { pictureUpload } from './pictures'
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

export const activityChanges = activityInput
  .extend({ active: z.boolean('Choose yes or no.') })
  .partial()

/** Unsaved. What the text doesn't settle is left out. */
export const activityDraft = activity
  .pick({ name: true, description: true, durationMin: true, priceMinor: true })
  .partial()
export type ActivityDraft = z.infer<typeof activityDraft>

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
  draftActivity: route({
    method: 'POST',
    path: '/activities/draft',
    summary: 'Read a draft from plain words. Nothing is saved',
    access: 'setup',
    ownTransactions: true,
    status: 200,
    body: z.object({ text: requiredText(limits.draftChars) }),
    reply: activityDraft,
  }),
  updateActivity: route({
    method: 'PATCH',
    path: '/activities/:id',
    summary: 'Edit, archive or restore an activity',
    access: 'setup',
    body: activityChanges,
    reply: activity,
  }),
  setActivityPicture: route({
    method: 'PUT',
    path: '/activities/:id/picture',
    summary: 'Set an activity’s picture',
    access: 'setup',
    ownTransactions: true,
    upload: pictureUpload,
    reply: activity,
  }),
  removeActivityPicture: route({
    method: 'DELETE',
    path: '/activities/:id/picture',
    summary: 'Remove an activity’s picture',
    access: 'setup',
    reply: activity,
  }),
}
