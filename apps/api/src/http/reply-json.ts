import { sessionSummary } from '@business-day/shared'
import { z } from 'zod'

type Writer = (value: never) => string

const whole = (schema: z.core.$ZodType) => (value: unknown) =>
  JSON.stringify(z.parse(schema, value))

const writeSummary = whole(sessionSummary)
const summaryTexts = new WeakMap<object, string>()

/** Summaries are frozen, and most are the same objects from one reply to the next. */
function summaryOnce(summary: object): string {
  const text = summaryTexts.get(summary) ?? writeSummary(summary)
  if (Object.isFrozen(summary)) summaryTexts.set(summary, text)
  return text
}

/** For a schema with session summaries in it, a writer that puts the reply together around them. */
function inParts(schema: z.core.$ZodType): Writer | undefined {
  if (schema === sessionSummary) return summaryOnce
  if (schema instanceof z.ZodArray) {
    const item = inParts(schema.element)
    return item && ((items: never[]) => `[${items.map(item).join()}]`)
  }
  if (!(schema instanceof z.ZodObject)) return undefined
  const fields = Object.entries<z.core.$ZodType>(schema.shape)
  if (!fields.some(([, field]) => inParts(field))) return undefined
  const writers = fields.map(([name, field]) => [name, inParts(field) ?? whole(field)] as const)
  return (object: Record<string, never>) => {
    const members = writers.flatMap(([name, write]) => {
      const text = write(object[name] as never) as string | undefined
      return text === undefined ? [] : `"${name}":${text}`
    })
    return `{${members.join()}}`
  }
}

const writers = new WeakMap<z.ZodType, Writer>()

/** What `JSON.stringify(schema.parse(value))` gives. For a list of sessions, it is far quicker. */
export function replyJson(schema: z.ZodType, value: unknown): string {
  const write = writers.get(schema) ?? inParts(schema) ?? whole(schema)
  writers.set(schema, write)
  return write(value as never)
}
