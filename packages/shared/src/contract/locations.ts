import { z } from 'zod'
import { list } from './fields'
import { route } from './route'

export const location = z.object({ id: z.string(), name: z.string(), active: z.boolean() })
export type Location = z.infer<typeof location>

export const locationRoutes = {
  listLocations: route({
    method: 'GET',
    path: '/locations',
    summary: 'The rooms and sites where sessions run',
    access: 'member',
    reply: list(location),
  }),
}
