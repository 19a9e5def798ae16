import { routes } from '@business-day/shared'
import { expect, test } from 'vitest'
import { useApi } from '../../test/api'
import { replyJson } from './reply-json'

const api = useApi()

test('a reply put together in parts is the text that its schema would give whole', async () => {
  const { owner, addSession } = await api.openStudio()
  await owner.post('/locations', { name: 'The "Loft", \\ 2nd floor ☀' })
  const { items: locations } = await owner.get('/locations')
  for (const { id } of locations) await addSession({ locationId: id })
  const today = await owner.get('/today')
  const sessions = today.sessions.map((session) => Object.freeze({ ...session, secret: 1 }))

  for (const [{ reply }, value] of [
    [routes.today, { ...today, sessions, secret: 1 }],
    [routes.moveTargets, { items: sessions }],
    [routes.moveTargets, { items: sessions, next: 'a"b' }],
    [routes.moveTargets, { items: [] }],
  ]) {
    expect(replyJson(reply, value)).toBe(JSON.stringify(reply.parse(value)))
    expect(replyJson(reply, value)).not.toContain('secret')
  }
})
