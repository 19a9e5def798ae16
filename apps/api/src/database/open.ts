import { join } from 'node:path'
import type { Log } from '../core/log'
import type { Settings } from '../core/settings'
import { Database } from './database'

/** The built server has its migrations beside it. */
export const migrations = join(import.meta.dirname, 'migrations')

/** Opens and migrates the configured database. Only that engine's code is loaded. */
export async function openDatabase(
  { databaseUrl, dataDir }: Settings,
  log: Log,
  folder = migrations,
): Promise<Database> {
  return new Database(
    databaseUrl
      ? await (await import('./postgres')).openPostgres(folder, databaseUrl, log)
      : await (await import('./embedded')).openEmbedded(folder, dataDir),
  )
}
