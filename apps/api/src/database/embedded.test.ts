import fs from 'node:fs'
import { syncBuiltinESMExports } from 'node:module'
import { expect, test, vi } from 'vitest'
import { migrations, onPostgres } from '../../test/databases'
import { newDataDir } from '../../test/server-process'
import { Database } from './database'
import { openEmbedded } from './embedded'

test.skipIf(onPostgres)('every commit on the embedded database is synced to the disk', async () => {
  const db = new Database(await openEmbedded(migrations, newDataDir()))
  await db.run('create table ticks (n int)')
  const fsync = vi.spyOn(fs, 'fsyncSync')
  syncBuiltinESMExports()
  for (let n = 0; n < 20; n++)
    await db.transaction(() => db.run('insert into ticks values ($1)', [n]))
  const syncs = fsync.mock.calls.length
  fsync.mockRestore()
  syncBuiltinESMExports()
  await db.engine.close()
  expect(syncs).toBeGreaterThanOrEqual(20)
})
