import { promisify } from 'node:util'
import { fields, type Route } from '@business-day/shared'
import type { Request, Response } from 'express'
import multer, { MulterError } from 'multer'
import type { z } from 'zod'
import { invalid, invalidFields, notFound, tooLarge } from '../core/errors'

const MOST_FAULTS_NAMED = 10
const DEEPEST = 20

/** PostgreSQL can't store a NUL, so none gets past the door. */
function refuseNul(value: unknown, path = '', depth = 0): void {
  if (depth > DEEPEST) throw invalid('body', 'It is nested too deeply.')
  if (typeof value === 'string') {
    if (value.includes('\0')) throw invalid(path, 'Remove the NUL character.')
  } else if (typeof value === 'object' && value !== null) {
    for (const [key, inner] of Object.entries(value))
      refuseNul(inner, path ? `${path}.${key}` : key, depth + 1)
  }
}

/** Parses outside input, or answers 400 naming each field at fault. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const parsed = schema.safeParse(value ?? {})
  if (!parsed.success) {
    const faults: Record<string, string> = {}
    for (const issue of parsed.error.issues.slice(0, MOST_FAULTS_NAMED))
      faults[issue.path.join('.') || 'body'] ??= issue.message
    throw invalidFields(faults)
  }
  refuseNul(parsed.data)
  return parsed.data
}

function parseParams(route: Route, params: Request['params']) {
  if (route.params) return parseInput(route.params, params)
  return Object.fromEntries(
    Object.entries(params).map(([name, value]) => {
      const id = fields.id.safeParse(value)
      if (!id.success) throw notFound('item')
      return [name, id.data]
    }),
  )
}

async function readUpload(
  { field, maxFiles, maxBytes }: NonNullable<Route['upload']>,
  request: Request,
  response: Response,
) {
  const receive = multer({ limits: { fileSize: maxBytes, files: maxFiles, fields: 20 } }).array(
    field,
  )
  try {
    await promisify(receive)(request, response)
  } catch (error) {
    const code = error instanceof MulterError ? error.code : undefined
    if (code === 'LIMIT_FILE_SIZE')
      throw tooLarge(`A file can be ${maxBytes / 2 ** 20} MB at most.`)
    if (code === 'LIMIT_FILE_COUNT') throw invalid(field, `Send ${maxFiles} at most.`)
    throw invalid(
      field,
      `The upload couldn’t be read. Send it as multipart form data under “${field}”.`,
    )
  }
  return Array.isArray(request.files) ? request.files : []
}

export async function readInput(route: Route, request: Request, response: Response) {
  const params = parseParams(route, request.params)
  const files = route.upload ? await readUpload(route.upload, request, response) : []
  const query: unknown = route.query && parseInput(route.query, request.query)
  const body: unknown = route.body && parseInput(route.body, request.body)
  return { params, query, body, files }
}
