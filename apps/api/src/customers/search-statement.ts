import { sql, type SQL } from 'drizzle-orm'
import type { Database } from '../database/database'
import { unseen } from '../database/prepare-row'

export const SEARCH_PAGE = 25

/**
 * A page of matches and one more, in three steps. Each runs only if those before it left the page
 * short, so the work hardly depends on how many customers there are:
 *
 * 1. names that start with the first word, straight off the index by name;
 * 2. other matches among the next customers by name, which settles a common word;
 * 3. the remaining matches, through the trigram index, which is quick for a rare word.
 *
 * The planner can't tell 2 from 3 reliably, so `|| ''` keeps step 3 off the index by name. With no
 * word long enough for trigrams, that index is all there is. Step 1's null limit is no limit, but
 * makes the planner read in order and stop early.
 */
export function prepareSearch({ orm }: Database, indexedWords: number) {
  const page = sql.raw(`limit ${SEARCH_PAGE + 1}`)
  const columns = sql`id, name, email, phone`
  const first = unseen('first', 'text')
  const afterId = unseen('afterId', 'uuid')
  const inBusiness = sql`from customers where business_id = ${unseen('businessId', 'uuid')} and deleted_at is null`
  const byName = (after: SQL, condition: SQL) => sql`
    select ${columns}, search_text ${inBusiness} and (search_text, id) > (${after}, ${afterId}) and ${condition}
    order by search_text, id`
  const hasAllWords = sql.join(
    [
      ...Array.from(
        { length: indexedWords },
        (_, n) => sql`search_text like ${unseen(`word${n}`, 'text')}`,
      ),
      sql`search_text like all(${unseen('patterns', 'text[]')})`,
    ],
    sql` and `,
  )
  const searching = sql`${first} <> ''`
  const elsewhere = sql`${hasAllWords} and not starts_with(search_text, ${first})`
  const sortKey = sql.raw(indexedWords > 0 ? `search_text || '', id` : 'search_text, id')
  const steps = sql`(
    with nearby as materialized (
      select ${columns} from (${byName(unseen('elsewhereAfter', 'text'), searching)} limit ${unseen('nearby', 'int')}) walked
      where ${elsewhere} ${page}
    )
    (select ${columns} from (${byName(unseen('startsAfter', 'text'), sql`search_text < ${unseen('startsBefore', 'text')}`)} limit (select null::int)) starting
     where ${hasAllWords} ${page})
    union all (select ${columns} from nearby)
    union all
    (select ${columns} ${inBusiness} and ${searching} and ${elsewhere} and id not in (select id from nearby)
       and (${sortKey}) > (${unseen('elsewhereAfter', 'text')}, ${afterId})
     order by ${sortKey} ${page})
    ${page}
  ) matches`
  return orm
    .select({
      id: sql<string>`id`,
      name: sql<string>`name`,
      email: sql<string | null>`email`,
      phone: sql<string | null>`phone`,
    })
    .from(steps)
    .prepare(`search_customers_${indexedWords}`)
}
