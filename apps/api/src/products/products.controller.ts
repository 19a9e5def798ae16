import { routes } from '@business-day/shared'
import { Controller } from '@nestjs/common'
import { refused } from '../core/errors'
import { Handle, type Call } from '../http/handle'
import { Entitlements } from './entitlements'
import { ProductsService } from './products.service'

@Controller()
export class ProductsController {
  constructor(
    private readonly products: ProductsService,
    private readonly entitlements: Entitlements,
  ) {}

  @Handle(routes.listProducts)
  async list({ actor }: Call<typeof routes.listProducts>) {
    return { items: await this.products.list(actor) }
  }

  @Handle(routes.createProduct)
  create({ actor, body }: Call<typeof routes.createProduct>) {
    return this.products.create(actor, body)
  }

  @Handle(routes.updateProduct)
  update({ actor, params, body }: Call<typeof routes.updateProduct>) {
    return this.products.update(actor, params.id, body)
  }

  @Handle(routes.sellProduct)
  async sell({ actor, body }: Call<typeof routes.sellProduct>) {
    const { active, name } = await this.products.get(actor, body.productId)
    if (!active) throw refused('archived', `${name} is archived, so it is no longer sold.`)
    return this.entitlements.grant(actor, body)
  }
}
