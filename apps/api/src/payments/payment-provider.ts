import type { Business } from '@business-day/shared'

/** One try at paying a request. */
export interface Charge {
  /** The same until the try is declined. Give it to the processor as its idempotency key. */
  key: string
  businessId: string
  requestId: string
  /** What `openAccount` gave for the business. */
  accountId: string | null
  amountMinor: number
  currency: string
  description: string
}

export interface Outcome {
  status: 'paid' | 'failed'
  /** The processor's own name for the try. */
  reference: string
}

/** A button on the customer's payment page. Its `answer` comes back to `charge`. */
export interface Choice {
  answer: string
  label: string
}

/** A card processor. Card numbers go to its own pages, never to this server. */
export interface PaymentProvider {
  readonly name: string
  /** Whether its payments are labelled as moving no money. */
  readonly test: boolean
  /** The first is the main one. */
  choices(amount: string): Choice[]
  /** Called when an owner switches payments on. Gives the account that the money goes to. */
  openAccount(business: Pick<Business, 'id' | 'name' | 'currency' | 'country'>): Promise<string>
  /**
   * Gives the outcome, or the address of the processor's page for the customer to go to. It is
   * called with the request locked, so never twice at once for one request.
   */
  charge(charge: Charge, answer: string): Promise<Outcome | { continueAt: string }>
}

/** Holds the server's provider, if it has one. */
export class ConnectedProvider {
  constructor(readonly provider?: PaymentProvider) {}
}
