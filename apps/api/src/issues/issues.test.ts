import { expect, test } from 'vitest'
import { useApi } from '../../test/api'
import { fetchPicture, smallPhoto, upload } from '../../test/pictures'

const api = useApi()

const report = async (photos, title = 'Shower 2 is leaking') =>
  upload('photos', Array(photos).fill(await smallPhoto()), { title, note: 'By the door' })

test('an issue holds up to 5 photos, which only that business’s staff can see', async () => {
  const [{ owner, hire }, rival] = [await api.openStudio(), await api.openStudio()]
  const coach = await hire('instructor', 'Priya Nair')
  expect((await coach.send('POST', '/issues', await report(6))).status).toBe(400)
  const issue = await coach.post('/issues', await report(5))
  expect(issue).toMatchObject({
    status: 'open',
    note: 'By the door',
    reportedByName: 'Priya Nair',
    photoUrls: { length: 5 },
  })

  const [url] = issue.photoUrls
  const { status, headers } = await fetchPicture(owner, url)
  expect([status, headers.get('content-type'), headers.get('cache-control')]).toEqual([
    200,
    'image/jpeg',
    'no-store',
  ])
  expect((await fetchPicture(api.nobody(), url)).status).toBe(401)
  expect((await fetchPicture(rival.owner, url)).status).toBe(404)
  expect((await fetchPicture(api.nobody(), url.replace('issue-photos', 'pictures'))).status).toBe(
    404,
  )
})

test('a report sent twice is saved once, and one with a bad photo not at all', async () => {
  const { owner, business } = await api.openStudio()
  const send = async () =>
    owner.post('/issues', await report(2), { 'idempotency-key': 'one-report' })
  const [first, second] = await Promise.all([send(), send()])
  expect(second).toEqual(first)
  await owner.send(
    'POST',
    '/issues',
    upload('photos', [await smallPhoto(), 'not a photo'], { title: 'Door' }),
  )

  expect((await owner.get('/issues')).items).toEqual([first])
  expect(
    await api.sql('select id from pictures where business_id = $1', [business.id]),
  ).toHaveLength(2)
})

test('an instructor changes the status of their own issues only, and the front desk of anyone’s', async () => {
  const { owner, hire } = await api.openStudio()
  const [coach, desk] = [await hire('instructor'), await hire('frontDesk')]
  const [own, other] = [
    await coach.post('/issues', await report(0)),
    await owner.post('/issues', await report(0)),
  ]
  const move = async (person, { id }, status) =>
    (await person.send('PATCH', `/issues/${id}`, { status })).status
  expect(await move(coach, own, 'inProgress')).toBe(200)
  expect(await move(coach, other, 'done')).toBe(403)
  expect(await move(desk, other, 'done')).toBe(200)

  expect((await coach.get('/issues?show=toDo')).items).toMatchObject([
    { id: own.id, status: 'inProgress' },
  ])
  expect((await coach.get('/issues?show=done')).items).toMatchObject([{ id: other.id }])
})

test('a long list comes newest first, in pages that miss and repeat nothing', async () => {
  const { owner } = await api.openStudio()
  for (let made = 0; made < 55; made++) await owner.post('/issues', { title: 'Same minute' })
  api.clock.advance(1000)
  await owner.post('/issues', { title: 'Newest' })

  const first = await owner.get('/issues')
  const second = await owner.get(`/issues?cursor=${first.next}`)
  expect(first.items[0].title).toBe('Newest')
  expect(second.next).toBeUndefined()
  expect([first.items.length, second.items.length]).toEqual([50, 6])
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(56)
})
