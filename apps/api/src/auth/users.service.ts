import type { Me, User } from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { and, eq } from 'drizzle-orm'
import { businesses } from '../businesses/businesses.tables'
import { Clock } from '../core/clock'
import { found } from '../core/errors'
import { Database } from '../database/database'
import { memberships } from '../staff/staff.tables'
import { users } from './auth.tables'

@Injectable()
export class UsersService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** The first sign-in makes the account. */
  async withEmail(email: string): Promise<User> {
    const rows = await this.db.orm
      .insert(users)
      .values({ email, createdAt: this.clock.date() })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning()
    return found(rows, 'user')
  }

  async me(userId: string): Promise<Me> {
    return {
      user: found(await this.db.orm.select().from(users).where(eq(users.id, userId)), 'user'),
      memberships: await this.db.orm
        .select({ role: memberships.role, business: businesses })
        .from(memberships)
        .innerJoin(businesses, eq(businesses.id, memberships.businessId))
        .where(and(eq(memberships.userId, userId), eq(memberships.status, 'active')))
        .orderBy(businesses.name, businesses.id),
    }
  }

  async rename(userId: string, displayName: string): Promise<User> {
    return found(
      await this.db.orm.update(users).set({ displayName }).where(eq(users.id, userId)).returning(),
      'user',
    )
  }
}
