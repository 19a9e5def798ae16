import type { Location, locationChanges } from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { eq } from 'drizzle-orm'
import type { z } from 'zod'
import { found, refused } from '../core/errors'
import { owned } from '../database/columns'
import { Database } from '../database/database'
import { SessionVersions } from '../sessions/session-versions'
import { sessions } from '../sessions/sessions.tables'
import { locations } from './locations.tables'

@Injectable()
export class LocationsService {
  constructor(
    private readonly db: Database,
    private readonly versions: SessionVersions,
  ) {}

  list(businessId: string): Promise<Location[]> {
    return this.db.orm
      .select()
      .from(locations)
      .where(eq(locations.businessId, businessId))
      .orderBy(locations.name)
  }

  async create(businessId: string, name: string): Promise<Location> {
    return found(
      await this.db.orm.insert(locations).values({ businessId, name }).returning(),
      'location',
    )
  }

  async update(
    businessId: string,
    id: string,
    changes: z.output<typeof locationChanges>,
  ): Promise<Location> {
    const all = await this.db.orm
      .select()
      .from(locations)
      .where(eq(locations.businessId, businessId))
      .orderBy(locations.id)
      .for('no key update')
    const before = found(
      all.filter((location) => location.id === id),
      'location',
    )
    const after = { ...before, ...changes }
    if (!after.active && !all.some((other) => other.active && other.id !== id))
      throw refused('lastLocation', 'Sessions need somewhere to run. Add another location first.')

    await this.db.orm
      .update(locations)
      .set(after)
      .where(owned(locations, businessId, id))
    if (after.name !== before.name)
      await this.versions.raise(businessId, eq(sessions.locationId, id))
    return after
  }
}
