import { createReadStream } from 'node:fs'
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createInterface } from 'node:readline'
import { pipeline } from 'node:stream'
import { createGunzip } from 'node:zlib'
import type PgBoss from 'pg-boss'
import { Clock } from '../core/clock'
import { StartupError } from '../core/settings'
import type { Database } from '../database/database'
import { jobOptions, newBoss, QUEUE, startBoss } from '../mail/mail-jobs'
import { batch, header, UNSENT_MAIL } from './format'
import { migrationsIn, tablesOf } from './tables'

const VERSIONS_EPOCH = Date.parse('2026-01-01')

async function* read(path: string) {
  const input = pipeline(createReadStream(path), createGunzip(), () => {})
  // The loop hears a fault too. This listener is for one that comes after the loop has left.
  const lines = createInterface({ input }).on('error', () => {})
  try {
    let schema: typeof header | typeof batch = header
    for await (const line of lines) {
      yield schema.parse(JSON.parse(line))
      schema = batch
    }
  } catch (error) {
    const missing = (error as NodeJS.ErrnoException).code === 'ENOENT'
    throw new StartupError(
      missing
        ? `${path} doesn’t exist.`
        : `${path} isn’t a whole Business Day backup. Nothing was restored.`,
    )
  } finally {
    input.destroy()
  }
}

/** A copy of the migrations that ends where the backup's database did. */
async function migrationsUpTo(count: number, migrations: string): Promise<string> {
  const journalIn = (folder: string) => join(folder, 'meta/_journal.json')
  const journal = JSON.parse(await readFile(journalIn(migrations), 'utf8')) as {
    entries: unknown[]
  }
  if (count > journal.entries.length)
    throw new StartupError('This backup is from a newer Business Day. Upgrade, then restore it.')
  const folder = await mkdtemp(join(tmpdir(), 'business-day-migrations-'))
  await cp(migrations, folder, { recursive: true })
  await writeFile(
    journalIn(folder),
    JSON.stringify({ ...journal, entries: journal.entries.slice(0, count) }),
  )
  return folder
}

async function load(
  db: Database,
  boss: PgBoss,
  path: string,
  migrationCount: number,
): Promise<void> {
  const { rows: people } = await db.run('select id from users limit 1')
  if (people.length > 0 || (await migrationsIn(db)) !== migrationCount) {
    throw new StartupError(
      'That database is in use already. Restore into a new DATA_DIR or an empty PostgreSQL database.',
    )
  }
  const tables = await tablesOf(db)
  for await (const line of read(path)) {
    if (!('table' in line)) continue
    if (line.table === UNSENT_MAIL) {
      for (const job of line.rows) await boss.send(QUEUE, Object(job), jobOptions)
      continue
    }
    const table = tables.find(({ name }) => name === line.table)
    if (!table)
      throw new StartupError(
        `The backup has a table that this version doesn’t know: ${line.table}.`,
      )
    await db.run(
      `insert into ${table.name} (${table.columns}) overriding system value
       select ${table.columns} from jsonb_populate_recordset(null::${table.name}, $1::text::jsonb)`,
      [JSON.stringify(line.rows)],
    )
  }
  // Phones discard a roster older than one they have seen, which may be from after the backup. No
  // session changes once a second for long, so a count of seconds is past anything they hold.
  await db.run('update sessions set version = greatest(version + 1, $1)', [
    Math.floor((new Clock().now() - VERSIONS_EPOCH) / 1000),
  ])
  const { rows: counters } = await db.run(`
    select format('select setval(%L, max(%I)) from %I', pg_get_serial_sequence(table_name, column_name), column_name, table_name) as statement
    from information_schema.columns
    where table_schema = 'public' and (column_default like 'nextval(%' or is_identity = 'YES')`)
  for (const { statement } of counters as { statement: string }[]) await db.run(statement)
}

/** Fills an empty database of either kind, wholly or not at all. Its next start migrates it on. */
export async function restore(
  path: string,
  migrations: string,
  open: (migrations: string) => Promise<Database>,
): Promise<void> {
  const lines = read(path)
  const first = header.safeParse((await lines.next()).value)
  await lines.return()
  if (!first.success) throw new StartupError(`${path} is empty.`)

  const folder = await migrationsUpTo(first.data.migrations, migrations)
  const db = await open(folder).finally(() => rm(folder, { recursive: true }))
  const boss = newBoss(db)
  try {
    await startBoss(db, boss)
    await db.transaction(() => load(db, boss, path, first.data.migrations))
  } finally {
    await db.engine.close()
  }
}
