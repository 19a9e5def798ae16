import {
  Injectable,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
  type OnModuleInit,
} from '@nestjs/common'
import type PgBoss from 'pg-boss'
import { Housekeeping } from '../core/housekeeping'
import { Log } from '../core/log'
import { Database } from '../database/database'
import { jobOptions, newBoss, QUEUE, startBoss } from './mail-jobs'
import { Postman, type MailJob } from './postman'

const POLL_MS = 15_000

/**
 * Mail to customers, as pg-boss jobs that commit or roll back with what they announce. It fetches
 * for itself, because pg-boss's own worker can't be awaited and leaves its last write unguarded.
 */
@Injectable()
export class MailQueue implements OnModuleInit, OnApplicationBootstrap, OnModuleDestroy {
  private readonly boss: PgBoss
  private timer?: NodeJS.Timeout
  private work: Promise<void> = Promise.resolve()
  private awake = false
  private stopped = false

  constructor(
    private readonly db: Database,
    private readonly log: Log,
    private readonly postman: Postman,
    housekeeping: Housekeeping,
  ) {
    this.boss = newBoss(db)
    housekeeping.add(() => this.boss.maintain())
  }

  onModuleInit(): Promise<void> {
    return startBoss(this.db, this.boss)
  }

  onApplicationBootstrap(): void {
    // A restart often follows a fix to the mail settings.
    void this.retryNow()
    this.timer = setInterval(() => void this.poll(), POLL_MS).unref()
  }

  /** Finishes the mail in hand. The rest waits in the database. */
  async onModuleDestroy(): Promise<void> {
    this.stopped = true
    clearInterval(this.timer)
    await this.work
    await this.boss.stop({ graceful: false })
  }

  async add(job: MailJob): Promise<void> {
    await this.boss.send(QUEUE, job, jobOptions)
    this.db.afterCommit(() => this.wake())
  }

  /** Resolves once this process has tried everything that it was woken for. */
  idle(): Promise<void> {
    return this.work
  }

  /** Takes back abandoned jobs, and sends what is due. */
  poll(): Promise<void> {
    this.inTurn(() => this.boss.expire())
    this.wake()
    return this.idle()
  }

  /** Tries failed mail again, without waiting out its back-off. */
  retryNow(): Promise<void> {
    this.inTurn(() =>
      this.db.run(
        `update pgboss.job set start_after = created_on where name = $1 and state = 'retry'`,
        [QUEUE],
      ),
    )
    return this.poll()
  }

  private wake(): void {
    if (this.awake) return
    this.awake = true
    this.inTurn(async () => {
      this.awake = false
      while (!this.stopped && (await this.sendNext()));
    })
  }

  private inTurn(step: () => Promise<unknown>): void {
    this.work = this.work.then(async () => {
      if (this.stopped) return
      await step().catch((error: unknown) => this.log.error('the mail queue failed', error))
    })
  }

  private async sendNext(): Promise<boolean> {
    const [job] = await this.boss.fetch<MailJob>(QUEUE)
    if (!job) return false
    try {
      await this.postman.deliver(job.id, job.data)
      await this.boss.deleteJob(QUEUE, job.id)
    } catch (error) {
      await this.boss.fail(QUEUE, job.id)
      // A mail server's reply can quote the address, so only its codes are logged or kept.
      const { code, responseCode } = Object(error) as { code?: string; responseCode?: number }
      this.log.error(
        'mail was not sent, and will be tried again',
        responseCode ? `${code} ${responseCode}` : error,
        { job: job.id },
      )
    }
    return true
  }
}
