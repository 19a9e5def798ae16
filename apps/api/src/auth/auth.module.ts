import { Module } from '@nestjs/common'
import { AuthController } from './auth.controller'
import { OneTimeCodes } from './one-time-codes'
import { Tokens } from './tokens'
import { UsersService } from './users.service'

@Module({
  controllers: [AuthController],
  providers: [OneTimeCodes, Tokens, UsersService],
  exports: [OneTimeCodes, Tokens, UsersService],
})
export class AuthModule {}
