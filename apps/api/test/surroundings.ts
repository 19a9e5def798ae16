import { Clock } from '../src/core/clock'
import { Mailer } from '../src/mail/mailer'

/** Wednesday, five minutes before the evening class, in London. */
export const FIVE_TO_SIX = Date.parse('2027-01-06T17:55:00Z')

export class TestClock extends Clock {
  time = FIVE_TO_SIX

  override now() {
    return this.time
  }

  set(instant) {
    this.time = +new Date(instant)
  }

  advance(ms) {
    this.time += ms
  }
}

export class Outbox extends Mailer {
  sent = []
  down = false

  async send(mail) {
    if (this.down) throw new Error('The mail server is down.')
    this.sent.push(mail)
  }

  to(address) {
    return this.sent.filter((mail) => mail.to === address)
  }
}
