import { execFileSync } from 'node:child_process'
import { readdir, readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { gzipSync } from 'node:zlib'
import { root } from './build-server'

export const expoCli = join(root, 'node_modules/expo/bin/cli')
export const appDir = join(root, 'apps/mobile')
export const expoEnv = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }

function expoExport(outputDir: string, ...flags: string[]): void {
  execFileSync(process.execPath, [expoCli, 'export', '--output-dir', outputDir, ...flags], {
    cwd: appDir,
    env: expoEnv,
    stdio: ['ignore', 'ignore', 'inherit'],
  })
}

export async function buildWeb(): Promise<void> {
  const web = join(root, 'dist/web')
  expoExport(web, '--platform', 'web')
  for (const name of await readdir(web, { recursive: true })) {
    if (/\.(js|css|ttf|wasm)$/.test(name))
      await writeFile(
        join(web, `${name}.gz`),
        gzipSync(await readFile(join(web, name)), { level: 9 }),
      )
  }
}

/** Proves that both phone bundles build. Hermes's compiler has no Arm Linux binary. */
export function buildPhoneBundles(): void {
  expoExport(
    join(root, 'dist/phone'),
    '--platform',
    'ios',
    '--platform',
    'android',
    '--no-bytecode',
  )
}
