import { Eta } from 'eta'

const eta = new Eta({ autoEscape: true, rmWhitespace: true, autoTrim: false })

/** An eta template, compiled on first use. `<%= %>` escapes, and `<%~ %>` is for our own HTML. */
export function template<Data extends object>(source: string): (data: Data) => string {
  let compiled: ReturnType<Eta['compile']> | undefined
  return (data) => eta.render((compiled ??= eta.compile(source)), data)
}
