import { DAY, routes } from '@business-day/shared'
import { Controller } from '@nestjs/common'
import { Handle, type Call } from '../http/handle'
import { PicturesService } from './pictures.service'

@Controller()
export class PicturesController {
  constructor(private readonly pictures: PicturesService) {}

  @Handle(routes.getPicture)
  async picture({ params, response }: Call<typeof routes.getPicture>) {
    const file = await this.pictures.publicPicture(params.id)
    response.setHeader('Cache-Control', `public, max-age=${DAY / 1000}, immutable`)
    response.setHeader('Cross-Origin-Resource-Policy', 'cross-origin')
    return file
  }

  @Handle(routes.getIssuePhoto)
  issuePhoto({ actor, params }: Call<typeof routes.getIssuePhoto>) {
    return this.pictures.issuePhoto(actor.businessId, params.id)
  }
}
