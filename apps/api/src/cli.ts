#!/usr/bin/env node
import 'reflect-metadata'
import { parseArgs } from 'node:util'
import { Settings, StartupError } from './core/settings'

const usage = `Usage:
  business-day serve [--demo]   Run the API and the web app
  business-day backup FILE      Save the database to a new file
  business-day restore FILE     Load a backup into an empty database

Settings come from the environment: PORT, HOST, DATA_DIR, DATABASE_URL, SMTP_URL, PUBLIC_URL and more.`

function readArguments() {
  try {
    return parseArgs({
      allowPositionals: true,
      options: { demo: { type: 'boolean' }, help: { type: 'boolean', short: 'h' } },
    })
  } catch (error) {
    throw new StartupError(`${(error as Error).message}\n\n${usage}`)
  }
}

async function run(): Promise<void> {
  const { positionals, values } = readArguments()
  if (values.help) return console.log(usage)
  const [command, file] = positionals
  const settings = new Settings(process.env, values.demo)
  if (command === 'serve' && !file) return (await import('./serve')).serve(settings)
  if (command === 'backup' && file)
    return (await import('./backup/commands')).backUpTo(file, settings)
  if (command === 'restore' && file)
    return (await import('./backup/commands')).restoreFrom(file, settings)
  throw new StartupError(usage)
}

try {
  await run()
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error)
  process.exit(1)
}
