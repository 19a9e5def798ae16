import { lazy, Suspense } from 'react'
import { Loading } from '../States'
import type { MonthProps } from './MonthGrid'

// What two routes share goes into the first download, and the calendar is too big for that.
const Grid = lazy(async () => ({ default: (await import('./MonthGrid')).MonthGrid }))

export function Month(props: MonthProps) {
  return (
    <Suspense fallback={<Loading />}>
      <Grid {...props} />
    </Suspense>
  )
}
