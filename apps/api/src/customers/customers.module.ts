import { Module } from '@nestjs/common'
import { BookingsModule } from '../bookings/bookings.module'
import { FormsModule } from '../forms/forms.module'
import { PaymentsModule } from '../payments/payments.module'
import { ProductsModule } from '../products/products.module'
import { SessionsModule } from '../sessions/sessions.module'
import { CustomerDetails } from './customer-details'
import { CustomerRosters } from './customer-rosters'
import { CustomerSearch } from './customer-search'
import { CustomersController } from './customers.controller'
import { CustomersService } from './customers.service'
import { Visits } from './visits'

@Module({
  imports: [BookingsModule, FormsModule, PaymentsModule, ProductsModule, SessionsModule],
  controllers: [CustomersController],
  providers: [CustomersService, CustomerDetails, CustomerRosters, CustomerSearch, Visits],
  exports: [CustomersService],
})
export class CustomersModule {}
