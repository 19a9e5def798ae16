/** An answer other than success. Its message is shown to the user as it is. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details?: unknown,
  ) {
    super(message)
  }
}

export const invalidFields = (fields: Record<string, string>) =>
  new ApiError(
    400,
    'invalid',
    Object.entries(fields)
      .map(([field, message]) => `${field}: ${message}`)
      .join(' '),
    { fields },
  )

export const invalid = (field: string, message: string) => invalidFields({ [field]: message })

export const forbidden = (message: string) => new ApiError(403, 'notAllowed', message)

export const notFound = (thing: string) =>
  new ApiError(404, 'notFound', `That ${thing} wasn’t found.`)

/** A business rule said no. */
export const refused = (code: string, message: string, details?: unknown) =>
  new ApiError(409, code, message, details)

export const tooLarge = (message: string) => new ApiError(413, 'tooLarge', message)

/** The first row, or a 404 that names the thing. */
export function found<Row>(rows: Row[], thing: string): Row {
  if (rows[0] === undefined) throw notFound(thing)
  return rows[0]
}
