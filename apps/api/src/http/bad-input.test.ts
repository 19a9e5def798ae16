import { checkInItem, errorBody, pathOf, routes } from '@business-day/shared'
import fc from 'fast-check'
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest'
import { z } from 'zod'
import { useApi } from '../../test/api'
import { inputsFor } from '../../test/schema-inputs'
import { prepareDemo } from '../demo/demo'
import { demoId } from '../demo/people'

const api = useApi()
const numRuns = Number(process.env.FUZZ_RUNS ?? 15)
const [ours, theirs] = [demoId('riverside'), demoId('lakeshore')]
const MARK = 'NotYours'

let owner
let tables
let idsByTable

const theirRows = () =>
  api.sql(
    tables
      // The live poll's counter moves a moment after each write, so the set-up's may land late.
      .filter(({ name }) => name !== 'change_counts')
      .map(
        ({ name }) =>
          `select md5(string_agg(t::text, '' order by t::text)) from "${name}" t where business_id = '${theirs}'`,
      )
      .join(' union all '),
  )

beforeAll(async () => {
  await prepareDemo(api.db, api.now())
  owner = (await api.signIn('olivia@example.com')).at(ours)
  tables = await api.sql(`
    select table_name as name, bool_or(column_name = 'id') as keyed from information_schema.columns
    where table_schema = 'public' group by 1 having bool_or(column_name = 'business_id') order by 1`)
  const jules = (await api.signIn('jules@example.com')).at(theirs)
  for (const person of [owner, jules]) {
    const customerId = demoId(person === owner ? 'riverside' : 'lakeshore', 'Ana Díaz')
    await person.post('/invites', { role: 'instructor' })
    await person.post('/payment-requests', {
      customerId,
      amountMinor: 2000,
      description: person === owner ? 'Mat' : MARK,
    })
    await person.post('/unavailability', {
      kind: 'closure',
      start: '2027-06-01T00:00',
      end: '2027-06-02T00:00',
      reason: person === owner ? 'Works' : MARK,
    })
  }
  const named = {
    customers: 'name',
    activities: 'name',
    locations: 'name',
    products: 'name',
    issues: 'title',
    form_templates: 'title',
  }
  for (const [table, column] of Object.entries(named)) {
    await api.sql(`update ${table} set ${column} = '${MARK}' where business_id = '${theirs}'`)
  }

  await api.mailSettled()
  idsByTable = { users: [demoId('tom'), demoId('jules')] }
  for (const { name } of tables.filter(({ keyed }) => keyed)) {
    const some = (businessId) =>
      `(select id::text from "${name}" where business_id = '${businessId}' order by id limit 3)`
    idsByTable[name] = (await api.sql(`${some(ours)} union all ${some(theirs)}`)).map(
      ({ id }) => id,
    )
  }
})

// The inputs can demote the owner or make her leave, and then every later call would be a 403.
beforeEach(() =>
  api.sql(
    `update memberships set role = 'owner', status = 'active' where business_id = $1 and user_id = $2`,
    [ours, owner.userId],
  ),
)

afterAll(() => api.sql(`delete from businesses where id in ('${ours}', '${theirs}')`))

/** Ids of the kind that a field or path names, from both businesses, and some of no kind at all. */
function ids(name) {
  const stem = name
    .replace(/Ids?$/, '')
    .replace(/^staff$/, 'user')
    .replaceAll('-', '_')
    .replace(/(y|ies|s)$/, '')
  const fitting = Object.entries(idsByTable).flatMap(([table, found]) =>
    table.includes(stem) ? found : [],
  )
  const any = fc.constantFrom(
    ...Object.values(idsByTable).flat(),
    '00000000-0000-0000-0000-000000000000',
  )
  return fitting.length > 0
    ? fc.oneof({ arbitrary: fc.constantFrom(...fitting), weight: 6 }, any)
    : any
}

const asText = (value) => (typeof value === 'string' ? value : JSON.stringify(value))
const fieldsOf = (values) =>
  Object.entries(values ?? {})
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, asText(value)])

function formOf(route, body) {
  const form = new FormData()
  for (const [name, value] of fieldsOf(body)) form.append(name, value)
  form.append(route.upload.field, new Blob(['Name\nAna']), 'file')
  return form
}

// The live poll waits by design, and signing out would end the run.
const fuzzed = Object.values(routes).filter(
  (route) => route !== routes.signOut && route !== routes.live,
)

test.each(fuzzed.map((route) => [route.method, route.path, route]))(
  '%s %s answers bad input without a fault, and keeps to its own business',
  async (method, path, route) => {
    const names = [...path.matchAll(/([\w-]+)\/:(\w+)/g)]
    const odd = fc.constantFrom('nope', '\0', '1e9')
    // Entries are checked one by one after the route's own schema, so it doesn't describe them.
    const body =
      route === routes.sendCheckIns ? z.object({ items: z.array(checkInItem) }) : route.body
    const calls = fc.record({
      params: fc.record(
        Object.fromEntries(
          names.map(([, kind, name]) => [name, fc.oneof({ arbitrary: ids(kind), weight: 9 }, odd)]),
        ),
      ),
      query: inputsFor(route.query, ids),
      body: inputsFor(body, ids),
    })
    const before = method === 'GET' ? undefined : await theirRows()
    await fc.assert(
      fc.asyncProperty(calls, async ({ params, query, body }) => {
        const address = `${pathOf(route, params)}?${new URLSearchParams(fieldsOf(query))}`
        const reply = await owner.send(method, address, route.upload ? formOf(route, body) : body)
        expect(reply.status).toBeLessThan(500)
        if (reply.status >= 400) errorBody.parse(reply.body)
        const text = Buffer.isBuffer(reply.body)
          ? reply.body.toString()
          : JSON.stringify(reply.body)
        expect(text).not.toContain(MARK)
        expect(text).not.toContain('"outcome":"retry"')
      }),
      {
        seed: 20270106,
        numRuns: names.length > 0 || route.query || body ? numRuns : 1,
        endOnFailure: true,
      },
    )
    if (before) expect(await theirRows()).toEqual(before)
  },
)
