import { Injectable } from '@nestjs/common'
import { Brands } from '../links/brands'
import { CustomerLinks } from '../links/customer-links'
import type { LinkKind } from '../links/links.tables'
import { deadLink, type PageResponse } from './page-errors'

@Injectable()
export class PrivateLinks {
  constructor(
    private readonly links: CustomerLinks,
    private readonly brands: Brands,
  ) {}

  /** What a private link is for, or the page that says it doesn't work. */
  async open(kind: LinkKind, token: string, response: PageResponse) {
    const link = await this.links.follow(kind, token)
    const brand = link && (await this.brands.of(link.businessId))
    if (!brand) throw deadLink()
    const path = `/c/${kind}/${token}`
    Object.assign(response.locals, { brand, back: { label: 'Go back', href: path } })
    return { brand, path, id: link.targetId, customerName: link.customerName }
  }
}
