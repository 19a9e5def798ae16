import { Global, Module, type DynamicModule } from '@nestjs/common'
import { Database } from '../database/database'
import { Idempotency } from '../http/idempotency'
import { RateLimits } from '../http/rate-limits'
import { Mailer } from '../mail/mailer'
import { Clock } from './clock'
import { Events } from './events'
import { Housekeeping } from './housekeeping'
import { Log } from './log'
import { Settings } from './settings'

/** What the API needs from outside. The command line passes real ones, and tests their own. */
export interface Surroundings {
  settings: Settings
  database: Database
  mailer: Mailer
  clock: Clock
  log: Log
}

@Global()
@Module({})
export class CoreModule {
  static using({ settings, database, mailer, clock, log }: Surroundings): DynamicModule {
    const providers = [
      { provide: Settings, useValue: settings },
      { provide: Database, useValue: database },
      { provide: Mailer, useValue: mailer },
      { provide: Clock, useValue: clock },
      { provide: Log, useValue: log },
      Events,
      Housekeeping,
      Idempotency,
      RateLimits,
    ]
    return { module: CoreModule, providers, exports: providers }
  }
}
