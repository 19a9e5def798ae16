import { Module } from '@nestjs/common'
import { BookingsModule } from '../bookings/bookings.module'
import { Settings } from '../core/settings'
import { LinksModule } from '../links/links.module'
import { ProductsModule } from '../products/products.module'
import { Checkout } from './checkout'
import { ConnectedProvider } from './payment-provider'
import { PaymentsSwitch } from './payments-switch'
import { PaymentsController } from './payments.controller'
import { PaymentsService } from './payments.service'
import { testProvider } from './test-provider'

@Module({
  imports: [BookingsModule, LinksModule, ProductsModule],
  controllers: [PaymentsController],
  providers: [
    Checkout,
    PaymentsService,
    PaymentsSwitch,
    {
      provide: ConnectedProvider,
      inject: [Settings],
      useFactory: ({ testPayments }: Settings) =>
        new ConnectedProvider(testPayments ? testProvider : undefined),
    },
  ],
  exports: [Checkout, PaymentsService, PaymentsSwitch],
})
export class PaymentsModule {}
