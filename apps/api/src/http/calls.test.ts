import { expect, test } from 'vitest'
import { useApi } from '../../test/api'

const api = useApi()
const yoga = { name: 'Secret Yoga', durationMin: 60, priceMinor: 0 }

async function sendRaw(owner, body) {
  const response = await fetch(`${api.url}/api/activities`, {
    method: 'POST',
    body,
    headers: {
      authorization: `Bearer ${owner.token}`,
      'x-business-id': owner.businessId,
      'content-type': 'application/json',
    },
  })
  return { status: response.status, ...(await response.json()) }
}

test.each([
  ['durationMin', { durationMin: '60' }],
  ['priceMinor', { priceMinor: 1e21 }],
  ['name', { name: '   ' }],
  ['name', { name: 'a\0b' }],
])('bad input gets a 400 that names %s: %j', async (field, fault) => {
  const { owner } = await api.openStudio()
  const { status, body } = await owner.send('POST', '/activities', { ...yoga, ...fault })
  expect(status).toBe(400)
  expect(body.message).toMatch(new RegExp(`^${field}: `))
  expect(Object.keys(body.details.fields)).toEqual([field])
})

test('a body that isn’t JSON, or is over 1 MB, is refused in words', async () => {
  const { owner } = await api.openStudio()
  expect(await sendRaw(owner, '{"name":')).toMatchObject({
    status: 400,
    message: expect.stringMatching(/JSON/),
  })
  const huge = JSON.stringify({ ...yoga, description: 'x'.repeat(2 ** 20) })
  expect(await sendRaw(owner, huge)).toMatchObject({
    status: 413,
    message: expect.stringMatching(/1 MB/),
  })
})

test('retries with one Idempotency-Key write once and get one answer, which no table shows', async () => {
  const { owner } = await api.openStudio()
  const key = { 'idempotency-key': crypto.randomUUID() }
  const replies = await Promise.all(
    Array.from({ length: 5 }, () => owner.post('/activities', yoga, key)),
  )
  expect(new Set(replies.map(({ id }) => id)).size).toBe(1)
  expect(
    (await owner.get('/activities')).items.filter(({ name }) => name === yoga.name),
  ).toHaveLength(1)
  expect(JSON.stringify(await api.sql('table idempotency_keys'))).not.toContain('Secret')
  expect((await owner.send('POST', '/activities', { ...yoga, name: 'Other' }, key)).body.code).toBe(
    'keyReused',
  )
})

test('the log holds a call’s route, never its address, token or body', async () => {
  const { owner, addCustomer } = await api.openStudio()
  await addCustomer('Zelda Private')
  await owner.get('/customers?q=Zelda')
  await owner.get('/me')
  expect(api.logLines.map((line) => JSON.parse(line).route)).toContain('/api/customers')
  expect(api.logLines.join()).not.toMatch(new RegExp(`Zelda|${owner.token}`))
})

test('OpenAPI describes a route from its shared schemas', async () => {
  const { paths } = await api.nobody().get('/openapi.json')
  const { requestBody, responses } = paths['/activities'].post
  expect(requestBody.content['application/json'].schema.required).toEqual([
    'name',
    'durationMin',
    'priceMinor',
  ])
  expect(responses[201].content['application/json'].schema.properties).toHaveProperty('id')
})
