import { cp, rm } from 'node:fs/promises'
import { join } from 'node:path'
import { build } from 'esbuild'
import swc from 'unplugin-swc'

export const root = join(import.meta.dirname, '..')
const api = join(root, 'apps/api')

/** SWC compiles our sources, because Nest's injection needs decorator metadata that esbuild can't emit. */
export const swcOptions = {
  tsconfigFile: false,
  jsc: {
    target: 'es2022',
    parser: { syntax: 'typescript', decorators: true },
    transform: { legacyDecorator: true, decoratorMetadata: true, useDefineForClassFields: false },
    keepClassNames: true,
  },
} as const

/** Splitting keeps rarely used libraries out of memory, but the entry must then load reflect-metadata first. */
async function bundleApi(entry: string, outdir: string, splitting: boolean): Promise<void> {
  await rm(outdir, { recursive: true, force: true })
  await build({
    entryPoints: [join(api, entry)],
    outdir,
    bundle: true,
    splitting,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    logLevel: 'error',
    plugins: [swc.esbuild(swcOptions)],

    banner: {
      js: `import { createRequire as bundleRequire } from 'node:module'; const require = bundleRequire(import.meta.url);`,
    },
    external: [
      // These find binaries beside themselves, so they are installed with the package.
      'sharp',
      '@electric-sql/pglite',
      // Nest and pg look for these optional packages, which we don't use.
      '@nestjs/microservices',
      '@nestjs/websockets',
      'class-transformer',
      'class-validator',
      'pg-native',
    ],
  })
  await cp(join(api, 'migrations'), join(outdir, 'migrations'), { recursive: true })
}

export const buildServer = () => bundleApi('src/cli.ts', join(root, 'dist/server'), true)

export const buildStandIn = () => bundleApi('test/stand-in.ts', join(root, 'dist/stand-in'), false)
