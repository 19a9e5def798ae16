import { Module } from '@nestjs/common'
import { AuthModule } from '../auth/auth.module'
import { TodayController } from './today.controller'
import { TodayService } from './today.service'
import { WeekService } from './week.service'

@Module({
  imports: [AuthModule],
  controllers: [TodayController],
  providers: [TodayService, WeekService],
})
export class TodayModule {}
