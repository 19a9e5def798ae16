import { defaultBrandColor, fold, type Business, type businessInput } from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { eq } from 'drizzle-orm'
import type { z } from 'zod'
import { Clock } from '../core/clock'
import { found, invalid } from '../core/errors'
import { Events } from '../core/events'
import { newCode } from '../core/secrets'
import { Database } from '../database/database'
import { locations } from '../locations/locations.tables'
import { memberships } from '../staff/staff.tables'
import { businesses } from './businesses.tables'
import { regionOf } from './regions'

function slugFor(name: string): string {
  const words =
    fold(name)
      .slice(0, 40)
      .match(/[a-z0-9]+/g) ?? []
  return [...words, newCode('bcdfghjkmnpqrstvwxz23456789', 6)].join('-')
}

@Injectable()
export class BusinessesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly events: Events,
  ) {}

  async create(ownerId: string, input: z.output<typeof businessInput>): Promise<Business> {
    const rows = await this.db.orm
      .insert(businesses)
      .values({
        ...input,
        ...regionOf(input),
        brandColor: defaultBrandColor,
        bookingSlug: slugFor(input.name),
        createdAt: this.clock.date(),
      })
      .returning()
    const business = found(rows, 'business')
    await this.db.orm
      .insert(memberships)
      .values({ businessId: business.id, userId: ownerId, role: 'owner' })
    await this.db.orm.insert(locations).values({ businessId: business.id, name: 'Main room' })
    return business
  }

  /** Every row of a business cascades from this one, its idempotency records too. */
  erase(businessId: string, typedName: string): Promise<void> {
    const thisOne = eq(businesses.id, businessId)
    return this.db.transaction(async () => {
      const { name } = found(
        await this.db.orm.select().from(businesses).where(thisOne).for('update'),
        'business',
      )
      if (fold(typedName) !== fold(name)) throw invalid('name', `Type “${name}” to confirm.`)
      await this.events.emit('businessDeleted', { businessId })
      await this.db.orm.delete(businesses).where(thisOne)
    })
  }
}
