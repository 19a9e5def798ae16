import { Children, type ReactNode } from 'react'
import { ListCard, SectionTitle } from './Card'
import { Text } from './Text'

interface Props {
  title: string
  /** Said when there are no rows. Without it, an empty section isn't shown. */
  empty?: string
  children: ReactNode
}

export function Section({ title, empty, children }: Props) {
  const hasRows = Children.toArray(children).length > 0
  if (!hasRows && !empty) return null
  return (
    <>
      <SectionTitle title={title} />
      {hasRows ? <ListCard>{children}</ListCard> : <Text color="quiet">{empty}</Text>}
    </>
  )
}
