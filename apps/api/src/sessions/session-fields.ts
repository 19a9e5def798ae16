// Subqueries for a row of `sessions`. As joins, two small tables whose statistics are a few rows
// out of date get crossed first, and the sessions are then read again for every pair.
import { sql } from 'drizzle-orm'

export const activityName = sql<string>`(select a.name from activities a where a.id = sessions.activity_id)`

export const activityPrice = sql<number>`(select a.price_minor from activities a where a.id = sessions.activity_id)`

export const locationName = sql<string>`(select l.name from locations l where l.id = sessions.location_id)`
