import { Module } from '@nestjs/common'
import { PicturesModule } from '../pictures/pictures.module'
import { SessionVersionsModule } from '../sessions/session-versions'
import { ActivitiesController } from './activities.controller'
import { ActivitiesService } from './activities.service'

@Module({
  imports: [PicturesModule, SessionVersionsModule],
  controllers: [ActivitiesController],
  providers: [ActivitiesService],
  exports: [ActivitiesService],
})
export class ActivitiesModule {}
