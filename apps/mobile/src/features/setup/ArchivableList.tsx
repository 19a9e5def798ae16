import type { ReactNode } from 'react'
import { ListCard, SectionTitle } from '@/components/Card'

/** What is in use, then what is archived under a title of its own. */
export function ArchivableList<Item extends { active: boolean }>({
  items,
  row,
}: {
  items: Item[]
  row: (item: Item) => ReactNode
}) {
  const archived = items.filter(({ active }) => !active)
  return (
    <>
      <ListCard>{items.filter(({ active }) => active).map(row)}</ListCard>
      {archived.length > 0 && <SectionTitle title="Archived" />}
      <ListCard>{archived.map(row)}</ListCard>
    </>
  )
}
