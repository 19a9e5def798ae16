import { HOUR } from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { and, eq, gt, lte } from 'drizzle-orm'
import { OneTimeCodes } from '../auth/one-time-codes'
import { Clock } from '../core/clock'
import { Housekeeping } from '../core/housekeeping'
import { digest, newToken } from '../core/secrets'
import { Database } from '../database/database'
import type { Brand } from '../links/brands'
import { addressTag } from '../mail/postman'
import { provenAddresses } from './booking-link.tables'

export const PASS_LIFE = HOUR

const hashOf = ({ businessId }: Brand, pass: string) => digest(`${businessId} ${pass}`)

const proofOf = ({ businessId }: Brand, email: string, ip: string | undefined) => ({
  purpose: `booking at ${businessId}`,
  email,
  ip,
})

/** A visitor proves an address to one business with a code, and holds a pass for it for an hour. */
@Injectable()
export class Visitors {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly codes: OneTimeCodes,
    housekeeping: Housekeeping,
  ) {
    housekeeping.add(() =>
      db.orm.delete(provenAddresses).where(lte(provenAddresses.expiresAt, clock.date())),
    )
  }

  sendCode(brand: Brand, email: string, ip: string | undefined): Promise<void> {
    const tags = [brand.businessId, addressTag(brand.businessId, email)]
    return this.codes.send(proofOf(brand, email, ip), brand.name, { senderName: brand.name, tags })
  }

  /** Gives the pass. */
  async prove(brand: Brand, email: string, code: string, ip: string | undefined): Promise<string> {
    await this.codes.redeem(proofOf(brand, email, ip), code)
    const pass = `${newToken()}:${email}`
    await this.db.orm
      .insert(provenAddresses)
      .values({ hash: hashOf(brand, pass), expiresAt: this.clock.date(PASS_LIFE) })
    return pass
  }

  async addressOf(brand: Brand, pass: string): Promise<string | undefined> {
    const valid = await this.db.orm.$count(
      provenAddresses,
      and(
        eq(provenAddresses.hash, hashOf(brand, pass)),
        gt(provenAddresses.expiresAt, this.clock.date()),
      ),
    )
    return valid ? pass.slice(pass.indexOf(':') + 1) : undefined
  }

  async forget(brand: Brand, pass: string): Promise<void> {
    await this.db.orm.delete(provenAddresses).where(eq(provenAddresses.hash, hashOf(brand, pass)))
  }
}
