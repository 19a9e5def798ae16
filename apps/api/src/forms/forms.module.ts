import { Module } from '@nestjs/common'
import { BookingsModule } from '../bookings/bookings.module'
import { CustomerRosters } from '../customers/customer-rosters'
import { SessionsModule } from '../sessions/sessions.module'
import { FormSending } from './form-sending'
import { FormTemplates } from './form-templates'
import { FormsController } from './forms.controller'
import { FormsService } from './forms.service'

@Module({
  imports: [BookingsModule, SessionsModule],
  controllers: [FormsController],
  providers: [FormsService, FormSending, FormTemplates, CustomerRosters],
  exports: [FormsService],
})
export class FormsModule {}
