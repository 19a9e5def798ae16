import { resolve } from 'node:path'
import { z } from 'zod'

/** A reason not to start that the operator can act on. It is printed without a stack. */
export class StartupError extends Error {}

const environment = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(3001),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' })
    .optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }).optional(),
  MAIL_FROM: z.string().default('Business Day <no-reply@localhost>'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' })
    .optional(),
  PAYMENTS: z.literal('test', 'must be "test" or unset').optional(),
  TRUST_PROXY: z
    .string()
    .refine((value) => value !== 'true', 'must be the number of proxies, or their addresses')
    .optional(),
  APP_ID: z
    .string()
    .regex(/^[\w-]+(\.[\w-]+)+$/, 'must be the app’s id, such as com.example.businessday')
    .optional(),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, 'must be 10 capital letters and digits')
    .optional(),
  ANDROID_CERT_SHA256: z
    .string()
    .transform((value) => value.toUpperCase().split(/\s*,\s*/))
    .refine(
      (prints) => prints.every((print) => /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/.test(print)),
      'must be SHA-256 fingerprints such as 14:6D:…:E5, with commas between them',
    )
    .optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).optional(),
})

const isLoopback = (host: string) => /^(localhost|127(\.\d+){3}|\[?::1\]?)$/.test(host)

export class Settings {
  readonly port: number
  readonly host: string
  readonly dataDir: string
  readonly databaseUrl?: string
  readonly smtpUrl?: string
  readonly mailFrom: string
  /** Links are built from this, never from the Host header. */
  readonly publicUrl: string
  readonly testPayments: boolean
  readonly trustProxy?: number | string
  readonly logLevel: string
  /** The phone builds that may use this server's passkeys. */
  readonly phoneApp: { id?: string; appleTeamId?: string; androidCertificates: string[] }

  constructor(
    variables: Record<string, string | undefined>,
    readonly demo = false,
  ) {
    const parsed = environment.safeParse(
      Object.fromEntries(Object.entries(variables).filter(([, value]) => value !== '')),
    )
    if (!parsed.success) {
      const faults = parsed.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`)
      throw new StartupError(faults.join('\n'))
    }
    const env = parsed.data
    this.port = env.PORT
    this.host = env.HOST
    this.dataDir = demo ? resolve(env.DATA_DIR ?? 'data', 'demo') : resolve(env.DATA_DIR ?? 'data')
    this.databaseUrl = env.DATABASE_URL
    this.smtpUrl = env.SMTP_URL
    this.mailFrom = env.MAIL_FROM
    this.publicUrl = new URL(env.PUBLIC_URL ?? `http://localhost:${env.PORT}`).origin
    this.testPayments = demo || env.PAYMENTS === 'test'
    this.trustProxy = Number(env.TRUST_PROXY) || env.TRUST_PROXY
    this.logLevel = env.LOG_LEVEL ?? (demo ? 'warn' : 'info')
    this.phoneApp = {
      id: env.APP_ID,
      appleTeamId: env.APPLE_TEAM_ID,
      androidCertificates: env.ANDROID_CERT_SHA256 ?? [],
    }

    if (!env.APP_ID && (env.APPLE_TEAM_ID || env.ANDROID_CERT_SHA256))
      throw new StartupError('APP_ID is needed with APPLE_TEAM_ID or ANDROID_CERT_SHA256.')
    if (demo && this.databaseUrl) {
      throw new StartupError(
        'The demo keeps its own embedded database. Unset DATABASE_URL to run it.',
      )
    }
    const local = isLoopback(this.host) && isLoopback(new URL(this.publicUrl).hostname)
    if (!demo && !local && !this.smtpUrl) {
      throw new StartupError(
        'SMTP_URL is needed once HOST or PUBLIC_URL is not loopback, so that sign-in codes go by mail.',
      )
    }
  }
}
