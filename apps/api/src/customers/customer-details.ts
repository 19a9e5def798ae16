import type { CustomerDetail } from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { local } from '../core/zones'
import { FormsService } from '../forms/forms.service'
import type { Tenant } from '../http/handle'
import { PaymentsService } from '../payments/payments.service'
import { Entitlements } from '../products/entitlements'
import { CustomersService } from './customers.service'
import { Visits } from './visits'

/** Gathers what each feature holds about one customer. */
@Injectable()
export class CustomerDetails {
  constructor(
    private readonly customers: CustomersService,
    private readonly visits: Visits,
    private readonly entitlements: Entitlements,
    private readonly forms: FormsService,
    private readonly payments: PaymentsService,
  ) {}

  async get(tenant: Tenant, id: string): Promise<CustomerDetail> {
    const [customer, entitlements, forms, payments, upcoming, visitCount] = await Promise.all([
      this.customers.get(tenant, id),
      this.entitlements.of(tenant, id),
      this.forms.ofCustomer(tenant, id),
      this.payments.ofCustomer(tenant, id),
      this.visits.upcoming(tenant, id),
      this.visits.count(tenant, id),
    ])
    const createdAt = local(customer.createdAt, tenant.timeZone)
    return { ...customer, createdAt, entitlements, forms, payments, upcoming, visitCount }
  }
}
