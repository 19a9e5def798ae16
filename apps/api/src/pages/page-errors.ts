import { Catch, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common'
import type { Response } from 'express'
import { ApiError } from '../core/errors'
import { Log } from '../core/log'
import { explain } from '../http/error.filter'
import type { Brand } from '../links/brands'
import { messageView, type Link } from './views/layout'

/** A handler leaves what it knows here, so that a refusal keeps the branding and a way back. */
export type PageResponse = Response<string, { brand?: Brand; back?: Link }>

export const deadLink = () =>
  new ApiError(
    404,
    'deadLink',
    'It may be out of date, or cut short when it was copied. Please ask whoever sent it for a new one.',
  )

// The rules word these for staff.
const unavailable = 'This session isn’t taking bookings. Please choose another.'
const forCustomers: Record<string, string> = {
  closure: unavailable,
  timeOff: unavailable,
  checkedIn: 'You’re checked in already, so this booking can’t be cancelled.',
  noShow: 'This session has started, so this booking can’t be cancelled.',
  cannotPay: 'That pack or pass can’t pay for this session. Please choose another way.',
}

function messageOf({ code, message, details }: ApiError): string {
  const { fields } = Object(details) as { fields?: Record<string, string> }
  return forCustomers[code] ?? (fields ? Object.values(fields).join(' ') : message)
}

/** Answers a typing mistake with its form again. Any other failure goes on to the error page. */
export function faultIn(thrown: unknown, response: PageResponse): string {
  if (!(thrown instanceof ApiError) || thrown.code !== 'invalid') throw thrown
  response.status(thrown.status)
  return messageOf(thrown)
}

/** What was typed in a field, to show it again. */
export function typedIn(body: unknown, name: string): string {
  const value = (Object(body) as Record<string, unknown>)[name]
  return typeof value === 'string' ? value.slice(0, 254) : ''
}

@Catch()
export class PageErrors implements ExceptionFilter {
  constructor(private readonly log: Log) {}

  catch(thrown: unknown, host: ArgumentsHost): void {
    const known = explain(thrown)
    if (!known) this.log.error('request failed', thrown)
    const response = host.switchToHttp().getResponse<PageResponse>()
    const { brand, back } = response.locals
    const title = known?.status === 404 ? 'This link doesn’t work' : 'Sorry, we can’t do that'
    const message = known
      ? messageOf(known.code === 'notFound' ? deadLink() : known)
      : 'Something went wrong on our side. Please try again.'
    response.status(known?.status ?? 500).send(messageView(brand, title, { message, link: back }))
  }
}
