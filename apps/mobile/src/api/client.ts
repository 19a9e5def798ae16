import { routes } from '@business-day/shared'
import axios from 'axios'
import { serverUrl } from '@/platform/serverUrl'
import { endToken, updateMe, useAccount } from './account'
import { noteAnswer, noteUnreachable } from './connection'
import { createClient } from './createClient'

export const http = axios.create({ baseURL: `${serverUrl}/api` })

export const api = createClient(http, {
  identity: useAccount.getState,
  answered: noteAnswer,
  unreachable: noteUnreachable,
  tokenEnded: (token) => void endToken(token),
  membershipEnded: () => void refreshMe().catch(() => {}),
})

/** Reads the user's name, roles and businesses again. */
export const refreshMe = async () => updateMe(await api.call(routes.me, {}))
