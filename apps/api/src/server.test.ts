import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { describe, expect, onTestFinished, test } from 'vitest'
import { caller, signIn } from '../test/callers'
import { onPostgres } from '../test/databases'
import { newDataDir, startServer } from '../test/server-process'

async function start(variables) {
  const server = await startServer(variables)
  onTestFinished(() => server.stop())
  return server
}

describe.skipIf(onPostgres)('the server as an operator runs it', () => {
  test('a check-in in the demo survives a restart, and its data folder takes one server at a time', async () => {
    const DATA_DIR = newDataDir()
    const first = await start({ demo: true, DATA_DIR })
    const second = startServer({ demo: true, DATA_DIR }).catch((error) => error.message)

    const dana = await signIn(first, 'dana@example.com')
    const desk = dana.at((await dana.get('/me')).memberships[0].business.id)
    const open = (await desk.get('/rosters')).items.find(
      ({ start, end, booked, arrived }) =>
        Date.parse(start) - 3_600_000 < Date.now() &&
        Date.parse(end) > Date.now() + 60_000 &&
        booked > arrived,
    )
    const { bookingId } = open.roster.find(({ status }) => status === 'booked')
    const tap = {
      id: crypto.randomUUID(),
      kind: 'checkIn',
      bookingId,
      sessionId: open.id,
      at: new Date().toISOString(),
    }
    await desk.post('/checkins', { items: [tap] })

    const mailDir = join(DATA_DIR, 'demo/mail')
    expect(readFileSync(join(mailDir, readdirSync(mailDir)[0]), 'utf8')).toMatch(
      /^Subject: \d{6} is your code/m,
    )
    expect(await second).toMatch(/exited with 1: Another Business Day process is using/)
    expect(await first.stop()).toBe(0)

    const again = await start({ demo: true, DATA_DIR })
    expect((await caller(again.url, desk).get(`/sessions/${open.id}`)).arrived).toBe(
      open.arrived + 1,
    )
  })

  test.each([
    [{ PORT: 'eighty' }, /PORT/],
    [{ DATABASE_URL: 'mysql://localhost/x' }, /DATABASE_URL: must be a postgres/],
    [{ HOST: '0.0.0.0' }, /SMTP_URL is needed/],
    [{ demo: true, DATABASE_URL: 'postgres://localhost/x' }, /Unset DATABASE_URL/],
  ])('refuses to start with %j, and says why', async (variables, reason) => {
    await expect(startServer(variables)).rejects.toThrow(reason)
  })
})
