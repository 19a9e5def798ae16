import { randomUUID } from 'node:crypto'
import { join } from 'node:path'
import pg from 'pg'
import { Database } from '../src/database/database'
import { openEmbedded } from '../src/database/embedded'
import { openPostgres } from '../src/database/postgres'

export const migrations = join(import.meta.dirname, '../migrations')

/** Set by `npm run test:postgres`. Races only show there: the embedded database has one connection. */
export const onPostgres = Boolean(process.env.TEST_POSTGRES_URL)

/** The URL of a new, empty database on the tests' PostgreSQL server. */
export async function newPostgresDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`
  const admin = new pg.Client(process.env.TEST_POSTGRES_URL)
  await admin.connect()
  await admin.query(`create database ${name}`)
  await admin.end()
  return new URL(name, process.env.TEST_POSTGRES_URL).href
}

export async function openTestDatabase(log) {
  return new Database(
    onPostgres
      ? await openPostgres(migrations, await newPostgresDatabase(), log)
      : await openEmbedded(migrations),
  )
}
