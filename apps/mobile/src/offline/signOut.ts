import { routes } from '@business-day/shared'
import { forgetAccount } from '@/api/account'
import { api } from '@/api/client'
import type { Engine } from './engine/createEngine'
import { isWaiting, unsynced } from './engine/entry'

let current: Engine | undefined

/** Makes this the engine that signing out acts on, until the function it gives is called. */
export function actOn(engine: Engine): () => void {
  current = engine
  return () => {
    if (current === engine) current = undefined
  }
}

/** How many of the user's entries have not been recorded by the server. */
export function unsentCount(): number {
  const { entries = [], unreadable = [] } = current?.store.getState() ?? {}
  return entries.filter(isWaiting).length + unsynced(entries).length + unreadable.length
}

/** Works with no signal too. The token is then only forgotten, and lapses on the server. */
export async function signOut(): Promise<void> {
  await current?.clearReads()
  const ending = api.call(routes.signOut, {}).catch(() => {})
  await forgetAccount()
  await ending
}
