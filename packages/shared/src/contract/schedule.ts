import { z } from 'zod'
import { limits } from '../limits'
import { date, durationMin, id, instant, list, whole } from './fields'
import { route } from './route'
import { sessionSummary } from './sessions'

const sessionFields = z.object({
  activityId: id,
  locationId: id,
  start: instant,
  durationMin,
  capacity: whole(1, limits.capacity),
  minimum: whole(0, limits.capacity).optional(),
  staffIds: z.array(id).max(20, 'Assign at most 20 people.').optional(),
  /** Saves nothing and answers 409 `warnings` if there is a clash or a week to skip. */
  warn: z.boolean('Send true or false.').optional(),
})

/** Also applies to the later sessions of the same weekly repeat. */
const following = z.boolean('Send true or false.').optional()

export const sessionInput = sessionFields.extend({
  /** Repeats it weekly, at the same local time, up to and including this date. */
  repeatUntil: date.optional(),
})

export const sessionChanges = sessionFields.partial().extend({ following })

/** The `details` of a 409 `warnings`. */
export const scheduleWarnings = z.object({ warnings: z.array(z.string()) })

export const scheduleRoutes = {
  listSessions: route({
    method: 'GET',
    path: '/sessions',
    summary:
      'The sessions that start on the local dates from and to: a week unless told, 62 days at most',
    access: 'viewSessions',
    query: z.object({ from: date.optional(), to: date.optional(), staffId: id.optional() }),
    reply: list(sessionSummary),
  }),
  createSession: route({
    method: 'POST',
    path: '/sessions',
    summary: 'Put a session, or a weekly repeat, on the timetable',
    access: 'schedule',
    body: sessionInput,
    reply: sessionSummary,
  }),
  updateSession: route({
    method: 'PATCH',
    path: '/sessions/:id',
    summary: 'Change the fields sent, on one session or on it and those after',
    access: 'schedule',
    body: sessionChanges,
    reply: sessionSummary,
  }),
  cancelSession: route({
    method: 'POST',
    path: '/sessions/:id/cancel',
    summary: 'Cancel a session, or it and those after, and return its credits',
    access: 'schedule',
    status: 200,
    body: z.object({ following }),
    reply: sessionSummary,
  }),
}
