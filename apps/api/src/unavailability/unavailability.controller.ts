import { routes } from '@business-day/shared'
import { Controller } from '@nestjs/common'
import { Handle, ok, type Call } from '../http/handle'
import { UnavailabilityService } from './unavailability.service'

@Controller()
export class UnavailabilityController {
  constructor(private readonly entries: UnavailabilityService) {}

  @Handle(routes.listUnavailability)
  async list({ actor }: Call<typeof routes.listUnavailability>) {
    return { items: await this.entries.list(actor) }
  }

  @Handle(routes.addUnavailability)
  add({ actor, body }: Call<typeof routes.addUnavailability>) {
    return this.entries.add(actor, body)
  }

  @Handle(routes.removeUnavailability)
  async remove({ actor, params }: Call<typeof routes.removeUnavailability>) {
    await this.entries.remove(actor, params.id)
    return ok
  }
}
