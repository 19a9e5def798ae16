import type { SessionSummary } from '@business-day/shared'

export interface DayFilter {
  mine?: boolean
  locationId?: string
}

/** The filters that would hide something today, and the sessions left by those of them in use. */
export function filterDay(sessions: SessionSummary[], wanted: DayFilter, userId: string) {
  const isMine = ({ staffIds }: SessionSummary) => staffIds.includes(userId)
  const offersMine = sessions.some(isMine) && !sessions.every(isMine)
  const names = new Map(sessions.map(({ locationId, locationName }) => [locationId, locationName]))
  const locations = names.size > 1 ? [...names].map(([id, name]) => ({ id, name })) : []
  // A choice that has lost its chip, as after midnight, must not go on hiding sessions.
  const mine = offersMine && Boolean(wanted.mine)
  const locationId = locations.find(({ id }) => id === wanted.locationId)?.id
  return {
    offersMine,
    locations: locations.sort((a, b) => a.name.localeCompare(b.name)),
    mine,
    locationId,
    shown: sessions.filter(
      (session) => (!mine || isMine(session)) && (!locationId || session.locationId === locationId),
    ),
  }
}
