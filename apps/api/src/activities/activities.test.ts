import { limits } from '@business-day/shared'
import { expect, test } from 'vitest'
import { useApi } from '../../test/api'

const api = useApi()

test('a draft is in the business’s currency, leaves out what it can’t tell, and saves nothing', async () => {
  const { owner } = await api.openStudio({ currency: 'JPY' })
  expect(await owner.post('/activities/draft', { text: 'Ikebana, ¥3,000' })).toEqual({
    name: 'Ikebana',
    priceMinor: 3000,
  })
  expect((await owner.get('/activities')).items).toHaveLength(1)
  const tooLong = await owner.send('POST', '/activities/draft', {
    text: 'a'.repeat(limits.draftChars + 1),
  })
  expect(tooLong).toMatchObject({
    status: 400,
    body: { message: 'text: Use at most 4000 characters.' },
  })
})

test('renaming an activity or a location raises the version of current and future sessions that show it', async () => {
  const { owner, activity, location, addSession } = await api.openStudio()
  const pilates = await owner.post('/activities', {
    name: 'Pilates',
    durationMin: 45,
    priceMinor: 0,
  })
  const loft = await owner.post('/locations', { name: 'Loft' })
  const sessions = [
    await addSession({ inMinutes: -30 }),
    await addSession({ inMinutes: 30 * 24 * 60 }),
    await addSession({ activityId: pilates.id, locationId: loft.id }),
  ]
  const rises = () =>
    Promise.all(
      sessions.map(
        async ({ id, version }) => (await owner.get(`/sessions/${id}`)).version - version,
      ),
    )

  await owner.patch(`/activities/${activity.id}`, { description: 'Not shown on a session' })
  expect(await rises()).toEqual([0, 0, 0])
  await owner.patch(`/activities/${activity.id}`, { name: 'Slow Flow' })
  expect(await rises()).toEqual([1, 1, 0])
  await owner.patch(`/locations/${location.id}`, { name: 'Hall' })
  expect(await rises()).toEqual([2, 2, 0])
  expect(await owner.get(`/sessions/${sessions[0].id}`)).toMatchObject({
    activityName: 'Slow Flow',
    locationName: 'Hall',
  })
})

test('an archived activity keeps its sessions, takes no new ones, and can be restored', async () => {
  const { owner, activity, addSession, book } = await api.openStudio()
  const session = await addSession()
  expect(await owner.patch(`/activities/${activity.id}`, { active: false })).toEqual({
    ...activity,
    active: false,
  })
  expect(await book(session)).toMatchObject({ status: 'booked' })
  await expect(addSession({ inMinutes: 120 })).rejects.toThrow(/gave 4/)
  await owner.patch(`/activities/${activity.id}`, { active: true })
  expect(await addSession({ inMinutes: 120 })).toMatchObject({ activityId: activity.id })
})

test('one location stays in use, even if all are archived at once', async () => {
  const { owner, location } = await api.openStudio()
  const both = [location, await owner.post('/locations', { name: 'Loft' })]
  const replies = await Promise.all(
    both.map(({ id }) => owner.send('PATCH', `/locations/${id}`, { active: false })),
  )
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409])
})
