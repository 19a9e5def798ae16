import { MINUTE } from '@business-day/shared'
import { showSnack } from '@/components/Snackbar'

const LOOK_EVERY_MS = 15 * MINUTE

function reloadInto(worker: ServiceWorker): void {
  if (worker.state === 'activated') return location.reload()
  worker.addEventListener('statechange', () => worker.state === 'activated' && location.reload())
  worker.postMessage({ type: 'SKIP_WAITING' })
}

async function watch(): Promise<void> {
  const registration = await navigator.serviceWorker.register('/sw.js')
  // Nothing has been typed yet, so a version that is already here can take over unasked.
  if (registration.active && registration.waiting) return reloadInto(registration.waiting)

  const offer = () => {
    const worker = registration.active && registration.waiting
    if (worker)
      showSnack('A new version is ready', { label: 'Reload', onPress: () => reloadInto(worker) })
  }
  const follow = () => registration.installing?.addEventListener('statechange', offer)
  const look = () => void registration.update().then(offer, () => {})
  follow()
  registration.addEventListener('updatefound', follow)
  window.addEventListener('focus', look)
  setInterval(look, LOOK_EVERY_MS)
}

/** Saves the web app for reloading offline, and offers each new version. It needs HTTPS or localhost. */
export function watchForUpdates(): void {
  if (!__DEV__ && 'serviceWorker' in navigator) watch().catch(console.error)
}
