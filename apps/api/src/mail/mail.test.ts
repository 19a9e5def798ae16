import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { DAY } from '@business-day/shared'
import { expect, onTestFinished, test, vi } from 'vitest'
import { freePort } from '../../../../scripts/free-port'
import { onPostgres, useApi } from '../../test/api'
import { newEmail, openStudio } from '../../test/callers'
import { newPostgresDatabase } from '../../test/databases'
import { newDataDir, startServer } from '../../test/server-process'
import { startSmtp } from '../../test/smtp'
import { markup, openOnlineStudio, visitor } from '../../test/visitor'
import { Housekeeping } from '../core/housekeeping'
import { Settings } from '../core/settings'
import { MailQueue } from './mail-queue'
import { openMailer } from './mailer'

const api = useApi()
const queue = () => api.app.get(MailQueue)
const jobsFor = ({ id }) => api.sql(`select * from pgboss.job where data->>'customerId' = $1`, [id])

async function subjectsTo({ email }) {
  await api.mailSettled()
  return api.mail.to(email).map(({ subject }) => subject)
}

async function setUp(details = {}, name = 'Ana Díaz') {
  const studio = await openOnlineStudio(api, details)
  const ana = await studio.addCustomer(name, { email: newEmail() })
  return { ...studio, ana, session: await studio.addSession({ inMinutes: 65 }) }
}

/** Puts the mailer that these settings give behind the test's outbox. */
function useRealMailer(variables) {
  const mailer = openMailer(new Settings(variables))
  const record = api.mail.send.bind(api.mail)
  vi.spyOn(api.mail, 'send').mockImplementation((mail) =>
    record(mail).then(() => mailer.send(mail)),
  )
  vi.spyOn(api.mail, 'erase').mockImplementation((tag) => mailer.erase(tag))
  onTestFinished(() => void vi.restoreAllMocks())
}

test('a customer hears of a booking, a move, a new time and a cancellation, with one link', async () => {
  const { owner, ana, session, book, addSession, linkOf } = await setUp()
  const tomorrow = await addSession({ start: '2027-01-07T09:00' })
  const booking = await book(session, ana)
  await api.mailSettled()
  await owner.post(`/bookings/${booking.id}/move`, { sessionId: tomorrow.id })
  await api.mailSettled()
  await owner.patch(`/sessions/${tomorrow.id}`, { start: '2027-01-07T10:30' })
  await api.mailSettled()
  await owner.post(`/bookings/${booking.id}/cancel`)

  expect(await subjectsTo(ana)).toEqual([
    'Booked: Vinyasa Flow, Wed 6 Jan, 19:00',
    'Moved: Vinyasa Flow, Thu 7 Jan, 09:00',
    'Changed: Vinyasa Flow, Thu 7 Jan, 10:30',
    'Cancelled: Vinyasa Flow, Thu 7 Jan, 10:30',
  ])
  const mails = api.mail.to(ana.email)
  expect(mails.map(({ attachments }) => attachments.length)).toEqual([1, 1, 1, 0])
  for (const { text } of mails) expect(text).toContain(await linkOf(booking))
})

test('when the business cancels a session, the mail says that the credit is back', async () => {
  const { owner, ana, session, book, sell } = await setUp()
  await sell(ana)
  await book(session, ana)
  await owner.post(`/sessions/${session.id}/cancel`, {})
  await api.mailSettled()
  expect(api.mail.to(ana.email).at(-1).text).toMatch(/had to cancel.*credit is back/s)
})

test('a mail server that is down blocks no booking and loses nothing', async () => {
  const { ana, session, book, sendForm, requestPayment } = await setUp()
  api.mail.down = true
  await book(session, ana)
  await sendForm(ana)
  await requestPayment(ana)
  for (let round = 0; round < 5; round++) await queue().retryNow()

  const jobs = await jobsFor(ana)
  expect(jobs.map(({ state }) => state)).toEqual(['retry', 'retry', 'retry'])
  for (const job of jobs) expect(job.keep_until - job.created_on).toBeGreaterThan(6 * DAY)
  expect(JSON.stringify([jobs, api.logLines])).not.toMatch(new RegExp(`Díaz|Mat hire|${ana.email}`))

  api.mail.down = false
  await queue().retryNow()
  await queue().retryNow()
  expect((await subjectsTo(ana)).map((subject) => subject.split(':')[0])).toEqual([
    'Booked',
    'Please sign',
    'Payment request',
  ])
  expect(await jobsFor(ana)).toEqual([])
})

test('a mail server that hangs holds up no booking', async () => {
  const { ana, session, book, addSession } = await setUp()
  let answer
  const send = vi
    .spyOn(api.mail, 'send')
    .mockReturnValueOnce(new Promise((resolve) => (answer = resolve)))
  onTestFinished(() => send.mockRestore())
  await book(session, ana)
  await expect.poll(() => send.mock.calls).toHaveLength(1)
  expect(await book(await addSession(), ana)).toMatchObject({ status: 'booked' })
  answer()
  await api.mailSettled()
})

test('news that went stale while mail was down is not sent', async () => {
  const { owner, ana, session, book, requestPayment } = await setUp()
  api.mail.down = true
  await owner.post(`/bookings/${(await book(session, ana)).id}/cancel`)
  await owner.post(`/payment-requests/${(await requestPayment(ana)).id}/withdraw`)
  await api.mailSettled()
  api.mail.down = false
  await queue().retryNow()
  expect(await subjectsTo(ana)).toEqual(['Cancelled: Vinyasa Flow, Wed 6 Jan, 19:00'])
})

test('mail that has failed for a week is given up', async () => {
  const { ana, session, book } = await setUp()
  api.mail.down = true
  await book(session, ana)
  await api.mailSettled()
  await api.sql(
    `update pgboss.job set keep_until = keep_until - interval '7 days 1 second' where data->>'customerId' = $1`,
    [ana.id],
  )
  await api.app.get(Housekeeping).run()
  expect(await jobsFor(ana)).toEqual([])
})

test('a job that a killed process had taken is sent once its time is up', async () => {
  const { ana, session, book } = await setUp()
  api.mail.down = true
  await book(session, ana)
  await api.mailSettled()
  api.mail.down = false
  const takenAgo = (time) =>
    api.sql(
      `update pgboss.job set state = 'active', started_on = now() - $2::interval where data->>'customerId' = $1`,
      [ana.id, time],
    )

  await takenAgo('1 second')
  await queue().poll()
  expect(await jobsFor(ana)).toMatchObject([{ state: 'active' }])
  await takenAgo('3 minutes')
  await queue().poll()
  await queue().retryNow()
  expect(await subjectsTo(ana)).toHaveLength(1)
})

test('markup and line breaks stay text in every mail and header that a real server receives', async () => {
  await using smtp = await startSmtp()
  const words = `${markup}\r\nBcc: b@example.com, <c@example.com>`
  const studio = await setUp({ name: words }, words)
  const { owner, ana, session } = studio
  await owner.patch(`/activities/${studio.activity.id}`, { name: words })
  useRealMailer({ SMTP_URL: smtp.url, MAIL_FROM: 'Business Day <mail@example.com>' })

  await visitor(api).post(`${studio.pageOf(session)}/code`, { email: ana.email })
  const booking = await studio.book(session, ana)
  await studio.sendForm(ana, { title: words, body: words })
  await studio.requestPayment(ana, { description: words })
  await api.mailSettled()
  await owner.post(`/bookings/${booking.id}/cancel`)
  await api.mailSettled()

  expect(smtp.received).toHaveLength(5)
  for (const mail of smtp.received) {
    expect(mail.recipients).toEqual([ana.email])
    expect(mail.headers.has('bcc')).toBe(false)
    expect(mail.from.value.map(({ address }) => address)).toEqual(['mail@example.com'])
    expect(mail.text).toContain(markup)
    expect(mail.html || '').not.toMatch(/<script|<img src=x|<c@/)
  }
  expect(smtp.received[1].subject).toContain(markup)
  expect(smtp.received[1].from.value[0].name).toContain(markup)
})

test('deleting a customer, and then the business, erases their mail from the disk', async () => {
  const { owner, business, ana, session, book, addCustomer, pageOf, requestPayment } = await setUp()
  const ben = await addCustomer('Ben', { email: newEmail() })
  const elsewhere = await setUp()
  const DATA_DIR = newDataDir()
  useRealMailer({ DATA_DIR })
  vi.spyOn(console, 'log').mockImplementation(() => {})
  for (const customer of [ana, ben]) {
    await visitor(api).post(`${pageOf(session)}/code`, { email: customer.email })
    await book(session, customer)
  }
  await elsewhere.book(elsewhere.session, elsewhere.ana)
  async function savedFor() {
    await queue().retryNow()
    const folder = join(DATA_DIR, 'mail')
    const saved = readdirSync(folder).map((name) => readFileSync(join(folder, name), 'utf8'))
    return [ana, ben, elsewhere.ana].map(
      ({ email }) => saved.filter((mail) => mail.includes(email)).length,
    )
  }
  expect(await savedFor()).toEqual([2, 2, 1])

  api.mail.down = true
  await requestPayment(ana)
  await owner.delete(`/customers/${ana.id}`)
  api.mail.down = false
  expect(await savedFor()).toEqual([0, 2, 1])
  await owner.post('/business/delete', { name: business.name })
  expect(await savedFor()).toEqual([0, 0, 1])
})

test.runIf(onPostgres)(
  'mail outlives a kill -9, and two processes then send each one once',
  async () => {
    const port = await freePort()
    const settings = {
      DATABASE_URL: await newPostgresDatabase(),
      SMTP_URL: `smtp://127.0.0.1:${port}`,
    }
    async function start() {
      const server = await startServer(settings)
      onTestFinished(() => server.stop())
      return server
    }
    const first = await start()
    const forSignIn = await startSmtp(port)
    const studio = await openStudio({ ...first, codeFor: forSignIn.codeFor })
    await forSignIn[Symbol.asyncDispose]()

    const session = await studio.addSession({ capacity: 20 })
    const addresses = Array.from({ length: 20 }, newEmail)
    for (const email of addresses)
      await studio.book(session, await studio.addCustomer('Ana', { email }))
    // A job in hand would wait out its two minutes, which another test covers.
    await expect
      .poll(() => first.output().split('mail was not sent').length, { timeout: 30_000 })
      .toBeGreaterThan(20)
    await first.stop('SIGKILL')

    await using smtp = await startSmtp(port)
    const servers = await Promise.all([start(), start()])
    for (const email of addresses) await smtp.mailTo(email, 'Booked')
    expect(await Promise.all(servers.map((server) => server.stop()))).toEqual([0, 0])
    expect(smtp.received).toHaveLength(20)
  },
)
