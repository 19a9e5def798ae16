import {
  awaitsPayment,
  fields,
  formatDayAndClock,
  formatMoney,
  TEST_PAYMENT_LABEL,
} from '@business-day/shared'
import { Body, Controller, Get, Param, Post, Res, UseFilters } from '@nestjs/common'
import { z } from 'zod'
import { Events } from '../core/events'
import { PublicPages } from '../http/handle'
import { parseInput } from '../http/input'
import { Checkout } from '../payments/checkout'
import { PaymentsSwitch } from '../payments/payments-switch'
import { PaymentsService } from '../payments/payments.service'
import { PageErrors, type PageResponse } from './page-errors'
import { PrivateLinks } from './private-links'
import { messageView } from './views/layout'
import { paymentView } from './views/private'

const statuses = {
  pending: undefined,
  paid: { tone: 'good', text: 'Paid. Thank you!' },
  failed: { tone: 'bad', text: 'The payment was declined. You can try again.' },
  expired: {
    tone: 'warning',
    text: 'This request has expired. If you still need to pay, ask us for a new link.',
  },
  off: { tone: 'warning', text: 'We can’t take payments here just now. Please ask us.' },
}

const answerForm = z.object({ answer: fields.requiredText(200) })

@PublicPages()
@UseFilters(PageErrors)
@Controller('c/pay/:token')
export class PaymentPageController {
  constructor(
    private readonly events: Events,
    private readonly links: PrivateLinks,
    private readonly payments: PaymentsService,
    private readonly paymentsSwitch: PaymentsSwitch,
    private readonly checkout: Checkout,
  ) {}

  @Get()
  async show(@Param('token') token: string, @Res() response: PageResponse) {
    const { brand, id } = await this.links.open('pay', token, response)
    const request = await this.payments.get(brand, id)
    const open = awaitsPayment(request.status)
    const account = open ? await this.paymentsSwitch.account(brand.businessId) : undefined
    const amount = formatMoney(request.amountMinor, request.currency)
    response.status(request.status === 'expired' ? 410 : 200).send(
      paymentView(brand, 'Payment request', {
        ...request,
        amount,
        testLabel: (account?.provider ?? request).test ? TEST_PAYMENT_LABEL : undefined,
        status: statuses[open && !account ? 'off' : request.status],
        choices: account?.provider.choices(amount) ?? [],
        until: formatDayAndClock(request.expiresAt),
      }),
    )
  }

  @Post()
  async pay(@Param('token') token: string, @Body() body: unknown, @Res() response: PageResponse) {
    const { brand, id, path } = await this.links.open('pay', token, response)
    const href = await this.checkout.pay(brand, id, parseInput(answerForm, body).answer)
    await this.events.emit('businessChanged', { businessId: brand.businessId })
    if (!href) return response.redirect(303, path)
    // A link, because the content security policy keeps a form from redirecting to another site.
    const message = 'You’ll enter your card on our payment processor’s own page.'
    response.send(messageView(brand, 'Pay by card', { message, link: { label: 'Continue', href } }))
  }
}
