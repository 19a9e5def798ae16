import type { ComponentProps, ReactNode } from 'react'
import { Button } from '@/components/Button'
import { ListCard } from '@/components/Card'
import { Screen } from '@/components/Screen'
import { Section } from '@/components/Section'
import { Empty, Loaded, type Read } from '@/components/States'

interface Props<Item> {
  title: string
  subtitle?: string
  read: Read<{ items: Item[] }> & { refetch: () => Promise<unknown> }
  row: (item: Item) => ReactNode
  empty: ComponentProps<typeof Empty>
  addLabel: string
  onAdd: () => void
  /** Shown under the list, once it has anything in it. */
  children?: ReactNode
}

/** A screen of things that can be added and archived: those in use, then the archived ones. */
export function SetupList<Item extends { active: boolean }>({
  read,
  row,
  empty,
  addLabel,
  onAdd,
  children,
  ...header
}: Props<Item>) {
  return (
    <Screen
      {...header}
      onRefresh={read.refetch}
      footer={<Button grow icon="add" label={addLabel} onPress={onAdd} />}
    >
      <Loaded read={read}>
        {({ items }) =>
          items.length === 0 ? (
            <Empty {...empty} />
          ) : (
            <>
              <ListCard>{items.filter(({ active }) => active).map(row)}</ListCard>
              <Section title="Archived">{items.filter(({ active }) => !active).map(row)}</Section>
              {children}
            </>
          )
        }
      </Loaded>
    </Screen>
  )
}
