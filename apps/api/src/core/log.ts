import { DrizzleQueryError } from 'drizzle-orm'
import { pino, type DestinationStream, type Logger } from 'pino'

/** JSON lines, written in batches. Callers pass ids and route patterns, never bodies, links or personal data. */
export class Log {
  private readonly logger: Logger

  constructor(
    level: string,
    destination: DestinationStream = pino.destination({
      sync: false,
      minLength: 8192,
      periodicFlush: 500,
    }),
  ) {
    this.logger = pino({ level, base: undefined }, destination)
  }

  info(message: string, facts: object = {}): void {
    this.logger.info(facts, message)
  }

  error(message: string, thrown: unknown, facts: object = {}): void {
    // Drizzle's message quotes the query's parameters, and the driver's `detail` quotes rows.
    const error = thrown instanceof DrizzleQueryError ? thrown.cause : thrown
    this.logger.error(
      { ...facts, error: error instanceof Error ? error.stack : String(error) },
      message,
    )
  }
}
