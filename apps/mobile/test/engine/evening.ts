import { beforeEach } from 'vitest'
import { openPhone } from './phone'

export const SENDING = /POST \/checkins$/

/** Before each test: an 18:00 class with Ana, Ben and Chen on it, and a phone at its door. */
export function useEvening(api) {
  const evening = {
    /** A booking's row as the server has it. */
    async onServer({ id, sessionId }) {
      const { roster } = await evening.owner.get(`/sessions/${sessionId}`)
      return roster.find(({ bookingId }) => bookingId === id)
    },
    eventsOf: ({ id }) => api.sql('select * from check_in_events where booking_id = $1', [id]),
    anotherPhone: async (role = 'frontDesk') => openPhone(api, await evening.studio.hire(role)),
  }
  beforeEach(async () => {
    const studio = await api.openStudio()
    const session = await studio.addSession()
    const [ana, ben, chen] = [
      await studio.book(session, 'Ana Díaz'),
      await studio.book(session, 'Ben Okafor'),
      await studio.book(session, 'Chen Wei'),
    ]
    const phone = await openPhone(api, studio.owner)
    Object.assign(evening, { studio, owner: studio.owner, session, ana, ben, chen, phone })
  })
  return evening
}
