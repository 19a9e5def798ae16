import { join } from 'node:path'
import swc from 'unplugin-swc'
import { defineConfig } from 'vitest/config'
import { swcOptions } from './scripts/build-server.ts'

// Far from every business in the tests, so that a rule that reads the machine's zone fails.
process.env.TZ = 'Pacific/Auckland'

export default defineConfig({
  plugins: [swc.vite(swcOptions)],
  oxc: false,
  resolve: { alias: { '@': join(import.meta.dirname, 'apps/mobile/src') } },
  test: {
    include: [
      'packages/**/*.test.ts',
      'apps/api/**/*.test.ts',
      'apps/mobile/test/engine/*.spec.ts',
    ],
    globalSetup: 'apps/api/test/build-server.ts',
    // A worker keeps its modules, and so its database, from one file to the next.
    isolate: false,
    maxWorkers: 2,
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
})
