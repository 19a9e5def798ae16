import { createCipheriv, createDecipheriv, hash, randomBytes } from 'node:crypto'
import { DAY } from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { eq, lt } from 'drizzle-orm'
import type { Request } from 'express'
import { Clock } from '../core/clock'
import { refused } from '../core/errors'
import { Events } from '../core/events'
import { Housekeeping } from '../core/housekeeping'
import { digest } from '../core/secrets'
import { Database } from '../database/database'
import type { Caller } from './handle'
import { idempotencyKeys } from './http.tables'

const KEPT_MS = DAY

// A reply can hold personal data, so it is stored under a key that only the caller has.
const cipherKey = (secret: string) => hash('sha256', `reply ${secret}`, 'buffer')

function seal(secret: string, reply: unknown): string {
  const iv = randomBytes(12)
  const cipher = createCipheriv('aes-256-gcm', cipherKey(secret), iv)
  const body = Buffer.concat([cipher.update(JSON.stringify(reply)), cipher.final()])
  return Buffer.concat([iv, cipher.getAuthTag(), body]).toString('base64')
}

function unseal(secret: string, sealed: string): unknown {
  const bytes = Buffer.from(sealed, 'base64')
  const decipher = createDecipheriv('aes-256-gcm', cipherKey(secret), bytes.subarray(0, 12))
  decipher.setAuthTag(bytes.subarray(12, 28))
  return JSON.parse(
    Buffer.concat([decipher.update(bytes.subarray(28)), decipher.final()]).toString(),
  )
}

@Injectable()
export class Idempotency {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    events: Events,
    housekeeping: Housekeeping,
  ) {
    events.on('customerDeleted', ({ businessId }) =>
      db.orm
        .update(idempotencyKeys)
        .set({ sealedReply: null })
        .where(eq(idempotencyKeys.businessId, businessId)),
    )
    housekeeping.add(() =>
      db.orm.delete(idempotencyKeys).where(lt(idempotencyKeys.createdAt, clock.date(-KEPT_MS))),
    )
  }

  /** Runs `write` in a transaction. The same `Idempotency-Key` again gets the first reply instead. */
  once<T>(
    { request, userId, actor }: Caller & { request: Request },
    write: () => Promise<T>,
  ): Promise<T> {
    const key = request.get('idempotency-key')
    if (!key) return this.db.transaction(write)

    const secret = `${userId} ${actor?.businessId} ${key}`
    const record = {
      hash: digest(secret),
      businessId: actor?.businessId,
      request: digest(
        `${secret} ${request.method} ${request.path} ${JSON.stringify(request.body)}`,
      ),
      createdAt: this.clock.date(),
    }
    const thisKey = eq(idempotencyKeys.hash, record.hash)
    return this.db.transaction(async () => {
      // A twin that is still running holds this row, so the insert waits for its outcome.
      const claimed = await this.db.orm
        .insert(idempotencyKeys)
        .values(record)
        .onConflictDoNothing()
        .returning()
      if (claimed.length > 0) {
        const reply = await write()
        await this.db.orm
          .update(idempotencyKeys)
          .set({ sealedReply: seal(secret, reply) })
          .where(thisKey)
        return reply
      }
      const [first] = await this.db.orm.select().from(idempotencyKeys).where(thisKey)
      if (first?.request !== record.request)
        throw refused('keyReused', 'This Idempotency-Key was used for a different request.')
      if (!first.sealedReply) throw refused('alreadyDone', 'This was already saved.')
      return unseal(secret, first.sealedReply) as T
    })
  }
}
