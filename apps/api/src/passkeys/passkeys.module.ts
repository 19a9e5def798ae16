import { Module } from '@nestjs/common'
import { AppLinksController } from './app-links.controller'
import { Challenges } from './challenges'
import { PasskeysController } from './passkeys.controller'
import { PasskeysService } from './passkeys.service'

@Module({
  controllers: [PasskeysController, AppLinksController],
  providers: [PasskeysService, Challenges],
  exports: [PasskeysService],
})
export class PasskeysModule {}
