import { routes } from '@business-day/shared'
import { Controller } from '@nestjs/common'
import { Handle, type Call } from '../http/handle'
import { LocationsService } from './locations.service'

@Controller()
export class LocationsController {
  constructor(private readonly locations: LocationsService) {}

  @Handle(routes.listLocations)
  async list({ actor }: Call<typeof routes.listLocations>) {
    return { items: await this.locations.list(actor.businessId) }
  }

  @Handle(routes.createLocation)
  create({ actor, body }: Call<typeof routes.createLocation>) {
    return this.locations.create(actor.businessId, body.name)
  }

  @Handle(routes.updateLocation)
  update({ actor, params, body }: Call<typeof routes.updateLocation>) {
    return this.locations.update(actor.businessId, params.id, body)
  }
}
