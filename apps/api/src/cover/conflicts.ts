import { sql, type SQL } from 'drizzle-orm'
import { assignedTo, LONGEST_MS } from '../sessions/session-filters'

/** For a row of `sessions`: whether a person has time off while it runs. */
export const isOff = (userId: SQL | string) => sql<boolean>`exists (
  select from unavailability u
  where u.business_id = sessions.business_id and u.user_id = ${userId}
    and u.ends_at > sessions.starts_at and u.starts_at < sessions.ends_at
)`

/** For a row of `sessions`: selects what `whyIneligible` decides on. */
export const conflictsOf = (userId: SQL | string) => ({
  ownSession: assignedTo(userId),
  timeOff: isOff(userId),
  // In any business: one person can't be in two places.
  teaching: sql<boolean>`exists (
    select from memberships m
      join sessions other on other.business_id = m.business_id
      join session_staff s on s.session_id = other.id and s.user_id = m.user_id
    where m.user_id = ${userId} and other.status = 'scheduled'
      and other.starts_at >= sessions.starts_at - ${sql.raw(`interval '${LONGEST_MS} ms'`)}
      and other.ends_at > sessions.starts_at and other.starts_at < sessions.ends_at
  )`,
})
