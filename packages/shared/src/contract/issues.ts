import { z } from 'zod'
import { limits } from '../limits'
import { id, list, localInstant, name, text } from './fields'
import { route } from './route'

export const issueStatus = z.enum(['open', 'inProgress', 'done'], 'Choose a status.')
export type IssueStatus = z.infer<typeof issueStatus>

export const issue = z.object({
  id: z.string(),
  title: z.string(),
  note: z.string(),
  /** Each needs the caller's token and business. */
  photoUrls: z.array(z.string()),
  status: issueStatus,
  reportedBy: z.string(),
  reportedByName: z.string(),
  createdAt: localInstant,
})
export type Issue = z.infer<typeof issue>

export const issueInput = z.object({ title: name, note: text(4000).optional() })

export const issueRoutes = {
  listIssues: route({
    method: 'GET',
    path: '/issues',
    summary: 'Issues, newest first',
    access: 'reportIssues',
    query: z.object({
      show: z.enum(['toDo', 'done'], 'Choose toDo or done.').optional(),
      cursor: id.optional(),
    }),
    reply: list(issue),
  }),
  getIssue: route({
    method: 'GET',
    path: '/issues/:id',
    summary: 'One issue',
    access: 'reportIssues',
    reply: issue,
  }),
  reportIssue: route({
    method: 'POST',
    path: '/issues',
    summary: 'Report an issue, with up to 5 photos',
    access: 'reportIssues',
    ownTransactions: true,
    upload: { field: 'photos', maxFiles: limits.issuePhotos, maxBytes: limits.pictureBytes },
    body: issueInput,
    reply: issue,
  }),
  updateIssue: route({
    method: 'PATCH',
    path: '/issues/:id',
    summary: 'Change an issue’s status',
    access: 'updateIssues',
    body: z.object({ status: issueStatus }),
    reply: issue,
  }),
}
