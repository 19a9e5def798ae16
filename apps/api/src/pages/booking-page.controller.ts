import {
  bookingCode,
  describeCancelling,
  whyCustomerCannotCancel,
  type BookingStatus,
} from '@business-day/shared'
import { Controller, Get, Param, Post, Res, UseFilters } from '@nestjs/common'
import { BookingStore, obey } from '../bookings/booking-store'
import { BookingsService } from '../bookings/bookings.service'
import { Clock } from '../core/clock'
import { Events } from '../core/events'
import { Database } from '../database/database'
import { PublicPages } from '../http/handle'
import { timetablePath } from '../links/brands'
import { qrDataUrl } from '../links/qr'
import { paymentOf, placeOf, timeOf } from '../links/wording'
import { SessionSummaries } from '../sessions/session-summaries'
import { PageErrors, type PageResponse } from './page-errors'
import { PrivateLinks } from './private-links'
import { bookingView } from './views/private'

const statuses = {
  booked: { tone: 'good', text: 'You’re booked.' },
  checkedIn: { tone: 'good', text: 'You’re checked in.' },
  cancelled: { tone: 'bad', text: 'This booking is cancelled.' },
  noShow: { tone: 'warning', text: 'We missed you at this session.' },
  ended: { tone: 'warning', text: 'This session has ended.' },
  sessionCancelled: { tone: 'bad', text: 'We’re sorry: we’ve had to cancel this session.' },
} satisfies Record<BookingStatus | 'ended' | 'sessionCancelled', object>

@PublicPages()
@UseFilters(PageErrors)
@Controller('c/booking/:token')
export class BookingPageController {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly events: Events,
    private readonly links: PrivateLinks,
    private readonly bookings: BookingsService,
    private readonly store: BookingStore,
    private readonly sessions: SessionSummaries,
  ) {}

  @Get()
  async show(@Param('token') token: string, @Res() response: PageResponse) {
    const { brand, id, customerName } = await this.links.open('booking', token, response)
    const booking = await this.store.get(brand.businessId, id)
    const session = await this.sessions.get(brand, booking.sessionId)
    const now = this.clock.now()
    const ended = booking.status === 'booked' && now >= Date.parse(session.end)
    const state =
      session.status === 'cancelled' ? 'sessionCancelled' : ended ? 'ended' : booking.status
    response.send(
      bookingView(brand, session.activityName, {
        status: statuses[state],
        customerName,
        time: timeOf(session),
        place: placeOf(session),
        payment: paymentOf(booking, brand.currency),
        qr: state === 'booked' ? await qrDataUrl(bookingCode(id)) : undefined,
        cancelling: whyCustomerCannotCancel(booking, session, now)
          ? undefined
          : describeCancelling(booking, session, now, brand.currency),
        timetable: brand.bookingLinkEnabled ? timetablePath(brand) : undefined,
      }),
    )
  }

  @Post()
  async cancel(@Param('token') token: string, @Res() response: PageResponse) {
    const { brand, id, path } = await this.links.open('booking', token, response)
    await this.db.transaction(async () => {
      const booking = await this.store.lock(brand.businessId, id)
      // A second tap finds it done.
      if (booking.status === 'cancelled') return
      const session = await this.sessions.get(brand, booking.sessionId)
      obey(whyCustomerCannotCancel(booking, session, this.clock.now()))
      await this.bookings.cancel(brand, id, 'customer')
    })
    await this.events.emit('businessChanged', { businessId: brand.businessId })
    response.redirect(303, path)
  }
}
