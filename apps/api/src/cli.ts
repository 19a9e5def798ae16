#!/usr/bin/env node
import 'reflect-metadata'
import { parseArgs } from 'node:util'
import { Settings, StartupError } from './core/settings'

const usage = 'Usage: business-day serve [--demo]'

try {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { demo: { type: 'boolean' } },
  })
  if (positionals[0] !== 'serve') throw new StartupError(usage)
  const { serve } = await import('./serve')
  await serve(new Settings(process.env, values.demo))
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error)
  process.exit(1)
}
