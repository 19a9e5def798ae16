import {
  errorBody,
  pathOf,
  type CallOptions,
  type Client,
  type Reply,
  type Route,
  type Upload,
} from '@business-day/shared'
import { AxiosError, type AxiosInstance, type AxiosResponse } from 'axios'
import { RequestError } from './RequestError'

export const SLOW_CALL_MS = 15_000

export interface ClientHooks {
  identity(): { token?: string; businessId?: string }
  /** Our server gave a valid answer, stamped with its clock, to a call that took `tookMs`. */
  answered(serverTime: number, tookMs: number): void
  unreachable(): void
  /** The server no longer accepts this token. */
  tokenEnded(token: string): void
  membershipEnded(): void
}

interface Parts {
  params?: Record<string, string>
  query?: object
  body?: object
  files?: Upload[]
}

const noAnswer = {
  code: 'offline',
  message: 'Can’t reach the server. Check your connection, then try again.',
}
const tooSlow = { code: 'timeout', message: 'The server is taking too long. Try again.' }

function formOf(field: string, { body = {}, files = [] }: Parts): FormData {
  const form = new FormData()
  for (const [name, value] of Object.entries(body)) {
    if (value != null) form.append(name, typeof value === 'string' ? value : JSON.stringify(value))
  }
  // Axios sends through XMLHttpRequest, which on a phone reads a `{ uri }` part from its file.
  for (const file of files) form.append(field, file as unknown as Blob)
  return form
}

/** The reply or our server's error. Anything else, such as a Wi-Fi portal's page, is neither. */
function read(
  route: Route,
  { status, data, headers }: AxiosResponse<unknown>,
): { reply: unknown } | RequestError | undefined {
  if (status < 300) {
    if (route.reply === 'file') return headers['x-server-time'] ? { reply: data } : undefined
    const parsed = route.reply.safeParse(data)
    return parsed.success ? { reply: parsed.data } : undefined
  }
  const isJsonBytes = route.reply === 'file' && String(headers['content-type']).includes('json')
  const error = errorBody.safeParse(
    isJsonBytes ? JSON.parse(new TextDecoder().decode(data as ArrayBuffer)) : data,
  )
  return error.success ? new RequestError(error.data, status) : undefined
}

export function createClient(http: AxiosInstance, hooks: ClientHooks): Client {
  async function call<R extends Route>(
    route: R,
    input: unknown,
    options: CallOptions = {},
  ): Promise<Reply<R>> {
    const parts = input as Parts
    const identity = hooks.identity()
    const token = options.token ?? identity.token
    const sentAt = Date.now()
    const response = await http
      .request<unknown>({
        method: route.method,
        url: pathOf(route, parts.params),
        params: parts.query,
        data: route.upload ? formOf(route.upload.field, parts) : parts.body,
        responseType: route.reply === 'file' ? 'arraybuffer' : undefined,
        timeout: options.timeoutMs ?? SLOW_CALL_MS,
        validateStatus: null,
        headers: {
          Authorization: token && `Bearer ${token}`,
          'X-Business-Id': options.businessId ?? identity.businessId,
          'Idempotency-Key': options.idempotencyKey,
          ...(route.upload && { 'Content-Type': 'multipart/form-data' }),
        },
      })
      .catch((error: AxiosError) => {
        hooks.unreachable()
        throw new RequestError(error.code === AxiosError.ECONNABORTED ? tooSlow : noAnswer)
      })

    const outcome = read(route, response)
    if (!outcome) {
      hooks.unreachable()
      throw new RequestError(noAnswer)
    }
    hooks.answered(Number(response.headers['x-server-time']), Date.now() - sentAt)
    if (!(outcome instanceof RequestError)) return outcome.reply as Reply<R>
    if (outcome.status === 401 && token) hooks.tokenEnded(token)
    if (outcome.code === 'notMember') hooks.membershipEnded()
    throw outcome
  }
  return { call }
}
