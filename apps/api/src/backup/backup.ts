import { open, rm, writeFile } from 'node:fs/promises'
import { pipeline } from 'node:stream/promises'
import { createGzip } from 'node:zlib'
import { StartupError } from '../core/settings'
import type { Database } from '../database/database'
import { unsentMail } from '../mail/mail-jobs'
import { toLine, UNSENT_MAIL } from './format'
import { migrationsIn, tablesOf } from './tables'

async function* lines(db: Database) {
  yield toLine({ businessDayBackup: 1, migrations: await migrationsIn(db) })
  for (const { name, holdsFiles } of await tablesOf(db)) {
    await db.run(`declare saving no scroll cursor for select to_jsonb(t) as row from ${name} t`)
    for (;;) {
      const { rows } = await db.run(`fetch ${holdsFiles ? 10 : 1000} from saving`)
      if (rows.length === 0) break
      yield toLine({ table: name, rows: (rows as { row: unknown }[]).map(({ row }) => row) })
    }
    await db.run('close saving')
  }
  yield toLine({ table: UNSENT_MAIL, rows: await unsentMail(db) })
}

/** Writes one snapshot of the database to a new file that only its owner can read. */
export async function backUp(db: Database, path: string): Promise<void> {
  const file = await open(path, 'wx', 0o600).catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(
      error.code === 'EEXIST' ? `${path} exists already. Choose another name.` : error.message,
    )
  })
  try {
    await db.transaction(async () => {
      await db.run('set transaction isolation level repeatable read, read only')
      await pipeline(lines(db), createGzip(), (chunks) => writeFile(file, chunks))
    })
    await file.sync()
  } catch (error) {
    await rm(path)
    throw error
  } finally {
    await file.close()
  }
}
