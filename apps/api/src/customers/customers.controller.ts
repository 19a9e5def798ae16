import { routes } from '@business-day/shared'
import { Controller } from '@nestjs/common'
import { Handle, type Call } from '../http/handle'
import { CustomersService } from './customers.service'

@Controller()
export class CustomersController {
  constructor(private readonly customers: CustomersService) {}

  @Handle(routes.createCustomer)
  create({ actor, body }: Call<typeof routes.createCustomer>) {
    return this.customers.create(actor, body)
  }
}
