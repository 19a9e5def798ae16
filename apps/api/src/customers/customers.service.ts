import type { Customer, CustomerInput } from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { and, isNull } from 'drizzle-orm'
import { Clock } from '../core/clock'
import { found, invalid } from '../core/errors'
import { Events } from '../core/events'
import { owned } from '../database/columns'
import { Database } from '../database/database'
import type { Tenant } from '../http/handle'
import { readPhone, searchTextOf } from './contact'
import { CustomerRosters } from './customer-rosters'
import { customers } from './customers.tables'

const erased = { name: 'Deleted customer', email: null, phone: null, notes: '', searchText: '' }

function storedDetails(
  { name, email, phone: typed, notes }: CustomerInput,
  country: string | null,
) {
  const phone = typed ? readPhone(typed, country) : null
  if (phone === undefined)
    throw invalid('phone', 'Enter a whole phone number. Start a foreign one with +.')
  return { name, email, phone, notes, searchText: searchTextOf({ name, email, phone }) }
}

@Injectable()
export class CustomersService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly events: Events,
    private readonly rosters: CustomerRosters,
  ) {}

  async create({ businessId, country }: Tenant, input: CustomerInput): Promise<Customer> {
    const rows = await this.db.orm
      .insert(customers)
      .values({ ...storedDetails(input, country), businessId, createdAt: this.clock.date() })
      .returning()
    return found(rows, 'customer')
  }

  /** A deleted customer is a 404. */
  async get({ businessId }: Tenant, id: string) {
    const rows = await this.db.orm
      .select()
      .from(customers)
      .where(and(owned(customers, businessId, id), isNull(customers.deletedAt)))
    return found(rows, 'customer')
  }

  update(tenant: Tenant, id: string, changes: Partial<CustomerInput>): Promise<Customer> {
    return this.rosters.changing(tenant.businessId, id, async () => {
      const rows = await this.db.orm
        .update(customers)
        .set(storedDetails({ ...(await this.get(tenant, id)), ...changes }, tenant.country))
        .where(owned(customers, tenant.businessId, id))
        .returning()
      return found(rows, 'customer')
    })
  }

  delete({ businessId }: Tenant, id: string): Promise<void> {
    return this.rosters.changing(businessId, id, async () => {
      await this.events.emit('customerDeleted', { businessId, customerId: id })
      await this.db.orm
        .update(customers)
        .set({ ...erased, deletedAt: this.clock.date() })
        .where(owned(customers, businessId, id))
    })
  }
}
