import { Module } from '@nestjs/common'
import { Notices } from './notices'
import { NotificationsController } from './notifications.controller'
import { NotificationsService } from './notifications.service'

@Module({ controllers: [NotificationsController], providers: [NotificationsService, Notices] })
export class NotificationsModule {}
