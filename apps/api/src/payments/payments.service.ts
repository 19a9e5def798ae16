import {
  amountOwed,
  awaitsPayment,
  PAYMENT_REQUEST_LIFE,
  paymentStatus,
  paymentStatusAt,
  whyAmountRefused,
  type PaymentRequest,
  type PaymentRequestDetail,
  type paymentRequestInput,
} from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { and, desc, eq, inArray, type SQL } from 'drizzle-orm'
import type { z } from 'zod'
import { bookings, type BookingRow } from '../bookings/bookings.tables'
import { Clock } from '../core/clock'
import { found, invalid, refused } from '../core/errors'
import { Events } from '../core/events'
import { local } from '../core/zones'
import { customers } from '../customers/customers.tables'
import { owned } from '../database/columns'
import { Database } from '../database/database'
import type { Actor, Tenant } from '../http/handle'
import { CustomerLinks } from '../links/customer-links'
import { holdCustomer } from '../products/hold-customer'
import { products } from '../products/products.tables'
import { PaymentsSwitch } from './payments-switch'
import { paymentRequests, type PaymentRow } from './payments.tables'

const MOST_LISTED = 100

@Injectable()
export class PaymentsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly events: Events,
    private readonly links: CustomerLinks,
    private readonly paymentsSwitch: PaymentsSwitch,
  ) {
    events.on('customerDeleted', async ({ customerId }) => {
      const theirs = eq(paymentRequests.customerId, customerId)
      await this.expire(theirs)
      await db.orm.update(paymentRequests).set({ description: '' }).where(theirs)
    })
  }

  async request(
    actor: Actor,
    input: z.output<typeof paymentRequestInput>,
  ): Promise<PaymentRequestDetail> {
    const { businessId, currency, userId } = actor
    const { customerId, productId, bookingId } = input
    const fault = whyAmountRefused(input.amountMinor, currency)
    if (fault) throw invalid('amountMinor', fault)
    await holdCustomer(this.db, businessId, customerId)
    const account = await this.paymentsSwitch.account(businessId)
    if (!account)
      throw refused('paymentsOff', 'Payments are off. The owner can switch them on in Setup.')
    if (productId) await this.checkProduct(businessId, productId)
    if (bookingId) {
      await this.checkBooking(businessId, customerId, bookingId)
      // One open request a booking, so that two links can't both be paid.
      await this.expire(eq(paymentRequests.bookingId, bookingId))
    }

    const rows = await this.db.orm
      .insert(paymentRequests)
      .values({
        ...input,
        businessId,
        test: account.provider.test,
        createdBy: userId,
        createdAt: this.clock.date(),
        expiresAt: this.clock.date(PAYMENT_REQUEST_LIFE),
      })
      .returning()
    const { id } = found(rows, 'payment request')
    await this.events.emit('paymentRequested', { businessId, customerId, paymentRequestId: id })
    return this.get(actor, id)
  }

  async get(tenant: Tenant, id: string): Promise<PaymentRequestDetail> {
    const row = found(await this.where(tenant, eq(paymentRequests.id, id)), 'payment request')
    const { customer, productName } = row
    return {
      ...this.present(tenant, row),
      customerName: customer.name,
      customerEmail: customer.email,
      productName,
      url: customer.deletedAt ? null : await this.links.urlOf('pay', tenant.businessId, id),
    }
  }

  /** Newest first. */
  async ofCustomer(tenant: Tenant, customerId: string): Promise<PaymentRequest[]> {
    const rows = await this.where(tenant, eq(paymentRequests.customerId, customerId))
    return rows.map((row) => this.present(tenant, row))
  }

  async withdraw(tenant: Tenant, id: string): Promise<PaymentRequestDetail> {
    await this.expire(owned(paymentRequests, tenant.businessId, id))
    const request = await this.get(tenant, id)
    if (request.status === 'paid') throw refused('alreadyPaid', 'This was paid already.')
    return request
  }

  private where({ businessId }: Tenant, which: SQL) {
    return this.db.orm
      .select({
        request: paymentRequests,
        customer: customers,
        booking: bookings,
        productName: products.name,
      })
      .from(paymentRequests)
      .innerJoin(customers, eq(customers.id, paymentRequests.customerId))
      .leftJoin(bookings, eq(bookings.id, paymentRequests.bookingId))
      .leftJoin(products, eq(products.id, paymentRequests.productId))
      .where(and(eq(paymentRequests.businessId, businessId), which))
      .orderBy(desc(paymentRequests.createdAt), paymentRequests.id)
      .limit(MOST_LISTED)
  }

  private present(
    { timeZone, currency }: Tenant,
    { request, booking }: { request: PaymentRow; booking: BookingRow | null },
  ): PaymentRequest {
    return {
      ...request,
      currency,
      status: paymentStatusAt(request, booking, this.clock.now()),
      createdAt: local(request.createdAt, timeZone),
      expiresAt: local(request.expiresAt, timeZone),
      paidAt: local(request.paidAt, timeZone),
    }
  }

  private async expire(which: SQL): Promise<void> {
    await this.db.orm
      .update(paymentRequests)
      .set({ status: 'expired' })
      .where(
        and(which, inArray(paymentRequests.status, paymentStatus.options.filter(awaitsPayment))),
      )
  }

  private async checkProduct(businessId: string, id: string): Promise<void> {
    const rows = await this.db.orm
      .select()
      .from(products)
      .where(owned(products, businessId, id))
    if (!found(rows, 'product').active) throw refused('archived', 'This is no longer on sale.')
  }

  private async checkBooking(businessId: string, customerId: string, id: string): Promise<void> {
    const rows = await this.db.orm
      .select()
      .from(bookings)
      .where(and(owned(bookings, businessId, id), eq(bookings.customerId, customerId)))
    if (amountOwed(found(rows, 'booking')) === 0)
      throw refused('nothingToPay', 'There is nothing to pay on this booking.')
  }
}
