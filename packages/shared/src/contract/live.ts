import { z } from 'zod'
import { limits } from '../limits'
import { text } from './fields'
import { route } from './route'

const waitRange = `Wait from 0 to ${limits.liveWaitSeconds} seconds.`

export const liveRoutes = {
  live: route({
    method: 'GET',
    path: '/live',
    summary: 'Wait until something in the business changes',
    access: 'member',
    query: z.object({
      /** From the last reply. Without one, or with one that is behind, the answer comes at once. */
      cursor: text(40).optional(),
      /** How many seconds to hold the call; the longest by default. */
      wait: z.coerce
        .number<number>(waitRange)
        .min(0, waitRange)
        .max(limits.liveWaitSeconds, waitRange)
        .optional(),
    }),
    reply: z.object({ cursor: z.string(), changed: z.boolean() }),
  }),
}
