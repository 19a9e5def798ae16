import { routes } from '@business-day/shared'
import { Controller } from '@nestjs/common'
import { Handle, type Call } from '../http/handle'
import { Rosters } from './rosters'

@Controller()
export class SessionsController {
  constructor(private readonly rosters: Rosters) {}

  @Handle(routes.getSession)
  get({ actor, params }: Call<typeof routes.getSession>) {
    return this.rosters.get(actor, params.id)
  }

  @Handle(routes.rosters)
  async list({ actor, query }: Call<typeof routes.rosters>) {
    return { items: await this.rosters.list(actor, query.ids) }
  }

  @Handle(routes.lookUpBooking)
  lookUp({ actor, params }: Call<typeof routes.lookUpBooking>) {
    return this.rosters.lookUp(actor, params.id)
  }
}
