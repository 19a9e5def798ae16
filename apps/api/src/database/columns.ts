import { and, eq, getTableName, type SQL, type SQLWrapper } from 'drizzle-orm'
import { foreignKey, timestamp, unique, uuid, type PgColumn } from 'drizzle-orm/pg-core'

export const id = () => uuid().primaryKey().defaultRandom()

export const instant = () => timestamp({ withTimezone: true })

interface TenantRow {
  id: PgColumn
  businessId: PgColumn
}

/** Lets other tables point at this one through `pointsAt`. */
export const tenantKey = (table: TenantRow) => unique().on(table.businessId, table.id)

/** A foreign key that includes the business, so a row can't point into another one. */
export const pointsAt = (businessId: PgColumn, column: PgColumn, target: TenantRow) =>
  foreignKey({
    name: `${getTableName(column.table)}_${column.name}_fk`,
    columns: [businessId, column],
    foreignColumns: [target.businessId, target.id],
  }).onDelete('cascade')

/** Picks one row by id, within a business. */
export const owned = (
  table: TenantRow,
  businessId: string | SQLWrapper,
  rowId: string | SQLWrapper,
) => and(eq(table.businessId, businessId), eq(table.id, rowId)) as SQL
