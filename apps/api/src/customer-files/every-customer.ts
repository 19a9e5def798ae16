import { setImmediate as giveWay } from 'node:timers/promises'
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm'
import { customers } from '../customers/customers.tables'
import type { Database } from '../database/database'

const BATCH = 500

/** A business's customers by name, a batch at a time so that check-ins get their turn. */
export async function* everyCustomer(db: Database, businessId: string, only?: SQL) {
  const { id, name, email, phone, notes, searchText } = customers
  const after = (last?: { searchText: string; id: string }) =>
    db.orm
      .select({ id, name, email, phone, notes, searchText })
      .from(customers)
      .where(
        and(
          eq(customers.businessId, businessId),
          isNull(customers.deletedAt),
          only,
          last && sql`(search_text, id) > (${last.searchText}, ${last.id})`,
        ),
      )
      .orderBy(searchText, id)
      .limit(BATCH)
  for (let batch = await after(); batch.length > 0; batch = await after(batch.at(-1))) {
    yield batch
    await giveWay()
  }
}
