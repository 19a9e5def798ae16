import { MINUTE } from '@business-day/shared'
import { focusManager } from '@tanstack/react-query'
import { useEffect, useSyncExternalStore } from 'react'
import { useAccount } from '@/api/account'
import { useConnection } from '@/api/connection'
import { watchOtherTabs } from '@/platform/otherTabs'
import { useEngine } from './phoneEngine'
import { useBusinessId, useFetchToday } from './reads'
import { actOn } from './signOut'

const WEEK_MS = 15 * MINUTE

const watchForeground = (changed: () => void) => focusManager.subscribe(changed)
const useForeground = () => useSyncExternalStore(watchForeground, () => focusManager.isFocused())

/** Sends the queue at each sign that the server may be in reach. */
export function useSending(): void {
  const engine = useEngine()
  const { token, me } = useAccount()
  const foreground = useForeground()
  useEffect(() => actOn(engine), [engine])
  useEffect(() => watchOtherTabs(engine.noticeChange), [engine])
  useEffect(() => void engine.tidy(), [engine, me])
  // Leaving the foreground counts too: it may be the last chance for a while.
  useEffect(() => void engine.send(), [engine, token, foreground])
  useEffect(
    () =>
      useConnection.subscribe(({ answers }, before) => {
        if (answers !== before.answers) void engine.send()
      }),
    [engine],
  )
}

/** Keeps the open business's day and the week saved and current, whichever screen is in front. */
export function useKeepingFresh(): void {
  const engine = useEngine()
  const businessId = useBusinessId()
  const online = useConnection((connection) => connection.online)
  const awake = useForeground() && online
  useFetchToday()
  useEffect(() => (awake ? engine.follow(businessId) : undefined), [engine, businessId, awake])
  useEffect(() => {
    if (!awake) return
    const saveWeek = () => void engine.loadWeek().catch(() => {})
    saveWeek()
    const timer = setInterval(saveWeek, WEEK_MS)
    return () => clearInterval(timer)
  }, [engine, awake])
}
