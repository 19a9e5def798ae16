import { legibleOn } from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { and, eq, type SQL } from 'drizzle-orm'
import { businesses, tenantFields } from '../businesses/businesses.tables'
import { Database } from '../database/database'
import type { Tenant } from '../http/handle'

/** A business as its customers see it. */
export interface Brand extends Tenant {
  name: string
  logoUrl: string | null
  brandColor: string
  bookingSlug: string
  bookingLinkEnabled: boolean
}

/** The brand's colour, dark enough to carry white text. */
export const groundOf = (brandColor: string) => legibleOn('#FFFFFF', brandColor, 5)

export const timetablePath = ({ bookingSlug }: Pick<Brand, 'bookingSlug'>) => `/book/${bookingSlug}`

const { name, logoUrl, brandColor, bookingSlug, bookingLinkEnabled } = businesses

@Injectable()
export class Brands {
  constructor(private readonly db: Database) {}

  of(businessId: string): Promise<Brand | undefined> {
    return this.first(eq(businesses.id, businessId))
  }

  /** Nothing while the business has its booking link off. */
  async takingBookingsAt(slug: string): Promise<Brand | undefined> {
    if (!/^[\w-]+$/.test(slug)) return undefined
    return this.first(and(eq(bookingSlug, slug), eq(bookingLinkEnabled, true)))
  }

  private async first(which: SQL | undefined): Promise<Brand | undefined> {
    const [brand] = await this.db.orm
      .select({ ...tenantFields, name, logoUrl, brandColor, bookingSlug, bookingLinkEnabled })
      .from(businesses)
      .where(which)
    return brand
  }
}
