import { expect } from 'vitest'

/** By entry, every outcome that the server gave, whether or not the phone heard it. */
function outcomesOf(phone) {
  const outcomes = new Map()
  for (const { id, outcome } of phone.wire.sends().flatMap(({ got }) => got.results ?? []))
    outcomes.set(id, [...(outcomes.get(id) ?? []), outcome])
  return outcomes
}

/** Flags don't raise a roster's version, so they may lag by a minute. */
const withoutFlags = (session) => ({
  ...session,
  roster: session.roster.map(({ creditsLeft, firstVisit, ...row }) => row),
})

/** Holds after every step, whatever the network is doing. */
export function checkTicksStay({ greens, undone }) {
  for (const { phone, row, id } of greens) {
    if (undone.has(id) || outcomesOf(phone).get(id)?.[0] === 'refused') continue
    // A roster that shows the booking as cancelled or gone is news, not a lost tick.
    const { status = 'cancelled' } = phone.row(row) ?? {}
    expect(['checkedIn', 'cancelled'], 'a green tick stays green').toContain(status)
  }
}

/** Holds once the network has healed. */
export async function checkPromises(world) {
  const { owner, phones, greens, undone, decided, resolutions } = world
  const { items: sessions } = await owner.get('/rosters')

  for (const { phone, row, id } of greens) {
    const counted = sessions
      .find((session) => session.id === row.sessionId)
      .roster.some((one) => one.status === 'checkedIn' && one.checkInIds.includes(id))
    const listed = phone.problems().some((problem) => problem.id === id)
    if (undone.has(id)) expect(counted || listed, 'an undone tick is gone').toBe(false)
    else expect(counted || listed || decided.has(id), 'a green tick is never lost').toBe(true)
    expect(counted && listed, 'a tick is counted or listed, not both').toBe(false)
  }

  const tapped = new Set([...greens.map(({ id }) => id), ...resolutions])
  for (const { roster, capacity, booked, arrived } of sessions) {
    const live = roster.filter(({ status }) => status === 'booked' || status === 'checkedIn')
    const present = new Set(
      live.filter(({ status }) => status === 'checkedIn').map(({ customerId }) => customerId),
    )
    expect(arrived, 'nobody is counted twice').toBe(present.size)
    const ids = roster.flatMap(({ checkInIds }) => checkInIds)
    expect(ids, 'nobody is counted twice').toEqual([...new Set(ids)].filter((id) => tapped.has(id)))
    expect(booked).toBe(live.length)
    expect(booked, 'no session is over capacity').toBeLessThanOrEqual(capacity)
  }

  const wrongPacks = await world.sql(
    `select e.id from entitlements e left join bookings b on b.entitlement_id = e.id
     where e.business_id = $1 group by e.id
     having e.credits_granted - e.credits_left <> count(*) filter (where b.credit_spent)
       or bool_or(b.status <> 'cancelled' and not b.credit_spent)`,
    [world.businessId],
  )
  expect(wrongPacks, 'credits add up').toEqual([])

  for (const phone of phones) {
    for (const [first, ...repeats] of outcomesOf(phone).values())
      expect(repeats, 'a repeat gets its first outcome').toEqual(repeats.map(() => first))
    const unfinished = phone.entries().filter(({ progress }) => progress.state !== 'refused')
    expect(unfinished, 'the queue is empty').toEqual([])
    expect(sessions.map(phone.roster).map(withoutFlags), 'every phone equals the server').toEqual(
      sessions.map(withoutFlags),
    )
    expect(phone.today().sessions).toEqual(sessions.map(({ roster, ...summary }) => summary))
  }
}
