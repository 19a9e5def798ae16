import { routes } from '@business-day/shared'
import { Controller } from '@nestjs/common'
import { Handle, type Call } from '../http/handle'
import { CoverService } from './cover.service'

@Controller()
export class CoverController {
  constructor(private readonly cover: CoverService) {}

  @Handle(routes.listCoverRequests)
  async list({ actor }: Call<typeof routes.listCoverRequests>) {
    return { items: await this.cover.list(actor) }
  }

  @Handle(routes.askForCover)
  ask({ actor, body }: Call<typeof routes.askForCover>) {
    return this.cover.ask(actor, body.sessionId, body.userId)
  }

  @Handle(routes.withdrawCover)
  withdraw({ actor, params }: Call<typeof routes.withdrawCover>) {
    return this.cover.withdraw(actor, params.id)
  }

  @Handle(routes.acceptCover)
  accept({ actor, params }: Call<typeof routes.acceptCover>) {
    return this.cover.accept(actor, params.id)
  }
}
