import { randomUUID } from 'node:crypto'
import axios from 'axios'
import { correctOffset } from '@/api/clockOffset'
import { createClient } from '@/api/createClient'
import { createEngine } from '@/offline/engine/createEngine'
import { isWaiting } from '@/offline/engine/entry'
import { overlay } from '@/offline/engine/overlay'
import { problemsOf } from '@/offline/engine/problems'
import { savedIn } from '@/offline/engine/state'
import { showToday, whichDay } from '@/offline/engine/views'
import { createWire, never, quiet } from './wire'

const ignore = () => {}

/** One run of the app. Once it is killed, nothing that it was doing ever finishes. */
function createLife(phone) {
  const life = {
    dead: false,
    time: 0,
    timers: new Set(),
    /** Comes before each write and request, and each reply. The fuse may run out here. */
    async step() {
      if (phone.fuse-- === 0) life.dead = true
      if (life.dead) await never()
    },
    after(ms, task) {
      const timer = { due: life.time + ms, task }
      life.timers.add(timer)
      return () => life.timers.delete(timer)
    },
  }
  return life
}

function createStorage(phone, life) {
  const { disk } = phone
  const sizeWith = (key, value) =>
    [...new Map(disk).set(key, value).values()].reduce((sum, text) => sum + text.length, 0)
  return {
    getAllKeys: async () => [...disk.keys()],
    getItem: async (key) => disk.get(key) ?? null,
    async setItem(key, value) {
      await life.step()
      if (phone.failingSaves-- > 0 || (phone.quota && sizeWith(key, value) > phone.quota))
        throw new Error('The disk is full.')
      disk.set(key, value)
      phone.onWrite?.(key)
    },
    async removeItem(key) {
      await life.step()
      disk.delete(key)
      phone.onWrite?.(key)
    },
  }
}

/**
 * The app's real engine and client, on storage, timers and a network that a test controls.
 * `person` is a caller of the API. Each action resolves when the phone has nothing left to do.
 */
export function createPhone(api, person, { disk = new Map(), build = createEngine } = {}) {
  let life

  /** A client for each call, so that its duration is measured on the test's clock. */
  function clientFor(life) {
    const http = axios.create({ baseURL: `${api.url}/api`, adapter: phone.wire.adapterFor(life) })
    const clock = () => api.now() + phone.clockErrorMs
    const call = (...args) => {
      const sentAt = clock()
      return createClient(http, {
        identity: () => phone,
        answered(serverTime) {
          const reply = { serverTime, receivedAt: clock(), tookMs: clock() - sentAt }
          Object.assign(phone, { online: true, offsetMs: correctOffset(phone.offsetMs, reply) })
        },
        unreachable: () => (phone.online = false),
        tokenEnded: (token) => token === phone.token && (phone.token = undefined),
        membershipEnded: ignore,
      }).call(...args)
    }
    return { call }
  }

  const reload = () => phone.engine.loadToday(phone.businessId).catch(ignore)
  const state = () => phone.engine.store.getState()
  const now = () => api.now() + phone.clockErrorMs + phone.offsetMs
  const ask = ({ id, sessionId }) => ({ businessId: phone.businessId, sessionId, bookingId: id })

  const phone = {
    disk,
    wire: createWire(),
    userId: person.userId,
    token: person.token,
    businessId: person.businessId,
    businessIds: [person.businessId],
    clockErrorMs: 0,
    offsetMs: 0,
    failingSaves: 0,
    /** How many more steps the app takes before it is killed. */
    fuse: Infinity,
    /** The ids of its entries, in the order they were made. */
    ids: [],
    killed: () => life.dead,

    /** Kills the app, and starts it from what is on disk. */
    restart() {
      if (life) life.dead = true
      life = createLife(phone)
      phone.online = true
      phone.engine = build({
        userId: phone.userId,
        storage: createStorage(phone, life),
        client: clientFor(life),
        token: () => phone.token,
        businessIds: () => phone.businessIds,
        online: () => phone.online,
        now,
        newId: () => phone.ids[phone.ids.push(randomUUID()) - 1],
        random: () => 0.5,
        after: life.after,
        refreshScreens: reload,
      })
      return phone.run(phone.engine.send())
    },

    /** Gives what `work` came to, or nothing if it is held up or the app was killed. */
    async run(work, ms = 0) {
      let outcome = { result: undefined }
      work?.then(
        (result) => (outcome = { result }),
        (error) => (outcome = { error }),
      )
      const until = life.time + ms
      for (;;) {
        await quiet()
        const [next] = [...life.timers].sort((a, b) => a.due - b.due)
        if (!next || next.due > until || life.dead) break
        life.timers.delete(next)
        life.time = next.due
        next.task()
      }
      life.time = until
      if (outcome.error) throw outcome.error
      return outcome.result
    },

    /** Runs the phone's timers. The server's clock stays where it is. */
    wait: (ms) => phone.run(undefined, ms),
    refresh: () => phone.run(reload()),
    open: ({ id }) => phone.run(phone.engine.loadRoster(phone.businessId, id).catch(ignore)),
    tap: (booking) => phone.run(phone.engine.checkIn(ask(booking))),
    undo: (booking) => phone.run(phone.engine.undo(ask(booking))),
    scan: (text, session) =>
      phone.run(phone.engine.scan(text, { businessId: phone.businessId, sessionId: session?.id })),
    loseSignal: () => Object.assign(phone.wire, { down: true }),

    async reconnect() {
      phone.wire.heal()
      await phone.run(phone.engine.sendNow())
      await phone.refresh()
    },

    entries: () => state().entries,
    waiting: () => state().entries.filter(isWaiting),
    problems: () => problemsOf(state().entries, state().reads, phone.businessId),
    roster({ id }) {
      const saved = savedIn(state().reads, 'roster', id)
      return saved && overlay(saved.data, state().entries)
    },
    row: ({ id, sessionId }) =>
      phone.roster({ id: sessionId })?.roster.find(({ bookingId }) => bookingId === id),
    today() {
      const saved = savedIn(state().reads, 'today', phone.businessId)?.data
      return saved && showToday(saved, whichDay(saved, now()), state().reads, state().entries)
    },
  }
  return phone
}

/** A phone that has opened Today. */
export async function openPhone(...args) {
  const phone = createPhone(...args)
  await phone.restart()
  await phone.refresh()
  return phone
}
