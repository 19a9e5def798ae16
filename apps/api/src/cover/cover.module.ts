import { Module } from '@nestjs/common'
import { SessionsModule } from '../sessions/sessions.module'
import { CoverController } from './cover.controller'
import { CoverService } from './cover.service'

@Module({
  imports: [SessionsModule],
  controllers: [CoverController],
  providers: [CoverService],
  exports: [CoverService],
})
export class CoverModule {}
