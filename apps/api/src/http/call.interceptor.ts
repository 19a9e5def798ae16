import type { Route } from '@business-day/shared'
import {
  Injectable,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common'
import type { Request } from 'express'
import { from, lastValueFrom, type Observable } from 'rxjs'
import { Events } from '../core/events'
import { routeOf, type CallResponse } from './handle'
import { Idempotency } from './idempotency'
import { readInput } from './input'
import { replyJson } from './reply-json'

/** Checks a call's input, runs a write once in a transaction, and builds the reply from its schema. */
@Injectable()
export class CallInterceptor implements NestInterceptor {
  constructor(
    private readonly idempotency: Idempotency,
    private readonly events: Events,
  ) {}

  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    const route = routeOf(context.getHandler())
    const http = context.switchToHttp()
    return route
      ? from(this.run(route, http.getRequest(), http.getResponse(), next))
      : next.handle()
  }

  private async run(route: Route, request: Request, response: CallResponse, next: CallHandler) {
    const call = {
      ...response.locals.caller,
      ...(await readInput(route, request, response)),
      request,
      response,
    }
    response.locals.call = call
    const { reply: schema } = route
    const handle = (): Promise<unknown> => lastValueFrom(next.handle())
    if (route.method === 'GET') {
      const result = await handle()
      if (schema === 'file') return result
      const json = replyJson(schema, result)
      response.type('json')
      return json
    }

    const answer = async () => (schema === 'file' ? handle() : schema.parse(await handle()))
    const reply = await (route.ownTransactions ? answer() : this.idempotency.once(call, answer))
    if (call.actor) await this.events.emit('businessChanged', { businessId: call.actor.businessId })
    return reply
  }
}
