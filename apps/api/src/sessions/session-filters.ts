import { limits, MINUTE } from '@business-day/shared'
import { and, gt, gte, sql, type SQL } from 'drizzle-orm'
import { daySpan, localDate } from '../core/zones'
import { unseen } from '../database/prepare-row'
import type { Actor } from '../http/handle'
import { sessions } from './sessions.tables'

/** No session is longer, which bounds an index scan by start from below. */
export const LONGEST_MS = limits.durationMin * MINUTE

/** The bound on the start keeps the scan out of the business's history. */
export const endingAfter = (instant: Date) =>
  and(gt(sessions.endsAt, instant), gte(sessions.startsAt, new Date(+instant - LONGEST_MS)))

export const assignedTo = (userId: SQL | string) =>
  sql<boolean>`exists (select from session_staff s where s.session_id = sessions.id and s.user_id = ${userId})`

// The rest are for prepared statements, each with the function that fills it in.

const { placeholder } = sql

export const inBusiness = sql`sessions.business_id = ${placeholder('businessId')}`

const onlyFor = unseen('onlyFor', 'uuid')

export const withinScope = sql<boolean>`(${onlyFor} is null or ${assignedTo(onlyFor)})`

export const scopeValues = ({ businessId, scope, userId }: Actor) => ({
  businessId,
  onlyFor: scope === 'own' ? userId : null,
})

export const overlappingSpan = sql`sessions.starts_at >= ${unseen('earliestStart', 'timestamptz')}
  and sessions.starts_at < ${unseen('to', 'timestamptz')} and sessions.ends_at > ${unseen('from', 'timestamptz')}`

export const spanValues = ({ from, to }: { from: Date; to: Date }) => ({
  from: from.toISOString(),
  to: to.toISOString(),
  earliestStart: new Date(+from - LONGEST_MS).toISOString(),
})

export const todayAndTomorrow = (now: number, zone: string) =>
  daySpan(localDate(now, zone), zone, 2)
