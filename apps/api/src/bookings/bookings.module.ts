import { Module } from '@nestjs/common'
import { ProductsModule } from '../products/products.module'
import { SessionsModule } from '../sessions/sessions.module'
import { BookingChoices } from './booking-choices'
import { BookingHistory } from './booking-history'
import { BookingStore } from './booking-store'
import { BookingsController } from './bookings.controller'
import { BookingsService } from './bookings.service'
import { KnockOnCancellations } from './knock-on-cancellations'
import { NoShows } from './no-shows'
import { Placement } from './placement'

@Module({
  imports: [ProductsModule, SessionsModule],
  controllers: [BookingsController],
  providers: [
    BookingChoices,
    BookingHistory,
    BookingStore,
    BookingsService,
    KnockOnCancellations,
    NoShows,
    Placement,
  ],
  exports: [BookingsService, BookingStore],
})
export class BookingsModule {}
