import { routes } from '@business-day/shared'
import { Controller } from '@nestjs/common'
import { Handle, type Call } from '../http/handle'
import { BusinessesService } from './businesses.service'
import { regions } from './regions'

@Controller()
export class BusinessesController {
  constructor(private readonly businesses: BusinessesService) {}

  @Handle(routes.createBusiness)
  create({ userId, body }: Call<typeof routes.createBusiness>) {
    return this.businesses.create(userId, body)
  }

  @Handle(routes.regions)
  regions() {
    return regions()
  }
}
