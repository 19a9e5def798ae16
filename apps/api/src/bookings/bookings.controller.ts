import { routes } from '@business-day/shared'
import { Controller } from '@nestjs/common'
import { refused } from '../core/errors'
import { Handle, type Call } from '../http/handle'
import { BookingChoices } from './booking-choices'
import { BookingHistory } from './booking-history'
import { BookingsService } from './bookings.service'
import { NoShows } from './no-shows'

@Controller()
export class BookingsController {
  constructor(
    private readonly bookings: BookingsService,
    private readonly noShows: NoShows,
    private readonly choices: BookingChoices,
    private readonly history: BookingHistory,
  ) {}

  @Handle(routes.createBooking)
  book({ actor, body }: Call<typeof routes.createBooking>) {
    return this.bookings.book(actor, body, actor)
  }

  @Handle(routes.moveBooking)
  move({ actor, params, body }: Call<typeof routes.moveBooking>) {
    return this.bookings.move(actor, params.id, body.sessionId, actor)
  }

  @Handle(routes.cancelBooking)
  cancel({ actor, params }: Call<typeof routes.cancelBooking>) {
    return this.bookings.cancel(actor, params.id, actor)
  }

  @Handle(routes.markPaid)
  async markPaid({ actor, params }: Call<typeof routes.markPaid>) {
    const booking = await this.bookings.markPaid(actor, params.id, actor)
    // Refusing rolls the write back. The desk, unlike a card payment, can still not take the money.
    if (booking.paidWith !== 'payment' || booking.status === 'cancelled')
      throw refused('nothingToPay', 'This booking has nothing to pay.')
    return booking
  }

  @Handle(routes.markNoShow)
  markNoShow({ actor, params }: Call<typeof routes.markNoShow>) {
    return this.noShows.mark(actor, params.id)
  }

  @Handle(routes.reverseNoShow)
  reverseNoShow({ actor, params }: Call<typeof routes.reverseNoShow>) {
    return this.noShows.reverse(actor, params.id)
  }

  @Handle(routes.wrapUp)
  wrapUp({ actor, params, body }: Call<typeof routes.wrapUp>) {
    return this.noShows.wrapUp(actor, params.id, body.bookingIds)
  }

  @Handle(routes.bookingSummary)
  summary({ actor, params }: Call<typeof routes.bookingSummary>) {
    return this.choices.summary(actor, params.id)
  }

  @Handle(routes.bookingHistory)
  async listHistory({ actor, params }: Call<typeof routes.bookingHistory>) {
    return { items: await this.history.of(actor, params.id) }
  }

  @Handle(routes.moveTargets)
  moveTargets({ actor, params, query }: Call<typeof routes.moveTargets>) {
    return this.choices.moveTargets(actor, params.id, query)
  }

  @Handle(routes.bookableSessions)
  bookableSessions({ actor, params, query }: Call<typeof routes.bookableSessions>) {
    return this.choices.openTo(actor, params.id, query)
  }

  @Handle(routes.previewBooking)
  preview({ actor, query }: Call<typeof routes.previewBooking>) {
    return this.choices.preview(actor, query)
  }
}
