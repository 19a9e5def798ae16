import { limits, routes, type CheckInResult, type Client } from '@business-day/shared'
import type { RequestError } from '../../api/RequestError'
import { backOffMs } from './backOff'
import { isWaiting, type Entry } from './entry'
import type { Queue } from './queue'
import { settle } from './settle'
import type { Store } from './state'
import type { Surroundings } from './surroundings'

const LONGEST_WAIT_MS = 30_000
/** A send that takes longer than this is worth showing. */
export const SLOW_SEND_MS = 2000

const itemOf = ({ id, kind, bookingId, sessionId, at, undoes }: Entry) => ({
  id,
  kind,
  bookingId,
  sessionId,
  at,
  undoes,
})

/** Sends what waits: oldest first, one request at a time, and again until the server has answered. */
export function createSender(
  { after, random }: Surroundings,
  client: Client,
  store: Store,
  queue: Queue,
  onSettled: (entries: Entry[]) => Promise<void>,
) {
  /** Entries that the server couldn't deal with. They sit out until the timer, and the rest go. */
  const resting = new Set<string>()
  let failures = 0
  let cancelRetry = () => {}
  let round: Promise<void> | undefined

  function nextBatch(): Entry[] {
    const ready = queue.entries().filter((entry) => isWaiting(entry) && !resting.has(entry.id))
    return ready
      .filter(({ businessId }) => businessId === ready[0]?.businessId)
      .slice(0, limits.checkInBatch)
  }

  /** The batch as the server's answer leaves it, or nothing if there is no point going on. */
  async function exchange(batch: Entry[]): Promise<Entry[] | undefined> {
    try {
      const { results } = await client.call(
        routes.sendCheckIns,
        { body: { items: batch.map(itemOf) } },
        { businessId: batch[0]?.businessId },
      )
      const byId = new Map<string, CheckInResult>(results.map((result) => [result.id, result]))
      return batch.map((entry) => settle(entry, byId.get(entry.id)))
    } catch (error) {
      const { status, refused, message } = error as RequestError
      if (status === 403)
        return batch.map((entry) => ({ ...entry, progress: { state: 'failed', message } }))
      return refused && status !== 401 ? batch : undefined
    }
  }

  async function drain(): Promise<void> {
    cancelRetry()
    const cancelSlow = after(SLOW_SEND_MS, () => store.setState({ stalled: true }))
    for (let batch = nextBatch(); batch.length > 0; batch = nextBatch()) {
      const answered = await exchange(batch)
      if (!answered) break
      for (const entry of answered.filter(isWaiting)) resting.add(entry.id)
      await queue.rewrite(answered)
      await onSettled(answered)
    }
    round = undefined
    cancelSlow()
    const stalled = queue.entries().some(isWaiting)
    store.setState({ stalled })
    if (stalled) cancelRetry = after(backOffMs(failures++, LONGEST_WAIT_MS, random()), sendAll)
    else failures = 0
  }

  /** Joins the round that is under way, or starts one. */
  function send(): Promise<void> {
    if (round) return round
    if (nextBatch().length > 0) return (round = drain())
    // Another tab may have sent what this one was holding.
    if (store.getState().stalled && !queue.entries().some(isWaiting))
      store.setState({ stalled: false })
    return Promise.resolve()
  }

  function sendAll(): Promise<void> {
    resting.clear()
    return send()
  }

  return { send, sendAll }
}
