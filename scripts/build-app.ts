import { execFileSync } from 'node:child_process'
import { createHash } from 'node:crypto'
import { existsSync } from 'node:fs'
import { copyFile, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises'
import { createRequire } from 'node:module'
import { join } from 'node:path'
import { gzipSync } from 'node:zlib'
import { serverPaths } from '../apps/api/src/http/web-app'
import { root } from './build-server'

export const expoCli = join(root, 'node_modules/expo/bin/cli')
export const appDir = join(root, 'apps/mobile')
export const expoEnv = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }

const web = join(root, 'dist/web')
const webStamp = join(root, 'dist/web.stamp')

function expoExport(outputDir: string, ...flags: string[]): void {
  execFileSync(process.execPath, [expoCli, 'export', '--output-dir', outputDir, ...flags], {
    cwd: appDir,
    env: expoEnv,
    stdio: ['ignore', 'ignore', 'inherit'],
  })
}

async function hashOfWebSources(): Promise<string> {
  const hash = createHash('sha256')
  async function add(path: string): Promise<void> {
    if (/[\\/](node_modules|\.expo|test|ios|android)$|\.(test\.tsx?|tsbuildinfo)$/.test(path))
      return
    if ((await stat(path)).isFile()) hash.update(path).update(await readFile(path))
    else for (const name of await readdir(path)) await add(join(path, name))
  }
  for (const path of ['apps/mobile', 'packages/shared/src', 'scripts', 'pnpm-lock.yaml'])
    await add(join(root, path))
  return hash.digest('hex')
}

/** Keeps the whole app in the browser, so that it reloads and scans with no signal. */
async function addServiceWorker(): Promise<void> {
  const { generateSW } = await import('workbox-build')
  const { warnings } = await generateSW({
    globDirectory: web,
    globPatterns: ['**/*.{html,js,css,ttf,wasm,png,ico}'],
    // Expo files a package's fonts under a folder named node_modules, which Workbox would skip.
    globIgnores: [],
    swDest: join(web, 'sw.js'),
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [serverPaths],
    maximumFileSizeToCacheInBytes: 8 * 2 ** 20,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  })
  if (warnings.length > 0) throw new Error(warnings.join('\n'))
}

/** Does nothing if the sources are as they were at the last build. */
export async function buildWeb(): Promise<void> {
  const sources = await hashOfWebSources()
  if (existsSync(web) && existsSync(webStamp) && (await readFile(webStamp, 'utf8')) === sources)
    return
  await rm(webStamp, { force: true })

  expoExport(web, '--platform', 'web')
  const decoder = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm')
  await copyFile(decoder, join(web, 'zxing_reader.wasm'))
  await addServiceWorker()
  for (const name of await readdir(web, { recursive: true })) {
    if (!/\.(js|css|ttf|wasm)$/.test(name)) continue
    await writeFile(
      join(web, `${name}.gz`),
      gzipSync(await readFile(join(web, name)), { level: 9 }),
    )
  }
  await writeFile(webStamp, sources)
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
