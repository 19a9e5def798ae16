import { awaitsPayment } from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { eq } from 'drizzle-orm'
import { BookingStore } from '../bookings/booking-store'
import { BookingsService } from '../bookings/bookings.service'
import { Clock } from '../core/clock'
import { found, refused } from '../core/errors'
import { Events } from '../core/events'
import { owned } from '../database/columns'
import { Database } from '../database/database'
import type { Tenant } from '../http/handle'
import { Entitlements } from '../products/entitlements'
import { holdCustomer } from '../products/hold-customer'
import { ConnectedProvider, type Outcome } from './payment-provider'
import { PaymentsSwitch } from './payments-switch'
import { PaymentsService } from './payments.service'
import { paymentRequests, type PaymentRow } from './payments.tables'

/** Takes a payment, and gives the customer what it pays for, once. */
@Injectable()
export class Checkout {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly events: Events,
    private readonly connected: ConnectedProvider,
    private readonly payments: PaymentsService,
    private readonly paymentsSwitch: PaymentsSwitch,
    private readonly bookings: BookingsService,
    private readonly bookingStore: BookingStore,
    private readonly entitlements: Entitlements,
  ) {}

  /** Gives the processor's page, if the customer has to go there. A closed request is left alone. */
  pay(tenant: Tenant, id: string, answer: string): Promise<string | undefined> {
    return this.db.transaction(async () => {
      const row = await this.lock(tenant, id)
      const { status, amountMinor, currency, description } = await this.payments.get(tenant, id)
      if (!awaitsPayment(status)) return undefined
      const account = await this.paymentsSwitch.account(tenant.businessId)
      if (!account) throw refused('paymentsOff', 'We can’t take payments here just now.')

      const { provider, accountId } = account
      const { businessId } = tenant
      const charge = { businessId, requestId: id, accountId, amountMinor, currency, description }
      const result = await provider.charge({ ...charge, key: `${id}-${row.declines}` }, answer)
      if ('continueAt' in result) return result.continueAt
      await this.record(tenant, row, result)
      return undefined
    })
  }

  /** For a processor that reports later. Money that has moved counts, even after expiry. */
  settle(tenant: Tenant, id: string, outcome: Outcome): Promise<void> {
    return this.db.transaction(async () => {
      const row = await this.lock(tenant, id)
      const isNews = outcome.status === 'paid' ? row.status !== 'paid' : awaitsPayment(row.status)
      if (isNews) await this.record(tenant, row, outcome)
    })
  }

  /** In the order that every other write uses: the session, the customer, and then the request. */
  private async lock({ businessId }: Tenant, id: string): Promise<PaymentRow> {
    const select = () =>
      this.db.orm
        .select()
        .from(paymentRequests)
        .where(owned(paymentRequests, businessId, id))
    const { bookingId, customerId } = found(await select(), 'payment request')
    if (bookingId) await this.bookingStore.lock(businessId, bookingId)
    await holdCustomer(this.db, businessId, customerId)
    return found(await select().for('no key update'), 'payment request')
  }

  private async record(tenant: Tenant, row: PaymentRow, { status, reference }: Outcome) {
    const { id, businessId, customerId, productId, bookingId, declines } = row
    const paid = status === 'paid'
    await this.db.orm
      .update(paymentRequests)
      .set({
        status,
        providerRef: reference,
        test: this.connected.provider?.test,
        ...(paid ? { paidAt: this.clock.date() } : { declines: declines + 1 }),
      })
      .where(eq(paymentRequests.id, id))
    if (paid) {
      if (productId) await this.entitlements.grant(tenant, { customerId, productId })
      if (bookingId) await this.bookings.markPaid(tenant, bookingId)
      await this.events.emit('paymentSettled', { businessId, customerId, paymentRequestId: id })
    }
  }
}
