import { bookingCode, routes } from '@business-day/shared'
import { Controller } from '@nestjs/common'
import { Handle, type Call } from '../http/handle'
import { CustomerLinks } from './customer-links'
import { qrDataUrl } from './qr'

@Controller()
export class LinksController {
  constructor(private readonly links: CustomerLinks) {}

  @Handle(routes.bookingLink)
  async booking({ actor, params }: Call<typeof routes.bookingLink>) {
    return {
      url: await this.links.urlOf('booking', actor.businessId, params.id),
      qrDataUrl: await qrDataUrl(bookingCode(params.id)),
    }
  }

  @Handle(routes.formLink)
  async form({ actor, params }: Call<typeof routes.formLink>) {
    return { url: await this.links.urlOf('form', actor.businessId, params.id) }
  }
}
