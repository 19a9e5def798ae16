import { Module } from '@nestjs/common'
import { PasskeysModule } from '../passkeys/passkeys.module'
import { AuthController } from './auth.controller'
import { OneTimeCodes } from './one-time-codes'
import { Tokens } from './tokens'
import { UsersService } from './users.service'

@Module({
  imports: [PasskeysModule],
  controllers: [AuthController],
  providers: [OneTimeCodes, Tokens, UsersService],
  exports: [OneTimeCodes, Tokens, UsersService],
})
export class AuthModule {}
