import type { Database } from '../database/database'

export interface Table {
  name: string
  /** Quoted, without those that the database computes. */
  columns: string
  parents: string[]
  holdsFiles: boolean
}

/** The product's tables, each after those that it points at. */
export async function tablesOf(db: Database): Promise<Table[]> {
  const { rows } = await db.run(`
    select c.oid::regclass::text as name,
      string_agg(quote_ident(a.attname), ', ' order by a.attnum) as columns,
      array(select confrelid::regclass::text from pg_constraint where conrelid = c.oid and contype = 'f') as parents,
      bool_or(a.atttypid = 'bytea'::regtype) as "holdsFiles"
    from pg_class c join pg_attribute a on a.attrelid = c.oid
    where c.relnamespace = 'public'::regnamespace and c.relkind = 'r'
      and a.attnum > 0 and not a.attisdropped and a.attgenerated = ''
    group by c.oid order by 1`)
  const unplaced = new Map((rows as Table[]).map((table) => [table.name, table]))
  const ordered: Table[] = []
  function place(name: string): void {
    const table = unplaced.get(name)
    if (!table) return
    unplaced.delete(name)
    table.parents.forEach(place)
    ordered.push(table)
  }
  for (const name of unplaced.keys()) place(name)
  return ordered
}

export async function migrationsIn(db: Database): Promise<number> {
  return (await db.run('select id from drizzle.__drizzle_migrations')).rows.length
}
