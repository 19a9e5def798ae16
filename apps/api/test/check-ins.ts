import { randomUUID } from 'node:crypto'

/** A queue entry for a booking, as a phone would write it at `at`. */
export const tap = (booking, at, more = {}) => ({
  id: randomUUID(),
  kind: 'checkIn',
  bookingId: booking.id,
  sessionId: booking.sessionId,
  at: new Date(at).toISOString(),
  ...more,
})

export const undoOf = (...taps) => ({
  ...taps[0],
  id: randomUUID(),
  kind: 'undo',
  undoes: taps.map(({ id }) => id),
})

export const sendTaps = async (caller, ...items) =>
  (await caller.post('/checkins', { items })).results

export const rowOf = async (caller, booking) => caller.get(`/bookings/${booking.id}`)
