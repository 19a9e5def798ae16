import { MINUTE } from '@business-day/shared'
import { expect, test } from 'vitest'
import { useApi } from '../../test/api'
import { softwarePasskey } from '../../test/authenticator'
import { Settings } from '../core/settings'

const fingerprint = Array(32).fill('FB').join(':')
const site = 'http://localhost:3001'
const api = useApi({
  APP_ID: 'com.example.day',
  APPLE_TEAM_ID: 'ABCDE12345',
  ANDROID_CERT_SHA256: fingerprint,
})

async function personWithPasskey() {
  const person = await api.signIn()
  const key = softwarePasskey(site)
  const credential = key.create(await person.post('/passkeys/options'))
  return { person, key, saved: await person.post('/passkeys', { name: 'Phone', credential }) }
}
const challenge = () => api.nobody().post('/auth/passkey-options')
const verify = (passkey, email) => api.nobody().send('POST', '/auth/verify', { passkey, email })

test('a passkey signs its owner in, until it is removed', async () => {
  const { person, key, saved } = await personWithPasskey()
  const { body } = await verify(key.get(await challenge()))
  const again = await api.nobody().get('/me', undefined, { authorization: `Bearer ${body.token}` })
  expect(again.user.email).toBe(person.email)
  expect((await person.get('/passkeys')).items).toMatchObject([
    { name: 'Phone', lastUsedAt: '2027-01-06T17:55:00.000Z' },
  ])

  const stranger = await api.signIn()
  expect((await stranger.get('/passkeys')).items).toEqual([])
  expect((await stranger.send('DELETE', `/passkeys/${saved.id}`)).status).toBe(404)
  await person.delete(`/passkeys/${saved.id}`)
  expect((await verify(key.get(await challenge()))).body.message).toMatch(/Use a code instead/)
})

test('a challenge works once, even if it is answered twice at once, and for five minutes', async () => {
  const { key } = await personWithPasskey()
  const assertion = key.get(await challenge())
  const replies = await Promise.all([verify(assertion), verify(assertion)])
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 400])

  const late = key.get(await challenge())
  api.clock.advance(5 * MINUTE)
  expect((await verify(late)).status).toBe(400)
})

test('another site, a locked device, another key or another address signs nobody in', async () => {
  const { person, key } = await personWithPasskey()
  const otherKey = {
    ...softwarePasskey(site).get(await challenge()),
    id: key.get(await challenge()).id,
  }
  const replies = [
    await verify(key.get(await challenge(), { from: 'https://elsewhere.example' })),
    await verify(key.get(await challenge(), { unlocked: false })),
    await verify(otherKey),
    await verify(key.get(await challenge()), 'someone@example.com'),
  ]
  expect(replies.map(({ body }) => body.code)).toEqual(Array(4).fill('passkeyRefused'))
  expect((await verify(key.get(await challenge()), person.email)).status).toBe(200)
})

test('a challenge adds a passkey only for the user who asked for it, and a passkey has one owner', async () => {
  const { person, key } = await personWithPasskey()
  const other = await api.signIn()
  const add = (credential) => other.send('POST', '/passkeys', { name: 'Laptop', credential })
  const theirs = await person.post('/passkeys/options')
  expect(theirs.excludeCredentials).toHaveLength(1)
  expect((await add(softwarePasskey(site).create(theirs))).status).toBe(400)
  expect((await add(key.create(await other.post('/passkeys/options')))).body.code).toBe(
    'passkeyKnown',
  )
})

test('with neither a code nor a passkey, the missing fields are named', async () => {
  expect(Object.keys((await verify()).body.details.fields)).toEqual(['email', 'code'])
})

test('the phone builds in the settings are published, and their passkeys are accepted', async () => {
  const file = async (name) => (await fetch(`${api.url}/.well-known/${name}`)).json()
  expect(await file('apple-app-site-association')).toEqual({
    webcredentials: { apps: ['ABCDE12345.com.example.day'] },
  })
  expect(await file('assetlinks.json')).toMatchObject([
    { target: { package_name: 'com.example.day', sha256_cert_fingerprints: [fingerprint] } },
  ])

  const { key } = await personWithPasskey()
  const statusFrom = async (from) => (await verify(key.get(await challenge(), { from }))).status
  expect(await statusFrom('https://localhost')).toBe(200)
  expect(await statusFrom(`android:apk-key-hash:${'-_v7'.repeat(10)}-_s`)).toBe(200)
  expect(await statusFrom(`android:apk-key-hash:${'A'.repeat(43)}`)).toBe(400)
})

test('a mistyped phone setting stops the server from starting, and is named', () => {
  expect(() => new Settings({ APP_ID: 'com.example.day', ANDROID_CERT_SHA256: 'FB:FB' })).toThrow(
    /ANDROID_CERT_SHA256/,
  )
  expect(() => new Settings({ APPLE_TEAM_ID: 'ABCDE12345' })).toThrow(/APP_ID is needed/)
})
