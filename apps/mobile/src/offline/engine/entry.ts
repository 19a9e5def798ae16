import { z } from 'zod'

const progress = z.discriminatedUnion('state', [
  z.object({ state: z.literal('waiting') }),
  /** The server has it, and a roster of `version` or later shows it. */
  z.object({ state: z.literal('accepted'), version: z.number() }),
  /** The server has it, and turned it down. */
  z.object({ state: z.literal('refused'), code: z.string(), message: z.string() }),
  /** The server doesn't have it, and sending has stopped until the user says to try again. */
  z.object({ state: z.literal('failed'), message: z.string() }),
])

/**
 * A check-in or an undo, as it is stored. Phones hold these across updates: a change that old
 * entries don't satisfy needs a new `format`, and this one must stay readable.
 */
export const entrySchema = z.object({
  format: z.literal(1),
  id: z.string(),
  seq: z.number(),
  kind: z.enum(['checkIn', 'undo']),
  businessId: z.string(),
  sessionId: z.string(),
  bookingId: z.string(),
  /** When it was tapped, with the session's offset. */
  at: z.string(),
  byUserId: z.string(),
  /** How often the server reported a fault with this entry. Lost requests don't count. */
  attempts: z.number(),
  undoes: z.array(z.string()).optional(),
  name: z.string(),
  activityName: z.string(),
  sessionStart: z.string(),
  progress,
})
export type Entry = z.infer<typeof entrySchema>

export const isWaiting = (entry: Entry) => entry.progress.state === 'waiting'

/** Whether the entry counts, or is expected to. */
export const stands = (entry: Entry) => isWaiting(entry) || entry.progress.state === 'accepted'

export const undoneIds = (entries: Entry[]) =>
  new Set(entries.flatMap((entry) => entry.undoes ?? []))

/** What "Couldn't sync" lists. A tap that was taken back needs no decision. */
export function unsynced(entries: Entry[]): Entry[] {
  const undone = undoneIds(entries.filter(stands))
  return entries.filter((entry) => !stands(entry) && !undone.has(entry.id))
}
