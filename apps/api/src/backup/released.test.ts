import { execFileSync } from 'node:child_process'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { newTarget, rowsIn, run } from '../../test/backups'
import { onPostgres } from '../../test/databases'
import { newDataDir } from '../../test/server-process'

// Both files were saved by release 1.0.0, from one database. Never make them again.
const fixture = (name) => join(import.meta.dirname, '../../test/fixtures', name)
const saved = rowsIn(fixture('1.0.0.backup'))

/** Backing up opens the database as a server does, migrations included. */
function rowsNow(settings) {
  const file = join(newDataDir(), 'now.backup')
  expect(run(settings, 'backup', file)).toMatchObject({ status: 0 })
  return rowsIn(file)
}

test.skipIf(onPostgres)('a data folder from release 1.0.0 opens whole', () => {
  const DATA_DIR = newDataDir()
  execFileSync('tar', ['-xzf', fixture('1.0.0.data.tar.gz'), '-C', DATA_DIR])
  expect(saved.bookings.length).toBeGreaterThan(500)
  expect(rowsNow({ DATA_DIR })).toMatchObject(saved)
})

test('a backup from release 1.0.0 restores whole', async () => {
  const target = await newTarget()
  expect(run(target, 'restore', fixture('1.0.0.backup'))).toMatchObject({ status: 0 })
  expect(rowsNow(target)).toMatchObject(saved)
})
