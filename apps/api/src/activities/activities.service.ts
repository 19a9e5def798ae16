import type { Activity, activityInput } from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { eq } from 'drizzle-orm'
import type { z } from 'zod'
import { found } from '../core/errors'
import { Database } from '../database/database'
import { activities } from './activities.tables'

@Injectable()
export class ActivitiesService {
  constructor(private readonly db: Database) {}

  list(businessId: string): Promise<Activity[]> {
    return this.db.orm
      .select()
      .from(activities)
      .where(eq(activities.businessId, businessId))
      .orderBy(activities.name)
  }

  async create(businessId: string, input: z.output<typeof activityInput>): Promise<Activity> {
    return found(
      await this.db.orm
        .insert(activities)
        .values({ ...input, businessId })
        .returning(),
      'activity',
    )
  }
}
