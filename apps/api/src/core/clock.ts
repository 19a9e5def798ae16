/** The only source of the time, for code and SQL alike, so that tests can set it. */
export class Clock {
  now(): number {
    return Date.now()
  }

  date(fromNowMs = 0): Date {
    return new Date(this.now() + fromNowMs)
  }
}
