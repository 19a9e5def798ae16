import type {
  CreationOptions,
  Passkey,
  PasskeyAssertion,
  PasskeyCredential,
  RequestOptions,
  User,
} from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { and, eq } from 'drizzle-orm'
import { users } from '../auth/auth.tables'
import { Clock } from '../core/clock'
import { ApiError, found, refused } from '../core/errors'
import { Log } from '../core/log'
import { Settings } from '../core/settings'
import { Database } from '../database/database'
import { RateLimits } from '../http/rate-limits'
import { Challenges } from './challenges'
import { passkeys } from './passkeys.tables'
import { relyingParty } from './relying-party'

const MOST_PASSKEYS = 20
const LONGEST_CREDENTIAL_ID = 1364
/** ES256, Ed25519 and RS256. */
const ALGORITHMS = [-7, -8, -257]
const SIGN_IN = 'sign-in'
const addingFor = (userId: string) => `add for ${userId}`

const webAuthn = () => import('@simplewebauthn/server')

const asWebAuthn = <Answer extends { id: string }>(answer: Answer) => ({
  ...answer,
  rawId: answer.id,
  type: 'public-key' as const,
  clientExtensionResults: {},
})

const notAccepted = (message: string) => new ApiError(400, 'passkeyRefused', message)

const toPasskey = ({ id, name, createdAt, lastUsedAt }: typeof passkeys.$inferSelect): Passkey => ({
  id,
  name,
  createdAt: createdAt.toISOString(),
  lastUsedAt: lastUsedAt?.toISOString() ?? null,
})

@Injectable()
export class PasskeysService {
  private readonly party

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly log: Log,
    private readonly limits: RateLimits,
    private readonly challenges: Challenges,
    settings: Settings,
  ) {
    this.party = relyingParty(settings)
  }

  async list(userId: string): Promise<Passkey[]> {
    return (await this.rowsOf(userId)).map(toPasskey)
  }

  async creationOptions(userId: string): Promise<CreationOptions> {
    await this.limits.spend({ [`passkey for ${userId}`]: 30 })
    const user = found(await this.db.orm.select().from(users).where(eq(users.id, userId)), 'user')
    const known = await this.withRoomForOneMore(userId)
    return {
      ...(await this.challenges.issue(addingFor(userId))),
      rp: { id: this.party.id, name: 'Business Day' },
      user: {
        id: Buffer.from(userId).toString('base64url'),
        name: user.email,
        displayName: user.displayName || user.email,
      },
      pubKeyCredParams: ALGORITHMS.map((alg) => ({ type: 'public-key', alg })),
      excludeCredentials: known.map((key) => ({ type: 'public-key', id: key.credentialId })),
      authenticatorSelection: {
        residentKey: 'required',
        requireResidentKey: true,
        userVerification: 'required',
      },
    }
  }

  async add(userId: string, name: string, made: PasskeyCredential): Promise<Passkey> {
    await this.withRoomForOneMore(userId)
    const { verifyRegistrationResponse } = await webAuthn()
    const result = await verifyRegistrationResponse({
      ...this.expectations(addingFor(userId)),
      response: asWebAuthn(made),
      supportedAlgorithmIDs: ALGORITHMS,
    }).catch(this.noteRefusal)
    const credential = result?.registrationInfo?.credential
    if (!result?.verified || !credential || credential.id.length > LONGEST_CREDENTIAL_ID)
      throw notAccepted('That passkey couldn’t be checked, so it wasn’t saved. Try again.')

    const [saved] = await this.db.orm
      .insert(passkeys)
      .values({
        userId,
        name,
        credentialId: credential.id,
        publicKey: Buffer.from(credential.publicKey).toString('base64url'),
        counter: credential.counter,
        createdAt: this.clock.date(),
      })
      .onConflictDoNothing()
      .returning()
    if (!saved) throw refused('passkeyKnown', 'That passkey is already saved.')
    return toPasskey(saved)
  }

  async remove(userId: string, id: string): Promise<void> {
    const own = and(eq(passkeys.userId, userId), eq(passkeys.id, id))
    found(await this.db.orm.delete(passkeys).where(own).returning(), 'passkey')
  }

  /** It names no user or passkey, so it tells nobody which addresses have an account. */
  async requestOptions(ip: string | undefined): Promise<RequestOptions> {
    await this.limits.spend({ [`challenge for ${ip}`]: 200 })
    const challenge = await this.challenges.issue(SIGN_IN)
    return { ...challenge, rpId: this.party.id, userVerification: 'required' }
  }

  /** Whose passkey signed this. With an address, it has to be theirs. Call it outside a transaction. */
  ownerOf(assertion: PasskeyAssertion, { email, ip }: { email?: string; ip?: string }) {
    return this.limits.guess({ [`passkey from ${ip}`]: 100 }, async (): Promise<User> => {
      const [known] = await this.db.orm
        .select({ key: passkeys, user: users })
        .from(passkeys)
        .innerJoin(users, eq(users.id, passkeys.userId))
        .where(eq(passkeys.credentialId, assertion.id))
      const refusal = notAccepted('That passkey can’t sign you in. Use a code instead.')
      if (!known || (email && email !== known.user.email)) throw refusal

      const { id, credentialId, publicKey, counter } = known.key
      const { verifyAuthenticationResponse } = await webAuthn()
      const result = await verifyAuthenticationResponse({
        ...this.expectations(SIGN_IN),
        response: asWebAuthn(assertion),
        credential: { id: credentialId, publicKey: Buffer.from(publicKey, 'base64url'), counter },
      }).catch(this.noteRefusal)
      if (!result?.verified) throw refusal

      await this.db.orm
        .update(passkeys)
        .set({ counter: result.authenticationInfo.newCounter, lastUsedAt: this.clock.date() })
        .where(eq(passkeys.id, id))
      return known.user
    })
  }

  private expectations(purpose: string) {
    return {
      expectedChallenge: (challenge: string) => this.challenges.redeem(purpose, challenge),
      expectedOrigin: this.party.origins,
      expectedRPID: this.party.id,
      requireUserVerification: true,
    }
  }

  /** The reason is for the operator: it names a wrong origin or domain. */
  private readonly noteRefusal = ({ message }: Error): undefined =>
    void this.log.info('a passkey was refused', { reason: message.slice(0, 300) })

  private async withRoomForOneMore(userId: string) {
    const known = await this.rowsOf(userId)
    if (known.length >= MOST_PASSKEYS)
      throw refused('tooManyPasskeys', `You have ${MOST_PASSKEYS} passkeys. Remove one first.`)
    return known
  }

  private rowsOf(userId: string) {
    return this.db.orm
      .select()
      .from(passkeys)
      .where(eq(passkeys.userId, userId))
      .orderBy(passkeys.createdAt, passkeys.id)
  }
}
