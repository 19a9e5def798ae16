import { routes } from '@business-day/shared'
import { Controller } from '@nestjs/common'
import { Handle, type Call } from '../http/handle'
import { NotificationsService } from './notifications.service'

@Controller()
export class NotificationsController {
  constructor(private readonly notifications: NotificationsService) {}

  @Handle(routes.listNotifications)
  async list({ userId }: Call<typeof routes.listNotifications>) {
    return { items: await this.notifications.list(userId) }
  }
}
