import { Module } from '@nestjs/common'
import { SessionLocks } from './session-locks'
import { SessionSummaries } from './session-summaries'

@Module({ providers: [SessionLocks, SessionSummaries], exports: [SessionLocks, SessionSummaries] })
export class SessionsModule {}
