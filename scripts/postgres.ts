import { execFile, execFileSync } from 'node:child_process'
import { chownSync, mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { freePort } from './free-port'

const output = (command: string, ...args: string[]) =>
  execFileSync(command, args, { encoding: 'utf8' }).trim()

/** A throwaway PostgreSQL server on loopback, from the installation that `pg_config` names. */
export async function startPostgres() {
  const bin = output('pg_config', '--bindir')
  const directory = mkdtempSync(join(tmpdir(), 'business-day-postgres-'))
  // PostgreSQL refuses to run as root.
  const account =
    process.getuid?.() === 0
      ? { uid: Number(output('id', '-u', 'postgres')), gid: Number(output('id', '-g', 'postgres')) }
      : undefined
  if (account) chownSync(directory, account.uid, account.gid)
  const options = { ...account, cwd: directory }
  const run = (program: string, ...args: string[]) =>
    void execFileSync(join(bin, program), ['-D', directory, ...args], {
      ...options,
      stdio: ['ignore', 'ignore', 'inherit'],
    })
  const waitAndLog = ['-w', '-l', join(directory, 'log')]
  const control = (...args: string[]) => run('pg_ctl', ...waitAndLog, ...args)

  const port = await freePort()
  run(
    'initdb',
    '--auth=trust',
    '--username=postgres',
    '--encoding=UTF8',
    '--locale=C.UTF-8',
    '--no-sync',
  )
  control('-o', `-p ${port} -h 127.0.0.1 -k ${directory}`, 'start')
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    /** It doesn't block, so the caller's load carries on through the outage. */
    restart: (mode: 'fast' | 'immediate') =>
      promisify(execFile)(
        join(bin, 'pg_ctl'),
        ['-D', directory, ...waitAndLog, '-m', mode, 'restart'],
        options,
      ),
    stop() {
      control('-m', 'immediate', 'stop')
      rmSync(directory, { recursive: true })
    },
  }
}
