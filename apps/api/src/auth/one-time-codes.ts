import { MINUTE } from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { and, eq, gt, lte } from 'drizzle-orm'
import { Clock } from '../core/clock'
import { ApiError, invalid } from '../core/errors'
import { Housekeeping } from '../core/housekeeping'
import { Log } from '../core/log'
import { digest, newCode } from '../core/secrets'
import { Database } from '../database/database'
import { RateLimits } from '../http/rate-limits'
import { Mailer, type Mail } from '../mail/mailer'
import { oneTimeCodes } from './auth.tables'

const LIFE_MIN = 10

export interface Proof {
  /** A code proves an address for one purpose only. */
  purpose: string
  email: string
  /** The caller's network address. Its limits are looser, because a whole team shares one. */
  ip: string | undefined
}

const subjectOf = ({ purpose, email }: Proof) => digest(`${purpose} ${email}`)

/** Proves that someone can read an e-mail address. Call it outside a transaction. */
@Injectable()
export class OneTimeCodes {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly limits: RateLimits,
    private readonly mailer: Mailer,
    private readonly log: Log,
    housekeeping: Housekeeping,
  ) {
    housekeeping.add(() =>
      db.orm.delete(oneTimeCodes).where(lte(oneTimeCodes.expiresAt, clock.date())),
    )
  }

  /** `sender` is the name the mail speaks for. A new code replaces the last. */
  async send(
    proof: Proof,
    sender: string,
    extras?: Pick<Mail, 'senderName' | 'tags'>,
  ): Promise<void> {
    const subject = subjectOf(proof)
    await this.limits.spend({ [`code from ${proof.ip}`]: 200, [`code to ${subject}`]: 10 })
    const code = newCode('0123456789', 6)
    const fresh = {
      hash: digest(`${subject} ${code}`),
      expiresAt: this.clock.date(LIFE_MIN * MINUTE),
    }
    await this.db.orm
      .insert(oneTimeCodes)
      .values({ subject, ...fresh })
      .onConflictDoUpdate({ target: oneTimeCodes.subject, set: fresh })
    try {
      await this.mailer.send({
        to: proof.email,
        code,
        ...extras,
        subject: `${code} is your code for ${sender}`,
        text: `Your code for ${sender} is ${code}. It works once, for ${LIFE_MIN} minutes.\n\nIf you didn’t ask for it, you can ignore this message.`,
      })
    } catch (error) {
      this.log.error('a one-time code was not sent', error)
      throw new ApiError(
        503,
        'mailDown',
        'The code couldn’t be mailed. Check the address, or try again shortly.',
      )
    }
  }

  /** Uses the code up, or throws. */
  async redeem(proof: Proof, code: string): Promise<void> {
    const subject = subjectOf(proof)
    await this.limits.guess(
      { [`guess from ${proof.ip}`]: 100, [`guess at ${subject}`]: 5 },
      async () => {
        const used = await this.db.orm
          .delete(oneTimeCodes)
          .where(
            and(
              eq(oneTimeCodes.subject, subject),
              eq(oneTimeCodes.hash, digest(`${subject} ${code}`)),
              gt(oneTimeCodes.expiresAt, this.clock.date()),
            ),
          )
          .returning()
        if (used.length === 0)
          throw invalid('code', 'That code is wrong or has expired. Use the newest one.')
      },
    )
  }
}
