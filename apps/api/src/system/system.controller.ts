import { routes } from '@business-day/shared'
import { Controller } from '@nestjs/common'
import { Settings } from '../core/settings'
import { Database } from '../database/database'
import { Handle } from '../http/handle'
import { openApiDocument } from './openapi'

@Controller()
export class SystemController {
  private document?: ReturnType<typeof openApiDocument>

  constructor(
    private readonly db: Database,
    private readonly settings: Settings,
  ) {}

  @Handle(routes.health)
  async health() {
    await this.db.run('select 1')
    return { status: 'ok' as const }
  }

  @Handle(routes.openApi)
  openApi() {
    return (this.document ??= openApiDocument(this.settings.publicUrl))
  }
}
