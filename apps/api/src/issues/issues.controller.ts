import { routes } from '@business-day/shared'
import { Controller } from '@nestjs/common'
import { Handle, type Call } from '../http/handle'
import { Idempotency } from '../http/idempotency'
import { encodeAll } from '../pictures/encode'
import { IssuesService } from './issues.service'

@Controller()
export class IssuesController {
  constructor(
    private readonly issues: IssuesService,
    private readonly idempotency: Idempotency,
  ) {}

  @Handle(routes.listIssues)
  list({ actor, query }: Call<typeof routes.listIssues>) {
    return this.issues.list(actor, query)
  }

  @Handle(routes.getIssue)
  get({ actor, params }: Call<typeof routes.getIssue>) {
    return this.issues.get(actor, params.id)
  }

  @Handle(routes.reportIssue)
  async report(call: Call<typeof routes.reportIssue>) {
    const photos = await encodeAll(call.files, routes.reportIssue.upload.field)
    return this.idempotency.once(call, () => this.issues.report(call.actor, call.body, photos))
  }

  @Handle(routes.updateIssue)
  update({ actor, params, body }: Call<typeof routes.updateIssue>) {
    return this.issues.setStatus(actor, params.id, body.status)
  }
}
