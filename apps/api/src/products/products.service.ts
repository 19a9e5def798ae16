import {
  creditsProblem,
  type Product,
  type productChanges,
  type productInput,
} from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { desc, eq } from 'drizzle-orm'
import type { z } from 'zod'
import { found, invalid } from '../core/errors'
import { owned } from '../database/columns'
import { Database } from '../database/database'
import type { Tenant } from '../http/handle'
import { products } from './products.tables'

@Injectable()
export class ProductsService {
  constructor(private readonly db: Database) {}

  list({ businessId }: Tenant): Promise<Product[]> {
    return this.db.orm
      .select()
      .from(products)
      .where(eq(products.businessId, businessId))
      .orderBy(desc(products.active), products.priceMinor, products.name)
  }

  async get({ businessId }: Tenant, id: string): Promise<Product> {
    const rows = await this.db.orm
      .select()
      .from(products)
      .where(owned(products, businessId, id))
    return found(rows, 'pack or pass')
  }

  async create({ businessId }: Tenant, input: z.output<typeof productInput>): Promise<Product> {
    const rows = await this.db.orm
      .insert(products)
      .values({ ...input, businessId })
      .returning()
    return found(rows, 'pack or pass')
  }

  async update(
    tenant: Tenant,
    id: string,
    changes: z.output<typeof productChanges>,
  ): Promise<Product> {
    const product = await this.get(tenant, id)
    const problem = creditsProblem({ ...product, ...changes })
    if (problem) throw invalid('credits', problem)
    if (Object.keys(changes).length === 0) return product
    const rows = await this.db.orm
      .update(products)
      .set(changes)
      .where(owned(products, tenant.businessId, id))
      .returning()
    return found(rows, 'pack or pass')
  }
}
