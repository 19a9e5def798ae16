import { errorBody, routes, type Route } from '@business-day/shared'
import { z } from 'zod'
import { statusOf } from '../http/handle'

const jsonSchema = (schema: z.ZodType, io: 'input' | 'output') =>
  z.toJSONSchema(schema, { io, unrepresentable: 'any' })
const json = (schema: object) => ({ 'application/json': { schema } })
const binary = { type: 'string', format: 'binary' }
const header = (name: string, required: boolean) => ({
  name,
  in: 'header',
  required,
  schema: { type: 'string' },
})

function parameters(route: Route) {
  const query = route.query && jsonSchema(route.query, 'input')
  return [
    ...[...route.path.matchAll(/:(\w+)/g)].map(([, name]) => ({
      name,
      in: 'path',
      required: true,
      schema: { type: 'string' },
    })),
    ...Object.entries(query?.properties ?? {}).map(([name, schema]) => ({
      name,
      in: 'query',
      required: query?.required?.includes(name) ?? false,
      schema,
    })),
    ...(route.access === 'public' || route.access === 'user'
      ? []
      : [header('X-Business-Id', true)]),
    ...(route.method === 'GET' || route.ownTransactions ? [] : [header('Idempotency-Key', false)]),
  ]
}

function requestBody({ body, upload }: Route) {
  const fields = body && jsonSchema(body, 'input')
  if (!upload) return fields && { content: json(fields) }
  const files = { type: 'array', items: binary, maxItems: upload.maxFiles }
  const schema = {
    ...fields,
    type: 'object',
    properties: { ...fields?.properties, [upload.field]: files },
  }
  return { content: { 'multipart/form-data': { schema } } }
}

export function openApiDocument(publicUrl: string) {
  const paths: Record<string, Record<string, object>> = {}
  for (const [operationId, route] of Object.entries<Route>(routes)) {
    const path = (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})
    path[route.method.toLowerCase()] = {
      operationId,
      summary: route.summary,
      'x-access': route.access,
      security: route.access === 'public' ? [] : [{ token: [] }],
      parameters: parameters(route),
      requestBody: requestBody(route),
      responses: {
        [statusOf(route)]: {
          description: 'Success',
          content:
            route.reply === 'file'
              ? { '*/*': { schema: binary } }
              : json(jsonSchema(route.reply, 'output')),
        },
        default: {
          description: 'A refusal or a fault',
          content: json({ $ref: '#/components/schemas/Error' }),
        },
      },
    }
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Business Day', version: '1' },
    servers: [{ url: `${publicUrl}/api` }],
    paths,
    components: {
      schemas: { Error: jsonSchema(errorBody, 'output') },
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
    },
  }
}
