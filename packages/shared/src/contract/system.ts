import { z } from 'zod'
import { route } from './route'

export const systemRoutes = {
  health: route({
    method: 'GET',
    path: '/health',
    summary: 'Check that the server and its database answer',
    access: 'public',
    reply: z.object({ status: z.literal('ok') }),
  }),
  openApi: route({
    method: 'GET',
    path: '/openapi.json',
    summary: 'This document',
    access: 'public',
    reply: z.looseObject({ openapi: z.string() }),
  }),
}
