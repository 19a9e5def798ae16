import { Module } from '@nestjs/common'
import { SessionVersionsModule } from '../sessions/session-versions'
import { LocationsController } from './locations.controller'
import { LocationsService } from './locations.service'

@Module({
  imports: [SessionVersionsModule],
  controllers: [LocationsController],
  providers: [LocationsService],
  exports: [LocationsService],
})
export class LocationsModule {}
