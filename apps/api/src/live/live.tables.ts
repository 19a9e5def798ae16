import { bigint, pgTable } from 'drizzle-orm/pg-core'
import { businessId } from '../businesses/businesses.tables'

/** The live poll's cursor. It is in the database so that every API process agrees on it. */
export const changeCounts = pgTable('change_counts', {
  businessId: businessId().primaryKey(),
  count: bigint({ mode: 'number' }).notNull(),
})
