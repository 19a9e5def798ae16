import { routes } from '@business-day/shared'
import { Controller } from '@nestjs/common'
import { Handle, ok, type Call } from '../http/handle'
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

  @Handle(routes.changeRole)
  changeRole({ actor, params, body }: Call<typeof routes.changeRole>) {
    return this.staff.changeRole(actor, params.userId, body.role)
  }

  @Handle(routes.removeStaff)
  async remove({ actor, params }: Call<typeof routes.removeStaff>) {
    await this.staff.remove(actor, params.userId)
    return ok
  }

  @Handle(routes.leaveBusiness)
  async leave({ actor }: Call<typeof routes.leaveBusiness>) {
    await this.staff.remove(actor, actor.userId)
    return ok
  }

  @Handle(routes.listInvites)
  async listInvites({ actor }: Call<typeof routes.listInvites>) {
    return { items: await this.invites.list(actor) }
  }

  @Handle(routes.revokeInvite)
  async revoke({ actor, params }: Call<typeof routes.revokeInvite>) {
    await this.invites.revoke(actor, params.id)
    return ok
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
