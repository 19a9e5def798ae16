import { sql, type SQL } from 'drizzle-orm'
import type { Database } from './database'

export type RowOf<Fields> = {
  [Name in keyof Fields]: Fields[Name] extends SQL<infer T> ? T : never
}

/** Prepares several subqueries as one statement: one round trip, and one snapshot. */
export function prepareRow<Fields extends Record<string, SQL>>(
  db: Database,
  name: string,
  fields: Fields,
) {
  const statement = db.orm
    .select(fields as Record<string, SQL>)
    .from(sql`(select) one`)
    .prepare(name)
  return async (values: Record<string, unknown>) =>
    (await statement.execute(values))[0] as RowOf<Fields>
}

/** The rows of a query, as JSON objects. */
export const rowsOf = <Row>(query: SQL) =>
  sql<Row[]>`(select coalesce(json_agg(item), '[]') from (${query}) item)`

/** An instant in milliseconds, for use inside JSON. */
export const epochMs = (column: string) => sql.raw(`round(date_part('epoch', ${column}) * 1000)`)

/**
 * A parameter that the planner can't look at. Given the value, it plans each call afresh, which
 * for these short statements takes longer than running them.
 */
export const unseen = (name: string, type: string) =>
  sql`(select ${sql.placeholder(name)}::${sql.raw(type)})::${sql.raw(type)}`
