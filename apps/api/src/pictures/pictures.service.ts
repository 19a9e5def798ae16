import { pathOf, routes } from '@business-day/shared'
import { Injectable, StreamableFile } from '@nestjs/common'
import { and, eq, ne, type SQL } from 'drizzle-orm'
import { found } from '../core/errors'
import { owned } from '../database/columns'
import { Database } from '../database/database'
import type { Encoded } from './encode'
import { pictures } from './pictures.tables'

type Subject = Pick<typeof pictures.$inferInsert, 'businessId' | 'kind' | 'ownerId'>

@Injectable()
export class PicturesService {
  constructor(private readonly db: Database) {}

  /** Gives the picture's address, from the server's root. */
  async add(subject: Subject, picture: Encoded): Promise<string> {
    const rows = await this.db.orm
      .insert(pictures)
      .values({ ...subject, ...picture })
      .returning({ id: pictures.id })
    const route = subject.kind === 'issue' ? routes.getIssuePhoto : routes.getPicture
    return `/api${pathOf(route, found(rows, 'picture'))}`
  }

  /** A new picture has a new address, so a cached one is never out of date. */
  async replace(subject: Subject, picture: Encoded | null): Promise<string | null> {
    await this.db.orm
      .delete(pictures)
      .where(
        and(eq(pictures.businessId, subject.businessId), eq(pictures.ownerId, subject.ownerId)),
      )
    return picture && this.add(subject, picture)
  }

  publicPicture(id: string): Promise<StreamableFile> {
    return this.file(and(eq(pictures.id, id), ne(pictures.kind, 'issue')))
  }

  issuePhoto(businessId: string, id: string): Promise<StreamableFile> {
    return this.file(and(owned(pictures, businessId, id), eq(pictures.kind, 'issue')))
  }

  private async file(condition: SQL | undefined): Promise<StreamableFile> {
    const { data, type } = found(
      await this.db.orm.select().from(pictures).where(condition),
      'picture',
    )
    return new StreamableFile(data, { type })
  }
}
