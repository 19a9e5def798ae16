import { codeProof, routes } from '@business-day/shared'
import { Controller } from '@nestjs/common'
import { Handle, ok, type Call } from '../http/handle'
import { parseInput } from '../http/input'
import { PasskeysService } from '../passkeys/passkeys.service'
import { OneTimeCodes } from './one-time-codes'
import { bearerToken, Tokens } from './tokens'
import { UsersService } from './users.service'

const purpose = 'sign-in'

@Controller()
export class AuthController {
  constructor(
    private readonly codes: OneTimeCodes,
    private readonly passkeys: PasskeysService,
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
    const user = body.passkey
      ? await this.passkeys.ownerOf(body.passkey, { email: body.email, ip: request.ip })
      : await this.readerOfCode(body, request.ip)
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

  private async readerOfCode(body: unknown, ip: string | undefined) {
    const { email, code } = parseInput(codeProof, body)
    await this.codes.redeem({ purpose, email, ip }, code)
    return this.users.withEmail(email)
  }
}
