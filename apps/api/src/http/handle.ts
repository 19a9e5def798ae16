import type { Params, Reply, Role, Route, Scope } from '@business-day/shared'
import {
  createParamDecorator,
  HttpCode,
  RequestMapping,
  RequestMethod,
  SetMetadata,
  type ExecutionContext,
  type StreamableFile,
} from '@nestjs/common'
import type { Request, Response } from 'express'
import type { z } from 'zod'

/** A business, as much of it as most rules need. */
export interface Tenant {
  businessId: string
  timeZone: string
  currency: string
  country: string | null
}

/** A member of staff acting in one business. */
export interface Actor extends Tenant {
  userId: string
  role: Role
  /** How far the route's permission reaches for this role. Handlers apply `own`. */
  scope: Scope
}

type CallerOf<R extends Route> = R['access'] extends 'public'
  ? unknown
  : R['access'] extends 'user'
    ? { userId: string }
    : { userId: string; actor: Actor }

/** What a handler receives: checked input, and a caller who has passed the guard. */
export type Call<R extends Route> = CallerOf<R> & {
  params: Params<R>
  query: R['query'] extends z.ZodType ? z.output<R['query']> : undefined
  body: R['body'] extends z.ZodType ? z.output<R['body']> : undefined
  files: Express.Multer.File[]
  request: Request
  response: Response
}

export interface Caller {
  userId?: string
  actor?: Actor
}

/** The guard leaves the caller here, and the interceptor the whole call. */
export type CallResponse = Response<unknown, { caller?: Caller; call?: unknown }>

type Answer<R extends Route> = R['reply'] extends 'file' ? StreamableFile : Reply<R>

const ROUTE = Symbol('route')
const PAGE = Symbol('page')

const TheCall = createParamDecorator(
  (_: unknown, context: ExecutionContext) =>
    context.switchToHttp().getResponse<CallResponse>().locals.call,
)

export const statusOf = (route: Route) => route.status ?? (route.method === 'POST' ? 201 : 200)

/** Binds a controller method to a route of the shared contract, and holds it to the route's types. */
export function Handle<R extends Route>(route: R) {
  return <Method extends (call: Call<R>) => Promise<Answer<R>> | Answer<R>>(
    target: object,
    key: string,
    descriptor: TypedPropertyDescriptor<Method>,
  ) => {
    TheCall()(target, key, 0)
    RequestMapping({ path: `/api${route.path}`, method: RequestMethod[route.method] })(
      target,
      key,
      descriptor,
    )
    HttpCode(statusOf(route))(target, key, descriptor)
    SetMetadata(ROUTE, route)(target, key, descriptor)
  }
}

/** Marks a controller outside `/api` that anyone may open, such as the customer's pages. */
export const PublicPages = () => SetMetadata(PAGE, true)

export const routeOf = (handler: object) => Reflect.getMetadata(ROUTE, handler) as Route | undefined

export const isPublicPages = (controller: object) => Reflect.hasMetadata(PAGE, controller)

/** The reply of a write that leaves nothing to show. */
export const ok = { ok: true } as const
