import { randomUUID } from 'node:crypto'
import type { ImportedHolding, ImportedPerson } from '@business-day/shared'
import { and, eq, inArray, sql } from 'drizzle-orm'
import { found } from '../core/errors'
import { daySpan } from '../core/zones'
import { nameKey, searchTextOf } from '../customers/contact'
import type { Database } from '../database/database'
import type { Tenant } from '../http/handle'
import { entitlements, products } from '../products/products.tables'

/** A person from the file, with their id if they are a customer already. */
export type Matched = ImportedPerson & { knownId?: string }

const productKey = (name: string, countsCredits: boolean) => `${countsCredits} ${nameKey(name)}`

/** Saves one import's people, a batch at a time. It sends no mail. */
export class ImportWriter {
  private productIds?: Map<string, string>

  constructor(
    private readonly db: Database,
    private readonly tenant: Tenant,
    private readonly at: Date,
  ) {}

  async write(batch: Matched[]) {
    const { businessId } = this.tenant
    const people = batch.map((person) => ({ ...person, id: person.knownId ?? randomUUID() }))
    const fresh = people.filter(({ knownId }) => !knownId)
    const rows = fresh.map((person) => ({ ...person, search_text: searchTextOf(person) }))
    // One JSON parameter costs a fraction of what a parameter for each cell does.
    await this.db.orm.execute(sql`
      insert into customers (business_id, created_at, id, name, email, phone, notes, search_text)
      select ${businessId}, ${this.at.toISOString()}, id, name, email, phone, notes, search_text
      from json_populate_recordset(null::customers, ${JSON.stringify(rows)}::text::json)`)
    const granted = await this.grant(people.filter(({ holdings }) => holdings.length > 0))
    return { added: fresh.length, known: people.length - fresh.length, granted }
  }

  /** Whoever has ever held a product gets no more of it, so a second run can't refill a pack. */
  private async grant(people: (Matched & { id: string })[]): Promise<number> {
    const { businessId } = this.tenant
    const had = await this.db.orm
      .select({ customerId: entitlements.customerId, name: products.name, kind: products.kind })
      .from(entitlements)
      .innerJoin(products, eq(products.id, entitlements.productId))
      .where(
        and(
          eq(entitlements.businessId, businessId),
          inArray(
            entitlements.customerId,
            people.flatMap(({ knownId }) => knownId ?? []),
          ),
        ),
      )
    const held = new Set(
      had.map(({ customerId, name, kind }) => customerId + productKey(name, kind === 'pack')),
    )
    const rows = []
    for (const { id: customerId, holdings } of people)
      for (const holding of holdings) {
        const { product, credits, lastDay } = holding
        if (held.has(customerId + productKey(product, credits !== null))) continue
        rows.push({
          businessId,
          customerId,
          productId: await this.productFor(holding),
          creditsGranted: credits,
          creditsLeft: credits,
          startsAt: this.at,
          endsAt: lastDay ? daySpan(lastDay, this.tenant.timeZone).to : null,
        })
      }
    if (rows.length > 0) await this.db.orm.insert(entitlements).values(rows)
    return rows.length
  }

  /** The business's product of that name, or else a new one, archived because it has no price. */
  private async productFor({ product: name, credits }: ImportedHolding): Promise<string> {
    const { businessId } = this.tenant
    this.productIds ??= await this.loadProducts()
    const key = productKey(name, credits !== null)
    const known = this.productIds.get(key)
    if (known) return known
    const unlimitedKind = /member/i.test(name) ? 'membership' : 'pass'
    const rows = await this.db.orm
      .insert(products)
      .values({
        businessId,
        name,
        credits,
        kind: credits ? 'pack' : unlimitedKind,
        priceMinor: 0,
        active: false,
      })
      .returning()
    const { id } = found(rows, 'product')
    this.productIds.set(key, id)
    return id
  }

  private async loadProducts(): Promise<Map<string, string>> {
    const rows = await this.db.orm
      .select()
      .from(products)
      .where(eq(products.businessId, this.tenant.businessId))
      .orderBy(products.active)
    // Of two with one name, the one on sale comes last and so is kept.
    return new Map(rows.map(({ id, name, kind }) => [productKey(name, kind === 'pack'), id]))
  }
}
