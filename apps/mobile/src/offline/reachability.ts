import { routes } from '@business-day/shared'
import NetInfo from '@react-native-community/netinfo'
import { AppState } from 'react-native'
import { api } from '@/api/client'
import { useConnection } from '@/api/connection'
import { serverUrl } from '@/platform/serverUrl'
import { backOffMs } from './engine/backOff'

const PROBE_TIMEOUT_MS = 5000
/** Writes are refused while offline, so a return of signal has to be noticed soon. */
const LONGEST_WAIT_MS = 4000

// Left alone, NetInfo on iOS checks the connection against a third party's server.
NetInfo.configure({
  reachabilityUrl: `${serverUrl}/api${routes.health.path}`,
  reachabilityMethod: 'GET',
  reachabilityTest: async (response) => response.headers.has('x-server-time'),
  shouldFetchWiFiSSID: false,
})

/** The client notes the outcome of every call, so this one only has to be made. */
const probe = () => api.call(routes.health, {}, { timeoutMs: PROBE_TIMEOUT_MS }).catch(() => {})

/** Asks our server whenever the network may have changed, and over and over while it is silent. */
export function watchReachability(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined

  function keepProbing(failures: number) {
    timer = setTimeout(
      () => {
        if (AppState.currentState !== 'background') void probe()
        keepProbing(failures + 1)
      },
      backOffMs(failures, LONGEST_WAIT_MS, Math.random()),
    )
  }

  const stopWatching = useConnection.subscribe(({ online }, before) => {
    if (online) clearTimeout(timer)
    else if (before.online) keepProbing(0)
  })
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected !== useConnection.getState().online) void probe()
  })
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') void probe()
  })
  if (!useConnection.getState().online) keepProbing(0)

  return () => {
    clearTimeout(timer)
    stopWatching()
    stopNetInfo()
    foreground.remove()
  }
}
