import { and, isNull } from 'drizzle-orm'
import { found } from '../core/errors'
import { customers } from '../customers/customers.tables'
import { owned } from '../database/columns'
import type { Database } from '../database/database'

const selectCustomer = (db: Database, businessId: string, id: string) =>
  db.orm
    .select({ id: customers.id, name: customers.name })
    .from(customers)
    .where(and(owned(customers, businessId, id), isNull(customers.deletedAt)))

/** A deleted customer is a 404. */
export const readCustomer = async (db: Database, businessId: string, id: string) =>
  found(await selectCustomer(db, businessId, id), 'customer')

/**
 * Until the transaction ends, nobody else can delete the customer or spend their credits.
 * Lock the sessions first.
 */
export const holdCustomer = async (db: Database, businessId: string, id: string) =>
  found(await selectCustomer(db, businessId, id).for('no key update'), 'customer')
