import type { CustomerSummary } from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { and, eq, isNull, like, ne, or, sql } from 'drizzle-orm'
import { Database } from '../database/database'
import { pageOf } from '../database/paging'
import type { Tenant } from '../http/handle'
import { nameKey, queryWords, readPhone } from './contact'
import { customers } from './customers.tables'

const PAGE = 25
const MOST_DUPLICATES = 5

const { id, name, email, phone, searchText } = customers
const summary = { id, name, email, phone }

const literally = (text: string) => text.replace(/[\\%_]/g, '\\$&')

@Injectable()
export class CustomerSearch {
  constructor(private readonly db: Database) {}

  async find({ businessId, country }: Tenant, { q = '', cursor }: { q?: string; cursor?: string }) {
    const rows = await this.db.orm
      .select(summary)
      .from(customers)
      .where(
        and(
          eq(customers.businessId, businessId),
          isNull(customers.deletedAt),
          ...queryWords(q, country).map((word) => like(searchText, `%${literally(word)}%`)),
          cursor
            ? sql`(search_text, id) > (select c.search_text, c.id from customers c where c.business_id = ${businessId} and c.id = ${cursor})`
            : undefined,
        ),
      )
      .orderBy(searchText, id)
      .limit(PAGE + 1)
    return pageOf(rows, PAGE, (row) => row.id)
  }

  /** Families share contacts and strangers share names, so these are only ever a warning. */
  async likelyDuplicates(
    { businessId, country }: Tenant,
    typed: { name?: string; email?: string; phone?: string; except?: string },
  ): Promise<CustomerSummary[]> {
    const key = nameKey(typed.name ?? '')
    const number = typed.phone && readPhone(typed.phone, country)
    const nameAlone = sql`rtrim(left(search_text, length(search_text) - coalesce(length(email) + 1, 0) - coalesce(length(phone) + 1, 0)))`
    const alike = or(
      key ? and(like(searchText, `${literally(key)}%`), eq(nameAlone, key)) : undefined,
      typed.email ? eq(email, typed.email.toLowerCase()) : undefined,
      number ? eq(phone, number) : undefined,
    )
    if (!alike) return []
    return this.db.orm
      .select(summary)
      .from(customers)
      .where(
        and(
          eq(customers.businessId, businessId),
          isNull(customers.deletedAt),
          typed.except ? ne(id, typed.except) : undefined,
          alike,
        ),
      )
      .orderBy(name, id)
      .limit(MOST_DUPLICATES)
  }
}
