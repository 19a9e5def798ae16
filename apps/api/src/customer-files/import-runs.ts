import { randomUUID } from 'node:crypto'
import { MINUTE, type ImportRun } from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { and, eq, lt, ne, or, sql } from 'drizzle-orm'
import { Clock } from '../core/clock'
import { refused } from '../core/errors'
import { local } from '../core/zones'
import { Database } from '../database/database'
import type { Tenant } from '../http/handle'
import { customerImports as runs } from './customer-files.tables'

const SILENT_MS = MINUTE

const running = (id: string) => and(eq(runs.id, id), eq(runs.status, 'running'))

/** An import's progress. It is in the database, so any server process can report it. */
@Injectable()
export class ImportRuns {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** One at a time for a business, or two runs could each add the same person. */
  async begin(tenant: Tenant, counts: { total: number; errorCount: number }): Promise<ImportRun> {
    const now = this.clock.date()
    const run = {
      ...counts,
      id: randomUUID(),
      status: 'running' as const,
      added: 0,
      known: 0,
      granted: 0,
      startedAt: now,
      advancedAt: now,
    }
    const [row] = await this.db.orm
      .insert(runs)
      .values({ ...run, businessId: tenant.businessId })
      .onConflictDoUpdate({
        target: runs.businessId,
        set: run,
        setWhere: or(ne(runs.status, 'running'), lt(runs.advancedAt, this.clock.date(-SILENT_MS))),
      })
      .returning()
    if (!row) throw refused('importRunning', 'Another import is running. Wait for it to finish.')
    return this.present(tenant, row)
  }

  async latest(tenant: Tenant): Promise<ImportRun | null> {
    const [row] = await this.db.orm
      .select()
      .from(runs)
      .where(eq(runs.businessId, tenant.businessId))
    return row ? this.present(tenant, row) : null
  }

  /** Saves a batch with its counts. Gives false, saving nothing, once the run is replaced or gone. */
  advance(
    id: string,
    write: () => Promise<Pick<ImportRun, 'added' | 'known' | 'granted'>>,
  ): Promise<boolean> {
    return this.db.transaction(async () => {
      const ours = await this.db.orm
        .select({ id: runs.id })
        .from(runs)
        .where(running(id))
        .for('update')
      if (ours.length === 0) return false
      const { added, known, granted } = await write()
      await this.db.orm
        .update(runs)
        .set({
          added: sql`added + ${added}`,
          known: sql`known + ${known}`,
          granted: sql`granted + ${granted}`,
          advancedAt: this.clock.date(),
        })
        .where(running(id))
      return true
    })
  }

  async end(id: string): Promise<void> {
    await this.db.orm
      .update(runs)
      .set({ status: sql`case when added + known = total then 'done' else 'stopped' end` })
      .where(running(id))
  }

  private present({ timeZone }: Tenant, row: typeof runs.$inferSelect): ImportRun {
    const died = row.status === 'running' && row.advancedAt < this.clock.date(-SILENT_MS)
    return {
      ...row,
      status: died ? 'stopped' : row.status,
      startedAt: local(row.startedAt, timeZone),
    }
  }
}
