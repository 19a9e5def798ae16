import { z } from 'zod'
import { route } from './route'

const link = z.object({ url: z.string() })

/** `qrDataUrl` is a PNG. */
const linkWithCode = link.extend({ qrDataUrl: z.string() })

export const publicBookingLink = linkWithCode.extend({ enabled: z.boolean() })
export type PublicBookingLink = z.infer<typeof publicBookingLink>

export const bookingLinkRoutes = {
  publicBookingLink: route({
    method: 'GET',
    path: '/booking-link',
    summary: 'The address of the public timetable, and whether it is on',
    access: 'setup',
    reply: publicBookingLink,
  }),
  switchBookingLink: route({
    method: 'PUT',
    path: '/booking-link',
    summary: 'Switch the public timetable on or off',
    access: 'setup',
    body: z.object({ enabled: z.boolean('Send true or false.') }),
    reply: publicBookingLink,
  }),
  bookingLink: route({
    method: 'GET',
    path: '/bookings/:id/link',
    summary: 'The customer’s private page for a booking, and the code to scan at the door',
    access: 'book',
    reply: linkWithCode,
  }),
  formLink: route({
    method: 'GET',
    path: '/form-requests/:id/link',
    summary: 'The customer’s private page for signing a form',
    access: 'book',
    reply: link,
  }),
}
