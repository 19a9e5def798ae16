import { refusedCheckIn, sessionDetail, today, week } from '@business-day/shared'
import { z } from 'zod'
import type { StoreApi } from 'zustand/vanilla'
import type { Entry } from './entry'

const savedAs = <Kind extends string, Data extends z.ZodType>(kind: Kind, data: Data) =>
  z.object({ kind: z.literal(kind), id: z.string(), savedAt: z.number(), data })

/** `id` is the session's for a roster, the user's for the week, and otherwise the business's. */
export const savedSchema = z.discriminatedUnion('kind', [
  savedAs('today', today),
  savedAs('week', week),
  savedAs('roster', sessionDetail),
  savedAs('refusals', z.array(refusedCheckIn)),
])
export type Saved = z.infer<typeof savedSchema>
export type SavedOf<Kind> = Extract<Saved, { kind: Kind }>

export type Reads = Record<string, Saved>

export interface State {
  /** Oldest first. */
  entries: Entry[]
  /** Storage keys of the entries that couldn't be read. */
  unreadable: string[]
  /** Sending has failed or is slow, so what waits is worth a mention. */
  stalled: boolean
  reads: Reads
}
export type Store = StoreApi<State>

export const nameOf = ({ kind, id }: Pick<Saved, 'kind' | 'id'>) => `${kind}:${id}`

export const savedIn = <Kind extends Saved['kind']>(reads: Reads, kind: Kind, id: string) =>
  reads[nameOf({ kind, id })] as SavedOf<Kind> | undefined

export const allSavedIn = <Kind extends Saved['kind']>(reads: Reads, kind: Kind) =>
  Object.values(reads).filter((saved): saved is SavedOf<Kind> => saved.kind === kind)
