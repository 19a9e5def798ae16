import type { Entitlement } from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { Database } from '../database/database'
import type { Tenant } from '../http/handle'
import { Entitlements } from '../products/entitlements'
import { writeRows } from './csv'
import { everyCustomer } from './every-customer'

const HEADINGS = ['Name', 'E-mail', 'Phone', 'Notes', 'Pack', 'Credits left', 'Expires']

/** Without it, Excel reads UTF-8 as a local code page. */
const BYTE_ORDER_MARK = '\ufeff'

const cellsOf = ({ name, creditsLeft, lastDay }: Entitlement) => [
  name,
  creditsLeft ?? 'unlimited',
  lastDay,
]

@Injectable()
export class CustomerExport {
  constructor(
    private readonly db: Database,
    private readonly entitlements: Entitlements,
  ) {}

  /** CSV text in pieces, in a form that the import reads back. */
  async *csv(tenant: Tenant): AsyncGenerator<string> {
    yield BYTE_ORDER_MARK + (await writeRows([HEADINGS]))
    for await (const batch of everyCustomer(this.db, tenant.businessId)) {
      const held = await this.entitlements.of(
        tenant,
        batch.map(({ id }) => id),
      )
      const active = new Map(batch.map(({ id }) => [id, [] as Entitlement[]]))
      for (const one of held) if (one.status === 'active') active.get(one.customerId)?.push(one)
      yield writeRows(
        batch.flatMap(({ id, name, email, phone, notes }) => {
          const theirs = active.get(id)?.map(cellsOf) ?? []
          return (theirs.length ? theirs : [['', '', '']]).map((cells) => [
            name,
            email,
            phone,
            notes,
            ...cells,
          ])
        }),
      )
    }
  }
}
