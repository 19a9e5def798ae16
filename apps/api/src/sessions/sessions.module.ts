import { Module } from '@nestjs/common'
import { Rosters } from './rosters'
import { SessionLocks } from './session-locks'
import { SessionSummaries } from './session-summaries'
import { SessionsController } from './sessions.controller'

@Module({
  controllers: [SessionsController],
  providers: [Rosters, SessionLocks, SessionSummaries],
  exports: [SessionLocks, SessionSummaries],
})
export class SessionsModule {}
