import type { ErrorBody } from '@business-day/shared'

/** A call that did not succeed. Its message is fit to show. */
export class RequestError extends Error {
  readonly code: string
  readonly details: unknown
  /** Messages by field name, for a form to show beside its fields. */
  readonly fields?: Record<string, string>
  /** The server said no, so the same call again would get the same answer. */
  readonly refused: boolean

  /** `status` is absent when our server gave no answer. */
  constructor(
    { code, message, details }: ErrorBody,
    readonly status?: number,
  ) {
    super(message)
    this.code = code
    this.details = details
    this.fields = (details as Pick<RequestError, 'fields'> | undefined)?.fields
    this.refused = status !== undefined && status < 500 && status !== 429
  }
}
