import { Module } from '@nestjs/common'
import { CoverModule } from '../cover/cover.module'
import { SessionsModule } from '../sessions/sessions.module'
import { Assignments } from './assignments'
import { PlanReview } from './plan-review'
import { ScheduleController } from './schedule.controller'
import { ScheduleService } from './schedule.service'

@Module({
  imports: [SessionsModule, CoverModule],
  controllers: [ScheduleController],
  providers: [ScheduleService, PlanReview, Assignments],
})
export class ScheduleModule {}
