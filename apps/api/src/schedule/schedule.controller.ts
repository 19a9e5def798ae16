import { routes } from '@business-day/shared'
import { Controller } from '@nestjs/common'
import { Handle, type Call } from '../http/handle'
import { ScheduleService } from './schedule.service'

@Controller()
export class ScheduleController {
  constructor(private readonly schedule: ScheduleService) {}

  @Handle(routes.createSession)
  create({ actor, body }: Call<typeof routes.createSession>) {
    return this.schedule.create(actor, body)
  }
}
