import { z } from 'zod'
import { list, name } from './fields'
import { route } from './route'

export const location = z.object({ id: z.string(), name: z.string(), active: z.boolean() })
export type Location = z.infer<typeof location>

export const locationInput = z.object({ name })

export const locationChanges = locationInput
  .extend({ active: z.boolean('Choose yes or no.') })
  .partial()

export const locationRoutes = {
  listLocations: route({
    method: 'GET',
    path: '/locations',
    summary: 'The rooms and sites where sessions run',
    access: 'member',
    reply: list(location),
  }),
  createLocation: route({
    method: 'POST',
    path: '/locations',
    summary: 'Add a location',
    access: 'setup',
    body: locationInput,
    reply: location,
  }),
  updateLocation: route({
    method: 'PATCH',
    path: '/locations/:id',
    summary: 'Rename, archive or restore a location',
    access: 'setup',
    body: locationChanges,
    reply: location,
  }),
}
