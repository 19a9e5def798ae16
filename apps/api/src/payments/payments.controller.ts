import { routes } from '@business-day/shared'
import { Controller } from '@nestjs/common'
import { Handle, type Call } from '../http/handle'
import { PaymentsSwitch } from './payments-switch'
import { PaymentsService } from './payments.service'

@Controller()
export class PaymentsController {
  constructor(
    private readonly payments: PaymentsService,
    private readonly paymentsSwitch: PaymentsSwitch,
  ) {}

  @Handle(routes.paymentSettings)
  settings({ actor }: Call<typeof routes.paymentSettings>) {
    return this.paymentsSwitch.settings(actor.businessId)
  }

  @Handle(routes.switchPayments)
  switchTo({ actor, body }: Call<typeof routes.switchPayments>) {
    return this.paymentsSwitch.switchTo(actor.businessId, body.enabled)
  }

  @Handle(routes.requestPayment)
  request({ actor, body }: Call<typeof routes.requestPayment>) {
    return this.payments.request(actor, body)
  }

  @Handle(routes.getPaymentRequest)
  get({ actor, params }: Call<typeof routes.getPaymentRequest>) {
    return this.payments.get(actor, params.id)
  }

  @Handle(routes.withdrawPaymentRequest)
  withdraw({ actor, params }: Call<typeof routes.withdrawPaymentRequest>) {
    return this.payments.withdraw(actor, params.id)
  }
}
