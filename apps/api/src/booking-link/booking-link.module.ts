import { Module } from '@nestjs/common'
import { AuthModule } from '../auth/auth.module'
import { BookingsModule } from '../bookings/bookings.module'
import { CustomersModule } from '../customers/customers.module'
import { ProductsModule } from '../products/products.module'
import { BookingLinkController } from './booking-link.controller'
import { BookingLinkService } from './booking-link.service'
import { SelfBooking } from './self-booking'
import { Visitors } from './visitors'

@Module({
  imports: [AuthModule, BookingsModule, CustomersModule, ProductsModule],
  controllers: [BookingLinkController],
  providers: [BookingLinkService, SelfBooking, Visitors],
  exports: [SelfBooking, Visitors],
})
export class BookingLinkModule {}
