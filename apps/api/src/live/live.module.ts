import { Module } from '@nestjs/common'
import { Announcer } from './announcer'
import { LiveController } from './live.controller'
import { LiveService } from './live.service'

@Module({ controllers: [LiveController], providers: [Announcer, LiveService] })
export class LiveModule {}
