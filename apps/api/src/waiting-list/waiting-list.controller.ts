import { routes } from '@business-day/shared'
import { Controller } from '@nestjs/common'
import { Handle, ok, type Call } from '../http/handle'
import { WaitingListService } from './waiting-list.service'

@Controller()
export class WaitingListController {
  constructor(private readonly waitingList: WaitingListService) {}

  @Handle(routes.waitingList)
  async list({ actor, params }: Call<typeof routes.waitingList>) {
    return { items: await this.waitingList.list(actor, params.id) }
  }

  @Handle(routes.joinWaitingList)
  join({ actor, params, body }: Call<typeof routes.joinWaitingList>) {
    return this.waitingList.join(actor, params.id, body.customerId)
  }

  @Handle(routes.leaveWaitingList)
  async leave({ actor, params }: Call<typeof routes.leaveWaitingList>) {
    await this.waitingList.leave(actor, params.id)
    return ok
  }

  @Handle(routes.bookFromWaitingList)
  book({ actor, params }: Call<typeof routes.bookFromWaitingList>) {
    return this.waitingList.book(actor, params.id)
  }
}
