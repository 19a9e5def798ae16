import type { Client } from '@business-day/shared'
import { createStore } from 'zustand/vanilla'
import { RequestError } from '../../api/RequestError'
import { createDoor } from './door'
import type { Entry } from './entry'
import { createLive } from './live'
import { createLoader } from './loader'
import { createQueue } from './queue'
import { createReadsOnDisk } from './readsOnDisk'
import { createSavedReads } from './savedReads'
import { createSender } from './sender'
import { dropFinished } from './settle'
import { savedIn, type State } from './state'
import type { Surroundings } from './surroundings'

/** Calls as this user or not at all, so nothing of theirs is ever sent with another's token. */
const asUser = ({ client, token }: Surroundings): Client => ({
  async call(route, input, options) {
    const own = token()
    if (!own) throw new RequestError({ code: 'signedOut', message: 'Sign in again.' }, 401)
    return client.call(route, input, { ...options, token: own })
  },
})

/** One user's queue and saved reads on one phone. Nothing happens until it is first used. */
export function createEngine(world: Surroundings) {
  const store = createStore<State>(() => ({
    entries: [],
    unreadable: [],
    stalled: false,
    reads: {},
  }))
  const client = asUser(world)
  const disk = createReadsOnDisk(world)
  const reads = createSavedReads(world, store, disk)
  const queue = createQueue(world, store, disk.giveWay)
  const loader = createLoader(world, client, reads, queue)
  const sender = createSender(world, client, store, queue, onSettled)
  // Sending waits for the next turn of the event loop, so that it never delays the tick.
  const door = createDoor(world, client, reads, queue, () => world.after(0, sender.send))

  async function onSettled(entries: Entry[]) {
    for (const { sessionId, progress } of entries)
      if (progress.state === 'accepted') reads.noteAccepted(sessionId, progress.version)
    await dropFinished(queue, reads)
    if (entries.some(({ progress }) => progress.state === 'refused')) void world.refreshScreens()
  }

  async function load() {
    const [saved] = await Promise.all([disk.load().catch(() => []), queue.load()])
    await reads.restore(saved)
    await dropFinished(queue, reads)
  }

  let loading: Promise<void> | undefined
  /** Holds a task back until what is on disk has been read. */
  const onceLoaded =
    <Args extends unknown[], Result>(task: (...args: Args) => Promise<Result>) =>
    async (...args: Args) => {
      await (loading ??= load())
      return task(...args)
    }

  return {
    userId: world.userId,
    store,
    checkIn: onceLoaded(door.checkIn),
    undo: onceLoaded(door.undo),
    scan: onceLoaded(door.scan),
    loadToday: onceLoaded(loader.today),
    loadWeek: onceLoaded(loader.week),
    loadRoster: onceLoaded(loader.roster),
    loadRefusals: onceLoaded(loader.refusals),
    follow: createLive(world, client),
    /** For any sign that the server may be in reach. */
    send: onceLoaded(sender.send),
    /** Also sends the entries that were sitting out a fault. */
    sendNow: onceLoaded(sender.sendAll),
    /** Drops the saved reads of businesses that the user has left. */
    tidy: onceLoaded(reads.tidy),
    setUnreadableAside: onceLoaded(queue.setUnreadableAside),

    readAgain: onceLoaded(async () => {
      await queue.load()
      await sender.send()
    }),

    tryAgain: onceLoaded(async (id: string) => {
      const failed = queue
        .entries()
        .filter((one) => one.id === id && one.progress.state === 'failed')
      await queue.rewrite(
        failed.map((entry) => ({ ...entry, attempts: 0, progress: { state: 'waiting' } })),
      )
      await sender.sendAll()
    }),

    /** Takes a check-in out of this phone's "Couldn't sync". */
    forget: onceLoaded(async (businessId: string, id: string) => {
      await queue.remove((entry) => entry.id === id)
      const saved = savedIn(reads.reads(), 'refusals', businessId)
      if (saved) await reads.save([{ ...saved, data: saved.data.filter((one) => one.id !== id) }])
    }),

    /** Takes in what another browser tab wrote under `key`. */
    noticeChange: onceLoaded(async (key: string) => {
      if (queue.owns(key)) {
        await queue.read([key])
        void sender.send()
      } else if (disk.owns(key)) {
        const saved = await disk.read(key)
        if (saved) await reads.restore([saved])
      }
    }),

    /** At sign-out. What the server doesn't have yet stays, for when this user is back. */
    clearReads: onceLoaded(async () => {
      await reads.clear()
      await dropFinished(queue, reads)
    }),
  }
}
export type Engine = ReturnType<typeof createEngine>
