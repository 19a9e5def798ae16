import type { z } from 'zod'
import type { Permission } from '../permissions'

/** One HTTP call. The API's handlers, its OpenAPI document and the app's client all read this. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'
  /** Under `/api`. Each `:name` is an id, unless `params` says otherwise. */
  path: string
  summary: string
  /** `public` needs nothing, `user` a token, and a permission also needs `X-Business-Id`. */
  access: 'public' | 'user' | Permission
  params?: z.ZodObject
  query?: z.ZodObject
  body?: z.ZodType
  /** Makes the request multipart: files under `field`, and `body` as text fields. */
  upload?: { field: string; maxFiles: number; maxBytes: number }
  /** `file` answers with bytes rather than JSON. */
  reply: z.ZodType | 'file'
  /**
   * A write runs in one transaction and honours `Idempotency-Key`, unless it sets this and sees
   * to both itself.
   */
  ownTransactions?: true
  /** A POST answers 201 unless it sets this; everything else answers 200. */
  status?: 200
}

export const route = <const R extends Route>(definition: R): R => definition

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never

export type Params<R extends Route> = Record<ParamNames<R['path']>, string>
export type Reply<R extends Route> = R['reply'] extends z.ZodType
  ? z.output<R['reply']>
  : ArrayBuffer

/** What a caller sends. */
export type Input<R extends Route> = ([ParamNames<R['path']>] extends [never]
  ? unknown
  : { params: Params<R> }) &
  (R extends { query: z.ZodType } ? { query?: z.input<R['query']> } : unknown) &
  (R extends { body: z.ZodType } ? { body: z.input<R['body']> } : unknown) &
  (R extends { upload: object } ? { files: Upload[] } : unknown)

/** A browser `File`, or on a phone the place of one. */
export type Upload = { uri: string; name: string; type: string } | { name: string; size: number }

export interface CallOptions {
  /** Defaults to the business the user has open. */
  businessId?: string
  /** Defaults to the signed-in user’s. */
  token?: string
  idempotencyKey?: string
  timeoutMs?: number
}

/** The app's one way to the server. */
export interface Client {
  call<R extends Route>(route: R, input: Input<R>, options?: CallOptions): Promise<Reply<R>>
}

export const pathOf = (definition: Route, params: Record<string, string> = {}) =>
  definition.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''))
