import type { SessionSummary } from '@business-day/shared'
import { sql } from 'drizzle-orm'

/** For a row of `sessions`: the closure or staff time off that overlaps it, closures first. */
export const blockedBy = sql<SessionSummary['blockedBy']>`(
  select min(u.kind) from unavailability u
  where u.business_id = sessions.business_id
    and u.ends_at > sessions.starts_at and u.starts_at < sessions.ends_at
    and case u.kind
      when 'closure' then u.location_id is null or u.location_id = sessions.location_id
      else exists (select from session_staff s where s.session_id = sessions.id and s.user_id = u.user_id)
    end
)`
