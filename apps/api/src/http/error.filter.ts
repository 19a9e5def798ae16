import { limits, type ErrorBody } from '@business-day/shared'
import { Catch, HttpException, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common'
import type { Response } from 'express'
import { ApiError, forbidden, invalid, notFound, tooLarge } from '../core/errors'
import { Log } from '../core/log'

const FOREIGN_KEY_VIOLATION = '23503'

/** What the user is told about a thrown value, or nothing if it is our fault. */
export function explain(thrown: unknown): ApiError | undefined {
  if (thrown instanceof ApiError) return thrown
  // Express and its body parser put a status on their errors, and Drizzle wraps the driver's.
  const error = Object(thrown) as { status?: number; cause?: { code?: string } }
  if (error.cause?.code === FOREIGN_KEY_VIOLATION) return notFound('item')
  const status = thrown instanceof HttpException ? thrown.getStatus() : (error.status ?? 500)
  if (status === 403) return forbidden('This isn’t allowed.')
  if (status === 404) return notFound('address')
  if (status === 413) return tooLarge(`A request can be ${limits.jsonBytes / 2 ** 20} MB at most.`)
  if (status < 500)
    return invalid('request', 'Send a well-formed address, and a body in UTF-8 JSON.')
  return undefined
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  constructor(private readonly log: Log) {}

  catch(thrown: unknown, host: ArgumentsHost): void {
    const known = explain(thrown)
    if (!known) this.log.error('request failed', thrown)
    const { status, code, message, details } =
      known ?? new ApiError(500, 'serverFault', 'Something went wrong on our side. Try again.')
    const response = host.switchToHttp().getResponse<Response>()
    if (response.headersSent) response.destroy()
    else response.status(status).json({ code, message, details } satisfies ErrorBody)
  }
}
