import { spawnSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import { gunzipSync } from 'node:zlib'
import { newPostgresDatabase, onPostgres } from './databases'
import { builtCli, newDataDir } from './server-process'

export const run = (env, ...args) =>
  spawnSync(process.execPath, [builtCli, ...args], { env, encoding: 'utf8' })

/** Settings for an empty database of the kind under test. */
export const newTarget = async () => ({
  DATA_DIR: newDataDir(),
  ...(onPostgres && { DATABASE_URL: await newPostgresDatabase() }),
})

/** A backup's rows by table, in an order that doesn't depend on the database, less the versions that a restore raises. */
export function rowsIn(file) {
  const tables = {}
  for (const line of gunzipSync(readFileSync(file)).toString().split('\n').slice(1, -1)) {
    const { table, rows } = JSON.parse(line)
    tables[table] = [...(tables[table] ?? []), ...rows.map(({ version, ...row }) => row)]
  }
  const keyOf = (row) => row.id ?? JSON.stringify(row)
  for (const rows of Object.values(tables))
    rows.sort((a, b) => String(keyOf(a)).localeCompare(keyOf(b)))
  return tables
}
