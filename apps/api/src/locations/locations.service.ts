import type { Location } from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { eq } from 'drizzle-orm'
import { Database } from '../database/database'
import { locations } from './locations.tables'

@Injectable()
export class LocationsService {
  constructor(private readonly db: Database) {}

  list(businessId: string): Promise<Location[]> {
    return this.db.orm
      .select()
      .from(locations)
      .where(eq(locations.businessId, businessId))
      .orderBy(locations.name)
  }
}
