import { Module } from '@nestjs/common'
import { BookingsModule } from '../bookings/bookings.module'
import { ProductsModule } from '../products/products.module'
import { SessionsModule } from '../sessions/sessions.module'
import { WaitingListController } from './waiting-list.controller'
import { WaitingListService } from './waiting-list.service'

@Module({
  imports: [BookingsModule, ProductsModule, SessionsModule],
  controllers: [WaitingListController],
  providers: [WaitingListService],
})
export class WaitingListModule {}
