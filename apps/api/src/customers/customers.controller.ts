import { routes } from '@business-day/shared'
import { Controller } from '@nestjs/common'
import { Handle, ok, type Call } from '../http/handle'
import { CustomerDetails } from './customer-details'
import { CustomerSearch } from './customer-search'
import { CustomersService } from './customers.service'
import { Visits } from './visits'

@Controller()
export class CustomersController {
  constructor(
    private readonly customers: CustomersService,
    private readonly search: CustomerSearch,
    private readonly details: CustomerDetails,
    private readonly visits: Visits,
  ) {}

  @Handle(routes.searchCustomers)
  find({ actor, query }: Call<typeof routes.searchCustomers>) {
    return this.search.find(actor, query)
  }

  @Handle(routes.likelyDuplicates)
  async likelyDuplicates({ actor, query }: Call<typeof routes.likelyDuplicates>) {
    return { items: await this.search.likelyDuplicates(actor, query) }
  }

  @Handle(routes.createCustomer)
  create({ actor, body }: Call<typeof routes.createCustomer>) {
    return this.customers.create(actor, body)
  }

  @Handle(routes.getCustomer)
  get({ actor, params }: Call<typeof routes.getCustomer>) {
    return this.details.get(actor, params.id)
  }

  @Handle(routes.pastVisits)
  async pastVisits({ actor, params, query }: Call<typeof routes.pastVisits>) {
    const { id } = await this.customers.get(actor, params.id)
    return this.visits.past(actor, id, query.cursor)
  }

  @Handle(routes.updateCustomer)
  update({ actor, params, body }: Call<typeof routes.updateCustomer>) {
    return this.customers.update(actor, params.id, body)
  }

  @Handle(routes.deleteCustomer)
  async delete({ actor, params }: Call<typeof routes.deleteCustomer>) {
    await this.customers.delete(actor, params.id)
    return ok
  }
}
