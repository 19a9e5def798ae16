// Runs a command with TEST_POSTGRES_URL pointing at a throwaway PostgreSQL server.
import { spawnSync } from 'node:child_process'
import { startPostgres } from './postgres'

const [command = '', ...args] = process.argv.slice(2)
const postgres = await startPostgres()
const { status } = spawnSync(command, args, {
  stdio: 'inherit',
  env: { ...process.env, TEST_POSTGRES_URL: postgres.url },
})
postgres.stop()
process.exitCode = status ?? 1
