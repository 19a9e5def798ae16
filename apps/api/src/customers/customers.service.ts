import type { Customer, customerInput } from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import type { z } from 'zod'
import { Clock } from '../core/clock'
import { found, invalid } from '../core/errors'
import { Database } from '../database/database'
import type { Tenant } from '../http/handle'
import { readPhone, searchTextOf } from './contact'
import { customers } from './customers.tables'

@Injectable()
export class CustomersService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async create(
    { businessId, country }: Tenant,
    input: z.output<typeof customerInput>,
  ): Promise<Customer> {
    const phone = input.phone ? readPhone(input.phone, country) : null
    if (phone === undefined)
      throw invalid('phone', 'Enter a whole phone number. Start a foreign one with +.')
    const details = { ...input, phone }
    const rows = await this.db.orm
      .insert(customers)
      .values({
        ...details,
        businessId,
        searchText: searchTextOf(details),
        createdAt: this.clock.date(),
      })
      .returning()
    return found(rows, 'customer')
  }
}
