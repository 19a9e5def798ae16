import type { CustomerSummary } from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { and, between, eq, isNull, ne, or, sql } from 'drizzle-orm'
import { owned } from '../database/columns'
import { Database } from '../database/database'
import { pageOf } from '../database/paging'
import type { Tenant } from '../http/handle'
import { nameKey, queryWords, readPhone } from './contact'
import { customers } from './customers.tables'
import { prepareSearch, SEARCH_PAGE } from './search-statement'

const MOST_DUPLICATES = 5

const { id, name, email, phone, searchText } = customers
const summary = { id, name, email, phone }

const literally = (text: string) => text.replace(/[\\%_]/g, '\\$&')

/** A trigram index can't look up anything shorter. */
const INDEXED_LENGTH = 3
const MOST_INDEXED_WORDS = 3

/** Enough customers to fill a page for a word that one in twenty-five has. */
const NEARBY = 650

/** Most of a phone number or an e-mail is never a common word. */
const ONE_PERSONS = /\d{7}|.@/

const NO_ID = '00000000-0000-0000-0000-000000000000'
const PAST_ANY_LETTER = '\u{10ffff}'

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
    const amongStarters = !last || last.startsWith(first)
    const statement = (this.statements[indexed.length] ??= prepareSearch(this.db, indexed.length))
    const rows = await statement.execute({
      businessId,
      first,
      startsAfter: amongStarters ? last || first : startsBefore,
      startsBefore,
      elsewhereAfter: amongStarters ? '' : last,
      afterId: last ? cursor : NO_ID,
      nearby: words.some((word) => ONE_PERSONS.test(word)) ? 0 : NEARBY,
      patterns: words.map(anywhere),
      ...Object.fromEntries(indexed.map((word, n) => [`word${n}`, anywhere(word)])),
    })
    return pageOf(rows, SEARCH_PAGE, (row) => row.id)
  }

  /** Families share contacts and strangers share names, so these are only ever a warning. */
  async likelyDuplicates(
    { businessId, country }: Tenant,
    typed: { name?: string; email?: string; phone?: string; except?: string },
  ): Promise<CustomerSummary[]> {
    const key = nameKey(typed.name ?? '')
    const number = typed.phone && readPhone(typed.phone, country)
    // The search text is the name's key, then the contacts.
    const nameAlone = sql`rtrim(left(search_text, length(search_text) - coalesce(length(email) + 1, 0) - coalesce(length(phone) + 1, 0)))`
    const alike = or(
      key ? and(between(searchText, key, key + PAST_ANY_LETTER), eq(nameAlone, key)) : undefined,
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
