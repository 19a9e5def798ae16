import { Injectable } from '@nestjs/common'

/** What one feature tells the others. Payloads hold ids, never personal data. */
export interface Happenings {
  bookingMade: { bookingId: string; customerId: string }
  bookingMoved: { bookingId: string; customerId: string }
  bookingCancelled: {
    bookingId: string
    customerId: string
    by: 'customer' | 'staff' | 'sessionCancelled'
  }
  /** Start, length or place changed for people who are already booked. */
  sessionRescheduled: { sessionId: string }
  sessionCancelled: { sessionId: string }
  /** For a weekly repeat it is sent once a person, with their first session. */
  staffAssigned: { sessionId: string; userIds: string[]; byUserId: string }
  coverAsked: { coverRequestIds: string[]; byUserId: string }
  coverAccepted: { sessionId: string; fromUserId: string; toUserId: string }
  staffRemoved: { userId: string }
  formSent: { formRequestId: string; customerId: string }
  paymentRequested: { paymentRequestId: string; customerId: string }
  paymentSettled: { paymentRequestId: string; customerId: string }
  /** Sent before the row is anonymised. Each feature erases what it holds of the person. */
  customerDeleted: { customerId: string }
  /** Sent before the rows cascade away, for what is kept outside them. */
  businessDeleted: object
  /** Any write by staff succeeded. Code that writes outside a staff call sends it itself. */
  businessChanged: object
}

type Listener<Name extends keyof Happenings> = (
  happening: Happenings[Name] & { businessId: string },
) => unknown

/** Listeners run in turn inside the sender's transaction, so they commit or fail with it. */
@Injectable()
export class Events {
  private readonly listeners: { [Name in keyof Happenings]?: Listener<Name>[] } = {}

  on<Name extends keyof Happenings>(name: Name, listener: Listener<Name>): void {
    const listeners: Listener<Name>[] = (this.listeners[name] ??= [])
    listeners.push(listener)
  }

  async emit<Name extends keyof Happenings>(
    name: Name,
    happening: Parameters<Listener<Name>>[0],
  ): Promise<void> {
    for (const listener of this.listeners[name] ?? []) await listener(happening)
  }
}
