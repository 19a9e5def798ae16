import { z } from 'zod'

// A backup is gzipped JSON lines: this header, then batches of rows with parents before children.

export const header = z.object({
  businessDayBackup: z.literal(1),
  /** How many migrations the database had. Rows are restored at that point, then migrated on. */
  migrations: z.int().positive(),
})

/** The name that a batch of unsent mail goes by. Its jobs live outside the product's tables. */
export const UNSENT_MAIL = 'unsent mail'

export const batch = z.object({ table: z.string(), rows: z.array(z.unknown()) })

/** Some line readers also break at the Unicode separators, which JSON leaves as they are. */
export const toLine = (value: z.infer<typeof header> | z.infer<typeof batch>) =>
  `${JSON.stringify(value).replaceAll('\u2028', '\\u2028').replaceAll('\u2029', '\\u2029')}\n`
