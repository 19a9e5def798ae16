import { limits } from '../limits'
import { route } from './route'

export const pictureUpload = { field: 'picture', maxFiles: 1, maxBytes: limits.pictureBytes }

export const pictureRoutes = {
  getPicture: route({
    method: 'GET',
    path: '/pictures/:id',
    summary: 'A logo or an activity’s picture',
    access: 'public',
    reply: 'file',
  }),
  getIssuePhoto: route({
    method: 'GET',
    path: '/issue-photos/:id',
    summary: 'A photo of an issue',
    access: 'reportIssues',
    reply: 'file',
  }),
}
