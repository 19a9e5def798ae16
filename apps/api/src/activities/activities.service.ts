import type { Activity, activityChanges, activityInput } from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { eq } from 'drizzle-orm'
import type { z } from 'zod'
import { found } from '../core/errors'
import { owned } from '../database/columns'
import { Database } from '../database/database'
import type { Encoded } from '../pictures/encode'
import { PicturesService } from '../pictures/pictures.service'
import { SessionVersions } from '../sessions/session-versions'
import { sessions } from '../sessions/sessions.tables'
import { activities } from './activities.tables'

@Injectable()
export class ActivitiesService {
  constructor(
    private readonly db: Database,
    private readonly pictures: PicturesService,
    private readonly versions: SessionVersions,
  ) {}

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

  async update(
    businessId: string,
    id: string,
    changes: z.output<typeof activityChanges>,
  ): Promise<Activity> {
    const before = await this.lock(businessId, id)
    const after = { ...before, ...changes }
    await this.db.orm
      .update(activities)
      .set(after)
      .where(owned(activities, businessId, id))
    if (after.name !== before.name || after.priceMinor !== before.priceMinor)
      await this.versions.raise(businessId, eq(sessions.activityId, id))
    return after
  }

  async setPicture(businessId: string, id: string, picture: Encoded | null): Promise<Activity> {
    const activity = await this.lock(businessId, id)
    const pictureUrl = await this.pictures.replace(
      { businessId, kind: 'activity', ownerId: id },
      picture,
    )
    await this.db.orm
      .update(activities)
      .set({ pictureUrl })
      .where(owned(activities, businessId, id))
    return { ...activity, pictureUrl }
  }

  private async lock(businessId: string, id: string) {
    return found(
      await this.db.orm
        .select()
        .from(activities)
        .where(owned(activities, businessId, id))
        .for('no key update'),
      'activity',
    )
  }
}
