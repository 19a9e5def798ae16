import { Module } from '@nestjs/common'
import { BookingsModule } from '../bookings/bookings.module'
import { LinksModule } from '../links/links.module'
import { PaymentsModule } from '../payments/payments.module'
import { SessionsModule } from '../sessions/sessions.module'
import { CustomerMail } from './customer-mail'
import { Letters } from './letters'
import { MailQueue } from './mail-queue'
import { Postman } from './postman'

@Module({
  imports: [BookingsModule, LinksModule, PaymentsModule, SessionsModule],
  providers: [CustomerMail, Letters, MailQueue, Postman],
})
export class MailModule {}
