import { addDays, limits, MINUTE } from '@business-day/shared'
import { expect, test } from 'vitest'
import { caller, newEmail, openStudio } from '../callers'
import { sendTaps, tap } from '../check-ins'
import { plainPicture, upload } from '../pictures'
import { newDatabase, startForTest } from './servers'

const HEAP_MB = 160

const csvOf = (rows) =>
  `Name\n${Array.from({ length: rows }, (_, row) => `Guest ${row}`).join('\n')}`

test(
  `with a ${HEAP_MB} MB heap, each limit is refused in plain words and check-in carries on`,
  { timeout: 5 * MINUTE },
  async () => {
    const server = await startForTest({
      ...(await newDatabase()),
      nodeArgs: [`--max-old-space-size=${HEAP_MB}`],
    })
    const { owner, activity, location, addSession, book } = await openStudio(server)
    const nobody = caller(server.url)
    const session = await addSession({ capacity: limits.capacity })
    const booking = await book(session)

    const setLogo = (file) => owner.send('PUT', '/business/logo', upload('picture', [file]))
    const importFile = (file, step = '') =>
      owner.send('POST', `/customer-imports${step}`, upload('file', [file]))
    const draft = (length) =>
      owner.send('POST', '/activities/draft', {
        text: '1h £9 '.repeat(length).slice(0, length - 1) + 'x',
      })
    const schedule = (more) =>
      owner.send('POST', '/sessions', {
        activityId: activity.id,
        locationId: location.id,
        start: session.start,
        durationMin: 60,
        capacity: 10,
        ...more,
      })
    const lastOf = async (count, who, path, body) => {
      for (let sent = 1; sent < count; sent++)
        expect((await who.send('POST', path, body)).status).not.toBe(429)
      return who.send('POST', path, body)
    }
    const picture = (height) =>
      plainPicture(10_000, height).jpeg({ optimiseCoding: false }).toBuffer()
    const inDays = (days) => addDays(session.start.slice(0, 10), days)

    // prettier-ignore
    const tooMuch = [
    [413, /1 MB/, () => owner.send('POST', '/customers', { name: 'x'.repeat(limits.jsonBytes) })],
    [413, /15 MB/, () => setLogo(Buffer.alloc(limits.pictureBytes + 1))],
    [413, /50 megapixels/, async () => setLogo(await picture(5001))],
    [413, /20 MB/, () => importFile(Buffer.alloc(limits.importBytes + 1, 'a\n'))],
    [413, /100,000 rows/, () => importFile(csvOf(limits.importRows + 1))],
    // Ten million rows, in a file that is just small enough to be read.
    [413, /100,000 rows/, () => importFile(Buffer.alloc(limits.importBytes - 2, 'a\n').fill('Name\n', 0, 5))],
    [400, /2,?000/, () => schedule({ capacity: limits.capacity + 1 })],
    [400, /2 years/, () => schedule({ repeatUntil: inDays(733) })],
    [400, /2 years/, () => schedule({ repeatUntil: '2099-12-31' })],
    [400, /4,?000/, () => draft(limits.draftChars + 1)],
    [400, /100 at a time/, () => owner.send('POST', '/checkins', { items: Array(limits.checkInBatch + 1).fill(tap(booking, Date.now())) })],
    [400, /100 at a time/, () => owner.send('POST', '/checkins', { items: Array(limits.jsonBytes / 2 - 10).fill(0) })],
    [429, /Try again in/, () => lastOf(6, nobody, '/auth/verify', { email: newEmail(), code: '000000' })],
    [429, /Try again in/, () => lastOf(11, nobody, '/auth/start', { email: newEmail() })],
    [429, /Try again in/, () => lastOf(11, owner, '/invites/accept', { code: 'AAAAAAAA' })],
  ]
    for (const [status, words, attempt] of tooMuch) {
      const reply = await attempt()
      expect.soft({ status: reply.status, message: reply.body.message }, String(attempt)).toEqual({
        status,
        message: expect.stringMatching(words),
      })
    }

    const justEnough = [
      async () => setLogo(await picture(5000)),
      () => importFile(csvOf(limits.importRows), '/preview'),
      () => schedule({ repeatUntil: inDays(729) }),
      () => draft(limits.draftChars),
    ]
    for (const attempt of justEnough)
      expect.soft((await attempt()).status, String(attempt)).toBeLessThan(300)

    expect(await sendTaps(owner, tap(booking, Date.now()))).toMatchObject([
      { outcome: 'checkedIn' },
    ])
    expect(await server.stop()).toBe(0)
  },
)
