import { rmSync } from 'node:fs'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'
import { caller, newEmail, openStudio } from '../callers'
import { sendTaps, tap } from '../check-ins'
import { onPostgres } from '../databases'
import { outcome } from '../ledger'
import { startServer } from '../server-process'
import { newDatabase } from './servers'

const times = (count, value) => Array(count).fill(value)

describe.runIf(onPostgres)('two API processes on one PostgreSQL', () => {
  let servers, studio, desks

  /** All at once, alternating between the processes. */
  const atBoth = (items, call) =>
    Promise.all(items.map((item, index) => call(desks[index % 2], item)))

  beforeAll(async () => {
    const database = await newDatabase()
    // Together, so that they also race to migrate the empty database.
    servers = await Promise.all([startServer(database), startServer(database)])
    studio = await openStudio(servers[0])
    desks = servers.map(({ url }) => caller(url, studio.owner))
  })
  afterAll(async () => {
    for (const server of servers) {
      await server.stop()
      rmSync(server.env.DATA_DIR, { recursive: true })
    }
  })

  test('of 20 who race for 3 places, 3 are booked and 3 credits are spent', async () => {
    const session = await studio.addSession({ capacity: 3 })
    const customers = await Promise.all(times(20, 'Racer').map((name) => studio.addCustomer(name)))
    await Promise.all(customers.map((customer) => studio.sell(customer)))
    const replies = await atBoth(customers, (desk, { id }) =>
      desk.send('POST', '/bookings', { sessionId: session.id, customerId: id }),
    )
    expect(replies.map(outcome).sort()).toEqual([...times(3, '201'), ...times(17, '409 full')])
    const records = await atBoth(customers, (desk, { id }) => desk.get(`/customers/${id}`))
    const credits = records.map(({ entitlements }) => entitlements[0].creditsLeft)
    expect(credits.sort()).toEqual([...times(3, 4), ...times(17, 5)])
  })

  test('one check-in sent to both counts once, and so does one person tapped at both', async () => {
    const session = await studio.addSession()
    const [ana, ben] = [await studio.book(session, 'Ana'), await studio.book(session, 'Ben')]
    const entry = tap(ana, Date.now())
    const outcomes = async (entries) =>
      (await atBoth(entries, sendTaps)).map(([result]) => result.outcome).sort()

    expect(await outcomes(times(6, entry))).toEqual(times(6, 'checkedIn'))
    expect(await outcomes([tap(ben, Date.now()), tap(ben, Date.now())])).toEqual([
      'alreadyIn',
      'checkedIn',
    ])
    const { arrived, roster } = await desks[1].get(`/sessions/${session.id}`)
    expect(arrived).toBe(2)
    expect(roster[0].checkInIds).toEqual([entry.id])
  })

  test('an address gets 5 wrong codes in all, not 5 at each', async () => {
    const replies = await atBoth(times(12, { email: newEmail(), code: '000000' }), (desk, guess) =>
      desk.send('POST', '/auth/verify', guess),
    )
    expect(replies.map(({ status }) => status).sort()).toEqual([...times(5, 400), ...times(7, 429)])
  })

  test('a phone waiting at one hears of a check-in at the other', async () => {
    const booking = await studio.book(await studio.addSession())
    let seen = await desks[1].get('/live')
    while (seen.changed) seen = await desks[1].get(`/live?cursor=${seen.cursor}&wait=0.5`)

    const poll = desks[1].get(`/live?cursor=${seen.cursor}`)
    await desks[1].get('/today')
    await sendTaps(desks[0], tap(booking, Date.now()))
    expect(await poll).toMatchObject({ changed: true })
    expect(await desks[1].get(`/bookings/${booking.id}`)).toMatchObject({ status: 'checkedIn' })
  })

  test('staff removed at one are refused by the other on their next call', async () => {
    const sam = await studio.hire('frontDesk')
    const atOther = caller(servers[1].url, sam)
    await atOther.get('/today')
    await desks[0].delete(`/staff/${sam.userId}`)
    expect(await atOther.send('GET', '/today')).toMatchObject({ status: 403 })
  })
})
