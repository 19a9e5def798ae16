import { routes } from '@business-day/shared'
import { Controller } from '@nestjs/common'
import { Handle, type Call } from '../http/handle'
import { Idempotency } from '../http/idempotency'
import { encodeOnly } from '../pictures/encode'
import { ActivitiesService } from './activities.service'
import { draftActivity } from './draft/draft'

@Controller()
export class ActivitiesController {
  constructor(
    private readonly activities: ActivitiesService,
    private readonly idempotency: Idempotency,
  ) {}

  @Handle(routes.listActivities)
  async list({ actor }: Call<typeof routes.listActivities>) {
    return { items: await this.activities.list(actor.businessId) }
  }

  @Handle(routes.createActivity)
  create({ actor, body }: Call<typeof routes.createActivity>) {
    return this.activities.create(actor.businessId, body)
  }

  @Handle(routes.draftActivity)
  draft({ actor, body }: Call<typeof routes.draftActivity>) {
    return draftActivity(body.text, actor.currency)
  }

  @Handle(routes.updateActivity)
  update({ actor, params, body }: Call<typeof routes.updateActivity>) {
    return this.activities.update(actor.businessId, params.id, body)
  }

  @Handle(routes.setActivityPicture)
  async setPicture(call: Call<typeof routes.setActivityPicture>) {
    const picture = await encodeOnly(call.files)
    return this.idempotency.once(call, () =>
      this.activities.setPicture(call.actor.businessId, call.params.id, picture),
    )
  }

  @Handle(routes.removeActivityPicture)
  removePicture({ actor, params }: Call<typeof routes.removeActivityPicture>) {
    return this.activities.setPicture(actor.businessId, params.id, null)
  }
}
