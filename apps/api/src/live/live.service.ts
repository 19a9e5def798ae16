import { Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common'
import { eq, sql } from 'drizzle-orm'
import { Database } from '../database/database'
import { CHANNEL } from './announcer'
import { changeCounts } from './live.tables'

/** Called with the count that was announced, or with none when it is time to answer regardless. */
type Waker = (count?: number) => void

@Injectable()
export class LiveService implements OnModuleInit, OnModuleDestroy {
  private readonly waiting = new Map<string, Set<Waker>>()
  private readonly readCount
  private stopped = false

  constructor(private readonly db: Database) {
    this.readCount = db.orm
      .select({ count: changeCounts.count })
      .from(changeCounts)
      .where(eq(changeCounts.businessId, sql.placeholder('businessId')))
      .prepare('change_count')
  }

  get closing(): boolean {
    return this.stopped
  }

  onModuleInit(): Promise<void> {
    return this.db.engine.listen(CHANNEL, (payload) => {
      // Something may have been missed. Each phone asks again, and its cursor is checked afresh.
      if (!payload) return this.releaseAll()
      const [businessId = '', count] = payload.split(' ')
      for (const wake of this.waiting.get(businessId) ?? []) wake(Number(count))
    })
  }

  onModuleDestroy(): void {
    this.stopped = true
    this.releaseAll()
  }

  /** The business's cursor: at once if it is not `seen`, else when it moves or `waitMs` is up. */
  async cursorAfter(businessId: string, seen: string | undefined, waitMs: number): Promise<string> {
    const wakers = this.waiting.get(businessId) ?? new Set()
    let wake: Waker = () => {}
    const announced = new Promise<number | undefined>((resolve) => {
      // The announcement of what the phone has already seen can arrive after its next poll.
      wake = (count) => (count === undefined || count > Number(seen)) && resolve(count)
    })
    // Listening starts before the read, so that no change falls between the two.
    this.waiting.set(businessId, wakers.add(wake))
    const timer = setTimeout(wake, this.stopped ? 0 : waitMs)
    try {
      const [row] = await this.readCount.execute({ businessId })
      const cursor = String(row?.count ?? 0)
      return cursor === seen ? String((await announced) ?? cursor) : cursor
    } finally {
      clearTimeout(timer)
      wakers.delete(wake)
      if (wakers.size === 0) this.waiting.delete(businessId)
    }
  }

  private releaseAll(): void {
    for (const wakers of this.waiting.values()) for (const wake of wakers) wake()
  }
}
