import { AsyncLocalStorage } from 'node:async_hooks'
import { sql } from 'drizzle-orm'
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core'

interface Rows<Row> {
  rows: Row[]
}

interface RowsResult extends PgQueryResultHKT {
  type: Rows<this['row']>
}

export type Orm = PgDatabase<RowsResult>

export interface Connection {
  query(...call: never[]): Promise<unknown>
}

/** What differs between PostgreSQL and the embedded database. */
export interface Engine {
  kind: 'postgres' | 'embedded'
  /** For statements outside a transaction. */
  shared: Connection
  createOrm(connection: Connection): Orm
  /** Runs SQL text with `$1` parameters. */
  run(connection: Connection, text: string, values?: unknown[]): Promise<{ rows: unknown[] }>
  transaction<T>(work: (connection: Connection) => Promise<T>): Promise<T>
  /** Hears NOTIFY from every process. It also calls back with no payload if it may have missed one. */
  listen(channel: string, heard: (payload?: string) => void): Promise<void>
  close(): Promise<void>
}

interface Transaction {
  connection?: Connection
  afterCommit: (() => void)[]
}

/**
 * One handle for all queries. Inside `transaction`, every query on it joins that transaction,
 * prepared ones too, so services never pass a transaction around.
 */
export class Database {
  private readonly current = new AsyncLocalStorage<Transaction>()
  readonly orm: Orm

  constructor(readonly engine: Engine) {
    this.orm = engine.createOrm({ query: (...call) => this.connection.query(...call) })
  }

  private get open(): Transaction | undefined {
    const transaction = this.current.getStore()
    return transaction?.connection && transaction
  }

  private get connection(): Connection {
    return this.open?.connection ?? this.engine.shared
  }

  /** For libraries that bring their own SQL. */
  run(text: string, values?: unknown[]): Promise<{ rows: unknown[] }> {
    return this.engine.run(this.connection, text, values)
  }

  /** READ COMMITTED. Joins the transaction that is already open, if there is one. */
  async transaction<T>(work: () => Promise<T>): Promise<T> {
    if (this.open) return work()
    const afterCommit: Transaction['afterCommit'] = []
    const result = await this.engine.transaction(async (connection) => {
      const transaction: Transaction = { connection, afterCommit }
      try {
        // Awaited in place, because a Drizzle query only runs once it is awaited.
        return await this.current.run(transaction, async () => await work())
      } finally {
        // A timer started by the work inherits its context, and must not reach this connection.
        transaction.connection = undefined
      }
    })
    for (const callback of afterCommit) callback()
    return result
  }

  /** Inside a transaction, undoes only `work` if it throws. */
  async savepoint<T>(work: () => Promise<T>): Promise<T> {
    await this.orm.execute(sql`savepoint attempt`)
    try {
      const result = await work()
      await this.orm.execute(sql`release savepoint attempt`)
      return result
    } catch (error) {
      await this.run('rollback to savepoint attempt; release savepoint attempt')
      throw error
    }
  }

  /** Runs once the open transaction commits, or at once outside one. */
  afterCommit(callback: () => void): void {
    if (this.open) this.open.afterCommit.push(callback)
    else callback()
  }
}
