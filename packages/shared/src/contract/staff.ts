import { z } from 'zod'
import { membership } from './auth'
import { done, list, localInstant, role } from './fields'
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
  changeRole: route({
    method: 'PATCH',
    path: '/staff/:userId',
    summary: 'Change someone’s role',
    access: 'setup',
    body: z.object({ role }),
    reply: staffMember,
  }),
  removeStaff: route({
    method: 'DELETE',
    path: '/staff/:userId',
    summary: 'End someone’s access and unassign their future sessions',
    access: 'setup',
    reply: done,
  }),
  leaveBusiness: route({
    method: 'DELETE',
    path: '/membership',
    summary: 'Leave the business',
    access: 'member',
    reply: done,
  }),
  listInvites: route({
    method: 'GET',
    path: '/invites',
    summary: 'Unused invites, for the roles that the caller may invite',
    access: 'setup',
    reply: list(invite),
  }),
  revokeInvite: route({
    method: 'DELETE',
    path: '/invites/:id',
    summary: 'Revoke an unused invite',
    access: 'setup',
    reply: done,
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
