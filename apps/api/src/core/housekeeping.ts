import { HOUR } from '@business-day/shared'
import { Injectable, type OnApplicationBootstrap, type OnModuleDestroy } from '@nestjs/common'
import { Database } from '../database/database'
import { Log } from './log'

/** Deletes what has expired, hourly. Nothing depends on it for a right answer, so any process may. */
@Injectable()
export class Housekeeping implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly chores: (() => PromiseLike<unknown>)[] = []
  private timer?: NodeJS.Timeout

  constructor(
    private readonly log: Log,
    db: Database,
  ) {
    // The embedded database has no autovacuum to reclaim rows and keep its statistics.
    if (db.engine.kind === 'embedded') this.add(() => db.run('vacuum analyze'))
  }

  add(chore: () => PromiseLike<unknown>): void {
    this.chores.push(chore)
  }

  async run(): Promise<void> {
    for (const chore of this.chores) {
      await chore().then(undefined, (error: unknown) =>
        this.log.error('housekeeping failed', error),
      )
    }
  }

  onApplicationBootstrap(): void {
    this.timer = setInterval(() => void this.run(), HOUR).unref()
  }

  onModuleDestroy(): void {
    clearInterval(this.timer)
  }
}
