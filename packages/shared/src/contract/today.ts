import { z } from 'zod'
import { localInstant, role } from './fields'
import { route } from './route'
import { sessionSummary } from './sessions'

export const businessDay = z.object({
  date: z.string(),
  /** The day's first and last instant. */
  first: localInstant,
  last: localInstant,
  /** In order of start. One that runs past midnight is in both days. */
  sessions: z.array(sessionSummary),
})
export type BusinessDay = z.infer<typeof businessDay>

/** Most urgent first. */
export const needKinds = ['refusedCheckIn', 'cover', 'short', 'waiting', 'form', 'issue'] as const
export type NeedKind = (typeof needKinds)[number]

const needItem = z.object({
  /** What fixes it: the refused check-in, the session (cover, short, waiting), the customer (form) or the issue. */
  id: z.string(),
  text: z.string(),
})

/** All that is of one kind. `id` is the most urgent item's, and `text` sums the group up. */
export const need = needItem.extend({
  kind: z.enum(needKinds),
  count: z.number(),
  /** The most urgent few. */
  items: z.array(needItem),
})
export type Need = z.infer<typeof need>

export const today = businessDay.extend({
  /** So that a phone with no signal can roll over at midnight. */
  tomorrow: businessDay,
  needsYou: z.array(need),
  setup: z.object({
    hasActivity: z.boolean(),
    hasSession: z.boolean(),
    hasCustomer: z.boolean(),
    /** Someone besides the owner has joined. */
    hasStaff: z.boolean(),
  }),
})
export type Today = z.infer<typeof today>

export const weekSession = sessionSummary.extend({
  businessName: z.string(),
  brandColor: z.string(),
  timeZone: z.string(),
})

export const week = z.object({
  /** Seven, or more while the businesses' zones disagree on today's date. */
  dates: z.array(z.string()),
  businesses: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      brandColor: z.string(),
      timeZone: z.string(),
      role,
    }),
  ),
  /** In order of start. Each belongs under the date of its own `start`. */
  sessions: z.array(weekSession),
})
export type Week = z.infer<typeof week>

export const todayRoutes = {
  today: route({
    method: 'GET',
    path: '/today',
    summary: 'Today’s and tomorrow’s sessions, and what needs attention',
    access: 'viewSessions',
    reply: today,
  }),
  week: route({
    method: 'GET',
    path: '/week',
    summary: 'Seven days across every business the user works at',
    access: 'user',
    reply: week,
  }),
}
