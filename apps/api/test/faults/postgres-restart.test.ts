import { expect, onTestFinished, test } from 'vitest'
import { startPostgres } from '../../../../scripts/postgres'
import { onPostgres } from '../databases'
import { expectExactlyOnce, startLoad } from './load'
import { startForTest } from './servers'

test.runIf(onPostgres)(
  'the API recovers by itself when PostgreSQL restarts or crashes under load',
  async () => {
    // Its own, because other tests are using the shared one.
    const postgres = await startPostgres()
    onTestFinished(postgres.stop)
    const server = await startForTest({ DATABASE_URL: postgres.url })
    const load = await startLoad(() => server)

    for (const mode of ['fast', 'immediate']) {
      await load.acknowledged(40)
      const before = load.tally.interrupted
      await postgres.restart(mode)
      await load.acknowledged(40)
      expect(load.tally.interrupted).toBeGreaterThan(before)
    }
    const acknowledged = await load.stop()

    // A poll that is held can only learn of a change by listening, so this shows that it listens again.
    const { owner } = load
    const heardWhileHeld = async () => {
      const { cursor } = await owner.get('/live')
      const quiet = await owner.get(`/live?cursor=${cursor}&wait=0.3`)
      if (quiet.changed) return false
      const poll = owner.get(`/live?cursor=${cursor}&wait=3`)
      await owner.get('/today')
      await owner.patch('/business', { name: `Studio ${cursor}` })
      return (await poll).changed
    }
    await expect.poll(heardWhileHeld, { timeout: 30_000 }).toBe(true)

    expect(await server.stop()).toBe(0)
    await expectExactlyOnce(server, acknowledged)
  },
)
