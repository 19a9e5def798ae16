import type { ReactNode } from 'react'

export function NotifierProvider({ children }: { children: ReactNode }) {
  return children
}
