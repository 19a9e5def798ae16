import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import pg from 'pg'
import type { Log } from '../core/log'
import { StartupError } from '../core/settings'
import type { Engine, Orm } from './database'

const RELISTEN_MS = 1000

async function migrateUnderLock(config: pg.ClientConfig, migrationsFolder: string): Promise<void> {
  const client = new pg.Client(config)
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(`Can’t connect to DATABASE_URL: ${error.message || error.code}`)
  })
  try {
    await client.query(`select pg_advisory_lock(hashtext('business-day migrations'))`)
    await migrate(drizzle({ client }), { migrationsFolder })
  } finally {
    await client.end()
  }
}

export async function openPostgres(
  migrationsFolder: string,
  url: string,
  log: Log,
): Promise<Engine> {
  const config = {
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    // The default page cost is a spinning disk's, and makes a large table be read whole for 500 rows.
    options: '-c timezone=UTC -c jit=off -c random_page_cost=1.1',
  }
  await migrateUnderLock(config, migrationsFolder)

  const lost = (error: Error) => log.error('lost a database connection', error)
  const pool = new pg.Pool(config)
  // Without listeners, a connection that drops takes the process with it.
  pool.on('connect', (client) => client.on('error', lost))
  pool.on('error', () => {})

  const listeners = new Set<pg.Client>()
  let closed = false

  async function listen(channel: string, heard: (payload?: string) => void): Promise<void> {
    if (closed) return
    const client = new pg.Client(config)
    listeners.add(client)
    client.on('notification', ({ payload }) => heard(payload))
    client.on('error', lost)
    client.once('end', () => {
      listeners.delete(client)
      setTimeout(() => void listen(channel, heard), RELISTEN_MS).unref()
    })
    try {
      await client.connect()
      await client.query(`listen ${client.escapeIdentifier(channel)}`)
      heard()
    } catch {
      await client.end()
    }
  }

  return {
    kind: 'postgres',
    shared: pool,
    createOrm: (client) =>
      drizzle({ client: client as pg.Pool, casing: 'snake_case' }) as unknown as Orm,
    run: async (connection: pg.Pool, text, values) => ({
      rows: [await connection.query(text, values)].flat().flatMap(({ rows }) => rows),
    }),
    transaction: async (work) => {
      const client = await pool.connect()
      let broken = false
      try {
        await client.query('begin')
        const result = await work(client)
        // After a swallowed error, COMMIT rolls back and reports success.
        const { command } = await client.query('commit')
        if (command !== 'COMMIT') throw new Error('The transaction was rolled back.')
        return result
      } catch (error) {
        await client.query('rollback').catch(() => (broken = true))
        throw error
      } finally {
        client.release(broken)
      }
    },
    listen,
    close: async () => {
      closed = true
      await Promise.all([pool.end(), ...[...listeners].map((client) => client.end())])
    },
  }
}
