import { MINUTE, HOUR } from '@business-day/shared'
import fc from 'fast-check'
import { SENDING } from './evening'

const PHONES = 3

const pick = (list, index) => list[index % list.length]

/** A row that this phone shows, as a booking. A step that finds none does nothing. */
function shownRow({ sessions }, phone, index, statuses) {
  const rows = sessions.flatMap((session) =>
    (phone.roster(session)?.roster ?? [])
      .filter(({ status }) => statuses.includes(status))
      .map((row) => ({ ...row, id: row.bookingId, sessionId: session.id })),
  )
  return pick(rows, index)
}

async function tap(world, phone, index) {
  const row = shownRow(world, phone, index, ['booked', 'noShow'])
  if (row && (await phone.tap(row))?.ok) world.greens.push({ phone, row, id: phone.ids.at(-1) })
}

/** The desk acts on what the phone shows, which may be stale, so a refusal is in order. */
const atTheDesk = (path, bodyFor) => async (world, phone, index) => {
  const row = shownRow(world, phone, index, ['booked', 'checkedIn'])
  if (row) await world.desk(`/bookings/${row.id}/${path}`, bodyFor?.(world, row))
}

const decide = (how) => async (world, _, index) => {
  const problem = pick(
    world.phones.flatMap((phone) => phone.problems()),
    index,
  )
  const reply = problem && (await world.desk(`/checkins/${problem.id}/${how}`))
  if (reply) await world.noteDecided(problem, reply)
}

const sendFault = (fault) => (_, phone) => phone.wire.fault({ match: SENDING, times: 1, ...fault })

/** What can happen, with its weight. Each takes the world, a phone and a number to choose with. */
export const steps = {
  tap: [10, tap],
  undo: [
    3,
    async (world, phone, index) => {
      const row = shownRow(world, phone, index, ['checkedIn'])
      const held = phone.entries().map(({ id }) => id)
      if (!row || !(await phone.undo(row))?.ok) return
      const own = world.greens.filter(
        (green) =>
          green.phone === phone && green.row.id === row.id && green.row.sessionId === row.sessionId,
      )
      // A refusal that has left the phone is no longer something that its user can see.
      const seen = own.map(({ id }) => id).filter((id) => held.includes(id))
      for (const id of [...row.checkInIds, ...seen]) world.undone.add(id)
    },
  ],
  cancel: [2, atTheDesk('cancel')],
  noShow: [2, atTheDesk('no-show')],
  move: [
    2,
    atTheDesk('move', ({ sessions }, row) => ({
      sessionId: sessions.find(({ id }) => id !== row.sessionId).id,
    })),
  ],
  book: [
    1,
    (world, _, index) =>
      world.desk('/bookings', {
        sessionId: pick(world.sessions, index).id,
        customerId: pick(world.customerIds, index),
      }),
  ],
  resolve: [3, decide('resolve')],
  dismiss: [1, decide('dismiss')],
  loseSignal: [3, (_, phone) => phone.loseSignal()],
  reconnect: [2, (_, phone) => phone.reconnect()],
  loseRequest: [1, sendFault({ loseRequest: true })],
  loseReply: [2, sendFault({ loseReply: true })],
  slowSend: [1, sendFault({ hold: true })],
  refresh: [2, (_, phone) => phone.refresh()],
  /** A read sets off, somebody is tapped in, and a quicker read overtakes the first. */
  staleRead: [
    2,
    async (world, phone, index) => {
      const row = shownRow(world, phone, index, ['booked', 'noShow'])
      if (!row) return
      phone.wire.fault({ match: /GET \/sessions/, hold: true, times: 1 })
      await phone.open({ id: row.sessionId })
      await tap(world, phone, index)
      await phone.open({ id: row.sessionId })
    },
  ],
  slowRepliesLand: [3, (_, phone) => phone.wire.release()],
  kill: [1, (_, phone) => phone.restart()],
  /** Kills the app a few writes, requests or replies from now. */
  killMidway: [3, (_, phone, index) => (phone.fuse = index % 8)],
  failSaves: [2, (_, phone, index) => (phone.failingSaves = pick([1, 2, 9], index))],
  clockError: [
    1,
    (_, phone, index) =>
      (phone.clockErrorMs = pick([3 * HOUR, -3 * HOUR, 20 * MINUTE, -20 * MINUTE], index)),
  ],
  tokenEnds: [1, (_, phone) => (phone.token &&= 'a-token-that-has-ended')],
  signIn: [1, (_, phone) => (phone.token = phone.goodToken)],
  timePasses: [
    2,
    (world, phone) => {
      world.clock.advance(7 * MINUTE)
      return phone.wait(30_000)
    },
  ],
}

export const schedules = fc.array(
  fc.tuple(
    fc.oneof(
      ...Object.entries(steps).map(([name, [weight]]) => ({
        weight,
        arbitrary: fc.constant(name),
      })),
    ),
    fc.nat(PHONES - 1),
    fc.noBias(fc.nat(23)),
  ),
  { minLength: 1, maxLength: 60, size: 'max' },
)
