import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import sharp from 'sharp'
import { beforeAll, expect, onTestFinished, test } from 'vitest'
import { newTarget, rowsIn, run } from '../../test/backups'
import { caller, openStudio } from '../../test/callers'
import { onPostgres } from '../../test/databases'
import { newDataDir, startServer } from '../../test/server-process'

const folder = newDataDir()
const backup = join(folder, 'studio.backup')
const source = { DATA_DIR: newDataDir() }
const awkward = 'Zoë \u2028 "quotes" \\ \t 🧘'

let studio
let session

beforeAll(async () => {
  const server = await startServer(source)
  studio = await openStudio(server)
  session = await studio.addSession()
  const customer = await studio.addCustomer(awkward, { email: 'zoe@example.com' })
  // With a file where mail is saved, none can go out, so the confirmation stays queued.
  rmSync(join(source.DATA_DIR, 'mail'), { recursive: true })
  writeFileSync(join(source.DATA_DIR, 'mail'), '')
  await studio.sell(customer)
  await studio.book(session, customer)
  const issue = new FormData()
  issue.append('title', 'Leak')
  issue.append(
    'photos',
    new Blob([
      await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
        .jpeg()
        .toBuffer(),
    ]),
    'leak.jpg',
  )
  await studio.owner.post('/issues', issue)
  await server.stop()
  expect(run(source, 'backup', backup).stdout).toContain('Saved')
})

test(`a backup of the embedded database restores whole into ${onPostgres ? 'PostgreSQL' : 'a new folder'}, and a cut one not at all`, async () => {
  const target = await newTarget()
  const cut = join(folder, 'cut.backup')
  writeFileSync(cut, readFileSync(backup).subarray(0, -20))
  expect(run(target, 'restore', cut)).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/isn’t a whole/),
  })

  expect(run(target, 'restore', backup)).toMatchObject({ status: 0 })
  const again = join(folder, 'again.backup')
  run(target, 'backup', again)
  expect(rowsIn(again)).toEqual(rowsIn(backup))

  const server = await startServer(target)
  onTestFinished(() => server.stop())
  const { roster, version } = await caller(server.url, studio.owner).get(`/sessions/${session.id}`)
  expect(roster).toMatchObject([{ name: awkward, creditsLeft: 4 }])
  // Past any version that a phone saw between the backup and the restore.
  expect(version).toBeGreaterThan(1_000_000)
  await expect
    .poll(() => readdirSync(join(target.DATA_DIR, 'mail')), { timeout: 30_000 })
    .toHaveLength(1)
})

test.skipIf(onPostgres)(
  'neither command overwrites anything, and a wrong DATA_DIR gives no empty backup',
  () => {
    expect(run(source, 'restore', backup).stderr).toMatch(/in use already/)
    expect(run(source, 'backup', backup).stderr).toMatch(/exists already/)
    expect(run({ DATA_DIR: newDataDir() }, 'backup', join(folder, 'empty')).stderr).toMatch(
      /no database in/,
    )
  },
)
