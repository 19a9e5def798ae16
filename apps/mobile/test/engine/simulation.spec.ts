import fc from 'fast-check'
import { beforeAll, describe, expect, test } from 'vitest'
import { useApi } from '../../../api/test/api'
import { withoutReplayProtection, withoutSaveBeforeGreen, withoutVersionCheck } from './mutants'
import { checkPromises, checkTicksStay } from './promises'
import { schedules, steps } from './schedule'
import { openWorld } from './world'

const SCHEDULES = Number(process.env.SCHEDULES ?? 20)
const SEED = Number(process.env.SEED ?? 1)
const REPORT_EVERY = 100

const api = useApi()
let people
beforeAll(async () => {
  people = [await api.signIn(), await api.signIn(), await api.signIn()]
})

async function heal({ phones }) {
  for (const phone of phones) {
    Object.assign(phone, { token: phone.goodToken, fuse: Infinity, failingSaves: 0 })
    phone.wire.heal()
    phone.wire.release()
    // Only the phone's own timer gets the queue going.
    await phone.wait(30_000)
  }
  for (const phone of phones) await phone.refresh()
}

async function play(schedule, build) {
  const world = await openWorld(api, people, build)
  for (const [name, which, choice] of schedule) {
    const phone = world.phones[which]
    await steps[name][1](world, phone, choice)
    await phone.wait(0)
    if (phone.killed()) await phone.restart()
    checkTicksStay(world)
  }
  await heal(world)
  await checkPromises(world)
  return world
}

test('three phones keep every promise, whatever befalls them', { timeout: 0 }, async () => {
  const total = { schedules: 0, steps: 0, greens: 0, undone: 0, decided: 0 }
  const started = Date.now()
  let shrinking = false
  const keepsPromises = fc.asyncProperty(schedules, async (schedule) => {
    const { greens, undone, decided } = await play(schedule).catch((error) => {
      if (!shrinking) console.error(`Shrinking ${JSON.stringify(schedule)}\n${error.message}`)
      shrinking = true
      throw error
    })
    if (shrinking) return
    total.steps += schedule.length
    total.greens += greens.length
    total.undone += undone.size
    total.decided += decided.size
    if (++total.schedules % REPORT_EVERY > 0) return
    const seconds = Math.round((Date.now() - started) / 1000)
    process.stdout.write(`${JSON.stringify({ seed: SEED, ...total, seconds })}\n`)
  })
  await fc.assert(keepsPromises, { seed: SEED, numRuns: SCHEDULES })
  expect(total.greens).toBeGreaterThan(SCHEDULES)
})

describe('the simulation fails', () => {
  test.for([
    ['replay protection', withoutReplayProtection, /counted twice|an undone tick/],
    ['save-before-green', withoutSaveBeforeGreen, /a green tick|an undone tick/],
    ['the version check', withoutVersionCheck, /a green tick stays green/],
  ])('without %s', async ([, takeOut, broken]) => {
    const build = await takeOut()
    const keepsPromises = fc.asyncProperty(schedules, async (one) => void (await play(one, build)))
    const run = await fc.check(keepsPromises, { seed: 1, numRuns: 200, endOnFailure: true })
    expect(run.errorInstance?.message).toMatch(broken)
  })
})
