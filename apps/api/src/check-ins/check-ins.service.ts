import { refusalWords, type CheckInResult, type routes } from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { Clock } from '../core/clock'
import { Log } from '../core/log'
import { instantIn } from '../core/zones'
import { Database } from '../database/database'
import type { Actor, Call } from '../http/handle'
import { SessionLocks } from '../sessions/session-locks'
import type { Entry } from './door-state'
import { DoorStore } from './door-store'
import { Ledger } from './ledger'

type Items = Call<typeof routes.sendCheckIns>['body']['items']

@Injectable()
export class CheckInsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly log: Log,
    private readonly locks: SessionLocks,
    private readonly store: DoorStore,
  ) {}

  /** One result for each item, in their order. */
  async receive(actor: Actor, items: Items): Promise<CheckInResult[]> {
    const entries = items
      .filter((item) => 'kind' in item)
      .map((item) => ({
        ...item,
        at: Math.min(+instantIn(item.at, actor.timeZone), this.clock.now()),
      }))
    const results = await this.recordEach(actor, entries)
    return items.flatMap((item) =>
      'kind' in item
        ? results.splice(0, 1)
        : {
            id: item.id,
            outcome: 'refused',
            code: 'invalid',
            message: `${refusalWords.invalid.message} The fault is in “${item.faultyField}”.`,
          },
    )
  }

  /** All or nothing, in one transaction or the caller's. */
  record(actor: Actor, entries: Entry[]): Promise<CheckInResult[]> {
    return this.db.transaction(async () => {
      await this.locks.lock(
        actor.businessId,
        entries.map(({ sessionId }) => sessionId),
      )
      const state = await this.store.read(actor, entries)
      const ledger = new Ledger(state, actor)
      const events = entries.map((entry) => ledger.enter(entry))

      const { changes } = ledger
      if (changes.events.length > 0) await this.store.write(actor, changes)
      const changedIds = changes.bookings.map(({ sessionId }) => sessionId)
      const raised =
        changedIds.length > 0 ? await this.locks.changed(actor.businessId, changedIds) : []
      const versions = new Map([...state.sessions, ...raised].map((row) => [row.id, row.version]))

      return events.map(({ id, sessionId, outcome, code, message }) =>
        outcome === 'refused'
          ? { id, outcome, code: code ?? undefined, message: message ?? undefined }
          : { id, outcome, version: versions.get(sessionId) ?? 0 },
      )
    })
  }

  /** A batch commits once. If that fails, each entry is tried alone, so a fault holds up only its own. */
  private async recordEach(actor: Actor, entries: Entry[]): Promise<CheckInResult[]> {
    const [first] = entries
    if (!first) return []
    try {
      return await this.record(actor, entries)
    } catch (error) {
      this.log.error('recording check-ins failed', error, { entries: entries.length })
      // With the database gone this throws, and a 500 costs the entries none of their tries.
      await this.db.run('select 1')
      if (entries.length === 1) return [{ id: first.id, outcome: 'retry' }]
      const results = []
      for (const entry of entries) results.push(...(await this.recordEach(actor, [entry])))
      return results
    }
  }
}
