import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { Log } from '../core/log'
import { StartupError, type Settings } from '../core/settings'
import { migrations, openDatabase } from '../database/open'
import { backUp } from './backup'
import { restore } from './restore'

export async function backUpTo(path: string, settings: Settings): Promise<void> {
  // Opening would make an empty database, and a backup of that is worse than none.
  if (!settings.databaseUrl && !existsSync(join(settings.dataDir, 'database'))) {
    throw new StartupError(
      `There is no database in ${settings.dataDir}. Set DATA_DIR or DATABASE_URL.`,
    )
  }
  const db = await openDatabase(settings, new Log(settings.logLevel))
  await backUp(db, path).finally(() => db.engine.close())
  console.log(`Saved ${path}`)
}

export async function restoreFrom(path: string, settings: Settings): Promise<void> {
  await restore(path, migrations, (folder) =>
    openDatabase(settings, new Log(settings.logLevel), folder),
  )
  console.log(`Restored ${path}`)
}
