import { afterAll, beforeAll, beforeEach } from 'vitest'
import { createApp } from '../src/app'
import { Log } from '../src/core/log'
import { Settings } from '../src/core/settings'
import { MailQueue } from '../src/mail/mail-queue'
import { caller, openStudio, signIn } from './callers'
import { openTestDatabase } from './databases'
import { FIVE_TO_SIX, Outbox, TestClock } from './surroundings'

export { onPostgres } from './databases'

let database

/**
 * Runs the real API on loopback for one test file. Files share a database where they can, so a
 * test opens a studio of its own. The clock is back at 17:55 on 6 January 2027 before each test.
 */
export function useApi(variables = {}) {
  const api = {
    clock: new TestClock(),
    mail: new Outbox(),
    logLines: [],
    now: () => api.clock.now(),
    codeFor: (email) => api.mail.to(email).findLast((mail) => mail.code).code,
    /** Waits for the mail that is on its way. */
    mailSettled: () => api.app.get(MailQueue).idle(),
    nobody: () => caller(api.url),
    signIn: (...who) => signIn(api, ...who),
    openStudio: (details) => openStudio(api, details),
    sql: async (text, values) => (await api.db.run(text, values)).rows,
  }
  const log = new Log('info', {
    write(line) {
      api.logLines.push(line)
      if (line.includes('"request failed"')) console.error(JSON.parse(line).error)
    },
  })

  beforeAll(async () => {
    api.db = await (database ??= openTestDatabase(log))
    const settings = new Settings({ PAYMENTS: 'test', ...variables })
    api.app = await createApp({
      settings,
      database: api.db,
      clock: api.clock,
      mailer: api.mail,
      log,
    })
    await api.app.listen(0, '127.0.0.1')
    api.url = await api.app.getUrl()
  })
  beforeEach(async () => {
    api.clock.set(FIVE_TO_SIX)
    api.mail.down = false
    await api.sql('delete from rate_limits')
  })
  afterAll(async () => {
    api.app.getHttpServer().closeAllConnections()
    await api.app.close()
  })
  return api
}
