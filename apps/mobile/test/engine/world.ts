import { randomUUID } from 'node:crypto'
import { expect } from 'vitest'
import { FIVE_TO_SIX } from '../../../api/test/surroundings'
import { openPhone } from './phone'

const ROLES = ['owner', 'frontDesk', 'instructor']

// One statement, because thousands of schedules each need a business of their own.
// Two sessions of three places, one under way: five people booked with packs, and one not.
const SEED = `
  with business as (
    insert into businesses (id, name, time_zone, currency, brand_color, booking_slug, created_at)
    values ($1::uuid, 'Simulated', 'Europe/London', 'GBP', '#6E2440', $1::text, $2)
  ), staff as (
    insert into memberships (business_id, user_id, role)
    select $1, * from unnest($3::uuid[], $4::text[])
  ), location as (
    insert into locations (business_id, name) values ($1, 'Studio') returning id
  ), activity as (
    insert into activities (business_id, name, duration_min, price_minor)
    values ($1, 'Flow', 60, 1400) returning id
  ), session as (
    insert into sessions (business_id, activity_id, location_id, starts_at, ends_at, capacity, booked)
    select $1, activity.id, location.id, starts, starts + interval '1 hour', 3, booked
    from activity, location,
      (values ($2::timestamptz - interval '5 min', 3), ($2 + interval '10 min', 2)) as s (starts, booked)
    returning id, booked
  ), teaching as (
    insert into session_staff (business_id, session_id, user_id) select $1, id, ($3::uuid[])[3] from session
  ), customer as (
    insert into customers (business_id, name, search_text, created_at)
    select $1, name, name, $2 from unnest('{a,b,c,d,e,f}'::text[]) as name returning id, name
  ), product as (
    insert into products (business_id, kind, name, price_minor, credits)
    values ($1, 'pack', 'Five', 5000, 5) returning id
  ), pack as (
    insert into entitlements (business_id, customer_id, product_id, credits_granted, credits_left, starts_at)
    select $1, customer.id, product.id, 5, 4 + (name = 'f')::int, $2 - interval '1 day'
    from customer, product returning id, customer_id
  ), booking as (
    insert into bookings (business_id, session_id, customer_id, paid_with, entitlement_id, credit_spent, created_at)
    select $1, session.id, customer.id, 'pack', pack.id, true, $2
    from customer join pack on pack.customer_id = customer.id
      join session on session.booked = 2 + (name < 'd')::int
    where name < 'f'
  )
  select (select array_agg(id::text order by booked desc) from session) as "sessionIds",
    (select array_agg(id::text order by name) from customer) as "customerIds"`

/** A business with three phones at its door, and the record of what their users saw and did. */
export async function openWorld(api, people, build) {
  api.clock.set(FIVE_TO_SIX)
  const businessId = randomUUID()
  const [{ sessionIds, customerIds }] = await api.sql(SEED, [
    businessId,
    new Date(FIVE_TO_SIX).toISOString(),
    people.map(({ userId }) => userId),
    ROLES,
  ])
  const owner = people[0].at(businessId)
  const phones = []
  for (const person of people) {
    const phone = await openPhone(api, person.at(businessId), { build })
    phones.push(Object.assign(phone, { goodToken: person.token }))
  }

  const world = {
    businessId,
    owner,
    phones,
    customerIds,
    clock: api.clock,
    sql: api.sql,
    sessions: sessionIds.map((id) => ({ id })),
    greens: [],
    undone: new Set(),
    /** Refused check-ins that somebody resolved or dismissed. */
    decided: new Set(),
    /** The events that resolving made. */
    resolutions: new Set(),

    /** Gives the reply, or nothing if a rule refused. */
    async desk(path, body) {
      const reply = await owner.send('POST', path, body)
      expect(reply.status < 300 || reply.status === 409, `${path} gave ${reply.status}`).toBe(true)
      return reply.status < 300 ? reply.body : undefined
    },

    async noteDecided(problem, { id, bookingId }) {
      // A stale list can ask again, which changes nothing.
      if (world.decided.has(problem.id)) return
      world.decided.add(problem.id)
      if (!bookingId) return
      world.resolutions.add(id)
      const [booking] = await api.sql('select status from bookings where id = $1', [bookingId])
      expect(booking.status, 'resolving checks the person in').toBe('checkedIn')
    },
  }
  return world
}
