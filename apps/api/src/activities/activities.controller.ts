import { routes } from '@business-day/shared'
import { Controller } from '@nestjs/common'
import { Handle, type Call } from '../http/handle'
import { ActivitiesService } from './activities.service'

@Controller()
export class ActivitiesController {
  constructor(private readonly activities: ActivitiesService) {}

  @Handle(routes.listActivities)
  async list({ actor }: Call<typeof routes.listActivities>) {
    return { items: await this.activities.list(actor.businessId) }
  }

  @Handle(routes.createActivity)
  create({ actor, body }: Call<typeof routes.createActivity>) {
    return this.activities.create(actor.businessId, body)
  }
}
