import { DAY } from '@business-day/shared'
import { expect, test } from 'vitest'
import { useApi } from '../../test/api'

const api = useApi()

const codesOf = async (person) => (await person.get('/invites')).items.map(({ code }) => code)
const owners = (studio) =>
  api.sql(
    `select 1 from memberships where business_id = $1 and role = 'owner' and status = 'active'`,
    [studio.business.id],
  )
const tryInvite = async (invite) =>
  (await (await api.signIn()).send('POST', '/invites/accept', invite)).status

test('someone removed is refused on their next call, and can be invited back', async () => {
  const { owner, hire } = await api.openStudio()
  const desk = await hire('frontDesk')
  await owner.delete(`/staff/${desk.userId}`)
  expect(await desk.send('GET', '/staff')).toMatchObject({
    status: 403,
    body: { code: 'notMember' },
  })
  expect((await owner.get('/staff')).items).toHaveLength(1)

  await desk.post('/invites/accept', await owner.post('/invites', { role: 'instructor' }))
  expect((await desk.get('/me')).memberships).toMatchObject([{ role: 'instructor' }])
})

test('a manager manages the front desk and instructors, and nobody above them', async () => {
  const { owner, hire } = await api.openStudio()
  const [manager, peer, desk] = [
    await hire('manager'),
    await hire('manager'),
    await hire('frontDesk'),
  ]
  for (const [method, path, body] of [
    ['DELETE', `/staff/${owner.userId}`],
    ['DELETE', `/staff/${peer.userId}`],
    ['PATCH', `/staff/${peer.userId}`, { role: 'instructor' }],
    ['PATCH', `/staff/${manager.userId}`, { role: 'owner' }],
    ['PATCH', `/staff/${desk.userId}`, { role: 'manager' }],
    ['POST', '/invites', { role: 'manager' }],
  ])
    expect((await manager.send(method, path, body)).status).toBe(403)
  expect(await manager.patch(`/staff/${desk.userId}`, { role: 'instructor' })).toMatchObject({
    name: 'Sam frontDesk',
    role: 'instructor',
  })
})

test('anyone can leave but the last owner, who can’t step down either', async () => {
  const { owner, hire } = await api.openStudio()
  const coach = await hire('instructor')
  await coach.delete('/membership')
  expect((await coach.get('/me')).memberships).toEqual([])

  const lastOwner = { status: 409, body: { code: 'lastOwner' } }
  expect(await owner.send('DELETE', '/membership')).toMatchObject(lastOwner)
  expect(await owner.send('DELETE', `/staff/${owner.userId}`)).toMatchObject(lastOwner)
  expect(await owner.send('PATCH', `/staff/${owner.userId}`, { role: 'manager' })).toMatchObject(
    lastOwner,
  )
})

test.each([
  ['leave', (me) => me.send('DELETE', '/membership')],
  ['step down', (me) => me.send('PATCH', `/staff/${me.userId}`, { role: 'manager' })],
  ['remove each other', (me, next) => me.send('DELETE', `/staff/${next.userId}`)],
])('when all the owners %s at once, an owner remains', async (_, act) => {
  const studio = await api.openStudio()
  const all = [studio.owner, await studio.hire('owner'), await studio.hire('owner')]
  const replies = await Promise.all(all.map((me, at) => act(me, all[(at + 1) % all.length])))
  expect(replies.filter(({ status }) => status >= 500)).toEqual([])
  expect((await owners(studio)).length).toBeGreaterThan(0)
})

test('an invite works once, for 7 days, unless it is revoked', async () => {
  const { owner } = await api.openStudio()
  const invite = () => owner.post('/invites', { role: 'instructor' })
  const [used, revoked, late] = [await invite(), await invite(), await invite()]
  expect(await tryInvite(used)).toBe(200)
  await owner.delete(`/invites/${revoked.id}`)
  expect(await codesOf(owner)).toEqual([late.code])

  api.clock.advance(7 * DAY)
  expect(await codesOf(owner)).toEqual([])
  for (const dead of [used, revoked, late]) expect(await tryInvite(dead)).toBe(400)
})

test('a manager can’t see or revoke an invite to become an owner', async () => {
  const { owner, hire } = await api.openStudio()
  const manager = await hire('manager')
  const high = await owner.post('/invites', { role: 'owner' })
  const low = await owner.post('/invites', { role: 'frontDesk' })
  expect(await codesOf(manager)).toEqual([low.code])
  expect((await manager.send('DELETE', `/invites/${high.id}`)).status).toBe(404)
})

test('unused invites end when their maker is removed or could no longer make them', async () => {
  const { owner, hire } = await api.openStudio()
  const [manager, partner] = [await hire('manager'), await hire('owner')]
  const ofManager = await manager.post('/invites', { role: 'frontDesk' })
  await partner.post('/invites', { role: 'owner' })
  const stillAllowed = await partner.post('/invites', { role: 'instructor' })

  await owner.delete(`/staff/${manager.userId}`)
  await owner.patch(`/staff/${partner.userId}`, { role: 'manager' })
  expect(await codesOf(owner)).toEqual([stillAllowed.code])
  expect(await tryInvite(ofManager)).toBe(400)
})
