import { routes } from '@business-day/shared'
import { Controller } from '@nestjs/common'
import { Handle, type Call } from '../http/handle'
import { BookingLinkService } from './booking-link.service'

@Controller()
export class BookingLinkController {
  constructor(private readonly link: BookingLinkService) {}

  @Handle(routes.publicBookingLink)
  get({ actor }: Call<typeof routes.publicBookingLink>) {
    return this.link.get(actor.businessId)
  }

  @Handle(routes.switchBookingLink)
  switchTo({ actor, body }: Call<typeof routes.switchBookingLink>) {
    return this.link.switchTo(actor.businessId, body.enabled)
  }
}
