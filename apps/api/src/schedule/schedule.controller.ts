import { routes } from '@business-day/shared'
import { Controller } from '@nestjs/common'
import { Handle, type Call } from '../http/handle'
import { ScheduleService } from './schedule.service'

@Controller()
export class ScheduleController {
  constructor(private readonly schedule: ScheduleService) {}

  @Handle(routes.listSessions)
  async list({ actor, query }: Call<typeof routes.listSessions>) {
    return { items: await this.schedule.list(actor, query) }
  }

  @Handle(routes.createSession)
  create({ actor, body }: Call<typeof routes.createSession>) {
    return this.schedule.create(actor, body)
  }

  @Handle(routes.updateSession)
  update({ actor, params, body }: Call<typeof routes.updateSession>) {
    return this.schedule.update(actor, params.id, body)
  }

  @Handle(routes.cancelSession)
  cancel({ actor, params, body }: Call<typeof routes.cancelSession>) {
    return this.schedule.cancel(actor, params.id, body.following)
  }
}
