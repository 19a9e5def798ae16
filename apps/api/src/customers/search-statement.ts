import { sql } from 'drizzle-orm'
import type { Database } from '../database/database'

export const SEARCH_PAGE = 25

/** Enough to fill a page for a word that one customer in forty has. */
const NEARBY = 1000

const given = sql.placeholder

/**
 * A page of matches and one more, in three steps. Each runs only if those before it left the page
 * short, so the work hardly depends on how many customers there are:
 *
 * 1. names that start with the first word, straight off the index by name;
 * 2. other matches among the next customers by name, which settles a common word;
 * 3. the remaining matches, through the trigram index, which is quick for a rare word.
 *
 * The planner can't tell 2 from 3 reliably, so `|| ''` keeps step 3 off the index by name. With no
 * word long enough for trigrams, that index is all there is.
 */
export function prepareSearch({ orm }: Database, indexedWords: number) {
  const limit = sql.raw(`limit ${SEARCH_PAGE + 1}`)
  const theBusiness = sql`from customers where business_id = ${given('businessId')} and deleted_at is null`
  const hasAllWords = sql`search_text like all(${given('patterns')}::text[])`
  const elsewhere = sql`${hasAllWords} and not starts_with(search_text, ${given('first')})`
  const sortKey = sql.raw(indexedWords > 0 ? `search_text || '', id` : 'search_text, id')
  const trigrams = Array.from(
    { length: indexedWords },
    (_, n) => sql` and search_text like ${given(`word${n}`)}`,
  )
  const columns = sql`id, name, email, phone`
  const steps = sql`(
    with nearby as materialized (
      select ${columns} from (
        select ${columns}, search_text ${theBusiness}
          and (search_text, id) > (${given('elsewhereAfter')}, ${given('afterId')})
        order by search_text, id limit ${sql.raw(String(NEARBY))}
      ) walked where ${elsewhere} ${limit}
    )
    (select ${columns} ${theBusiness}
       and (search_text, id) > (${given('startsAfter')}, ${given('afterId')})
       and search_text < ${given('startsBefore')} and ${hasAllWords}
     order by search_text, id ${limit})
    union all (select ${columns} from nearby where ${given('first')} <> '')
    union all
    (select ${columns} ${theBusiness} ${sql.join(trigrams)}
       and ${given('first')} <> '' and ${elsewhere} and id not in (select id from nearby)
       and (${sortKey}) > (${given('elsewhereAfter')}, ${given('afterId')})
     order by ${sortKey} ${limit})
    ${limit}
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
