import { routes } from '@business-day/shared'
import { Controller } from '@nestjs/common'
import { Handle, ok, type Call } from '../http/handle'
import { OneTimeCodes } from './one-time-codes'
import { bearerToken, Tokens } from './tokens'
import { UsersService } from './users.service'

const purpose = 'sign-in'

@Controller()
export class AuthController {
  constructor(
    private readonly codes: OneTimeCodes,
    private readonly tokens: Tokens,
    private readonly users: UsersService,
  ) {}

  @Handle(routes.startSignIn)
  async start({ body, request }: Call<typeof routes.startSignIn>) {
    await this.codes.send({ purpose, email: body.email, ip: request.ip }, 'Business Day')
    return ok
  }

  @Handle(routes.verifySignIn)
  async verify({ body, request }: Call<typeof routes.verifySignIn>) {
    await this.codes.redeem({ purpose, email: body.email, ip: request.ip }, body.code)
    const user = await this.users.withEmail(body.email)
    return { token: await this.tokens.issue(user.id), user }
  }

  @Handle(routes.signOut)
  async signOut({ request }: Call<typeof routes.signOut>) {
    await this.tokens.end(bearerToken(request))
    return ok
  }

  @Handle(routes.me)
  me({ userId }: Call<typeof routes.me>) {
    return this.users.me(userId)
  }

  @Handle(routes.updateMe)
  updateMe({ userId, body }: Call<typeof routes.updateMe>) {
    return this.users.rename(userId, body.displayName)
  }
}
