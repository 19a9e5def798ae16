import { Module } from '@nestjs/common'
import { BookingsModule } from '../bookings/bookings.module'
import { SessionsModule } from '../sessions/sessions.module'
import { CheckInsController } from './check-ins.controller'
import { CheckInsService } from './check-ins.service'
import { DoorStore } from './door-store'
import { RefusedList } from './refused-list'
import { Resolutions } from './resolutions'

@Module({
  imports: [BookingsModule, SessionsModule],
  controllers: [CheckInsController],
  providers: [CheckInsService, DoorStore, RefusedList, Resolutions],
})
export class CheckInsModule {}
