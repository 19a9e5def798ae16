import { randomUUID } from 'node:crypto'

/** The API in this process, or a real one. */
export interface Server {
  url: string
  codeFor(email: string): Promise<string> | string
  now(): number
}

interface Identity {
  token?: string
  businessId?: string
  email?: string
  userId?: string
}

type Headers = Record<string, string>
type WithId = { id: string }

export type Caller = ReturnType<typeof caller>

/**
 * One person's calls to a running API. `get`, `post` and the like give the reply's body and throw
 * on a refusal; `send` gives `{ status, body, headers }` whatever happens.
 */
export function caller(url: string, { token, businessId, ...rest }: Identity = {}) {
  async function send(method: string, path: string, body?: unknown, headers: Headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData)
    const response = await fetch(`${url}/api${path}`, {
      method,
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...(businessId && { 'x-business-id': businessId }),
        ...headers,
      },
    })
    const gotJson = response.headers.get('content-type')?.includes('json')
    const reply = gotJson ? await response.json() : Buffer.from(await response.arrayBuffer())
    return { status: response.status, body: reply, headers: response.headers }
  }
  const succeed = (method: string) => async (path: string, body?: unknown, headers?: Headers) => {
    const reply = await send(method, path, body, headers)
    if (reply.status >= 400)
      throw new Error(`${method} ${path} gave ${reply.status} ${JSON.stringify(reply.body)}`)
    return reply.body
  }
  return {
    ...rest,
    token,
    businessId,
    send,
    get: succeed('GET'),
    post: succeed('POST'),
    put: succeed('PUT'),
    patch: succeed('PATCH'),
    delete: succeed('DELETE'),
    at: (otherBusinessId: string) => caller(url, { ...rest, token, businessId: otherBusinessId }),
  }
}

export const newEmail = () => `${randomUUID()}@example.com`

export async function signIn(server: Server, email = newEmail(), displayName = 'Sam Staff') {
  const nobody = caller(server.url)
  await nobody.post('/auth/start', { email })
  const { token, user } = await nobody.post('/auth/verify', {
    email,
    code: await server.codeFor(email),
  })
  const me = caller(server.url, { token, email, userId: user.id })
  if (!user.displayName) await me.patch('/me', { displayName })
  return me
}

/** A new business with an owner and one activity, and short ways to fill it through the API. */
export async function openStudio(server: Server, details = {}) {
  const founder = await signIn(server, newEmail(), 'Olive Owner')
  const business = await founder.post('/businesses', {
    name: 'Test Studio',
    timeZone: 'Europe/London',
    currency: 'GBP',
    ...details,
  })
  const owner = founder.at(business.id)
  const [location] = (await owner.get('/locations')).items
  const activity = await owner.post('/activities', {
    name: 'Vinyasa Flow',
    durationMin: 60,
    priceMinor: 1400,
  })

  const addCustomer = (name = 'Ana Díaz', more = {}) => owner.post('/customers', { name, ...more })
  return {
    business,
    owner,
    location,
    activity,
    addCustomer,
    async hire(role: string, displayName = `Sam ${role}`) {
      const person = await signIn(server, newEmail(), displayName)
      await person.post('/invites/accept', await owner.post('/invites', { role }))
      return person.at(business.id)
    },
    /** By default it starts in five minutes, so check-in is open. */
    addSession: ({
      inMinutes = 5,
      ...more
    }: { inMinutes?: number; [field: string]: unknown } = {}) =>
      owner.post('/sessions', {
        activityId: activity.id,
        locationId: location.id,
        start: new Date(server.now() + inMinutes * 60_000).toISOString(),
        durationMin: 60,
        capacity: 10,
        ...more,
      }),
    /** Books a customer, or a new one of that name. */
    async book(session: WithId, who: string | WithId = 'Ana Díaz', more = {}) {
      const customer = typeof who === 'string' ? await addCustomer(who) : who
      return owner.post('/bookings', { sessionId: session.id, customerId: customer.id, ...more })
    },
    /** Sells a five-credit pack, or the product described. */
    async sell(
      customer: WithId,
      product: { kind: string; [field: string]: unknown } = { kind: 'pack', credits: 5 },
    ) {
      const { id } = await owner.post('/products', {
        name: `Test ${product.kind}`,
        priceMinor: 5000,
        ...product,
      })
      return owner.post('/entitlements', { customerId: customer.id, productId: id })
    },
  }
}
