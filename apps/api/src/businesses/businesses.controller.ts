import { routes } from '@business-day/shared'
import { Controller } from '@nestjs/common'
import { Handle, ok, type Call } from '../http/handle'
import { Idempotency } from '../http/idempotency'
import { encodeOnly } from '../pictures/encode'
import { BusinessDetails } from './business-details'
import { BusinessesService } from './businesses.service'
import { regions } from './regions'

@Controller()
export class BusinessesController {
  constructor(
    private readonly businesses: BusinessesService,
    private readonly details: BusinessDetails,
    private readonly idempotency: Idempotency,
  ) {}

  @Handle(routes.createBusiness)
  create({ userId, body }: Call<typeof routes.createBusiness>) {
    return this.businesses.create(userId, body)
  }

  @Handle(routes.regions)
  regions() {
    return regions()
  }

  @Handle(routes.updateBusiness)
  update({ actor, body }: Call<typeof routes.updateBusiness>) {
    return this.details.update(actor.businessId, body)
  }

  @Handle(routes.setLogo)
  async setLogo(call: Call<typeof routes.setLogo>) {
    const logo = await encodeOnly(call.files)
    return this.idempotency.once(call, () => this.details.setLogo(call.actor.businessId, logo))
  }

  @Handle(routes.removeLogo)
  removeLogo({ actor }: Call<typeof routes.removeLogo>) {
    return this.details.setLogo(actor.businessId, null)
  }

  @Handle(routes.deleteBusiness)
  async delete({ actor, body }: Call<typeof routes.deleteBusiness>) {
    await this.businesses.erase(actor.businessId, body.name)
    return ok
  }
}
