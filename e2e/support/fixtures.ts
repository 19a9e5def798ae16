import { test as base, expect } from '@playwright/test'
import { openStudio } from '../../apps/api/test/callers'
import { startServer } from '../../apps/api/test/server-process'
import { phone } from './chromium'

export { expect }
export * from './app'

/** A zone where it is about noon, so that no test's sessions cross midnight. */
export function middayZone() {
  const behindUtc = new Date().getUTCHours() - 12
  return `Etc/GMT${behindUtc < 0 ? '' : '+'}${behindUtc}`
}

export const test = base.extend({
  /** The built server on its embedded database, shared by a worker's tests. */
  server: [
    async ({ browserName: _ }, use) => {
      const server = await startServer({ PAYMENTS: 'test', TZ: 'America/Los_Angeles' })
      await use(server)
      await server.stop()
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  /** A business of the test's own. */
  studio: async ({ server }, use) =>
    use(await openStudio(server, { timeZone: middayZone(), country: 'GB' })),

  /** Opens another phone. The test fails if any phone crashes or calls an outside host. */
  newPhone: async ({ browser }, use) => {
    const contexts = []
    const faults = []
    await use(async (options = {}, inBrowser = browser) => {
      const context = await inBrowser.newContext({ ...phone, ...options })
      contexts.push(context)
      context.on('weberror', (error) => faults.push(error.error().stack))
      context.on('request', (request) => {
        if (!/^(data:|blob:|http:\/\/localhost:)/.test(request.url())) faults.push(request.url())
      })
      return context.newPage()
    })
    for (const context of contexts) await context.close()
    expect(faults).toEqual([])
  },

  page: async ({ newPhone }, use) => use(await newPhone()),
})
