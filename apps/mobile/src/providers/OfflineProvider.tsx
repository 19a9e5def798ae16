import { useQueryClient } from '@tanstack/react-query'
import { useEffect, useState, type ReactNode } from 'react'
import { openMembership, useAccount } from '@/api/account'
import { createPhoneEngine, EngineContext } from '@/offline/phoneEngine'
import { watchReachability } from '@/offline/reachability'
import { useKeepingFresh, useSending } from '@/offline/useSync'

function Send() {
  useSending()
  return null
}

function KeepFresh() {
  useKeepingFresh()
  return null
}

/** Mounted anew for each user, so an engine never outlives the user it was made for. */
export function OfflineProvider({ children }: { children: ReactNode }) {
  const queries = useQueryClient()
  const userId = useAccount(({ me }) => me?.user.id)
  const inBusiness = useAccount((account) => openMembership(account) !== undefined)
  const [engine] = useState(() => (userId ? createPhoneEngine(userId, queries) : undefined))
  useEffect(() => engine?.run(), [engine])
  useEffect(() => watchReachability(), [])
  return (
    <EngineContext value={engine}>
      {engine && <Send />}
      {engine && inBusiness && <KeepFresh />}
      {children}
    </EngineContext>
  )
}
