import { Module } from '@nestjs/common'
import { Settings } from '../core/settings'
import { LinksModule } from '../links/links.module'
import { ConnectedProvider } from './payment-provider'
import { PaymentsSwitch } from './payments-switch'
import { PaymentsController } from './payments.controller'
import { PaymentsService } from './payments.service'
import { testProvider } from './test-provider'

@Module({
  imports: [LinksModule],
  controllers: [PaymentsController],
  providers: [
    PaymentsService,
    PaymentsSwitch,
    {
      provide: ConnectedProvider,
      inject: [Settings],
      useFactory: ({ testPayments }: Settings) =>
        new ConnectedProvider(testPayments ? testProvider : undefined),
    },
  ],
  exports: [PaymentsService, PaymentsSwitch],
})
export class PaymentsModule {}
