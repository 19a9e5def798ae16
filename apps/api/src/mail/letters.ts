import {
  awaitsPayment,
  bookingCode,
  formatDate,
  formatDayAndClock,
  formatMoney,
  TEST_PAYMENT_LABEL,
} from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { eq } from 'drizzle-orm'
import { BookingStore } from '../bookings/booking-store'
import { Clock } from '../core/clock'
import { owned } from '../database/columns'
import { Database } from '../database/database'
import { formRequests, formTemplates } from '../forms/forms.tables'
import type { Brand } from '../links/brands'
import { CustomerLinks } from '../links/customer-links'
import { paymentOf, placeOf, timeOf } from '../links/wording'
import { PaymentsService } from '../payments/payments.service'
import { SessionSummaries } from '../sessions/session-summaries'
import type { Letter } from './render-letter'

const bookingNews = {
  booked: { label: 'Booked', opening: 'Your place is booked.', ends: false },
  moved: { label: 'Moved', opening: 'Your booking has moved to this session.', ends: false },
  rescheduled: {
    label: 'Changed',
    opening: 'The time or place of your session has changed.',
    ends: false,
  },
  cancelled: { label: 'Cancelled', opening: 'Your booking is cancelled.', ends: true },
  sessionCancelled: {
    label: 'Cancelled',
    opening: 'We’re sorry: we’ve had to cancel this session.',
    ends: true,
  },
}

export type LetterKind = keyof typeof bookingNews | 'form' | 'payment'

/** Words each mail from how things stand now, and gives nothing once its news is out of date. */
@Injectable()
export class Letters {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly links: CustomerLinks,
    private readonly bookings: BookingStore,
    private readonly sessions: SessionSummaries,
    private readonly payments: PaymentsService,
  ) {}

  write(kind: LetterKind, brand: Brand, id: string): Promise<Letter | undefined> {
    if (kind === 'form') return this.form(brand, id)
    if (kind === 'payment') return this.payment(brand, id)
    return this.booking(brand, id, bookingNews[kind])
  }

  private async booking(brand: Brand, id: string, news: typeof bookingNews.booked) {
    const booking = await this.bookings.get(brand.businessId, id)
    const session = await this.sessions.get(brand, booking.sessionId)
    const stillTrue = news.ends
      ? booking.status === 'cancelled'
      : booking.status !== 'cancelled' && this.clock.now() < Date.parse(session.end)
    if (!stillTrue) return undefined
    const url = await this.links.urlOf('booking', brand.businessId, id)
    return {
      subject: `${news.label}: ${session.activityName}, ${formatDayAndClock(session.start)}`,
      opening: news.opening,
      heading: session.activityName,
      details: [timeOf(session), placeOf(session), paymentOf(booking, brand.currency)],
      code: news.ends ? undefined : bookingCode(id),
      action: { label: news.ends ? 'View booking' : 'View or cancel', url },
    }
  }

  private async form({ businessId, name }: Brand, id: string) {
    const [form] = await this.db.orm
      .select({ title: formTemplates.title, status: formRequests.status })
      .from(formRequests)
      .innerJoin(formTemplates, eq(formTemplates.id, formRequests.templateId))
      .where(owned(formRequests, businessId, id))
    if (form?.status !== 'sent') return undefined
    return {
      subject: `Please sign: ${form.title}`,
      opening: `${name} asks you to read and sign a form.`,
      heading: form.title,
      details: [],
      action: { label: 'Read and sign', url: await this.links.urlOf('form', businessId, id) },
    }
  }

  private async payment(brand: Brand, id: string) {
    const { status, url, test, ...request } = await this.payments.get(brand, id)
    if (!url || !awaitsPayment(status)) return undefined
    const amount = formatMoney(request.amountMinor, request.currency)
    return {
      subject: `Payment request: ${amount}${test ? ` (${TEST_PAYMENT_LABEL})` : ''}`,
      opening: `${brand.name} asks you to approve a payment.`,
      heading: amount,
      details: [
        request.description,
        `The link works until ${formatDate(request.expiresAt)}.`,
        ...(test ? [TEST_PAYMENT_LABEL] : []),
      ],
      action: { label: 'Review and pay', url },
    }
  }
}
