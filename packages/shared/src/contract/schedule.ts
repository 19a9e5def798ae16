import { z } from 'zod'
import { limits } from '../limits'
import { durationMin, id, instant, whole } from './fields'
import { route } from './route'
import { sessionSummary } from './sessions'

export const sessionInput = z.object({
  activityId: id,
  locationId: id,
  start: instant,
  durationMin,
  capacity: whole(1, limits.capacity),
  minimum: whole(0, limits.capacity).optional(),
  staffIds: z.array(id).max(20, 'Assign at most 20 people.').optional(),
})

export const scheduleRoutes = {
  createSession: route({
    method: 'POST',
    path: '/sessions',
    summary: 'Put a session on the timetable',
    access: 'schedule',
    body: sessionInput,
    reply: sessionSummary,
  }),
}
