// Installs the committed tree outside the checkout, both ways, and serves the demo from each.
import assert from 'node:assert/strict'
import { execFileSync, spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createInterface } from 'node:readline'
import { pathToFileURL } from 'node:url'
import { root } from './build-server'
import { freePort } from './free-port'

const npm = (cwd: string, ...args: string[]) =>
  execFileSync('npm', args, { cwd, stdio: ['ignore', 'ignore', 'inherit'] })

async function installAndServe(source: string): Promise<void> {
  const home = mkdtempSync(join(scratch, 'install-'))
  writeFileSync(join(home, 'package.json'), '{}')
  npm(home, 'install', source)
  const url = `http://localhost:${await freePort()}`
  const server = spawn(join(home, 'node_modules/.bin/business-day'), ['serve', '--demo'], {
    cwd: home,
    env: { PATH: process.env.PATH, PORT: new URL(url).port },
    stdio: ['ignore', 'pipe', 'inherit'],
  })
  const exited = once(server, 'exit')
  try {
    for await (const line of createInterface({ input: server.stdout }))
      if (line.includes(url)) break
    assert.deepEqual(await (await fetch(`${url}/api/health`)).json(), { status: 'ok' })
    assert.match(await (await fetch(url)).text(), /<title>Business Day/)
    assert.match(await (await fetch(`${url}/book/riverside`)).text(), /Riverside Studio/)
    console.log(`Served the demo from ${source}`)
  } finally {
    server.kill()
    await exited
  }
}

const scratch = mkdtempSync(join(tmpdir(), 'business-day-package-'))
npm(root, 'pack', '--pack-destination', scratch)
await installAndServe(join(scratch, ...readdirSync(scratch)))
await installAndServe(`git+${pathToFileURL(root).href}`)
rmSync(scratch, { recursive: true })
