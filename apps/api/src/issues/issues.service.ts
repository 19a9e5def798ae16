import { randomUUID } from 'node:crypto'
import {
  mayUpdateIssue,
  type Issue,
  type issueInput,
  type IssueStatus,
  type routes,
} from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { and, desc, eq, getTableColumns, ne, sql, type SQL } from 'drizzle-orm'
import type { z } from 'zod'
import { staffName, users } from '../auth/auth.tables'
import { Clock } from '../core/clock'
import { forbidden, found } from '../core/errors'
import { local } from '../core/zones'
import { owned } from '../database/columns'
import { Database } from '../database/database'
import { pageOf } from '../database/paging'
import type { Actor, Tenant } from '../http/handle'
import type { Encoded } from '../pictures/encode'
import { PicturesService } from '../pictures/pictures.service'
import { issues } from './issues.tables'

const PAGE = 50

const shown = { toDo: ne(issues.status, 'done'), done: eq(issues.status, 'done') }

const olderThan = (businessId: string, id: string) =>
  sql`(${issues.createdAt}, ${issues.id}) < (select i.created_at, i.id from issues i where i.business_id = ${businessId} and i.id = ${id})`

@Injectable()
export class IssuesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly pictures: PicturesService,
  ) {}

  async list(tenant: Tenant, { show, cursor }: z.output<typeof routes.listIssues.query>) {
    const rows = await this.where(
      tenant,
      and(show && shown[show], cursor ? olderThan(tenant.businessId, cursor) : undefined),
    )
    return pageOf(rows, PAGE, ({ id }) => id)
  }

  async get(tenant: Tenant, id: string): Promise<Issue> {
    return found(await this.where(tenant, eq(issues.id, id)), 'issue')
  }

  async report(
    actor: Actor,
    input: z.output<typeof issueInput>,
    photos: Encoded[],
  ): Promise<Issue> {
    const { businessId, userId } = actor
    const id = randomUUID()
    const photoUrls = []
    for (const photo of photos)
      photoUrls.push(await this.pictures.add({ businessId, kind: 'issue', ownerId: id }, photo))
    await this.db.orm.insert(issues).values({
      ...input,
      id,
      businessId,
      photoUrls,
      reportedBy: userId,
      createdAt: this.clock.date(),
    })
    return this.get(actor, id)
  }

  async setStatus(actor: Actor, id: string, status: IssueStatus): Promise<Issue> {
    const issue = await this.get(actor, id)
    if (!mayUpdateIssue(actor, issue))
      throw forbidden('You can change only the issues that you reported.')
    await this.db.orm
      .update(issues)
      .set({ status })
      .where(owned(issues, actor.businessId, id))
    return { ...issue, status }
  }

  private async where(
    { businessId, timeZone }: Tenant,
    condition: SQL | undefined,
  ): Promise<Issue[]> {
    const rows = await this.db.orm
      .select({ ...getTableColumns(issues), reportedByName: staffName })
      .from(issues)
      .innerJoin(users, eq(users.id, issues.reportedBy))
      .where(and(eq(issues.businessId, businessId), condition))
      .orderBy(desc(issues.createdAt), desc(issues.id))
      .limit(PAGE + 1)
    return rows.map((row) => ({ ...row, createdAt: local(row.createdAt, timeZone) }))
  }
}
