/** Searches every row of every table, the job queue's too, and names the tables that hold any of the words. */
export async function tablesHolding(api, words) {
  const tables = await api.sql(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema') order by 1`,
  )
  const holding = []
  for (const { name } of tables) {
    const rows = await api.sql(
      `select 1 from ${name} t where t::text ilike any($1::text[]) limit 1`,
      [words.map((word) => `%${word}%`)],
    )
    if (rows.length > 0) holding.push(name)
  }
  return holding
}
