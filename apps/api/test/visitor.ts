/** A customer's browser with no JavaScript: it follows redirects and keeps its cookie. */
export function visitor(server) {
  let cookie = ''
  async function open(address, form = undefined) {
    // Links carry PUBLIC_URL, and a test's server is on a port of its own.
    const { pathname, search } = new URL(address, server.url)
    const response = await fetch(server.url + pathname + search, {
      redirect: 'manual',
      headers: { cookie },
      ...(form && { method: 'POST', body: new URLSearchParams(form) }),
    })
    cookie = response.headers.get('set-cookie')?.split(';')[0] ?? cookie
    const html = await response.text()
    const { status, headers } = response
    return status === 303
      ? open(headers.get('location'))
      : { status, headers, html, path: pathname }
  }
  return {
    open,
    post: (address, form = {}) => open(address, form),
    /** Proves an address on a session's page of the booking link, and gives the page after. */
    async prove(path, email) {
      await open(`${path}/code`, { email })
      return open(`${path}/verify`, { email, code: await server.codeFor(email) })
    },
  }
}

/** A studio with payments and its booking link on. */
export async function openOnlineStudio(server, details = {}) {
  const studio = await server.openStudio(details)
  await studio.owner.put('/payment-settings', { enabled: true })
  const { url } = await studio.owner.put('/booking-link', { enabled: true })
  return {
    ...studio,
    timetable: url,
    pageOf: (session) => `${url}/${session.id}`,
    linkOf: async (booking) => (await studio.owner.get(`/bookings/${booking.id}/link`)).url,
    requestPayment: (customer, more = {}) =>
      studio.owner.post('/payment-requests', {
        customerId: customer.id,
        amountMinor: 2000,
        description: 'Mat hire',
        ...more,
      }),
    async sendForm(customer, form = { title: 'Health check', body: 'I am **fit**.' }) {
      const template = await studio.owner.post('/form-templates', form)
      const sent = await studio.owner.post('/form-requests', {
        templateId: template.id,
        customerId: customer.id,
      })
      return { ...sent, ...(await studio.owner.get(`/form-requests/${sent.id}/link`)) }
    },
  }
}

/** Text that would break out of an element or an attribute if it weren't escaped. */
export const markup = `"'><script>x</script><img src=x>`
