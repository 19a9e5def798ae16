import { z } from 'zod'
import { list } from './fields'
import { route } from './route'

export const notification = z.object({
  id: z.string(),
  businessId: z.string(),
  kind: z.enum(['coverAsked', 'coverAccepted', 'assigned', 'paid']),
  message: z.string(),
  /** The screen of the app that it leads to. */
  path: z.string(),
})
export type Notification = z.infer<typeof notification>

export const notificationRoutes = {
  listNotifications: route({
    method: 'GET',
    path: '/notifications',
    summary: 'The user’s latest 20 from the past week, across their businesses, newest first',
    access: 'user',
    reply: list(notification),
  }),
}
