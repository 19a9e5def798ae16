import { Injectable } from '@nestjs/common'
import { eq } from 'drizzle-orm'
import { Events } from '../core/events'
import { digest } from '../core/secrets'
import { Settings } from '../core/settings'
import { customers } from '../customers/customers.tables'
import { Database } from '../database/database'
import { Brands } from '../links/brands'
import { Letters, type LetterKind } from './letters'
import { Mailer } from './mailer'
import { renderLetter } from './render-letter'

/** Ids only. The words and the address are read when the mail is sent. */
export interface MailJob {
  kind: LetterKind
  businessId: string
  customerId: string
  /** The booking, form request or payment request. */
  targetId: string
}

/** Tags mail to somebody who may not be a customer yet, such as a booking link's code. */
export const addressTag = (businessId: string, email: string) => digest(`${businessId} ${email}`)

/** Turns a job into a mail, and sees that none outlasts its customer. */
@Injectable()
export class Postman {
  constructor(
    private readonly db: Database,
    private readonly settings: Settings,
    private readonly mailer: Mailer,
    private readonly brands: Brands,
    private readonly letters: Letters,
    events: Events,
  ) {
    events.on('customerDeleted', async ({ businessId, customerId }) => {
      const recipient = await this.recipient(customerId)
      if (recipient) await mailer.erase(addressTag(businessId, recipient.email))
      await mailer.erase(customerId)
    })
    events.on('businessDeleted', ({ businessId }) => mailer.erase(businessId))
  }

  /** Nothing for a customer who has no address, as a deleted one hasn't. */
  async recipient(customerId: string) {
    const [customer] = await this.db.orm
      .select({ name: customers.name, email: customers.email })
      .from(customers)
      .where(eq(customers.id, customerId))
    return customer?.email ? { name: customer.name, email: customer.email } : undefined
  }

  async deliver(jobId: string, { kind, businessId, customerId, targetId }: MailJob): Promise<void> {
    const brand = await this.brands.of(businessId)
    const recipient = await this.recipient(customerId)
    const letter = brand && recipient && (await this.letters.write(kind, brand, targetId))
    if (!letter) return
    await this.mailer.send({
      ...(await renderLetter(letter, brand, recipient.name)),
      to: recipient.email,
      senderName: brand.name,
      // The same on every try, so that a mailbox can drop the repeat that a crash may cause.
      messageId: `<${jobId}@${new URL(this.settings.publicUrl).hostname}>`,
      tags: [businessId, customerId],
    })
    // They may have been deleted while it was being saved.
    if (!(await this.recipient(customerId))) await this.mailer.erase(customerId)
  }
}
