import { routes } from '@business-day/shared'
import { Controller } from '@nestjs/common'
import { Handle, ok, type Call } from '../http/handle'
import { PasskeysService } from './passkeys.service'

@Controller()
export class PasskeysController {
  constructor(private readonly passkeys: PasskeysService) {}

  @Handle(routes.passkeyChallenge)
  challenge({ request }: Call<typeof routes.passkeyChallenge>) {
    return this.passkeys.requestOptions(request.ip)
  }

  @Handle(routes.listPasskeys)
  async list({ userId }: Call<typeof routes.listPasskeys>) {
    return { items: await this.passkeys.list(userId) }
  }

  @Handle(routes.newPasskeyOptions)
  options({ userId }: Call<typeof routes.newPasskeyOptions>) {
    return this.passkeys.creationOptions(userId)
  }

  @Handle(routes.addPasskey)
  add({ userId, body }: Call<typeof routes.addPasskey>) {
    return this.passkeys.add(userId, body.name, body.credential)
  }

  @Handle(routes.removePasskey)
  async remove({ userId, params }: Call<typeof routes.removePasskey>) {
    await this.passkeys.remove(userId, params.id)
    return ok
  }
}
