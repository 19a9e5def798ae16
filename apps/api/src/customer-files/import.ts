import { setImmediate as giveWay } from 'node:timers/promises'
import type { ImportedPerson, ImportOptions, ImportPreview, ImportRun } from '@business-day/shared'
import { Injectable, type OnModuleDestroy } from '@nestjs/common'
import { invalid } from '../core/errors'
import { Log } from '../core/log'
import { Clock } from '../core/clock'
import { Database } from '../database/database'
import type { Tenant } from '../http/handle'
import { ProductsService } from '../products/products.service'
import { everyCustomer } from './every-customer'
import { ImportRuns } from './import-runs'
import { ImportWriter } from './import-writer'
import { mightBeAmong, PeopleIndex } from './people-index'
import { planImport } from './plan'

const SAMPLE = 5

/** Small, because a check-in waits behind each batch for the embedded database's one connection. */
const BATCH = 50

/** Up to this many are looked up by contact. For more, reading every customer once is quicker. */
const SHORT_LIST = 500

/** From this many on, the planner's picture of the table is too old for a fast search. */
const WORTH_ANALYSING = 1000

async function* inBatches<T>(items: T[]) {
  for (let start = 0; start < items.length; start += BATCH) {
    yield items.slice(start, start + BATCH)
    await giveWay()
  }
}

@Injectable()
export class CustomerImport implements OnModuleDestroy {
  private readonly underWay = new Set<Promise<void>>()
  private closing = false

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly log: Log,
    private readonly products: ProductsService,
    private readonly runs: ImportRuns,
  ) {}

  async preview(tenant: Tenant, file: Uint8Array, options: ImportOptions): Promise<ImportPreview> {
    const { people, ...plan } = await this.plan(tenant, file, options)
    const customers = await this.indexCustomers(tenant, people)
    let known = 0
    for await (const batch of inBatches(people))
      known += batch.filter((person) => customers.find(person)).length
    return { ...plan, known, toAdd: people.length - known, sample: people.slice(0, SAMPLE) }
  }

  /** Answers once the file is read. The saving goes on afterwards, and `ImportRuns` follows it. */
  async start(tenant: Tenant, file: Uint8Array, options: ImportOptions): Promise<ImportRun> {
    const { people, question, errorCount } = await this.plan(tenant, file, options)
    if (question) throw invalid(question.option, question.message)
    const run = await this.runs.begin(tenant, { total: people.length, errorCount })
    const saving = this.save(tenant, run.id, people)
      .finally(() => this.runs.end(run.id))
      .catch((error: unknown) => this.log.error('import failed', error))
      .finally(() => this.underWay.delete(saving))
    this.underWay.add(saving)
    return run
  }

  async onModuleDestroy(): Promise<void> {
    this.closing = true
    await Promise.all(this.underWay)
  }

  private async plan(tenant: Tenant, file: Uint8Array, options: ImportOptions) {
    const packs = (await this.products.list(tenant)).filter(({ kind }) => kind === 'pack')
    return planImport(file, options, {
      country: tenant.country,
      packNames: packs.map(({ name }) => name),
    })
  }

  private async indexCustomers({ businessId }: Tenant, people: ImportedPerson[]) {
    const only = people.length <= SHORT_LIST ? mightBeAmong(people) : undefined
    const index = new PeopleIndex<string>()
    for await (const batch of everyCustomer(this.db, businessId, only))
      for (const customer of batch) index.add(customer, customer.id)
    return index
  }

  private async save(tenant: Tenant, runId: string, people: ImportedPerson[]): Promise<void> {
    const customers = await this.indexCustomers(tenant, people)
    const writer = new ImportWriter(this.db, tenant, this.clock.date())
    for await (const batch of inBatches(people)) {
      const matched = batch.map((person) => ({ ...person, knownId: customers.find(person) }))
      if (this.closing || !(await this.runs.advance(runId, () => writer.write(matched)))) return
    }
    if (people.length >= WORTH_ANALYSING) await this.db.run('analyze customers, entitlements')
  }
}
