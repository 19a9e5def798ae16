import { Module } from '@nestjs/common'
import { PicturesModule } from '../pictures/pictures.module'
import { SessionVersionsModule } from '../sessions/session-versions'
import { BusinessDetails } from './business-details'
import { BusinessesController } from './businesses.controller'
import { BusinessesService } from './businesses.service'

@Module({
  imports: [PicturesModule, SessionVersionsModule],
  controllers: [BusinessesController],
  providers: [BusinessDetails, BusinessesService],
  exports: [BusinessesService],
})
export class BusinessesModule {}
