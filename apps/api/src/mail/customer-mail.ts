import { Injectable } from '@nestjs/common'
import { and, eq } from 'drizzle-orm'
import { bookings } from '../bookings/bookings.tables'
import { Events } from '../core/events'
import { Database } from '../database/database'
import type { LetterKind } from './letters'
import { MailQueue } from './mail-queue'
import { Postman } from './postman'

/** Which happenings a customer hears about. */
@Injectable()
export class CustomerMail {
  constructor(
    private readonly queue: MailQueue,
    private readonly postman: Postman,
    db: Database,
    events: Events,
  ) {
    events.on('bookingMade', (made) => this.tell(made, 'booked', made.bookingId))
    events.on('bookingMoved', (moved) => this.tell(moved, 'moved', moved.bookingId))
    events.on('bookingCancelled', ({ by, bookingId, ...who }) =>
      this.tell(who, by === 'sessionCancelled' ? by : 'cancelled', bookingId),
    )
    events.on('formSent', (sent) => this.tell(sent, 'form', sent.formRequestId))
    events.on('paymentRequested', (asked) => this.tell(asked, 'payment', asked.paymentRequestId))
    events.on('sessionRescheduled', async ({ sessionId }) => {
      const booked = await db.orm
        .select()
        .from(bookings)
        .where(and(eq(bookings.sessionId, sessionId), eq(bookings.status, 'booked')))
      for (const booking of booked) await this.tell(booking, 'rescheduled', booking.id)
    })
  }

  private async tell(
    { businessId, customerId }: { businessId: string; customerId: string },
    kind: LetterKind,
    targetId: string,
  ): Promise<void> {
    if (await this.postman.recipient(customerId))
      await this.queue.add({ kind, businessId, customerId, targetId })
  }
}
