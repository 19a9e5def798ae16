import { expect, test } from 'vitest'
import { useApi } from '../../test/api'
import { sendTaps, tap } from '../../test/check-ins'
import { upload } from '../../test/pictures'

const api = useApi()

const idsOf = (items) => items.map(({ id }) => id)
const needsOf = async (person) => (await person.get('/today')).needsYou

test('each step of setting up is ticked once it is done', async () => {
  const { owner, addSession, addCustomer, hire } = await api.openStudio()
  const done = async (person) => {
    const { setup } = await person.get('/today')
    return Object.keys(setup).filter((step) => setup[step])
  }
  const empty = await owner.post('/businesses', {
    name: 'Empty',
    timeZone: 'Europe/London',
    currency: 'GBP',
  })
  expect(await done(owner)).toEqual(['hasActivity'])
  await addSession()
  expect(await done(owner)).toEqual(['hasActivity', 'hasSession'])
  await addCustomer()
  expect(await done(owner)).toEqual(['hasActivity', 'hasSession', 'hasCustomer'])
  await hire('frontDesk')
  expect(await done(owner)).toContain('hasStaff')
  expect(await done(owner.at(empty.id))).toEqual([])
})

test('short means under the minimum within 48 hours, and neither started nor cancelled', async () => {
  const { owner, addSession, book } = await api.openStudio()
  const needing = (minimum, inMinutes) => addSession({ minimum, inMinutes })
  const [soon, atTheEdge] = [await needing(3, 65), await needing(1, 48 * 60)]
  await book(soon)
  await owner.post(`/bookings/${(await book(soon, 'Ben')).id}/cancel`)
  await book(await needing(1, 5))
  await needing(1, 0)
  await needing(1, 48 * 60 + 1)
  await owner.post(`/sessions/${(await needing(1, 5)).id}/cancel`, {})

  expect(await needsOf(owner)).toMatchObject([
    {
      kind: 'short',
      text: '2 sessions are short of people',
      items: [{ id: soon.id, text: 'Vinyasa Flow, 19:00, is 2 short' }, { id: atTheEdge.id }],
    },
  ])
})

test('Needs you is most urgent first, and holds only what each role can act on', async () => {
  const { owner, hire, addSession, addCustomer, book } = await api.openStudio()
  const [desk, ivy, ian] = [
    await hire('frontDesk'),
    await hire('instructor'),
    await hire('instructor'),
  ]
  const ivys = await addSession({ minimum: 2, inMinutes: 120, staffIds: [ivy.userId] })
  await ivy.post('/cover-requests', { sessionId: ivys.id })
  await ivy.post('/issues', upload('photos', [], { title: 'Leaking tap' }))
  const fixed = await ian.post('/issues', upload('photos', [], { title: 'Loose mat' }))
  await owner.patch(`/issues/${fixed.id}`, { status: 'done' })

  const full = await addSession({ capacity: 1 })
  const [booking, ben] = [await book(full), await addCustomer('Ben')]
  await owner.post(`/sessions/${full.id}/waiting-list`, { customerId: ben.id })
  await owner.post(`/bookings/${booking.id}/cancel`)
  const entry = tap(booking, api.now())
  await sendTaps(desk, entry)
  const form = await owner.post('/form-templates', { title: 'Health check', body: 'I am fit.' })
  await owner.post('/form-requests', { templateId: form.id, customerId: ben.id })

  const all = await needsOf(owner)
  expect(all.map(({ text }) => text)).toEqual([
    'Ana Díaz’s check-in couldn’t sync',
    'Vinyasa Flow, 19:55, needs cover',
    'Vinyasa Flow, 19:55, is 2 short',
    'Vinyasa Flow, 18:00, has 1 place and 1 waiting',
    'Ben hasn’t signed Health check',
    'Leaking tap',
  ])
  expect(idsOf(all).slice(0, 5)).toEqual(idsOf([entry, ivys, ivys, full, ben]))
  expect(await needsOf(desk)).toEqual(all)
  const kindsFor = async (person) => (await needsOf(person)).map(({ kind }) => kind)
  expect(await kindsFor(ivy)).toEqual(['short', 'issue'])
  expect(await kindsFor(ian)).toEqual(['cover'])
  expect(idsOf((await ivy.get('/today')).sessions)).toEqual([ivys.id])
})
