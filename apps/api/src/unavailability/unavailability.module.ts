import { Module } from '@nestjs/common'
import { CoverModule } from '../cover/cover.module'
import { SessionsModule } from '../sessions/sessions.module'
import { UnavailabilityController } from './unavailability.controller'
import { UnavailabilityService } from './unavailability.service'

@Module({
  imports: [SessionsModule, CoverModule],
  controllers: [UnavailabilityController],
  providers: [UnavailabilityService],
})
export class UnavailabilityModule {}
