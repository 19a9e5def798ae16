import fc from 'fast-check'
import { z } from 'zod'

/** What people and broken clients send in place of a good value. */
const nonsense = fc.constantFrom(
  ...[
    null,
    undefined,
    true,
    [],
    {},
    [[]],
    [null],
    { toString: 1 },
    JSON.parse('{"__proto__":{"role":"owner"}}'),
  ],
  ...[0, -1, 1.5, 2 ** 31, 2 ** 53, 1e308],
  ...[
    '',
    ' ',
    'a\0b',
    '\ud800',
    '%',
    '\\',
    "'; drop table users; --",
    '<script>',
    'x'.repeat(5000),
    '-1',
    'constructor',
  ],
  ...[
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59Z',
    '2027-02-30',
    '2027-03-28T01:30',
    '2027-01-06T18:00:00+23:59',
  ],
)

const wordsFor = {
  timeZone: ['Europe/London', 'Asia/Kolkata'],
  currency: ['GBP', 'JPY'],
  country: ['GB'],
  email: ['ana@example.com'],
  phone: ['07400 123456'],
  brandColor: ['#17495C'],
}

function good(schema, name, ids, spoil) {
  const within = (inner, innerName = name) => spoil(good(inner, innerName, ids, spoil))
  const choices = schema.anyOf ?? schema.oneOf
  if (choices) return fc.oneof(...choices.map((choice) => good(choice, name, ids, spoil)))
  if (schema.enum || 'const' in schema) return fc.constantFrom(...(schema.enum ?? [schema.const]))
  if (/^(uuid|guid)$/.test(schema.format)) return ids(name)
  if (schema.format === 'date') return fc.constantFrom('2027-01-06', '2027-01-08', '2027-01-20')
  if (/^(start|end|at)$/.test(name))
    return fc.constantFrom('2027-01-06T17:50:00Z', '2027-01-08T05:00', '2027-01-08T06:00')
  switch (schema.type) {
    case 'object': {
      const properties = Object.entries(schema.properties ?? {}).map(([key, inner]) => [
        key,
        within(inner, key),
      ])
      return fc.record(Object.fromEntries(properties), {
        requiredKeys: schema.required ?? [],
        noNullPrototype: true,
      })
    }
    case 'array':
      return fc.array(within(schema.items ?? {}), { maxLength: 3 })
    case 'integer':
    case 'number':
      return fc.constantFrom(schema.minimum ?? 0, schema.maximum ?? 1, 10, 60, 2000)
    case 'boolean':
      return fc.boolean()
    case 'string':
      return fc.constantFrom(...(wordsFor[name] ?? ['Ana', 'Yin, 1h15, £12']))
    default:
      return nonsense
  }
}

/** Values for a schema: mostly right, so that they reach the rules, with a part spoiled now and then. */
export function inputsFor(schema, ids) {
  if (!schema) return fc.constant(undefined)
  const spoil = (arbitrary) =>
    fc.oneof({ arbitrary, weight: 5 }, { arbitrary: nonsense, weight: 1 })
  return good(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }), '', ids, spoil)
}
