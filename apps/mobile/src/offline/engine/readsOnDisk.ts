import { takeTurns } from './inTurn'
import { nameOf, savedSchema, type Saved } from './state'
import type { Surroundings } from './surroundings'

// In characters. Android's storage holds 6 MB in all and 2 MB a key; Safari's holds 2.5 million.
export const READS_BUDGET = 2_000_000
const LARGEST_READ = 1_000_000

const ANY_USER = 'read:'

/** The stored copy of the saved reads: one key each, within a budget, the most useful first. */
export function createReadsOnDisk({ userId, storage, now }: Surroundings) {
  const prefix = `${ANY_USER}${userId}:`
  const keyOf = (saved: Saved) => prefix + nameOf(saved)
  const inTurn = takeTurns()
  /** By key, the oldest read that a restart could find there. */
  const stored = new Map<string, Saved>()
  const texts = new WeakMap<Saved, string>()

  function textOf(saved: Saved): string {
    const text = texts.get(saved) ?? JSON.stringify(saved)
    texts.set(saved, text)
    return text
  }

  function mostUsefulFirst(reads: Iterable<Saved>): Saved[] {
    const time = now()
    const distance = (saved: Saved) => {
      if (saved.kind !== 'roster') return -1
      const ended = Date.parse(saved.data.end) <= time
      return ended ? Number.MAX_SAFE_INTEGER : Math.max(0, Date.parse(saved.data.start) - time)
    }
    return [...reads].sort((a, b) => distance(a) - distance(b))
  }

  async function remove(key: string) {
    await storage.removeItem(key)
    stored.delete(key)
  }

  async function write(saved: Saved) {
    const key = keyOf(saved)
    // A restart may find it from the moment the write starts.
    const before = stored.get(key)
    stored.set(key, before ?? saved)
    try {
      await storage.setItem(key, textOf(saved))
      stored.set(key, saved)
    } catch {
      if (!before) stored.delete(key)
    }
  }

  /** A read that is damaged, or from another release, is simply fetched again. */
  async function read(key: string): Promise<Saved | undefined> {
    try {
      const text = (await storage.getItem(key)) ?? ''
      const saved = savedSchema.parse(JSON.parse(text))
      texts.set(saved, text)
      stored.set(key, saved)
      return saved
    } catch {
      stored.delete(key)
      return undefined
    }
  }

  const owns = (key: string) => key.startsWith(prefix)

  return {
    owns,
    read,
    find: (name: string) => stored.get(prefix + name),

    /** Gives this user's reads, and deletes the unreadable ones and anybody else's. */
    async load(): Promise<Saved[]> {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(ANY_USER))
      await Promise.all(keys.filter(owns).map(read))
      await Promise.allSettled(keys.filter((key) => !stored.has(key)).map(remove))
      return [...stored.values()]
    },

    /** Brings the disk in line with `reads`, as far as it will go. */
    mirror: (reads: () => Saved[]) =>
      inTurn(async () => {
        let room = READS_BUDGET
        const wanted = mostUsefulFirst(reads()).filter((saved) => {
          const size = textOf(saved).length
          return size <= LARGEST_READ && (room -= size) >= 0
        })
        const wantedKeys = new Set(wanted.map(keyOf))
        await Promise.allSettled(
          [...stored.keys()].filter((key) => !wantedKeys.has(key)).map(remove),
        )
        for (const saved of wanted) if (stored.get(keyOf(saved)) !== saved) await write(saved)
      }),

    /** Gives up the least useful read, and says whether there was one. */
    async giveWay(): Promise<boolean> {
      const last = mostUsefulFirst(stored.values()).at(-1)
      if (last) await remove(keyOf(last))
      return last !== undefined
    },
  }
}
export type ReadsOnDisk = ReturnType<typeof createReadsOnDisk>
