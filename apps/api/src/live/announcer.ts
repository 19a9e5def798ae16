import { setTimeout as pause } from 'node:timers/promises'
import { Injectable, type OnApplicationShutdown } from '@nestjs/common'
import { Events } from '../core/events'
import { Log } from '../core/log'
import { Database } from '../database/database'

export const CHANNEL = 'business_changed'

const GAP_MS = 100

const announce = `
  with counted as (
    insert into change_counts (business_id, count)
    select id, 1 from businesses where id = any($1::uuid[]) order by id
    on conflict (business_id) do update set count = change_counts.count + 1
    returning business_id, count
  )
  select pg_notify('${CHANNEL}', business_id || ' ' || count) from counted`

/**
 * Tells every API process which businesses changed. It speaks after the commit, because NOTIFY
 * inside a transaction makes commits queue, and a burst of writes is told once.
 */
@Injectable()
export class Announcer implements OnApplicationShutdown {
  private readonly changed = new Set<string>()
  private speaking?: Promise<void>

  constructor(
    private readonly db: Database,
    private readonly log: Log,
    events: Events,
  ) {
    events.on('businessChanged', ({ businessId }) =>
      db.afterCommit(() => {
        this.changed.add(businessId)
        this.speaking ??= this.speak()
      }),
    )
  }

  async onApplicationShutdown(): Promise<void> {
    await this.speaking
  }

  /** Announces what is waiting, without keeping the gap. */
  async flush(): Promise<void> {
    const ids = [...this.changed]
    if (ids.length === 0) return
    this.changed.clear()
    // Phones also refresh every minute, so one that is lost only delays them.
    await this.db
      .run(announce, [ids])
      .catch((error: unknown) => this.log.error('announcing a change failed', error))
  }

  private async speak(): Promise<void> {
    while (this.changed.size > 0) {
      await this.flush()
      await pause(GAP_MS)
    }
    this.speaking = undefined
  }
}
