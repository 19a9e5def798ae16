import AsyncStorage from '@react-native-async-storage/async-storage'
import type { QueryClient } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import { createContext, use } from 'react'
import { useStore } from 'zustand'
import { useAccount } from '@/api/account'
import { api } from '@/api/client'
import { serverNow, useConnection } from '@/api/connection'
import { createEngine, type Engine } from './engine/createEngine'
import type { State } from './engine/state'

/** The engine on this device's storage, network and clock. It is idle unless it is running. */
export function createPhoneEngine(userId: string, queries: QueryClient) {
  let running = true
  const account = () => {
    const state = useAccount.getState()
    return state.me?.user.id === userId ? state : undefined
  }
  const engine = createEngine({
    userId,
    storage: AsyncStorage,
    client: api,
    token: () => (running ? account()?.token : undefined),
    businessIds: () => account()?.me?.memberships.map(({ business }) => business.id) ?? [],
    online: () => useConnection.getState().online,
    now: serverNow,
    newId: randomUUID,
    random: Math.random,
    after(ms, task) {
      const timer = setTimeout(() => running && task(), ms)
      return () => clearTimeout(timer)
    },
    refreshScreens: () => queries.invalidateQueries(),
  })
  return {
    ...engine,
    /** Gives the function that stops it. */
    run() {
      running = true
      return () => void (running = false)
    },
  }
}

export const EngineContext = createContext<Engine | undefined>(undefined)

export function useEngine(): Engine {
  const engine = use(EngineContext)
  if (!engine) throw new Error('Nobody is signed in.')
  return engine
}

export const useEngineState = <Value>(select: (state: State) => Value) =>
  useStore(useEngine().store, select)
