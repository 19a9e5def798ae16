import { Module } from '@nestjs/common'
import { BookingLinkModule } from '../booking-link/booking-link.module'
import { BookingsModule } from '../bookings/bookings.module'
import { FormsModule } from '../forms/forms.module'
import { LinksModule } from '../links/links.module'
import { PaymentsModule } from '../payments/payments.module'
import { SessionsModule } from '../sessions/sessions.module'
import { BookingPageController } from './booking-page.controller'
import { FormPageController } from './form-page.controller'
import { LostController } from './lost.controller'
import { PaymentPageController } from './payment-page.controller'
import { PrivateLinks } from './private-links'
import { Timetable } from './timetable'
import { TimetableController } from './timetable.controller'

@Module({
  imports: [
    BookingLinkModule,
    BookingsModule,
    FormsModule,
    LinksModule,
    PaymentsModule,
    SessionsModule,
  ],
  // The last one takes whatever the others don't.
  controllers: [
    BookingPageController,
    FormPageController,
    PaymentPageController,
    TimetableController,
    LostController,
  ],
  providers: [PrivateLinks, Timetable],
})
export class PagesModule {}
