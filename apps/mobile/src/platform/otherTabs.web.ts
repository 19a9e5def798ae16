import type { watchOtherTabs as native } from './otherTabs'

export const watchOtherTabs: typeof native = (changed) => {
  const listener = ({ key }: StorageEvent) => key !== null && changed(key)
  window.addEventListener('storage', listener)
  return () => window.removeEventListener('storage', listener)
}
