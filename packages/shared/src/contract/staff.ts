import { z } from 'zod'
import { membership } from './auth'
import { list, localInstant, role } from './fields'
import { route } from './route'

export const staffMember = z.object({ userId: z.string(), name: z.string(), role })
export type StaffMember = z.infer<typeof staffMember>

export const invite = z.object({ id: z.string(), code: z.string(), role, expiresAt: localInstant })
export type Invite = z.infer<typeof invite>

export const staffRoutes = {
  listStaff: route({
    method: 'GET',
    path: '/staff',
    summary: 'Everyone who works here',
    access: 'member',
    reply: list(staffMember),
  }),
  createInvite: route({
    method: 'POST',
    path: '/invites',
    summary: 'Make a single-use code that lasts 7 days',
    access: 'setup',
    body: z.object({ role }),
    reply: invite,
  }),
  acceptInvite: route({
    method: 'POST',
    path: '/invites/accept',
    summary: 'Join a business with an invite code',
    access: 'user',
    ownTransactions: true,
    status: 200,
    body: z.object({
      code: z
        .string('Enter the 8-character code.')
        .overwrite((code) => code.replace(/[\s-]/g, '').toUpperCase())
        .length(8, 'Enter the 8-character code.'),
    }),
    reply: membership,
  }),
}
