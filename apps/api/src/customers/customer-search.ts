import type { CustomerSummary } from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { and, eq, isNull, like, ne, or, sql, type SQL } from 'drizzle-orm'
import { unionAll } from 'drizzle-orm/pg-core'
import { owned } from '../database/columns'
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

/** A trigram index can't look up anything shorter. */
const INDEXED_LENGTH = 3
const MOST_INDEXED_WORDS = 3

const given = sql.placeholder
const NO_ID = '00000000-0000-0000-0000-000000000000'
const PAST_ANY_LETTER = '\u{10ffff}'

/**
 * Names that start with the first word come first, straight off the index by name. Only when they
 * don't fill the page does the second half run, which finds the words anywhere.
 */
function prepareSearch({ orm }: Database, indexedWords: number) {
  const half = (...conditions: SQL[]) =>
    orm
      .select(summary)
      .from(customers)
      .where(
        and(
          eq(customers.businessId, given('businessId')),
          isNull(customers.deletedAt),
          ...conditions,
          sql`search_text like all(${given('patterns')}::text[])`,
        ),
      )
      .orderBy(searchText, id)
      .limit(sql.raw(String(PAGE + 1)) as never)
  const starting = half(
    sql`(search_text, id) > (${given('startsAfter')}, ${given('afterId')})`,
    sql`search_text < ${given('startsBefore')}`,
  )
  const holding = half(
    sql`${given('first')} <> '' and not starts_with(search_text, ${given('first')})`,
    sql`(search_text, id) > (${given('holdsAfter')}, ${given('afterId')})`,
    ...Array.from({ length: indexedWords }, (_, n) => like(searchText, given(`word${n}`))),
  )
  return unionAll(starting, holding)
    .limit(sql.raw(String(PAGE + 1)) as never)
    .prepare(`search_customers_${indexedWords}`)
}

@Injectable()
export class CustomerSearch {
  private readonly statements: ReturnType<typeof prepareSearch>[] = []

  constructor(private readonly db: Database) {}

  async find({ businessId, country }: Tenant, { q = '', cursor }: { q?: string; cursor?: string }) {
    const words = queryWords(q, country)
    const [first = ''] = words
    const anywhere = (word: string) => `%${literally(word)}%`
    const indexed = words
      .filter((word) => word.length >= INDEXED_LENGTH)
      .slice(0, MOST_INDEXED_WORDS)
    const last = cursor && (await this.searchTextOf(businessId, cursor))
    const startsBefore = first + PAST_ANY_LETTER
    const inFirstHalf = !last || last.startsWith(first)
    const statement = (this.statements[indexed.length] ??= prepareSearch(this.db, indexed.length))
    const rows = await statement.execute({
      businessId,
      first,
      startsAfter: inFirstHalf ? last || first : startsBefore,
      startsBefore,
      holdsAfter: inFirstHalf ? '' : last,
      afterId: last ? cursor : NO_ID,
      patterns: words.map(anywhere),
      ...Object.fromEntries(indexed.map((word, n) => [`word${n}`, anywhere(word)])),
    })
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

  private async searchTextOf(businessId: string, customerId: string) {
    const [row] = await this.db.orm
      .select({ searchText })
      .from(customers)
      .where(owned(customers, businessId, customerId))
    return row?.searchText
  }
}
