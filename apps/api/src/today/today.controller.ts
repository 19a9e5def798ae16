import { routes } from '@business-day/shared'
import { Controller } from '@nestjs/common'
import { Handle, type Call } from '../http/handle'
import { TodayService } from './today.service'
import { WeekService } from './week.service'

@Controller()
export class TodayController {
  constructor(
    private readonly days: TodayService,
    private readonly weeks: WeekService,
  ) {}

  @Handle(routes.today)
  today({ actor }: Call<typeof routes.today>) {
    return this.days.today(actor)
  }

  @Handle(routes.week)
  week({ userId }: Call<typeof routes.week>) {
    return this.weeks.week(userId)
  }
}
