import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { Screen } from '@/components/Screen'
import { Empty, Loaded, type Read } from '@/components/States'

interface Props<Item> {
  /** What it is called, such as `activity`. */
  thing: string
  read: Read<{ items: Item[] }>
  /** Draws the whole screen. */
  children: (item: Item) => ReactNode
}

/** Waits for the item of a `SetupList` whose id is in the address. */
export function EditListed<Item extends { id: string }>({ thing, read, children }: Props<Item>) {
  const { id } = useLocalSearchParams<{ id: string }>()
  const item = read.data?.items.find((one) => one.id === id)
  if (item) return children(item)
  return (
    <Screen title={`Edit ${thing}`}>
      <Loaded read={read}>
        {() => (
          <Empty
            icon="search-outline"
            title={`That ${thing} wasn’t found`}
            hint="Go back and choose one from the list."
          />
        )}
      </Loaded>
    </Screen>
  )
}
