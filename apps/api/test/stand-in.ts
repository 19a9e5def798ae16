// The app's test stand-in: the real API on an in-memory database with the demo studios.
// It runs in a worker thread, and its caller blocks until `done` is raised.
import { workerData } from 'node:worker_threads'
import inject from 'light-my-request'
import { createApp } from '../src/app'
import { Log } from '../src/core/log'
import { Settings } from '../src/core/settings'
import { Database } from '../src/database/database'
import { openEmbedded } from '../src/database/embedded'
import { prepareDemo } from '../src/demo/demo'
import { Announcer } from '../src/live/announcer'
import { MailQueue } from '../src/mail/mail-queue'
import { FIVE_TO_SIX, Outbox, TestClock } from './surroundings'

const { port, done, migrations } = workerData

async function boot() {
  const clock = new TestClock()
  const mailer = new Outbox()
  const database = new Database(await openEmbedded(migrations))
  await prepareDemo(database, clock.now())
  const { rows: tables } = await database.run(
    `select tablename as name from pg_tables where schemaname = 'public'`,
  )
  const forEachTable = (statement) => tables.map(({ name }) => statement(`"${name}"`)).join(';')
  await database.run(
    `create schema seed; ${forEachTable((name) => `create table seed.${name} as table public.${name}`)}`,
  )
  const log = new Log('error', process.stderr)
  const app = await createApp({ settings: new Settings({}, true), database, clock, mailer, log })

  return {
    async reset() {
      mailer.sent = []
      const restore = forEachTable(
        (name) => `delete from public.${name}; insert into public.${name} table seed.${name}`,
      )
      await database.run(`set local session_replication_role = replica; ${restore}`)
      return FIVE_TO_SIX
    },
    async request({ now, base64, ...request }) {
      clock.set(now)
      const payload = base64 ? Buffer.from(base64, 'base64') : request.payload
      const reply = await inject(app.getHttpAdapter().getInstance(), { ...request, payload })
      // So that no mail is left over for the next test.
      await app.get(MailQueue).idle()
      // The gap between announcements is in real time, which a test's fake timers would outrun.
      await app.get(Announcer).flush()
      const isPicture = String(reply.headers['content-type']).startsWith('image/')
      const body = isPicture
        ? { base64: reply.rawPayload.toString('base64') }
        : { text: reply.body }
      return { status: reply.statusCode, headers: reply.headers, ...body }
    },
    mail: () => mailer.sent.map(({ to, subject, text, code }) => ({ to, subject, text, code })),
    sql: async ({ text, values }) => (await database.run(text, values)).rows,
  }
}

const booted = boot()
port.on('message', async (message) => {
  const { command, input } = JSON.parse(message)
  try {
    port.postMessage(JSON.stringify({ result: await (await booted)[command](input) }))
  } catch (error) {
    port.postMessage(JSON.stringify({ error: error.stack }))
  }
  Atomics.store(done, 0, 1)
  Atomics.notify(done, 0)
})
