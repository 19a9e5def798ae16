import { rmSync } from 'node:fs'
import { onTestFinished } from 'vitest'
import { newPostgresDatabase, onPostgres } from '../databases'
import { startServer } from '../server-process'

/** Settings for a new, empty database of the kind that this run tests. */
export const newDatabase = async () =>
  onPostgres ? { DATABASE_URL: await newPostgresDatabase() } : {}

/** A real server that is gone after the test, with its data folder, however the test ends. */
export async function startForTest(options) {
  const server = await startServer(options)
  onTestFinished(async () => {
    await server.stop('SIGKILL')
    rmSync(server.env.DATA_DIR, { recursive: true, force: true })
  })
  return server
}
