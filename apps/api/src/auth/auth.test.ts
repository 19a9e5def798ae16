import { DAY, MINUTE } from '@business-day/shared'
import { expect, test } from 'vitest'
import { useApi } from '../../test/api'
import { newEmail } from '../../test/callers'

const api = useApi()

async function askForCode(email = newEmail()) {
  const reply = await api.nobody().post('/auth/start', { email })
  const code = api.codeFor(email)
  const verify = (typed = code) => api.nobody().send('POST', '/auth/verify', { email, code: typed })
  return { email, reply, code, verify, wrong: code === '000000' ? '111111' : '000000' }
}

test('the code leads the mail’s subject, and is in no reply, log line or table', async () => {
  const { email, reply, code, verify } = await askForCode()
  expect(api.mail.to(email)[0].subject).toMatch(new RegExp(`^${code} `))
  expect(reply).toEqual({ ok: true })
  expect(JSON.stringify(await api.sql('table one_time_codes'))).not.toContain(`"${code}"`)
  const { token } = (await verify()).body
  expect(JSON.stringify([api.logLines, await api.sql('table tokens')])).not.toContain(token)
  expect(api.logLines.join()).not.toContain(email)
})

test('a code works once, however the address and code are typed', async () => {
  const { email, code, verify } = await askForCode()
  const typed = { email: ` ${email.toUpperCase()} `, code: `${code.slice(0, 3)} ${code.slice(3)}` }
  expect((await api.nobody().post('/auth/verify', typed)).user.email).toBe(email)
  expect((await verify()).status).toBe(400)
})

test('a code ends after 10 minutes', async () => {
  const { verify } = await askForCode()
  api.clock.advance(10 * MINUTE)
  expect((await verify()).body.message).toMatch(/expired/)
})

test('five wrong tries lock an address for 15 minutes, and a resend doesn’t lift that', async () => {
  const { email, verify, wrong } = await askForCode()
  const tries = await Promise.all(Array.from({ length: 8 }, () => verify(wrong)))
  expect(tries.filter(({ status }) => status === 400)).toHaveLength(5)
  expect((await (await askForCode(email)).verify()).status).toBe(429)
  api.clock.advance(15 * MINUTE)
  expect((await (await askForCode(email)).verify()).status).toBe(200)
})

test('a token ends at sign-out or after 30 idle days, and use keeps it alive', async () => {
  const [idle, busy, leaver] = [await api.signIn(), await api.signIn(), await api.signIn()]
  await leaver.post('/auth/sign-out')
  expect((await leaver.send('GET', '/me')).status).toBe(401)
  api.clock.advance(20 * DAY)
  await busy.get('/me')
  api.clock.advance(10 * DAY)
  expect((await busy.send('GET', '/me')).status).toBe(200)
  expect((await idle.send('GET', '/me')).status).toBe(401)
})

test('with the mail server down, the user is told that no code is coming', async () => {
  api.mail.down = true
  expect((await api.nobody().send('POST', '/auth/start', { email: newEmail() })).body.code).toBe(
    'mailDown',
  )
})
