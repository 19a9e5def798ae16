import { fields, roleNames, scopeOf } from '@business-day/shared'
import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common'
import type { Request } from 'express'
import { bearerToken, Tokens } from '../auth/tokens'
import { ApiError, forbidden, invalid } from '../core/errors'
import { isPublicPages, routeOf, type CallResponse } from './handle'

/** Checks token, membership and role on every call. A handler that declares no access is denied. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(private readonly tokens: Tokens) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const route = routeOf(context.getHandler())
    if (!route) return isPublicPages(context.getClass())
    if (route.access === 'public') return true

    const http = context.switchToHttp()
    const request = http.getRequest<Request>()
    const businessId =
      route.access === 'user' ? undefined : fields.id.safeParse(request.get('x-business-id')).data
    const holder = await this.tokens.holderOf(bearerToken(request), businessId)
    if (!holder) throw new ApiError(401, 'signedOut', 'Sign in to continue.')

    const { locals } = http.getResponse<CallResponse>()
    const { userId, role, business } = holder
    locals.caller = { userId }
    if (route.access === 'user') return true

    if (!businessId) throw invalid('X-Business-Id', 'Send the id of a business you work at.')
    if (!role || !business)
      throw new ApiError(403, 'notMember', 'You no longer have access to this business.')
    const scope = scopeOf(role, route.access)
    if (!scope) throw forbidden(`Your role (${roleNames[role]}) can’t do this. Ask the owner.`)
    locals.caller.actor = { ...business, userId, role, scope }
    return true
  }
}
