/** What the database holds of places and credits, for tests to check replies against. */
export function ledgerOf(api) {
  const one = async (text, { id }) => (await api.sql(text, [id]))[0]
  return {
    credits: async (pack) =>
      (await one('select credits_left from entitlements where id = $1', pack)).credits_left,
    status: async (booking) =>
      (await one('select status from bookings where id = $1', booking)).status,
    counts: (session) =>
      one('select booked, waiting, version from sessions where id = $1', session),
  }
}

/** A reply as `409 full`, or only its status if it succeeded. */
export const outcome = ({ status, body }) => (status < 400 ? `${status}` : `${status} ${body.code}`)

export const tryTo = async (person, method, path, body) =>
  outcome(await person.send(method, path, body))

/** A studio where Ana holds a five-credit pack. */
export async function studioWithPack(api, details) {
  const studio = await api.openStudio(details)
  const ana = await studio.addCustomer('Ana Díaz')
  return { ...studio, ana, pack: await studio.sell(ana) }
}
