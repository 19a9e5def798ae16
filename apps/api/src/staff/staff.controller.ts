import { routes } from '@business-day/shared'
import { Controller } from '@nestjs/common'
import { Handle, type Call } from '../http/handle'
import { InvitesService } from './invites.service'
import { StaffService } from './staff.service'

@Controller()
export class StaffController {
  constructor(
    private readonly staff: StaffService,
    private readonly invites: InvitesService,
  ) {}

  @Handle(routes.listStaff)
  async list({ actor }: Call<typeof routes.listStaff>) {
    return { items: await this.staff.list(actor.businessId) }
  }

  @Handle(routes.createInvite)
  invite({ actor, body }: Call<typeof routes.createInvite>) {
    return this.invites.create(actor, body.role)
  }

  @Handle(routes.acceptInvite)
  accept({ userId, body, request }: Call<typeof routes.acceptInvite>) {
    return this.invites.accept(userId, body.code, request.ip)
  }
}
