import type { ReactNode } from 'react'
import { Screen } from '@/components/Screen'
import { Loaded } from '@/components/States'
import { useToday } from '@/offline'

interface Props {
  title: string
  /** Draws the whole screen. */
  children: (today: string) => ReactNode
}

/** Waits for the business's date, which may not be the phone's. */
export function WithToday({ title, children }: Props) {
  const today = useToday()
  if (today.data) return children(today.data.date)
  return (
    <Screen title={title}>
      <Loaded read={today}>{() => null}</Loaded>
    </Screen>
  )
}
