import type { PaymentSettings } from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { eq } from 'drizzle-orm'
import { businesses } from '../businesses/businesses.tables'
import { found, refused } from '../core/errors'
import { Database } from '../database/database'
import { ConnectedProvider } from './payment-provider'

@Injectable()
export class PaymentsSwitch {
  constructor(
    private readonly db: Database,
    private readonly connected: ConnectedProvider,
  ) {}

  async settings(businessId: string): Promise<PaymentSettings> {
    const { provider } = this.connected
    return {
      enabled: (await this.account(businessId)) !== undefined,
      provider: provider ? { name: provider.name, test: provider.test } : null,
    }
  }

  /** Where the business's payments go, or nothing while they are off. */
  async account(businessId: string) {
    const { provider } = this.connected
    const { paymentsEnabled, paymentAccountId } = await this.business(businessId)
    return provider && paymentsEnabled ? { provider, accountId: paymentAccountId } : undefined
  }

  async switchTo(businessId: string, enabled: boolean): Promise<PaymentSettings> {
    const paymentAccountId = enabled ? await this.openAccount(businessId) : undefined
    await this.db.orm
      .update(businesses)
      .set({ paymentsEnabled: enabled, paymentAccountId })
      .where(eq(businesses.id, businessId))
    return this.settings(businessId)
  }

  private async openAccount(businessId: string): Promise<string> {
    const { provider } = this.connected
    if (!provider)
      throw refused(
        'noProcessor',
        'No card processor is connected to this server, so payments stay off.',
      )
    return provider.openAccount(await this.business(businessId))
  }

  private async business(id: string) {
    return found(
      await this.db.orm.select().from(businesses).where(eq(businesses.id, id)),
      'business',
    )
  }
}
