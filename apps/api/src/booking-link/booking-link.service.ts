import type { PublicBookingLink } from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { eq } from 'drizzle-orm'
import { businesses } from '../businesses/businesses.tables'
import { found } from '../core/errors'
import { Settings } from '../core/settings'
import { Database } from '../database/database'
import { timetablePath } from '../links/brands'
import { qrDataUrl } from '../links/qr'

@Injectable()
export class BookingLinkService {
  constructor(
    private readonly db: Database,
    private readonly settings: Settings,
  ) {}

  async get(businessId: string): Promise<PublicBookingLink> {
    const rows = await this.db.orm.select().from(businesses).where(eq(businesses.id, businessId))
    const { bookingSlug, bookingLinkEnabled } = found(rows, 'business')
    const url = this.settings.publicUrl + timetablePath({ bookingSlug })
    return { enabled: bookingLinkEnabled, url, qrDataUrl: await qrDataUrl(url) }
  }

  async switchTo(businessId: string, enabled: boolean): Promise<PublicBookingLink> {
    await this.db.orm
      .update(businesses)
      .set({ bookingLinkEnabled: enabled })
      .where(eq(businesses.id, businessId))
    return this.get(businessId)
  }
}
