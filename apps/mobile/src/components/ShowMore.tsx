import { Button } from './Button'

interface Paged {
  hasNextPage: boolean
  isFetchingNextPage: boolean
  isFetchNextPageError: boolean
  fetchNextPage: () => unknown
}

/** Loads the next page of a `usePagedRead`, while there is one. */
export function ShowMore({ read, label = 'Show more' }: { read: Paged; label?: string }) {
  if (!read.hasNextPage) return null
  return (
    <Button
      kind="plain"
      label={read.isFetchNextPageError ? 'Couldn’t load more. Retry' : label}
      busy={read.isFetchingNextPage}
      onPress={() => read.fetchNextPage()}
    />
  )
}
