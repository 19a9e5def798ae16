import { setTimeout as pause } from 'node:timers/promises'
import { expect, onTestFinished, test } from 'vitest'
import { caller, openStudio } from '../../test/callers'
import { newPostgresDatabase, onPostgres } from '../../test/databases'
import { startServer } from '../../test/server-process'

/** The cursor once earlier writes have all been announced. */
async function quietCursor(person, cursor = '') {
  const reply = await person.get(`/live?wait=0.5&cursor=${cursor}`)
  return reply.changed ? quietCursor(person, reply.cursor) : cursor
}

test.runIf(onPostgres)(
  'a change wakes a poll on another process, and so does a shutdown',
  async () => {
    const DATABASE_URL = await newPostgresDatabase()
    const start = async () => {
      const server = await startServer({ DATABASE_URL })
      onTestFinished(() => server.stop())
      return server
    }
    const servers = [await start(), await start()]
    const studio = await openStudio(servers[0])
    const watcher = caller(servers[1].url, studio.owner)

    const poll = watcher.get(`/live?cursor=${await quietCursor(watcher)}`)
    await pause(200)
    await studio.addCustomer()
    expect((await poll).changed).toBe(true)

    const held = watcher.get(`/live?cursor=${await quietCursor(watcher)}`)
    await pause(500)
    expect(await servers[1].stop()).toBe(0)
    expect((await held).changed).toBe(false)
  },
)
