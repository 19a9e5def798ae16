import axios, { AxiosError } from 'axios'

function ask(command, input) {
  const { result, error } = JSON.parse(globalThis.askApi(JSON.stringify({ command, input })))
  if (error) throw new Error(error)
  return result
}

const BOUNDARY = 'stand-in-boundary'
const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms))

const HELD_MS = 10_000
let heldPolls = []

/** A poll that the API held would block the test, so it is held here until the next write. */
const holdPoll = () =>
  new Promise((release) => {
    heldPolls.push(release)
    setTimeout(release, HELD_MS)
  })

/** Does what the phone's network layer does with a form: reads each `{ uri }` part from its file. */
function encodeForm(form) {
  const parts = form
    .getParts()
    .flatMap(({ headers, string, uri }) => [
      `--${BOUNDARY}\r\n`,
      ...Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`),
      '\r\n',
      string ?? standIn.files.get(uri),
      '\r\n',
    ])
  return Buffer.concat([...parts, `--${BOUNDARY}--\r\n`].map((part) => Buffer.from(part))).toString(
    'base64',
  )
}

/**
 * The server that screen tests talk to: the real API, in memory, holding the demo studios at
 * 17:55 on 6 January 2027. A fault applies to calls that match, such as `/POST \/checkins/`.
 */
export const standIn = {
  faults: [],
  /** Every call the app made, as `METHOD /path`. */
  calls: [],
  /** The bytes behind each file address that a test hands to the app. */
  files: new Map(),
  /** How far the phone's clock is ahead of the server's. */
  phoneAheadMs: 0,

  reset() {
    Object.assign(this, { faults: [], calls: [], files: new Map(), phoneAheadMs: 0 })
    heldPolls = []
    return ask('reset')
  },
  delay: (ms, match = /./) => standIn.faults.push({ match, delayMs: ms }),
  fail: (match = /./) => standIn.faults.push({ match, fail: true }),
  /** The server does the work, and its reply never arrives. */
  loseReply: (match = /./) => standIn.faults.push({ match, loseReply: true }),
  answer: (status, text, match = /./) =>
    standIn.faults.push({ match, reply: { status, text, headers: {} } }),
  refuse: (status, message, match) =>
    standIn.answer(status, JSON.stringify({ code: 'refused', message }), match),
  heal: () => (standIn.faults = []),

  mail: () => ask('mail'),
  sql: (text, values) => ask('sql', { text, values }),
  request(request) {
    if (request.method !== 'GET') for (const release of heldPolls.splice(0)) setTimeout(release)
    return ask('request', { ...request, now: Date.now() - standIn.phoneAheadMs })
  },

  /** Signs a demo user in on another phone, which no fault reaches. Calls throw on a refusal. */
  colleague(login, businessName = 'Riverside Studio') {
    const email = `${login}@example.com`
    const headers = {}
    const call = (method) => (path, payload) => {
      const { status, text } = standIn.request({ method, url: `/api${path}`, payload, headers })
      if (status >= 400) throw new Error(`${method} ${path} gave ${status} ${text}`)
      return JSON.parse(text)
    }
    const [get, post] = [call('GET'), call('POST')]
    post('/auth/start', { email })
    const { token } = post('/auth/verify', {
      email,
      code: standIn.mail().findLast((mail) => mail.to === email).code,
    })
    headers.authorization = `Bearer ${token}`
    const me = get('/me')
    const businessId = me.memberships.find(({ business }) => business.name === businessName)
      ?.business.id
    if (businessId) headers['x-business-id'] = businessId
    return {
      token,
      me,
      businessId,
      get,
      post,
      put: call('PUT'),
      patch: call('PATCH'),
      delete: call('DELETE'),
    }
  },

  /** An axios adapter, so everything above the wire is the app's own client. */
  async adapter(config) {
    const method = config.method.toUpperCase()
    const call = `${method} ${config.url}`
    standIn.calls.push(call)
    if (call === 'GET /live') {
      config.params = { ...config.params, wait: 0 }
      const url = axios.getUri({ ...config, baseURL: '/api' })
      const { text } = standIn.request({ method, url, headers: config.headers.toJSON() })
      if (!JSON.parse(text).changed) await holdPoll()
    }
    const fault = Object.assign({}, ...standIn.faults.filter(({ match }) => match.test(call)))
    if (fault.delayMs) {
      await pause(Math.min(fault.delayMs, config.timeout))
      if (fault.delayMs >= config.timeout)
        throw new AxiosError('timeout', AxiosError.ECONNABORTED, config)
    }
    const lost = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)
    if (fault.fail) throw lost

    const headers = config.headers.toJSON()
    const isForm = config.data instanceof FormData
    if (isForm) headers['Content-Type'] = `multipart/form-data; boundary=${BOUNDARY}`
    const url = axios.getUri({ ...config, baseURL: '/api' })
    const body = isForm ? { base64: encodeForm(config.data) } : { payload: config.data }
    const reply = fault.reply ?? standIn.request({ method, url, headers, ...body })
    if (fault.loseReply) throw lost
    const data =
      config.responseType === 'arraybuffer'
        ? new Uint8Array(
            reply.base64 ? Buffer.from(reply.base64, 'base64') : Buffer.from(reply.text),
          ).buffer
        : reply.text
    return { status: reply.status, statusText: '', headers: reply.headers, data, config }
  },
}
