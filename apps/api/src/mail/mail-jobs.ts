import PgBoss from 'pg-boss'
import type { Database } from '../database/database'

export const QUEUE = 'mail'

export const jobOptions = {
  // The wait doubles from 10 s. It is the 7 days that end the tries, not their number.
  retryDelay: 10,
  retryBackoff: true,
  retryLimit: 10_000,
  retentionDays: 7,
  /** After this, a job that a killed process had taken goes back in the queue. */
  expireInSeconds: 120,
}

/** pg-boss on our own database handle, so that a job joins the open transaction. */
export const newBoss = (db: Database) =>
  new PgBoss({
    db: { executeSql: (text, values) => db.run(text, values) },
    schedule: false,
    supervise: false,
  })

/** Makes pg-boss's tables if they aren't there. Call it outside a transaction. */
export async function startBoss(db: Database, boss: PgBoss): Promise<void> {
  await boss.start()
  await db.transaction(async () => {
    // Two processes that make the queue together deadlock.
    await db.run(`select pg_advisory_xact_lock(hashtext('business-day mail queue'))`)
    await boss.createQueue(QUEUE)
  })
}

export async function unsentMail(db: Database): Promise<unknown[]> {
  const installed = await db.run(`select 1 from pg_namespace where nspname = 'pgboss'`)
  if (installed.rows.length === 0) return []
  const { rows } = await db.run(
    `select data from pgboss.job where name = $1 and state < 'completed' order by created_on`,
    [QUEUE],
  )
  return (rows as { data: unknown }[]).map(({ data }) => data)
}
