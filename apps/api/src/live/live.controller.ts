import { limits, routes } from '@business-day/shared'
import { Controller } from '@nestjs/common'
import { Handle, type Call } from '../http/handle'
import { LiveService } from './live.service'

@Controller()
export class LiveController {
  constructor(private readonly live: LiveService) {}

  @Handle(routes.live)
  async poll({ actor, query, response }: Call<typeof routes.live>) {
    const waitMs = (query.wait ?? limits.liveWaitSeconds) * 1000
    const cursor = await this.live.cursorAfter(actor.businessId, query.cursor, waitMs)
    // A connection kept alive would hold up the shutdown.
    if (this.live.closing) response.setHeader('Connection', 'close')
    return { cursor, changed: cursor !== query.cursor }
  }
}
