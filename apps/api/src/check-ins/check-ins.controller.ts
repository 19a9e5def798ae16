import { routes } from '@business-day/shared'
import { Controller } from '@nestjs/common'
import { Handle, ok, type Call } from '../http/handle'
import { CheckInsService } from './check-ins.service'
import { RefusedList } from './refused-list'
import { Resolutions } from './resolutions'

@Controller()
export class CheckInsController {
  constructor(
    private readonly checkIns: CheckInsService,
    private readonly refused: RefusedList,
    private readonly resolutions: Resolutions,
  ) {}

  @Handle(routes.sendCheckIns)
  async send({ actor, body }: Call<typeof routes.sendCheckIns>) {
    return { results: await this.checkIns.receive(actor, body.items) }
  }

  @Handle(routes.listRefusedCheckIns)
  async listRefused({ actor, query }: Call<typeof routes.listRefusedCheckIns>) {
    return {
      items: await this.refused.open(actor),
      closed: await this.refused.closedAmong(actor, query.ids ?? []),
    }
  }

  @Handle(routes.resolveCheckIn)
  resolve({ actor, params }: Call<typeof routes.resolveCheckIn>) {
    return this.resolutions.resolve(actor, params.id)
  }

  @Handle(routes.dismissCheckIn)
  async dismiss({ actor, params }: Call<typeof routes.dismissCheckIn>) {
    await this.resolutions.dismiss(actor, params.id)
    return ok
  }
}
