import { lazy, Suspense, type ComponentType } from 'react'
import { Loading } from './States'

/**
 * A component whose code is fetched when it is first drawn. On the web, whatever two routes share
 * goes into the first download, so a `.web` twin loads a big library through this.
 */
export function deferred<Props extends object>(load: () => Promise<ComponentType<Props>>) {
  const Component = lazy(async () => ({ default: await load() }))
  return function Deferred(props: Props) {
    return (
      <Suspense fallback={<Loading />}>
        <Component {...props} />
      </Suspense>
    )
  }
}
