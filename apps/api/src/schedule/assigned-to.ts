import { sql, type SQLWrapper } from 'drizzle-orm'

/** For a row of `sessions`: whether a person is on its staff. */
export const assignedTo = (userId: string | SQLWrapper) =>
  sql<boolean>`exists (select from session_staff s where s.session_id = sessions.id and s.user_id = ${userId})`
