import { invalid } from '../core/errors'
import type { PaymentProvider } from './payment-provider'

/** Asks for no card and moves no money: the customer says how the payment turns out. */
export const testProvider: PaymentProvider = {
  name: 'Test provider',
  test: true,
  choices: (amount) => [
    { answer: 'approve', label: `Approve ${amount}` },
    { answer: 'decline', label: 'Decline' },
  ],
  openAccount: async ({ id }) => `test-${id}`,
  async charge({ key }, answer) {
    if (answer !== 'approve' && answer !== 'decline')
      throw invalid('answer', 'Choose Approve or Decline.')
    return { status: answer === 'approve' ? 'paid' : 'failed', reference: `test-${key}` }
  },
}
