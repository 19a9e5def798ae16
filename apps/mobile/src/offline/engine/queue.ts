import { entrySchema, type Entry } from './entry'
import type { Store } from './state'
import type { Surroundings } from './surroundings'

export type Draft = Omit<Entry, 'format' | 'id' | 'seq' | 'byUserId' | 'attempts' | 'progress'>

/**
 * The durable queue. Each entry has a key of its own, so no write can damage another entry,
 * whether it comes from this app, a second browser tab, or is cut short by a kill.
 */
export function createQueue(
  { userId, storage, newId }: Surroundings,
  store: Store,
  /** Frees some storage, and says whether there was any to free. */
  makeRoom: () => Promise<boolean>,
) {
  const prefix = `checkin:${userId}:`
  const keyOf = ({ id }: Entry) => prefix + id
  const entries = () => store.getState().entries

  /** Puts what is now known of `keys` in place of what was. */
  function show(keys: string[], found: Entry[], unreadable: string[] = []) {
    const replaced = new Set(keys)
    store.setState((state) => ({
      entries: [...state.entries.filter((entry) => !replaced.has(keyOf(entry))), ...found].sort(
        (a, b) => a.seq - b.seq,
      ),
      unreadable: [...state.unreadable.filter((key) => !replaced.has(key)), ...unreadable],
    }))
  }

  async function write(entry: Entry): Promise<void> {
    try {
      await storage.setItem(keyOf(entry), JSON.stringify(entry))
    } catch (error) {
      if (!(await makeRoom())) throw error
      await write(entry)
    }
  }

  async function read(keys: string[]) {
    const found: Entry[] = []
    const unreadable: string[] = []
    await Promise.all(
      keys.map(async (key) => {
        try {
          const text = await storage.getItem(key)
          if (text !== null) found.push(entrySchema.parse(JSON.parse(text)))
        } catch {
          unreadable.push(key)
        }
      }),
    )
    show([prefix, ...keys], found, unreadable)
  }

  const owns = (key: string) => key.startsWith(prefix)

  return {
    entries,
    owns,
    read,

    /** Storage that can't even be listed is reported too: it is not an empty queue. */
    load: () =>
      storage.getAllKeys().then(
        (keys) => read(keys.filter(owns)),
        () => show([prefix], [], [prefix]),
      ),

    /** Rejects, showing nothing, unless the entry is on disk. */
    async add(draft: Draft): Promise<void> {
      const entry: Entry = {
        format: 1,
        id: newId(),
        seq: (entries().at(-1)?.seq ?? 0) + 1,
        ...draft,
        byUserId: userId,
        attempts: 0,
        progress: { state: 'waiting' },
      }
      await write(entry)
      show([keyOf(entry)], [entry])
    },

    /** If a rewrite fails, the entry is sent again after a restart, which changes nothing. */
    async rewrite(changed: Entry[]): Promise<void> {
      const held = new Set(entries().map(({ id }) => id))
      const kept = changed.filter(({ id }) => held.has(id))
      show(kept.map(keyOf), kept)
      await Promise.allSettled(kept.map(write))
    },

    async remove(chosen: (entry: Entry) => boolean): Promise<void> {
      const keys = entries().filter(chosen).map(keyOf)
      if (keys.length === 0) return
      await Promise.all(keys.map((key) => storage.removeItem(key)))
      show(keys, [])
    },

    /** Stops reporting the unreadable entries. Their text stays on the phone, under other keys. */
    async setUnreadableAside(): Promise<void> {
      for (const key of store.getState().unreadable) {
        const text = await storage.getItem(key)
        if (text !== null) await storage.setItem(`unreadable-${key}`, text)
        await storage.removeItem(key)
        show([key], [])
      }
    },
  }
}
export type Queue = ReturnType<typeof createQueue>
