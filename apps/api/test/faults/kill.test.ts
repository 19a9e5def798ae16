import { utimesSync } from 'node:fs'
import { join } from 'node:path'
import { setTimeout as pause } from 'node:timers/promises'
import { MINUTE } from '@business-day/shared'
import { expect, test } from 'vitest'
import { onPostgres } from '../databases'
import { expectExactlyOnce, startLoad } from './load'
import { newDatabase, startForTest } from './servers'

const kills = Number(process.env.KILLS ?? 3)

test(
  `across ${kills} kills under load, nothing acknowledged is lost and nothing is doubled`,
  { timeout: (2 + kills) * MINUTE },
  async () => {
    const database = await newDatabase()
    let server = await startForTest(database)
    let running = Promise.resolve(server)
    const { DATA_DIR } = server.env

    async function killAndRestart(waitOutLock) {
      await server.stop('SIGKILL')
      // A killed server's lock takes 10 s to go stale. One restart waits, as an operator's would.
      if (!onPostgres && !waitOutLock) utimesSync(join(DATA_DIR, 'database.lock'), 0, 0)
      return startForTest({ ...database, DATA_DIR })
    }

    const load = await startLoad(() => running)
    for (let kill = 0; kill < kills; kill++) {
      // Both vary, so that kills land at different points of a visit and of a transaction.
      await load.acknowledged(30 + ((kill * 7) % 30))
      await pause((kill * 5) % 23)
      running = killAndRestart(kill === 0)
      server = await running
    }
    const acknowledged = await load.stop()
    await server.stop()

    await expectExactlyOnce(server, acknowledged)
    expect(load.tally.interrupted).toBeGreaterThanOrEqual(kills)
    if (process.env.KILLS) console.log({ kills, ...load.tally, visits: acknowledged.visits.length })
  },
)
