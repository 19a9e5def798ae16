import { randomUUID } from 'node:crypto'
import { EventEmitter, once } from 'node:events'
import { setTimeout as pause } from 'node:timers/promises'
import { expect } from 'vitest'
import { Log } from '../../src/core/log'
import { Settings } from '../../src/core/settings'
import { openDatabase } from '../../src/database/open'
import { caller, openStudio } from '../callers'
import { tap, undoOf } from '../check-ins'
import { migrations } from '../databases'

const DESKS = 8
const CREDITS = 5
const MOST_TRIES = 300
const endings = ['checkedIn', 'checkedIn', 'booked', 'cancelled']

/**
 * Eight desks each add a customer, sell a pack, book and check in, over and over. Some then undo,
 * and some undo and cancel. Like a phone, each repeats a call under the same key until it is
 * answered. `running` gives the server to call, once there is one.
 */
export async function startLoad(running) {
  const { owner, addSession } = await openStudio(await running())
  const pack = await owner.post('/products', {
    name: 'Pack',
    kind: 'pack',
    credits: CREDITS,
    priceMinor: 5000,
  })
  const longSession = () => addSession({ capacity: 2000, durationMin: 600 })
  const sessions = [await longSession(), await longSession()]

  const visits = []
  const tally = { acknowledged: 0, interrupted: 0 }
  const progress = new EventEmitter()
  let stopping = false

  async function write(path, body) {
    const headers = { 'idempotency-key': randomUUID() }
    for (let tries = 0; tries < MOST_TRIES; tries++) {
      const { url } = await running()
      const reply = await caller(url, owner)
        .send('POST', path, body, headers)
        .catch(() => undefined)
      if (reply?.status < 500 && reply.body.results?.[0].outcome !== 'retry') {
        expect(reply.status, `${path} ${JSON.stringify(reply.body)}`).toBeLessThan(300)
        tally.acknowledged++
        progress.emit('acknowledged')
        return reply.body
      }
      if (tries === 0) tally.interrupted++
      await pause(100)
    }
    throw new Error(`${path} was not answered in ${MOST_TRIES} tries.`)
  }

  async function enter(entry, outcome) {
    const { results } = await write('/checkins', { items: [entry] })
    expect(results).toMatchObject([{ outcome }])
    return entry
  }

  async function visit(number) {
    const status = endings[number % endings.length]
    const { id: customerId } = await write('/customers', { name: `Guest ${number}` })
    await write('/entitlements', { customerId, productId: pack.id })
    const booking = await write('/bookings', { customerId, sessionId: sessions[number % 2].id })
    const entries = [await enter(tap(booking, Date.now()), 'checkedIn')]
    if (status !== 'checkedIn') entries.push(await enter(undoOf(entries[0]), 'undone'))
    if (status === 'cancelled') await write(`/bookings/${booking.id}/cancel`)
    visits.push({ customerId, booking, status, entries })
  }

  let begun = 0
  const desks = Promise.all(
    Array.from({ length: DESKS }, async () => {
      while (!stopping) await visit(begun++)
    }),
  )
  // Whoever waits next is told of the failure.
  desks.catch(() => (stopping = true))

  return {
    owner,
    tally,
    async acknowledged(count) {
      const goal = tally.acknowledged + count
      while (tally.acknowledged < goal) await Promise.race([once(progress, 'acknowledged'), desks])
    },
    /** Lets each desk finish its visit. */
    async stop() {
      stopping = true
      await desks
      return { visits, sessions }
    },
  }
}

/** Opens a stopped server's database, which must hold what was acknowledged and nothing more. */
export async function expectExactlyOnce({ env }, { visits, sessions }) {
  const db = await openDatabase(new Settings(env), new Log('error', process.stderr), migrations)
  const expectRows = async (query, rows) => {
    const lines = (table) => table.map((row) => Object.values(row).join(' ')).sort()
    expect(lines((await db.run(query)).rows), query).toEqual(lines(rows))
  }
  const countOn = ({ id }, ...statuses) =>
    visits.filter(({ booking, status }) => booking.sessionId === id && statuses.includes(status))
      .length
  try {
    await expectRows(
      'select id from customers',
      visits.map(({ customerId }) => [customerId]),
    )
    // These cancellations are late, so they return no credit.
    await expectRows(
      'select customer_id, credits_left from entitlements',
      visits.map(({ customerId }) => [customerId, CREDITS - 1]),
    )
    await expectRows(
      'select id, status, check_in_ids::text from bookings',
      visits.map(({ booking, status, entries }) => [
        booking.id,
        status,
        `{${status === 'checkedIn' ? entries[0].id : ''}}`,
      ]),
    )
    await expectRows(
      'select id, kind from check_in_events',
      visits.flatMap(({ entries }) => entries.map(({ id, kind }) => [id, kind])),
    )
    await expectRows(
      'select id, booked, arrived from sessions',
      sessions.map((session) => [
        session.id,
        countOn(session, 'booked', 'checkedIn'),
        countOn(session, 'checkedIn'),
      ]),
    )
  } finally {
    await db.engine.close()
  }
}
