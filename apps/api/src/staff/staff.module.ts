import { Module } from '@nestjs/common'
import { StaffController } from './staff.controller'
import { InvitesService } from './invites.service'
import { StaffService } from './staff.service'

@Module({
  controllers: [StaffController],
  providers: [InvitesService, StaffService],
  exports: [InvitesService, StaffService],
})
export class StaffModule {}
