import type { StaffMember } from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { and, eq } from 'drizzle-orm'
import { staffName, users } from '../auth/auth.tables'
import { Database } from '../database/database'
import { memberships } from './staff.tables'

@Injectable()
export class StaffService {
  constructor(private readonly db: Database) {}

  list(businessId: string): Promise<StaffMember[]> {
    return this.db.orm
      .select({ userId: users.id, name: staffName, role: memberships.role })
      .from(memberships)
      .innerJoin(users, eq(users.id, memberships.userId))
      .where(and(eq(memberships.businessId, businessId), eq(memberships.status, 'active')))
      .orderBy(staffName)
  }
}
