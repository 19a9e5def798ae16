import { routes, type Client } from '@business-day/shared'
import { backOffMs } from './backOff'
import type { Surroundings } from './surroundings'

/** Lets a rush of changes share one refresh. */
const BETWEEN_POLLS_MS = 200
const LONGEST_WAIT_MS = 30_000

/** Gives a function that keeps the screens up with a business's changes, until it is stopped. */
export function createLive({ after, random, refreshScreens }: Surroundings, client: Client) {
  const cursors = new Map<string, string>()

  return function follow(businessId: string): () => void {
    let following = true
    let failures = 0

    async function poll() {
      if (!following) return
      try {
        const query = { cursor: cursors.get(businessId) }
        const { cursor, changed } = await client.call(routes.live, { query }, { businessId })
        if (!following) return
        cursors.set(businessId, cursor)
        if (changed) await refreshScreens()
        failures = 0
        after(BETWEEN_POLLS_MS, poll)
      } catch {
        after(backOffMs(failures++, LONGEST_WAIT_MS, random()), poll)
      }
    }

    void poll()
    return () => void (following = false)
  }
}
