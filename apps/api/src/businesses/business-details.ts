import {
  formatMoney,
  limits,
  sameFigure,
  type Business,
  type businessChanges,
} from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { and, eq, gt } from 'drizzle-orm'
import type { z } from 'zod'
import { activities } from '../activities/activities.tables'
import { bookings } from '../bookings/bookings.tables'
import { Clock } from '../core/clock'
import { found, invalid, refused } from '../core/errors'
import { Database } from '../database/database'
import { paymentRequests } from '../payments/payments.tables'
import type { Encoded } from '../pictures/encode'
import { PicturesService } from '../pictures/pictures.service'
import { entitlements, products } from '../products/products.tables'
import { SessionVersions } from '../sessions/session-versions'
import { sessions } from '../sessions/sessions.tables'
import { businesses } from './businesses.tables'
import { regionOf } from './regions'

@Injectable()
export class BusinessDetails {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly pictures: PicturesService,
    private readonly versions: SessionVersions,
  ) {}

  async update(
    businessId: string,
    { confirm, ...changes }: z.output<typeof businessChanges>,
  ): Promise<Business> {
    const before = await this.lock(businessId)
    const region = regionOf({
      timeZone: changes.timeZone ?? before.timeZone,
      country: changes.country ?? before.country ?? undefined,
    })
    const after = { ...before, ...changes, ...region }
    const newCurrency = after.currency !== before.currency
    const newZone = after.timeZone !== before.timeZone

    const effects = [
      newCurrency && (await this.reprice(businessId, before.currency, after.currency)),
      newZone && (await this.effectOnTimetable(businessId)),
    ].filter(Boolean)
    // Refusing rolls the new prices back.
    if (effects.length > 0 && !confirm) throw refused('needsConfirming', effects.join(' '))

    await this.db.orm.update(businesses).set(after).where(eq(businesses.id, businessId))
    if (newCurrency || newZone) await this.versions.raise(businessId)
    return after
  }

  async setLogo(businessId: string, logo: Encoded | null): Promise<Business> {
    const business = await this.lock(businessId)
    const logoUrl = await this.pictures.replace(
      { businessId, kind: 'logo', ownerId: businessId },
      logo,
    )
    await this.db.orm.update(businesses).set({ logoUrl }).where(eq(businesses.id, businessId))
    return { ...business, logoUrl }
  }

  private async lock(businessId: string) {
    return found(
      await this.db.orm
        .select()
        .from(businesses)
        .where(eq(businesses.id, businessId))
        .for('no key update'),
      'business',
    )
  }

  /** Carries the price list over to a new currency, and says what that did, if anything. */
  private async reprice(businessId: string, from: string, to: string): Promise<string | undefined> {
    if (await this.hasCharged(businessId))
      throw refused(
        'currencyInUse',
        `Customers have been charged in ${from}, so the currency can’t change. Create another business to trade in ${to}.`,
      )

    let example: string | undefined
    for (const table of [activities, products]) {
      const priced = await this.db.orm
        .select({ id: table.id, name: table.name, was: table.priceMinor })
        .from(table)
        .where(and(eq(table.businessId, businessId), gt(table.priceMinor, 0)))
        .orderBy(table.name)
      for (const { id, name, was } of priced) {
        const priceMinor = sameFigure(was, from, to)
        if (priceMinor > limits.priceMinor)
          throw invalid('currency', `The price of ${name} is too large in ${to}. Lower it first.`)
        await this.db.orm.update(table).set({ priceMinor }).where(eq(table.id, id))
        example ??= `${name} goes from ${formatMoney(was, from)} to ${formatMoney(priceMinor, to)}`
      }
    }
    return example && `Prices keep their figures and aren’t converted: ${example}.`
  }

  /** Amounts are stored without a currency, so one record of a charge fixes it for good. */
  private async hasCharged(businessId: string): Promise<boolean> {
    const counts = [
      await this.db.orm.$count(
        bookings,
        and(eq(bookings.businessId, businessId), gt(bookings.priceMinor, 0)),
      ),
      await this.db.orm.$count(entitlements, eq(entitlements.businessId, businessId)),
      await this.db.orm.$count(paymentRequests, eq(paymentRequests.businessId, businessId)),
    ]
    return counts.some((count) => count > 0)
  }

  private async effectOnTimetable(businessId: string): Promise<string | undefined> {
    const upcoming = await this.db.orm.$count(
      sessions,
      and(
        eq(sessions.businessId, businessId),
        eq(sessions.status, 'scheduled'),
        gt(sessions.startsAt, this.clock.date()),
      ),
    )
    return upcoming > 0
      ? 'Sessions already on the schedule start at the same moment, so their clock times follow the new zone.'
      : undefined
  }
}
