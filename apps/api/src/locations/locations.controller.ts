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
}
