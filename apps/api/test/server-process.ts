import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { freePort } from '../../../scripts/free-port'

export const builtCli = join(import.meta.dirname, '../../../dist/server/cli.js')

const scratch = mkdtempSync(join(process.env.TEST_SCRATCH ?? tmpdir(), 'business-day-'))
process.once('exit', () => rmSync(scratch, { recursive: true, force: true }))

/** An empty folder that goes when this process ends. */
export const newDataDir = () => mkdtempSync(join(scratch, 'data-'))

/** Starts the built server as an operator would. Rejects with its output if it exits instead. */
export async function startServer({
  demo = false,
  cli = builtCli,
  nodeArgs = [],
  ...variables
}: {
  demo?: boolean
  cli?: string
  nodeArgs?: string[]
  [variable: Uppercase<string>]: string | undefined
} = {}) {
  const env: NodeJS.ProcessEnv = {
    PATH: process.env.PATH,
    PORT: String(await freePort()),
    LOG_LEVEL: 'warn',
    ...variables,
  }
  env.DATA_DIR ??= newDataDir()
  const child = spawn(process.execPath, [...nodeArgs, cli, 'serve', ...(demo ? ['--demo'] : [])], {
    env,
  })
  const exited = once(child, 'close')
  let output = ''
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk))

  async function waitFor<Found>(find: () => Found | undefined): Promise<Found> {
    for (;;) {
      const found = find()
      if (found) return found
      const ended = await Promise.race([once(child.stdout, 'data').then(() => undefined), exited])
      if (ended) throw new Error(`The server exited with ${ended[0]}: ${output}`)
    }
  }
  await waitFor(() => output.includes('is running at'))

  const codesRead = new Map()
  return {
    url: `http://localhost:${env.PORT}`,
    env,
    pid: child.pid,
    now: Date.now,
    output: () => output,
    /** The next code printed for an address. */
    codeFor(email: string) {
      const index = codesRead.get(email) ?? 0
      codesRead.set(email, index + 1)
      return waitFor(() => output.split(`Code for ${email}: `)[index + 1]?.slice(0, 6))
    },
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal)
      return (await exited)[0]
    },
  }
}
